const TITLE_PATTERN = /^(mr|mrs|ms|miss|dr)\.?\s+/i;

export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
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
