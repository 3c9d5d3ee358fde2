import type { Agent } from '@/domain/agents/agent';
import { getQualityScore } from '@/domain/listings/quality';
import type { FieldValues } from '@/domain/record';
import {
  countRowsByStatus,
  type ImportRequest,
  type PreviewRow,
  type RowStatus,
} from '@/domain/spreadsheets/contracts';

import { writePhone } from '../contacts/phones';
import { splitIntoChunks } from '../core/batches';
import { buildDocument } from '../core/records';
import type { Dependencies } from '../dependencies';
import { analyseFile } from './previewImport';

const ROWS_PER_BATCH = 100;

function buildImportedDocument(
  agentId: string,
  { phoneMasked, ...content }: NonNullable<PreviewRow['record']>,
  createdAt: number,
): FieldValues {
  if ('name' in content)
    return buildDocument<'clients'>(agentId, { ...content, source: 'manual', phoneMasked, createdAt });
  const serverFields = { qualityScore: getQualityScore(content), propertyOwnerPhoneMasked: phoneMasked };
  return buildDocument<'listings'>(agentId, { ...content, ...serverFields, status: 'draft', createdAt });
}

/** Writes the valid rows in batches. After an interruption, the written rows count as duplicates. */
export async function importRecords(
  dependencies: Dependencies,
  request: ImportRequest,
  agent: Agent,
): Promise<Record<RowStatus, number>> {
  const { db, getNowMs } = dependencies;
  const collection = request.recordType;
  const { preview, phonesByRowNumber } = await analyseFile(dependencies, request, agent);

  for (const rows of splitIntoChunks(preview.rows, ROWS_PER_BATCH)) {
    const batch = db.batch();
    for (const { rowNumber, recordId, record } of rows) {
      if (!recordId || !record) continue;
      batch.set(db.doc(`${collection}/${recordId}`), buildImportedDocument(agent.id, record, getNowMs()));
      const phone = phonesByRowNumber.get(rowNumber);
      if (phone) writePhone(db, batch, { agentId: agent.id, collection, recordId, phone });
    }
    await batch.commit();
  }
  return countRowsByStatus(preview.rows);
}
