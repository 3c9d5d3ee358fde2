const FACT_SEPARATOR = ' · ';
const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';
/** Where a line may break without a space: beside a Chinese character, and beside the dash of a range. */
const UNSPACED_BREAK_PATTERN = /(?<=.)(?=[–\u3000-\u9fff])|(?<=[–\u3000-\u9fff])(?=.)/g;
/** A longer fact may not fit a narrow column, where it would then break inside a word. */
const MAX_UNBROKEN_FACT_LENGTH = 15;
const TITLE_PATTERN = /^(mr|mrs|ms|miss|dr)\.?\s+/i;

export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(FACT_SEPARATOR);
}

function preventBreaks(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replace(UNSPACED_BREAK_PATTERN, WORD_JOINER);
}

/** Makes the result of `joinFacts` wrap after a separator, and not inside a short fact such as `3 rooms` or `538万`. */
export function preventBreaksInFacts(text: string): string {
  if (!text.includes(FACT_SEPARATOR)) return text;
  return text
    .split(FACT_SEPARATOR)
    .map((fact) => (fact.length <= MAX_UNBROKEN_FACT_LENGTH ? preventBreaks(fact) : fact))
    .join(`${NO_BREAK_SPACE}· `);
}

/** `陈` for 陈静, `CJ` for Chen Jing and `Z` for Mr Zhou. */
export function getInitials(name: string): string {
  const words = name.trim().replace(TITLE_PATTERN, '').split(/\s+/);
  const initials = words.map((word) => [...word][0] ?? '');
  return initials
    .slice(0, /^[a-z]/i.test(name.trim()) ? 2 : 1)
    .join('')
    .toUpperCase();
}
