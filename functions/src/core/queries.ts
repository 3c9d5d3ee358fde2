import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { CollectionName, RecordTypes } from '@/domain/collections';
import type { QueryDefinition } from '@/domain/query';

import { decodeSnapshot, type ReadContext } from './records';

const PAGE_SIZE = 200;

/** Builds a declared query. `values` holds one value per filter. */
export function buildQuery(db: Firestore, definition: QueryDefinition, values: unknown[]): Query {
  const { collection, isGroup, filters, orderBy = [] } = definition;
  let query: Query = isGroup ? db.collectionGroup(collection) : db.collection(collection);
  for (const [index, [field, operator]] of filters.entries()) query = query.where(field, operator, values[index]);
  for (const [field, direction] of orderBy) query = query.orderBy(field, direction);
  return query;
}

/** Runs a declared query and leaves out tombstones. */
export async function queryDocuments<Item>(
  { db, transaction }: ReadContext,
  definition: QueryDefinition,
  values: unknown[],
  limit?: number,
): Promise<Item[]> {
  const unlimitedQuery = buildQuery(db, definition, values);
  const query = limit === undefined ? unlimitedQuery : unlimitedQuery.limit(limit);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map((document) => decodeSnapshot<Item>(document)).filter((item) => item !== undefined);
}

export function queryRecords<Collection extends CollectionName>(
  context: ReadContext,
  definition: QueryDefinition<Collection>,
  values: unknown[],
  limit?: number,
): Promise<RecordTypes[Collection][]> {
  return queryDocuments(context, definition, values, limit);
}

/** Yields the results of `query` page by page, so that a job's memory does not grow with the data. */
export async function* readPages(query: Query, pageSize = PAGE_SIZE): AsyncGenerator<QueryDocumentSnapshot[]> {
  let page = await query.limit(pageSize).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < pageSize) return;
    page = await query.startAfter(page.docs.at(-1)).limit(pageSize).get();
  }
}
