import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { QUERIES } from '@/domain/account/queries';
import { MINUTE_MS } from '@/domain/time';

import { processPages, writeQueryResults } from '../core/batches';
import { buildQuery } from '../core/queries';
import { readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { withdrawFromPortal } from './withdrawFromPortal';

/** Firestore allows 30 values in an `in` filter, and each account sends concurrent requests to the portal. */
export const MAX_ACCOUNTS_PER_CALL = 10;
/** Exceeds the longest function timeout. */
const IN_FLIGHT_WRITE_WINDOW_MS = 10 * MINUTE_MS;

/** A server-only document that exists until the account is fully erased. */
export interface AccountDeletion {
  /** The document's id, which is the agent's id. */
  id: string;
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

/** Searches every collection, so that a new one is erased without a change here. The agents' tombstones stay. */
async function deleteOwnedDocuments({ db }: Dependencies, agentIds: string[]): Promise<void> {
  const collections = (await db.listCollections()).filter(({ id }) => id !== 'agents');
  const queries = [
    buildQuery(db, QUERIES.followUpsOfAgents, [agentIds]),
    buildQuery(db, QUERIES.messagesOfAgents, [agentIds]),
    ...collections.map((collection) => collection.where('agentId', 'in', agentIds)),
  ];
  await processPages([queries], (query) => writeQueryResults(query, (batch, ref) => batch.delete(ref)));
}

async function closeAccount(dependencies: Dependencies, { id: agentId, ledgerId }: AccountDeletion): Promise<void> {
  await withdrawFromPortal(dependencies, agentId);
  await closeWallet(dependencies, agentId, ledgerId);
  await anonymiseLedger(dependencies, agentId, ledgerId);
}

async function completeDeletion(
  { db, auth, mediaBucket }: Dependencies,
  { id: agentId, requestedAt }: AccountDeletion,
  runStartMs: number,
): Promise<void> {
  await mediaBucket.removeAllObjects(agentId);
  await auth.deleteUser(agentId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
  // A handler that started before the tombstone can write after this run, so a later run must follow.
  const needsAnotherRun = runStartMs - requestedAt < IN_FLIGHT_WRITE_WINDOW_MS;
  if (!needsAnotherRun) await db.doc(`accountDeletions/${agentId}`).delete();
}

function logInterruption(agentIds: string[], error: unknown): void {
  logger.warn(`Erasing the accounts (${agentIds.join(', ')}) was interrupted: ${String(error)}`);
}

/**
 * Erases up to `MAX_ACCOUNTS_PER_CALL` accounts, which share one query per collection. Every step can be repeated, so a
 * failure is only logged: the deletion stays on record, and `resumeAccountDeletions` runs it again.
 */
export async function eraseAccounts(dependencies: Dependencies, deletions: AccountDeletion[]): Promise<void> {
  const runStartMs = dependencies.getNowMs();
  const closedDeletions: AccountDeletion[] = [];
  await processPages([deletions], (deletion) =>
    closeAccount(dependencies, deletion).then(
      () => void closedDeletions.push(deletion),
      (error: unknown) => logInterruption([deletion.id], error),
    ),
  );
  if (closedDeletions.length === 0) return;

  const agentIds = closedDeletions.map(({ id }) => id);
  try {
    await deleteOwnedDocuments(dependencies, agentIds);
    await processPages([closedDeletions], (deletion) => completeDeletion(dependencies, deletion, runStartMs));
  } catch (error) {
    logInterruption(agentIds, error);
  }
}
