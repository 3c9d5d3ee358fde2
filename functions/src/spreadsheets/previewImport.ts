import type { Agent } from '@/domain/agents/agent';
import type { ClientContent } from '@/domain/clients/client';
import { AppError } from '@/domain/errors';
import type { ListingContent } from '@/domain/listings/listing';
import { maskPhone } from '@/domain/phone';
import type { ImportPreview, ImportRequest, PreviewRow } from '@/domain/spreadsheets/contracts';
import { CLIENT_FORMAT, LISTING_FORMAT, type RecordFormat } from '@/domain/spreadsheets/formats';
import { getCellSample, readRow, rejectCell } from '@/domain/spreadsheets/readRow';
import { detectColumnMapping } from '@/domain/spreadsheets/table';

import { isAssignedPhone } from '../contacts/phones';
import type { Dependencies } from '../dependencies';
import { loadDuplicateIndex } from './duplicateIndex';
import { readTable } from './readTable';

interface FileAnalysis {
  preview: ImportPreview;
  /** Raw numbers, which must not leave the server. */
  phonesByRowNumber: Map<number, string>;
}

async function analyseRows<Content extends ClientContent | ListingContent>(
  dependencies: Dependencies,
  request: ImportRequest,
  agent: Agent,
  format: RecordFormat<Content>,
): Promise<FileAnalysis> {
  const { headers, rows } = await readTable(request);
  const columnMapping = request.columnMapping ?? detectColumnMapping(headers, format.columns);
  const unknownField = Object.keys(columnMapping).find((field) => !Object.hasOwn(format.columns, field));
  if (unknownField) throw new AppError('invalidInput', `columnMapping: ${unknownField} cannot be imported`);

  const settings = { headers, columnMapping, agentCity: agent.city, priceUnit: request.priceUnit ?? null };
  const classifyRow = await loadDuplicateIndex(dependencies, agent.id, request.recordType, format);
  const phonesByRowNumber = new Map<number, string>();

  const previewRows = rows.map(({ rowNumber, cells }): PreviewRow => {
    const row = readRow(cells, format, settings);
    if ('reason' in row) return { rowNumber, status: 'rejected', ...row };
    const { content, phone } = row;
    if (phone && !isAssignedPhone(phone)) {
      return { rowNumber, status: 'rejected', ...rejectCell('invalidPhone', cells, columnMapping.phone) };
    }
    if (phone) phonesByRowNumber.set(rowNumber, phone);
    return {
      rowNumber,
      ...classifyRow(row, rowNumber),
      record: { ...content, phoneMasked: phone && maskPhone(phone) },
    };
  });
  const columns = headers.map((header, index) => ({
    header: getCellSample(header),
    sample: getCellSample(rows.find(({ cells }) => cells[index])?.cells[index] ?? ''),
  }));
  return { preview: { columns, columnMapping, rows: previewRows }, phonesByRowNumber };
}

export function analyseFile(dependencies: Dependencies, request: ImportRequest, agent: Agent): Promise<FileAnalysis> {
  return request.recordType === 'clients'
    ? analyseRows(dependencies, request, agent, CLIENT_FORMAT)
    : analyseRows(dependencies, request, agent, LISTING_FORMAT);
}

export async function previewImport(
  dependencies: Dependencies,
  request: ImportRequest,
  agent: Agent,
): Promise<ImportPreview> {
  return (await analyseFile(dependencies, request, agent)).preview;
}
