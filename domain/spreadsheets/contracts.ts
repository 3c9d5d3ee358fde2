import * as z from '@/vendor/zod';

import type { ClientContent } from '../clients/client';
import type { ListingContent } from '../listings/listing';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;
export const MAX_COLUMN_COUNT = 200;
export const RECORD_TYPES = ['clients', 'listings'] as const;
export const ROW_STATUSES = ['valid', 'duplicate', 'rejected'] as const;

export type RecordType = (typeof RECORD_TYPES)[number];
export type RowStatus = (typeof ROW_STATUSES)[number];

export type SpreadsheetErrorCode =
  | 'spreadsheetTooLarge'
  | 'spreadsheetUnpacksTooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'legacySpreadsheet'
  | 'fileIsPicture'
  | 'notSpreadsheet'
  | 'unclosedQuote'
  | 'emptySpreadsheet';

export type RejectionReason =
  | 'unreadableValue'
  | 'convertedToDate'
  | 'damagedPhone'
  | 'invalidPhone'
  | 'unknownRegion'
  | 'outOfRange'
  | 'tooLong'
  | 'missingName'
  | 'extraCells'
  | 'notRecord';

export interface Rejection {
  reason: RejectionReason;
  columnIndex?: number;
  /** With phone numbers masked. */
  cellText?: string;
}

export interface PreviewRow extends Omit<Rejection, 'reason'> {
  /** As the spreadsheet program numbers it. */
  rowNumber: number;
  status: RowStatus;
  reason?: RejectionReason | 'duplicateInFile' | 'duplicateOfRecord';
  /** For `duplicateInFile`: the earlier row. */
  firstRowNumber?: number;
  /** For a valid row: the id that its record will have. */
  recordId?: string;
  record?: (ClientContent | ListingContent) & { phoneMasked: string | null };
}

/** The zero-based column index of each field. */
export type ColumnMapping = Record<string, number>;

export interface ImportPreview {
  columns: { header: string; sample: string }[];
  columnMapping: ColumnMapping;
  rows: PreviewRow[];
}

const importRequestSchema = z.object({
  recordType: z.enum(RECORD_TYPES),
  fileName: z.string().check(z.maxLength(500)),
  contentBase64: z.string(),
  columnMapping: z.nullish(z.record(z.string(), z.int().check(z.gte(0), z.lt(MAX_COLUMN_COUNT)))),
  /** The unit of a sale price that has none in its cell. It overrides the header's. */
  priceUnit: z.nullish(z.enum(['wan', 'yuan'])),
});

export type ImportRequest = z.output<typeof importRequestSchema>;

export const previewImportContract = {
  name: 'previewImport',
  inputSchema: importRequestSchema,
  resultSchema: z.custom<ImportPreview>(),
};

export const importRecordsContract = {
  name: 'importRecords',
  inputSchema: importRequestSchema,
  resultSchema: z.record(z.enum(ROW_STATUSES), z.int()),
};

export function countRowsByStatus(rows: PreviewRow[]): Record<RowStatus, number> {
  const counts = { valid: 0, duplicate: 0, rejected: 0 };
  for (const { status } of rows) counts[status] += 1;
  return counts;
}
