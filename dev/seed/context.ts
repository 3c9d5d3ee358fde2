import { getRecordPath, type CollectionName, type RecordTypes } from '@/domain/collections';
import type { RecordContent } from '@/domain/record';
import { buildDocument } from '@/functions/src/core/records';
import type { Dependencies } from '@/functions/src/dependencies';

import type { BackendAddress } from '../settings';

export interface SeedContext extends Dependencies {
  address: BackendAddress;
}

/** Writes a record as the server would, and returns it. */
export async function writeRecord<Collection extends CollectionName>(
  { db }: Pick<Dependencies, 'db'>,
  collection: Collection,
  { id, agentId }: { id: string; agentId: string },
  content: RecordContent<RecordTypes[Collection]>,
): Promise<RecordTypes[Collection]> {
  const { writeTime } = await db.doc(getRecordPath(collection, id, content)).set(buildDocument(agentId, content));
  return { ...content, id, agentId, updatedAt: writeTime.toMillis() } as RecordTypes[Collection];
}
