import { isPlausiblePhone, maskPhone, normalizePhone } from './phone';

/** The index of each entry is the digit that its characters stand for. */
const NUMERALS_BY_DIGIT = ['零〇', '一幺壹', '二贰', '三叁', '四肆', '五伍', '六陆', '七柒', '八捌', '九玖'];

const DIGIT = '[0-9０-９]';
const NUMERAL = `[${NUMERALS_BY_DIGIT.join('')}]`;
const SEPARATOR = '[ \\u00a0\\u3000.．\\-－\\u2010-\\u2015\\u200b-\\u200f]{0,3}';
const NEXT_DIGIT = `${SEPARATOR}${DIGIT}`;
const COUNTRY_CODE = `(?:[(（]?(?:[+＋]|00)?[8８][6６][)）]?${SEPARATOR})`;
/** `1300-1500 120平` has the digits of a mobile number, but starts with a range of round prices. */
const PRICE_RANGE = `\\d{2,3}00-\\d{2,4}00(?!\\d)`;
const MOBILE = `(?!${PRICE_RANGE})${COUNTRY_CODE}?[1１]${SEPARATOR}[3-9３-９](?:${NEXT_DIGIT}){9}`;
const LANDLINE = `[(（]?[0０][1-9１-９]${DIGIT}{1,2}[)）]?(?:${NEXT_DIGIT}){7,8}`;
const FOREIGN = `(?:[+＋]|00)[1-9１-９](?:${NEXT_DIGIT}){7,14}`;
const SPELLED_MOBILE = `[${NUMERALS_BY_DIGIT[1]}]${NUMERAL}{10}`;
const PHONE_PATTERN = new RegExp(
  `(?<!${DIGIT})(?:${MOBILE}|${LANDLINE}|${FOREIGN})(?!${DIGIT})|${SPELLED_MOBILE}`,
  'g',
);

interface MaskedText {
  text: string;
  /** The normalized numbers that were masked, in order of appearance. */
  phones: string[];
}

function replaceNumerals(text: string): string {
  return text.replace(new RegExp(NUMERAL, 'g'), (numeral) =>
    String(NUMERALS_BY_DIGIT.findIndex((numerals) => numerals.includes(numeral))),
  );
}

/** `getReplacement` receives each number in its normalized form and as it was written. */
export function replacePhonesInText(text: string, getReplacement: (phone: string, match: string) => string): string {
  return text.replace(PHONE_PATTERN, (match) => {
    const phone = normalizePhone(replaceNumerals(match));
    return isPlausiblePhone(phone) ? getReplacement(phone, match) : match;
  });
}

export function maskPhonesInText(rawText: string): MaskedText {
  const phones: string[] = [];
  const text = replacePhonesInText(rawText, (phone) => {
    phones.push(phone);
    return maskPhone(phone);
  });
  return { text, phones };
}
