import { randomUUID } from 'node:crypto';

import type { Agent } from '@/domain/agents/agent';
import { AppError } from '@/domain/errors';
import { decodeRecord } from '@/domain/record';

import { getPhoneIndexPath } from '../auth/signIn';
import { redeemCode, sendCode } from '../auth/signInCodes';
import { readPhone } from '../contacts/phones';
import { readPages } from '../core/queries';
import { buildTombstone, type ReadContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { assertStoreHandedOver, leaveStore } from '../stores/changeMembership';
import { eraseAccounts, MAX_ACCOUNTS_PER_CALL, type AccountDeletion } from './eraseAccount';

async function requireAgentPhone(context: ReadContext, agentId: string): Promise<string> {
  const phone = await readPhone(context, 'agents', agentId);
  if (!phone) throw new AppError('notAllowed', `agent (${agentId}) has no verified phone`);
  return phone;
}

export async function requestDeletionCode(dependencies: Dependencies, _input: object, agent: Agent): Promise<void> {
  // `leaveStore` enforces this too. Checking it first spares the agent a code that they could not use.
  await assertStoreHandedOver(dependencies, agent);
  await sendCode(dependencies, await requireAgentPhone(dependencies, agent.id));
}

/** Ends all access and frees the phone number in one commit, then erases the account's data. */
export async function deleteAccount(
  dependencies: Dependencies,
  { code }: { code: string },
  { id: agentId }: Agent,
): Promise<void> {
  const { db, hashSecret, getNowMs } = dependencies;
  const phone = await requireAgentPhone({ db }, agentId);
  await redeemCode(dependencies, phone, code);

  await leaveStore(dependencies, { id: agentId });
  const deletion: Omit<AccountDeletion, 'id'> = { ledgerId: randomUUID(), requestedAt: getNowMs() };
  await db
    .batch()
    .set(db.doc(`agents/${agentId}`), buildTombstone(agentId))
    .delete(db.doc(getPhoneIndexPath(hashSecret, phone)))
    .create(db.doc(`accountDeletions/${agentId}`), deletion)
    .commit();
  await eraseAccounts(dependencies, [{ ...deletion, id: agentId }]);
}

export async function resumeAccountDeletions(dependencies: Dependencies): Promise<void> {
  for await (const page of readPages(dependencies.db.collection('accountDeletions'), MAX_ACCOUNTS_PER_CALL)) {
    const deletions = page.map((snapshot) => decodeRecord<AccountDeletion>(snapshot.id, snapshot.data()));
    await eraseAccounts(dependencies, deletions);
  }
}
