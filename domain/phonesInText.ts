import { isPlausiblePhone, maskPhone, normalizePhone } from './phone';

const DIGIT = '[0-9０-９]';
const NEXT_DIGIT = `[ \\u3000.\\-－]?${DIGIT}`;
const MOBILE = `(?:[+＋]?[8８][6６][ \\-]?)?[1１][3-9３-９](?:${NEXT_DIGIT}){9}`;
const LANDLINE = `[(（]?[0０][1-9１-９]${DIGIT}{1,2}[)）]?(?:${NEXT_DIGIT}){7,8}`;
const FOREIGN = `(?:[+＋]|00)[1-9１-９](?:${NEXT_DIGIT}){7,14}`;
const PHONE_PATTERN = new RegExp(`(?<!${DIGIT})(?:${MOBILE}|${LANDLINE}|${FOREIGN})(?!${DIGIT})`, 'g');

export interface MaskedText {
  text: string;
  /** The normalized numbers that were masked, in order of appearance. */
  phones: string[];
}

export function maskPhonesInText(rawText: string): MaskedText {
  const phones: string[] = [];
  const text = rawText.replace(PHONE_PATTERN, (match) => {
    const phone = normalizePhone(match);
    if (!isPlausiblePhone(phone)) return match;
    phones.push(phone);
    return maskPhone(phone);
  });
  return { text, phones };
}
