import type { DocumentReference, Query, WriteBatch } from 'firebase-admin/firestore';

import { readPages } from './queries';
import { decodeSnapshot } from './records';

/** A result without fields is small, so one query feeds many batches. */
const KEY_PAGE_SIZE = 5000;
const WRITE_BATCH_SIZE = 200;

export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/**
 * Processes the items of each page concurrently. One item's failure does not stop the others: it is thrown at the end,
 * so that the scheduler retries the job.
 */
export async function processPages<Item>(
  pages: AsyncIterable<Item[]> | Item[][],
  processItem: (item: Item) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for await (const page of pages) {
    await Promise.all(page.map((item) => processItem(item).catch((error: unknown) => errors.push(error))));
  }
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} items failed, first: ${String(errors[0])}`);
}

/** Runs `processPages` on the results of `query`, without tombstones. */
export function processQueryResults<Item>(
  query: Query,
  processItem: (item: Item, ref: DocumentReference) => Promise<void>,
): Promise<void> {
  return processPages(readPages(query), async (snapshot) => {
    const item = decodeSnapshot<Item>(snapshot);
    if (item) await processItem(item, snapshot.ref);
  });
}

/** Commits the writes in batches. `query` must have only equality filters, because its cursor holds no field. */
export async function writeQueryResults(
  query: Query,
  addWrite: (batch: WriteBatch, ref: DocumentReference) => void,
): Promise<void> {
  for await (const page of readPages(query.select(), KEY_PAGE_SIZE)) {
    for (const chunk of splitIntoChunks(page, WRITE_BATCH_SIZE)) {
      const batch = query.firestore.batch();
      for (const { ref } of chunk) addWrite(batch, ref);
      await batch.commit();
    }
  }
}
