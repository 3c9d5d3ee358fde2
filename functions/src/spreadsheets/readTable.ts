import iconv from 'iconv-lite';
import { detect as detectEncoding } from 'jschardet';
import Papa from 'papaparse';

import { AppError } from '@/domain/errors';
import { MAX_FILE_BYTES, type ImportRequest, type SpreadsheetErrorCode } from '@/domain/spreadsheets/contracts';
import { COLUMNS_BY_RECORD_TYPE } from '@/domain/spreadsheets/formats';
import { buildTable, findBestGridIndex, MAX_HEADER_INDEX, type Grid, type Table } from '@/domain/spreadsheets/table';

import { readWorkbook } from './readWorkbook';

const ENCODINGS = ['UTF-8', 'UTF-8-SIG', 'GB18030', 'UTF-16', 'ascii'];
const DELIMITERS = [',', '\t', ';', '|', '，'];
const ZIP_SIGNATURE = '504b0304';
/** Patterns over a file's first bytes in hexadecimal. The content decides, because files are often misnamed. */
const REFUSED_SIGNATURES: [RegExp, SpreadsheetErrorCode, string][] = [
  [/^d0cf11e0/, 'legacySpreadsheet', 'an .xls or password-protected workbook'],
  [/^(ffd8ff|89504e47|47494638|52494646|.{8}66747970)/, 'fileIsPicture', 'a picture'],
  [/^(25504446|(efbbbf)?3c(3f786d6c|68746d6c|21444f43|7461626c))/, 'notSpreadsheet', 'a PDF, XML or HTML document'],
];

function decodeText(content: Buffer): string {
  const { encoding } = detectEncoding(content, { detectEncodings: ENCODINGS });
  if (!encoding) throw new AppError('notSpreadsheet', `The file is not text in any of ${ENCODINGS.join(', ')}`);
  return iconv.decode(content, encoding.replace(/-SIG$/i, ''));
}

/** Some programs write `="13800138000"` to keep a number as text. */
function cleanCell(cell: string): string {
  return cell.trim().replace(/^="(.*)"$/, '$1');
}

function parseText(text: string, delimiter: string, preview = 0): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text, { delimiter, newline: '\n', preview, transform: cleanCell });
}

/** Picks the delimiter that yields the best header. Counting delimiters would be misled by a title or by commas in notes. */
function readTextGrid(content: Buffer, findBestIndex: (grids: Grid[]) => number): Grid {
  const text = decodeText(content)
    .replaceAll('\0', '')
    .replace(/\r+\n?/g, '\n');
  const delimiterIndex = findBestIndex(
    DELIMITERS.map((delimiter) => parseText(text, delimiter, MAX_HEADER_INDEX).data),
  );
  const { data: grid, errors } = parseText(text, DELIMITERS[delimiterIndex] ?? ',');
  // A stray quote joins the following rows into one cell, which would lose them silently.
  const [quoteError] = errors;
  if (!quoteError) return grid;
  const rowNumber = (quoteError.row ?? 0) + 1;
  throw new AppError('unclosedQuote', `Row ${rowNumber} has an unmatched quotation mark`, { rowNumber });
}

export async function readTable({ recordType, fileName, contentBase64 }: ImportRequest): Promise<Table> {
  const content = Buffer.from(contentBase64, 'base64');
  if (content.length === 0) throw new AppError('emptySpreadsheet', `${fileName} is empty`);
  if (content.length > MAX_FILE_BYTES) {
    throw new AppError('spreadsheetTooLarge', `${fileName} (${content.length} bytes) exceeds the limit of 5 MB`);
  }
  const signature = content.toString('hex', 0, 12);
  const [, errorCode, description] = REFUSED_SIGNATURES.find(([pattern]) => pattern.test(signature)) ?? [];
  if (errorCode) throw new AppError(errorCode, `${fileName} is ${description}, not .xlsx or .csv`);

  const columns = COLUMNS_BY_RECORD_TYPE[recordType];
  if (!signature.startsWith(ZIP_SIGNATURE)) {
    return buildTable(
      readTextGrid(content, (grids) => findBestGridIndex(grids, columns)),
      columns,
    );
  }
  const sheets = await readWorkbook(content);
  return buildTable(sheets[findBestGridIndex(sheets, columns)] ?? [], columns);
}
