import type { OwnedRecord } from '@/domain/record';
import * as z from '@/vendor/zod';

import type { AccountStorage } from './accountStorage';

/** Android reads at most about 2 MB per key. With 32 chunks, 10,000 listings stay below 1 MB per key. */
const CHUNK_COUNT = 32;

export interface MirrorContent<Item> {
  recordsById: ReadonlyMap<string, Item>;
  /** The server time up to which the records are complete, or null before the server's first answer. */
  cursor: number | null;
}

const checkpointSchema = z.object({ cursor: z.nullable(z.number()), recordCount: z.int() });

function isChunk(value: unknown): boolean {
  return (
    Array.isArray(value) &&
    value.every((record) => typeof record?.id === 'string' && typeof record.updatedAt === 'number')
  );
}

function getChunkIndex(recordId: string): number {
  let hash = 0;
  for (let index = 0; index < recordId.length; index++) hash += recordId.charCodeAt(index) * (index + 1);
  return hash % CHUNK_COUNT;
}

/** Stores one mirror in chunks, so that a change to one record rewrites only its chunk. */
export class MirrorStorage<Item extends OwnedRecord> {
  private readonly changedChunks = new Set<number>();
  private readonly chunkPrefix: string;
  private readonly checkpointKey: string;
  private lastSave = Promise.resolve();

  constructor(
    private readonly storage: AccountStorage,
    collection: string,
  ) {
    this.chunkPrefix = `mirror/${collection}/chunk/`;
    this.checkpointKey = `mirror/${collection}/checkpoint`;
  }

  /** Incomplete content stays readable but loses its cursor, so that the mirror reads everything again. */
  async loadContent(): Promise<MirrorContent<Item>> {
    const [chunks, storedCheckpoint] = await Promise.all([
      this.storage.readValues<Item[]>(this.chunkPrefix, isChunk),
      this.storage.readValue(this.checkpointKey),
    ]);
    const recordsById = new Map(chunks.values.flat().map((record) => [record.id, record]));
    const checkpoint = checkpointSchema.safeParse(storedCheckpoint).data;
    if (checkpoint?.recordCount === recordsById.size) return { recordsById, cursor: checkpoint.cursor };

    for (let index = 0; index < CHUNK_COUNT; index++) this.changedChunks.add(index);
    return { recordsById, cursor: null };
  }

  /** Saves run in order. After a failed save the stored cursor stays behind, and the next save repeats its chunks. */
  saveContent(content: MirrorContent<Item>, changedIds: string[]): Promise<void> {
    this.lastSave = this.lastSave.then(() => this.writeChunks(content, changedIds)).catch(() => undefined);
    return this.lastSave;
  }

  private async writeChunks({ recordsById, cursor }: MirrorContent<Item>, changedIds: string[]): Promise<void> {
    for (const recordId of changedIds) this.changedChunks.add(getChunkIndex(recordId));
    const chunks: Record<string, Item[]> = {};
    for (const index of this.changedChunks) chunks[this.chunkPrefix + index] = [];
    for (const record of recordsById.values()) chunks[this.chunkPrefix + getChunkIndex(record.id)]?.push(record);

    await this.storage.writeValues(chunks);
    this.changedChunks.clear();
    await this.storage.writeValues({
      [this.checkpointKey]: { cursor, recordCount: recordsById.size } satisfies z.infer<typeof checkpointSchema>,
    });
  }
}
