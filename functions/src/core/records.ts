import isEqual from 'fast-deep-equal';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type SetOptions,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CollectionName, RecordTypes } from '@/domain/collections';
import { AppError } from '@/domain/errors';
import { decodeRecord, type FieldValues, type RecordContent } from '@/domain/record';

/** Reads go through `transaction` when it is present. */
export interface ReadContext {
  db: Firestore;
  transaction?: Transaction;
}

export type TransactionContext = Required<ReadContext>;
type RecordChanges<Collection extends CollectionName> = Partial<RecordTypes[Collection]>;

/** A transaction or a write batch. */
export interface Writer {
  set(ref: DocumentReference, fields: object, options: SetOptions): unknown;
}

/** Returns undefined for a missing document and for a tombstone. */
export function decodeSnapshot<Item>(snapshot: DocumentSnapshot): Item | undefined {
  const documentData = snapshot.data();
  return documentData && !documentData.isDeleted ? decodeRecord<Item>(snapshot.id, documentData) : undefined;
}

export async function readDocument<Item>({ db, transaction }: ReadContext, path: string): Promise<Item | undefined> {
  const ref = db.doc(path);
  return decodeSnapshot<Item>(await (transaction ? transaction.get(ref) : ref.get()));
}

export function readRecord<Collection extends CollectionName>(
  context: ReadContext,
  collection: Collection,
  recordId: string,
): Promise<RecordTypes[Collection] | undefined> {
  return readDocument(context, `${collection}/${recordId}`);
}

/** Throws the same `notFound` for a missing record and for another agent's, so that ids cannot be probed. */
export async function requireOwnRecord<Collection extends CollectionName>(
  context: ReadContext,
  collection: Collection,
  recordId: string,
  agentId: string,
): Promise<RecordTypes[Collection]> {
  const record = await readRecord(context, collection, recordId);
  if (record?.agentId !== agentId) throw new AppError('notFound', `The caller has no ${collection}/${recordId}`);
  return record;
}

/** Adds the `updatedAt` that mirrors need in order to receive a write. */
export function addTimestamp(fields: object): FieldValues {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

export function buildDocument<Collection extends CollectionName>(
  agentId: string,
  content: RecordContent<RecordTypes[Collection]>,
): FieldValues {
  return addTimestamp({ ...content, agentId });
}

/** Write it with `set`, so that it replaces the content. */
export function buildTombstone(agentId: string): FieldValues {
  return addTimestamp({ agentId, isDeleted: true });
}

/** Writes the fields of `changes` that differ from `record`, and nothing when there are none. */
export function updateChangedFields<Collection extends CollectionName>(
  { db, transaction }: TransactionContext,
  collection: Collection,
  record: RecordTypes[Collection],
  changes: RecordChanges<Collection>,
): void {
  const storedValues = new Map(Object.entries(record));
  const changedFields = Object.entries(changes).filter(([field, value]) => !isEqual(value, storedValues.get(field)));
  if (changedFields.length === 0) return;
  transaction.update(db.doc(`${collection}/${record.id}`), addTimestamp(Object.fromEntries(changedFields)));
}

/** Applies `getChanges` to the current record in a transaction. A missing or deleted record is skipped. */
export function modifyRecord<Collection extends CollectionName>(
  db: Firestore,
  collection: Collection,
  recordId: string,
  getChanges: (
    record: RecordTypes[Collection],
    context: TransactionContext,
  ) => RecordChanges<Collection> | Promise<RecordChanges<Collection>>,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const record = await readRecord(context, collection, recordId);
    if (record) updateChangedFields(context, collection, record, await getChanges(record, context));
  });
}
