export type SpreadsheetErrorCode = never;
