import { AppError } from '../errors';
import { normalizeValueText } from '../parsing/numbers';
import type { Names } from './choices';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, type ColumnMapping } from './contracts';

/** Titles and notes can take this many rows above the header. */
export const MAX_HEADER_INDEX = 20;
const BRACKET_PATTERN = /[([【].*?[)\]】]/g;
const UNIT_PATTERN = /(?<=.)(万元|万|元月|元每月|元|平方米|平米|m2|sqm|yuan|cny|rmb|wan)$/;
/** A price per m² is no price, and square feet are no square metres. */
const FOREIGN_UNIT_PATTERN = /[元万¥][/每](m2|平)|\/m2|sq\.?ft|ft2|[$€£]|usd|美元|千元/;

type Columns = Record<string, { headers: Names }>;
/** A worksheet, or a text file split at one delimiter. Empty rows keep their place. */
export type Grid = string[][];

export interface Table {
  headers: string[];
  rows: { rowNumber: number; cells: string[] }[];
}

function normalizeHeader(header: string): string {
  return normalizeValueText(header)
    .replace(BRACKET_PATTERN, '')
    .replace(/[_*:/.'’-]/g, '')
    .replace(UNIT_PATTERN, '');
}

/** Maps each field to the column whose header comes first among the field's names. */
export function detectColumnMapping(headers: string[], columns: Columns): ColumnMapping {
  const normalizedHeaders = headers.map((header) =>
    FOREIGN_UNIT_PATTERN.test(normalizeValueText(header)) ? '' : normalizeHeader(header),
  );
  const mapping: ColumnMapping = {};
  for (const [field, column] of Object.entries(columns)) {
    const indexes = column.headers.map((name) => normalizedHeaders.indexOf(normalizeHeader(name)));
    const columnIndex = indexes.find((index) => index >= 0);
    if (columnIndex !== undefined) mapping[field] = columnIndex;
  }
  return mapping;
}

function hasContent(cells: string[]): boolean {
  return cells.some((cell) => cell !== '');
}

/** Returns the row with the most known headers. Below the first row it takes two, because one could be a value. */
function findHeaderRow(grid: Grid, columns: Columns): { index: number; matchCount: number } {
  const matchCounts = grid
    .slice(0, MAX_HEADER_INDEX)
    .map((cells) => Object.keys(detectColumnMapping(cells.slice(0, MAX_COLUMN_COUNT), columns)).length);
  const bestCount = Math.max(0, ...matchCounts);
  const index = bestCount > 1 ? matchCounts.indexOf(bestCount) : Math.max(0, grid.findIndex(hasContent));
  return { index, matchCount: matchCounts[index] ?? 0 };
}

/** Returns the index of the grid with the most known headers or, among equals, with the most columns. */
export function findBestGridIndex(grids: Grid[], columns: Columns): number {
  const scores = grids.map((grid) => {
    const { index, matchCount } = findHeaderRow(grid, columns);
    return matchCount * MAX_COLUMN_COUNT + Math.min(grid[index]?.filter(Boolean).length ?? 0, MAX_COLUMN_COUNT - 1);
  });
  return scores.indexOf(Math.max(...scores));
}

/** Splits `grid` into headers and data rows. A first row with numbers and no known header is data. */
export function buildTable(grid: Grid, columns: Columns): Table {
  const { index, matchCount } = findHeaderRow(grid, columns);
  const firstRow = grid[index] ?? [];
  const hasHeader = matchCount > 0 || !firstRow.some((cell) => /\d{3}/.test(cell));
  const rows = grid
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .slice(hasHeader ? index + 1 : index)
    .filter(({ cells }) => hasContent(cells));
  const columnCount = rows.reduce(
    (count, { cells }) => Math.max(count, cells.findLastIndex(Boolean) + 1),
    firstRow.findLastIndex(Boolean) + 1,
  );

  if (rows.length === 0) throw new AppError('emptySpreadsheet', 'The file has no data rows');
  if (rows.length > MAX_ROW_COUNT) throw new AppError('tooManyRows', `The file has more than ${MAX_ROW_COUNT} rows`);
  if (columnCount > MAX_COLUMN_COUNT)
    throw new AppError('tooManyColumns', `The file has more than ${MAX_COLUMN_COUNT} columns`);
  return { headers: hasHeader ? firstRow.slice(0, columnCount) : Array.from({ length: columnCount }, () => ''), rows };
}
