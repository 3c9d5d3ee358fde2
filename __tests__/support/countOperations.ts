import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

import { backend } from './backend';

/** firebase-admin does not export this class. */
const AggregateQuery = backend.db.collection('agents').count().constructor;

// `DocumentReference.get` calls `Firestore.getAll`. References, transactions and bulk writers all use a `WriteBatch`.
const READ_METHODS = [
  [Firestore, 'getAll'],
  [Query, 'get'],
  [AggregateQuery, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
];
const WRITE_METHODS = ['create', 'set', 'update', 'delete'].map((methodName) => [WriteBatch, methodName]);

/** Passes each result of the method to `onResult`, and returns the function that restores the method. */
function observeMethod([{ prototype }, methodName], onResult) {
  const originalMethod = prototype[methodName];
  prototype[methodName] = function (...parameters) {
    const result = originalMethod.apply(this, parameters);
    onResult(result);
    return result;
  };
  return () => (prototype[methodName] = originalMethod);
}

/**
 * Counts the documents that the Admin SDK reads and writes during `runOperation`. As in Firestore's billing, an empty
 * query is one read. So is an aggregation, which Firestore bills once per 1,000 index entries.
 */
export async function countServerOperations(runOperation: () => Promise<unknown>) {
  const counts = { readCount: 0, writeCount: 0 };
  const addReads = (snapshot) => (counts.readCount += snapshot.length ?? (snapshot.size || 1));
  const restoreCallbacks = [
    ...READ_METHODS.map((method) => observeMethod(method, (request) => request.then(addReads, () => undefined))),
    ...WRITE_METHODS.map((method) => observeMethod(method, () => counts.writeCount++)),
  ];
  try {
    await runOperation();
    return counts;
  } finally {
    restoreCallbacks.forEach((restoreMethod) => restoreMethod());
  }
}
