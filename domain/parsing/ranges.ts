import { normalizeValueText } from './numbers';

interface NumberRange {
  minimum: number | null;
  maximum: number | null;
}

const RANGE_PATTERN = /^(.+?)(?:[-~—–至到]+|to)(.+)$/;
const MINIMUM_PATTERN = /^(?:>=?|≥|from|over|至少)(.+)$|^(.+?)(?:以上|起|\+)$/;
const MAXIMUM_WORDS_PATTERN = /^(<=?|≤|upto|under|不超过|最多|约|大约)|(以内|以下|之内|内|左右|上下)$/g;

/** In `300-400万` the first number takes the unit of the second. In `8000-1.2万` it does not. */
function parseMinimum(text: string, maximumText: string, parseEnd: (text: string) => number | null): number {
  const sharedUnit = /[\d.]$/.test(text) ? maximumText.replace(/^\D*[\d.,]+/, '') : '';
  const minimum = parseEnd(text + sharedUnit) ?? NaN;
  return minimum <= (parseEnd(maximumText) ?? NaN) ? minimum : (parseEnd(text) ?? NaN);
}

function readRange(text: string, parseEnd: (text: string) => number | null): NumberRange {
  const openMatch = MINIMUM_PATTERN.exec(text);
  if (openMatch) return { minimum: parseEnd(openMatch[1] ?? openMatch[2] ?? '') ?? NaN, maximum: null };
  const boundedText = text.replace(MAXIMUM_WORDS_PATTERN, '');
  const [, minimumText, maximumText = boundedText] = RANGE_PATTERN.exec(boundedText) ?? [];
  const minimum = minimumText === undefined ? null : parseMinimum(minimumText, maximumText, parseEnd);
  return { minimum, maximum: parseEnd(maximumText) ?? NaN };
}

/** Parses `300-400万`, `500万以内` or `90平以上`. A single value is a maximum. Returns undefined when unreadable. */
export function parseRange(text: string, parseEnd: (text: string) => number | null): NumberRange | undefined {
  const range = readRange(normalizeValueText(text), parseEnd);
  return (range.minimum ?? 0) <= (range.maximum ?? Infinity) ? range : undefined;
}
