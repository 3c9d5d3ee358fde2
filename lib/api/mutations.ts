import { decodeRecord, type FieldValues } from '@/domain/record';
import { isUpdateRedundant } from '@/domain/sync/conflicts';
import type { MutationFailure, PendingMutation } from '@/domain/sync/mutation';
import { explainRefusal, findUpdateFailure } from '@/domain/sync/refusal';
import { doc, getDocFromServer, runTransaction, serverTimestamp, type DocumentSnapshot } from '@/vendor/firestore';

import { throwAppError, toAppError } from './errors';
import type { Firebase } from './firebase';

/** A document remembers its latest mutations, so that one whose acknowledgement was lost is not applied again. */
const MAX_STORED_MUTATION_IDS = 20;
/** One attempt fails fast offline. The queue does the retrying. */
const SINGLE_ATTEMPT = { maxAttempts: 1 };

/** Returns null once the mutation is applied, or the reason for its refusal. Throws when no answer arrived. */
export async function commitMutation(
  { db }: Firebase,
  agentId: string,
  mutation: PendingMutation,
): Promise<MutationFailure | null> {
  const { mutationId, operation, changes } = mutation;
  const ref = doc(db, mutation.path);
  let serverRecord: (FieldValues & { mutationIds?: string[] }) | undefined;

  try {
    return await runTransaction<MutationFailure | null>(
      db,
      async (transaction) => {
        serverRecord = (await transaction.get(ref)).data();
        const appliedIds = serverRecord?.mutationIds ?? [];
        if (appliedIds.includes(mutationId)) return null;

        const updatedAt = serverTimestamp();
        const mutationIds = [...appliedIds, mutationId].slice(-MAX_STORED_MUTATION_IDS);
        if (operation === 'create') {
          if (!serverRecord) transaction.set(ref, { ...changes, agentId, updatedAt, mutationIds });
          return null;
        }
        if (!serverRecord || serverRecord.isDeleted) return operation === 'delete' ? null : { code: 'notFound' };
        if (operation === 'delete') {
          transaction.set(ref, { agentId, updatedAt, isDeleted: true });
          return null;
        }
        if (isUpdateRedundant(mutation, serverRecord)) return null;
        const failure = findUpdateFailure(mutation, serverRecord);
        if (failure) return failure;
        transaction.update(ref, { ...changes, updatedAt, mutationIds });
        return null;
      },
      SINGLE_ATTEMPT,
    );
  } catch (error) {
    if (toAppError(error).code === 'notAllowed') return explainRefusal(mutation, serverRecord);
    throw toAppError(error);
  }
}

function decodeSnapshot<Item>(snapshot: DocumentSnapshot): Item | undefined {
  return snapshot.exists() ? decodeRecord<Item>(snapshot.id, snapshot.data()) : undefined;
}

export async function fetchDocument<Item>({ db }: Firebase, path: string): Promise<Item | undefined> {
  return decodeSnapshot(await getDocFromServer(doc(db, path)).catch(throwAppError));
}

/** Unlike `fetchDocument`, it does not use the listeners' stream, and therefore works while that stream is down. */
export async function fetchDocumentInTransaction<Item>({ db }: Firebase, path: string): Promise<Item | undefined> {
  const request = runTransaction(db, (transaction) => transaction.get(doc(db, path)), SINGLE_ATTEMPT);
  return decodeSnapshot(await request.catch(throwAppError));
}
