import { strToU8, zipSync } from '@/vendor/fflate';

import type { Language } from '../language';
import { getName } from './choices';
import type { Cell, ExportColumn } from './column';

export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const SPREADSHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

function buildRelationships(targetsByType: Record<string, string>): string {
  const entries = Object.entries(targetsByType).map(
    ([type, target]) => `<Relationship Id="${type}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

const FIXED_PARTS = {
  '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
    <Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
    <Override PartName="/xl/worksheets/sheet1.xml" ContentType="${CONTENT_TYPE}.worksheet+xml"/></Types>`,
  '_rels/.rels': buildRelationships({ officeDocument: 'xl/workbook.xml' }),
  'xl/_rels/workbook.xml.rels': buildRelationships({ worksheet: 'worksheets/sheet1.xml' }),
  'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${RELATIONSHIPS}">
    <sheets><sheet name="Menpai" sheetId="1" r:id="worksheet"/></sheets></workbook>`,
};

/** `A` for index 0 and `AA` for index 26. */
export function getColumnLetters(columnIndex: number): string {
  const prefix = columnIndex >= 26 ? getColumnLetters(Math.floor(columnIndex / 26) - 1) : '';
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

/** Control characters are illegal in XML, so the format writes them, and a literal `_x`, as `_xHHHH_`. */
function escapeText(text: string): string {
  return text
    .replace(
      /[^\t\n\x20-\ufffd]|_(?=x[\da-f]{4}_)/gi,
      (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    )
    .replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function buildCell(cell: Cell, reference: string): string {
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  return cell ? `<c r="${reference}" t="inlineStr"><is><t xml:space="preserve">${escapeText(cell)}</t></is></c>` : '';
}

/**
 * Writes an .xlsx file whose text cells are typed as text, so that no program reads one as a formula or a date. The
 * format is written here because the libraries for it need a binary Blob or Node's streams, which React Native lacks.
 */
export function buildWorkbook(rows: Cell[][]): Uint8Array<ArrayBuffer> {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      buildCell(cell, `${getColumnLetters(columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  const worksheet = `<worksheet xmlns="${SPREADSHEET_NAMESPACE}">
    <cols><col min="1" max="${rows[0]?.length || 1}" width="18" customWidth="1"/></cols>
    <sheetData>${rowElements.join('')}</sheetData></worksheet>`;
  const parts = Object.entries({ ...FIXED_PARTS, 'xl/worksheets/sheet1.xml': worksheet });
  const files = parts.map(([name, xml]) => [
    name,
    strToU8(`<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n${xml}`),
  ]);
  return new Uint8Array(zipSync(Object.fromEntries(files), { level: 1 }));
}

export function buildExportRows<Item>(columns: ExportColumn<Item>[], items: Item[], language: Language): Cell[][] {
  const writableColumns = columns.filter(({ writeCell }) => writeCell);
  return [
    writableColumns.map(({ headers }) => getName(headers, language)),
    ...items.map((item) => writableColumns.map(({ writeCell }) => writeCell?.(item, language) ?? null)),
  ];
}
