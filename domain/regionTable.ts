/** Maps a GB/T 2260 code to its Chinese and its English name. */
export type RegionTable = Record<string, [string, string]>;

/** Joins the comma-separated columns that scripts/generateRegions.ts writes. `englishNames` is URI-encoded. */
export function parseRegionTable(codes: string, chineseNames: string, englishNames: string): RegionTable {
  const chineseColumn = chineseNames.split(',');
  const englishColumn = decodeURI(englishNames).split(',');
  return Object.fromEntries(
    codes.split(',').map((code, index) => [code, [chineseColumn[index] ?? code, englishColumn[index] ?? code]]),
  );
}
