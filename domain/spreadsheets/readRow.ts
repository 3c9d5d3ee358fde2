import { isUnknownValue, type PriceUnit } from '../parsing/numbers';
import { maskPhonesInText } from '../phonesInText';
import type { ColumnMapping, Rejection, RejectionReason } from './contracts';
import type { RecordFormat } from './formats';

const MAX_SAMPLE_LENGTH = 40;
const SUMMARY_ROW_PATTERN = /^(合\s*计|总\s*计|小\s*计|(grand |sub)?total)[:：]?$/i;
/** What Excel makes of `6/18` or `3-4`. */
const DATE_PATTERN = /^(\d{4}[-/]\d+[-/]\d+|\d+月\d+日|\d+-[a-z]{3}|[a-z]{3}-\d+)$/i;

interface RowSettings {
  headers: string[];
  columnMapping: ColumnMapping;
  agentCity: string;
  priceUnit: PriceUnit | null;
}

export interface RowContent<Content> {
  content: Content;
  /** Raw and normalized. */
  phone: string | null;
}

/** Shortens a cell for the preview. It masks any long run of digits too, since a mistyped number is still personal. */
export function getCellSample(text: string): string {
  const maskedText = maskPhonesInText(text)
    .text.normalize('NFKC')
    .replace(/(\d{3})(?:[\s-]?\d){3,}[\s-]?(\d{4})/g, '$1****$2');
  return [...maskedText].slice(0, MAX_SAMPLE_LENGTH).join('');
}

export function rejectCell(reason: RejectionReason, cells: string[], columnIndex: number | undefined): Rejection {
  if (columnIndex === undefined) return { reason };
  const text = cells[columnIndex] ?? '';
  const isDate = reason === 'unreadableValue' && DATE_PATTERN.test(text);
  return { reason: isDate ? 'convertedToDate' : reason, columnIndex, cellText: getCellSample(text) };
}

function isRecordRow(cells: string[], headers: string[]): boolean {
  const isRepeatedHeader = cells.every((cell, index) => cell === (headers[index] ?? ''));
  return !isRepeatedHeader && !SUMMARY_ROW_PATTERN.test(cells.find(Boolean) ?? '');
}

function listNoteLines(cells: string[], headers: string[], usedIndexes: Set<number>): string[] {
  return cells.flatMap((text, index) => {
    if (usedIndexes.has(index) || isUnknownValue(text)) return [];
    return maskPhonesInText(headers[index] ? `${headers[index]}: ${text}` : text).text;
  });
}

/** Reads one data row. Cells that no field takes are appended to the notes. */
export function readRow<Content extends object>(
  cells: string[],
  format: RecordFormat<Content>,
  { headers, columnMapping, agentCity, priceUnit }: RowSettings,
): RowContent<Content> | Rejection {
  if (!isRecordRow(cells, headers)) return { reason: 'notRecord' };
  if (cells.slice(headers.length).some(Boolean)) return { reason: 'extraCells' };

  const content = { ...format.buildEmptyContent(agentCity) };
  const usedIndexes = new Set<number>();
  let rowPhone: string | null = null;
  for (const [field, column] of Object.entries(format.columns)) {
    const columnIndex = columnMapping[field];
    const text = columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
    if (columnIndex === undefined || (column.isFreeText ? text === '' : isUnknownValue(text))) continue;
    const result = column.readCell(text, { content, header: headers[columnIndex] ?? '', agentCity, priceUnit });
    if (typeof result === 'string') return rejectCell(result, cells, columnIndex);
    const { phone, keepsText, ...fields } = result;
    Object.assign(content, fields);
    rowPhone = phone ?? rowPhone;
    if (!keepsText) usedIndexes.add(columnIndex);
  }
  if (!/[\p{L}\p{N}]/u.test(format.getName(content))) return { reason: 'missingName' };

  const notes = [content[format.notesField], ...listNoteLines(cells, headers, usedIndexes)].filter(Boolean).join('\n');
  const { data: validContent, error } = format.schema.safeParse({ ...content, [format.notesField]: notes });
  if (validContent) return { content: validContent, phone: rowPhone };
  const [issue] = error?.issues ?? [];
  return rejectCell(
    issue?.message === 'tooLong' ? 'tooLong' : 'outOfRange',
    cells,
    columnMapping[String(issue?.path[0])],
  );
}
