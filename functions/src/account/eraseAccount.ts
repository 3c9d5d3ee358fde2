import { FieldValue } from 'firebase-admin/firestore';

import { QUERIES } from '@/domain/account/queries';
import { MINUTE_MS } from '@/domain/time';

import { writeQueryResults } from '../core/batches';
import { buildQuery } from '../core/queries';
import { readDocument, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { withdrawFromPortal } from './withdrawFromPortal';

/** Exceeds the longest function timeout. */
const IN_FLIGHT_WRITE_WINDOW_MS = 10 * MINUTE_MS;

/** A server-only document that exists until the account is fully erased. Its id is the agent's id. */
export interface AccountDeletion {
  /** Replaces `agentId` on charges and top-ups. Nothing links it to the agent once this document is gone. */
  ledgerId: string;
  requestedAt: number;
}

function closeWallet({ db, getNowMs }: Dependencies, agentId: string, ledgerId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const amountFen = (await readRecord({ db, transaction }, 'wallets', agentId))?.balanceFen;
    if (amountFen) transaction.create(db.doc(`refundRequests/${ledgerId}`), { amountFen, requestedAt: getNowMs() });
    transaction.delete(db.doc(`wallets/${agentId}`));
  });
}

async function anonymiseLedger({ db }: Dependencies, agentId: string, ledgerId: string): Promise<void> {
  const changesByCollection = {
    clickCharges: { agentId: ledgerId, listingId: '', promotionId: '' },
    topUps: { agentId: ledgerId, paymentUrl: FieldValue.delete() },
  };
  for (const [collection, changes] of Object.entries(changesByCollection)) {
    await writeQueryResults(db.collection(collection).where('agentId', '==', agentId), (batch, ref) =>
      batch.update(ref, changes),
    );
  }
}

/** Searches every collection, so that a new one is erased without a change here. The agent's tombstone stays. */
async function deleteOwnedDocuments({ db }: Dependencies, agentId: string): Promise<void> {
  const collections = (await db.listCollections()).filter(({ id }) => id !== 'agents');
  const queries = [
    buildQuery(db, QUERIES.followUpsOfAgent, [agentId]),
    buildQuery(db, QUERIES.messagesOfAgent, [agentId]),
    ...collections.map((collection) => collection.where('agentId', '==', agentId)),
  ];
  for (const query of queries) await writeQueryResults(query, (batch, ref) => batch.delete(ref));
}

/** Every step can be repeated, so an interrupted run is resumed by running it again. */
export async function eraseAccount(dependencies: Dependencies, agentId: string): Promise<void> {
  const { db, auth, mediaBucket, getNowMs } = dependencies;
  const deletionPath = `accountDeletions/${agentId}`;
  const deletion = await readDocument<AccountDeletion>({ db }, deletionPath);
  if (!deletion) return;
  // A handler that started before the tombstone can write after this run, so a later run must follow.
  const needsAnotherRun = getNowMs() - deletion.requestedAt < IN_FLIGHT_WRITE_WINDOW_MS;

  await withdrawFromPortal(dependencies, agentId);
  await closeWallet(dependencies, agentId, deletion.ledgerId);
  await anonymiseLedger(dependencies, agentId, deletion.ledgerId);
  await deleteOwnedDocuments(dependencies, agentId);
  await mediaBucket.removeAllObjects(agentId);
  await auth.deleteUser(agentId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  if (!needsAnotherRun) await db.doc(deletionPath).delete();
}
