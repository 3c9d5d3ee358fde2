import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';

import { AppError } from '@/domain/errors';
import { MAX_ROW_COUNT } from '@/domain/spreadsheets/contracts';
import type { Grid } from '@/domain/spreadsheets/table';

const MAX_UNPACKED_BYTES = 40 * 1024 * 1024;
/** Deflate expands at most about a thousandfold, so one chunk adds at most 8 MB. */
const CHUNK_BYTES = 8 * 1024;
/** The reader pads a sheet to a rectangle, which a single cell beyond column ZZ or row 99,999 would make enormous. */
const FAR_COLUMN_PATTERN = /\br="[A-Z]{3}\d+"[^>]*(?<!\/)>(?!<\/)/;
const FAR_ROW_PATTERN = /\br="[A-Z]+\d{6,}"[^>]*(?<!\/)>(?!<\/)|\br="\d{8,}"/;

/** Counts the bytes that really come out, because the sizes that a zip file declares can be false. */
function unpackXmlParts(content: Buffer): Record<string, Buffer> {
  const parts: Record<string, Buffer> = {};
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    file.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      chunks.push(chunk);
      if (isFinal) parts[file.name] = Buffer.concat(chunks);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let offset = 0; offset < content.length; offset += CHUNK_BYTES) {
    unzip.push(content.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= content.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES) {
      throw new AppError('spreadsheetUnpacksTooLarge', `The file unpacks to more than ${MAX_UNPACKED_BYTES} bytes`);
    }
  }
  return parts;
}

function assertSheetBounds(sheetXml: string): void {
  if (FAR_COLUMN_PATTERN.test(sheetXml))
    throw new AppError('tooManyColumns', 'A worksheet has a value beyond column ZZ');
  if (FAR_ROW_PATTERN.test(sheetXml))
    throw new AppError('tooManyRows', `A worksheet has more than ${MAX_ROW_COUNT} rows`);
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '';
  // Excel shows 15 digits, and stores 89.6 as 89.599999999999994.
  return typeof cell === 'number' ? String(Number(cell.toPrecision(15))) : String(cell ?? '').trim();
}

/** Returns one grid per worksheet. */
export async function readWorkbook(content: Buffer): Promise<Grid[]> {
  try {
    const parts = unpackXmlParts(content);
    for (const [name, xml] of Object.entries(parts)) {
      if (name.includes('worksheets/')) assertSheetBounds(xml.toString('latin1'));
    }
    // The reader gets only the checked parts, without compression.
    const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
    return sheets.map(({ data: rows }) => rows.map((cells) => cells.map(formatCell)));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw new AppError('notSpreadsheet', `The file is no readable .xlsx workbook: ${String(error)}`);
  }
}
