/** Folds width and case, so that `ＡＢＣ` and `abc` compare equal in a search. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').toLowerCase().trim();
}

function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/**
 * Returns a function that keeps the items whose fields contain every term of a query. The normalized text is cached
 * per item, which is safe because records are immutable.
 */
export function createSearch<Item extends object>(
  getFields: (item: Item) => (string | null | undefined)[],
): (items: Item[], query: string) => Item[] {
  const textCache = new WeakMap<Item, string>();

  function getText(item: Item): string {
    const cachedText = textCache.get(item);
    if (cachedText !== undefined) return cachedText;
    const text = normalizeSearchText(getFields(item).join('\n'));
    textCache.set(item, text);
    return text;
  }

  return (items, query) => {
    const terms = splitSearchTerms(query);
    return terms.length === 0 ? items : items.filter((item) => terms.every((term) => getText(item).includes(term)));
  };
}
