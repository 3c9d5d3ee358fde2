import type { OwnedRecord } from '@/domain/record';
import type { PreviewRow, RecordType } from '@/domain/spreadsheets/contracts';
import type { RecordFormat } from '@/domain/spreadsheets/formats';
import { QUERIES } from '@/domain/spreadsheets/queries';
import type { RowContent } from '@/domain/spreadsheets/readRow';

import type { PhoneDocument } from '../contacts/phones';
import { hashWithSecret } from '../core/hash';
import { queryDocuments } from '../core/queries';
import type { Dependencies } from '../dependencies';

type Classification = Pick<PreviewRow, 'status' | 'reason' | 'firstRowNumber' | 'recordId'>;

/**
 * Returns a function that classifies the rows of one file in order. A record's id derives from its row's key, so a
 * repeated import adds nothing, even after the agent has edited the record.
 */
export async function loadDuplicateIndex<Content>(
  { db, hashSecret }: Dependencies,
  agentId: string,
  recordType: RecordType,
  format: RecordFormat<Content>,
): Promise<(row: RowContent<Content>, rowNumber: number) => Classification> {
  const [records, phones] = await Promise.all([
    queryDocuments<Content & OwnedRecord & { status?: string }>({ db }, QUERIES[recordType], [agentId]),
    recordType === 'clients' ? queryDocuments<PhoneDocument>({ db }, QUERIES.phones, [agentId]) : [],
  ]);
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const existingKeys = new Set([
    ...records.filter(({ status }) => status !== 'removed').map(format.getContentKey),
    ...phones.filter(({ collection }) => collection === 'clients').map(({ phone }) => phone),
  ]);
  const firstRowNumbers = new Map<string, number>();

  /** A removed listing keeps its id for its deals and charges, so its row takes the next id. */
  function deriveRecordId(key: string): string {
    const recordId = hashWithSecret(hashSecret, agentId, recordType, key).slice(0, 32);
    return recordsById.get(recordId)?.status === 'removed' ? deriveRecordId(recordId) : recordId;
  }

  return ({ content, phone }, rowNumber) => {
    const key = recordType === 'clients' && phone ? phone : format.getContentKey(content);
    const recordId = deriveRecordId(key);
    if (existingKeys.has(key) || recordsById.has(recordId)) return { status: 'duplicate', reason: 'duplicateOfRecord' };
    const firstRowNumber = firstRowNumbers.get(key);
    if (firstRowNumber) return { status: 'duplicate', reason: 'duplicateInFile', firstRowNumber };
    firstRowNumbers.set(key, rowNumber);
    return { status: 'valid', recordId };
  };
}
