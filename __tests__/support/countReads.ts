import { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';

/** Counts the Admin SDK's document reads during `runOperation` as Firestore bills them: at least one per query. */
export async function countServerReads(runOperation: () => Promise<unknown>) {
  const spies = [DocumentReference, Query, Transaction].map(({ prototype }) => jest.spyOn(prototype, 'get'));
  try {
    await runOperation();
    const snapshots = await Promise.all(spies.flatMap((spy) => spy.mock.results.map(({ value }) => value)));
    return snapshots.reduce((readCount, snapshot) => readCount + (snapshot.size || 1), 0);
  } finally {
    spies.forEach((spy) => spy.mockRestore());
  }
}
