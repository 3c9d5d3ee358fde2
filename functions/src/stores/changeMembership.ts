import type { Agent } from '@/domain/agents/agent';
import { QUERIES } from '@/domain/agents/queries';
import type { CallableInput } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type { joinStoreContract, openStoreContract } from '@/domain/stores/contracts';

import { queryRecords } from '../core/queries';
import { consumeRateLimit } from '../core/rateLimit';
import { addTimestamp, readRecord, type ReadContext, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { deleteInvitations, listInvitations } from './invitations';
import { requireManagedStoreId, runAgentTransaction } from './manager';
import { createStore, INVITATION_ATTEMPTS, redeemInvitation, type Membership } from './membership';

const NO_MEMBERSHIP: Membership = { role: 'agent', storeId: null, storeName: null };

function updateMembership({ db, transaction }: TransactionContext, agentId: string, fields: Partial<Membership>): void {
  transaction.update(db.doc(`agents/${agentId}`), addTimestamp(fields));
}

function requireNoStore({ id, storeId }: Agent): void {
  if (storeId) throw new AppError('alreadyInStore', `agent (${id}) is already a member of store (${storeId})`);
}

export async function joinStore(
  dependencies: Dependencies,
  { invitationCode }: CallableInput<typeof joinStoreContract>,
  caller: Agent,
): Promise<void> {
  await consumeRateLimit(dependencies, INVITATION_ATTEMPTS, caller.id);
  await runAgentTransaction(dependencies, caller, async (context, agent) => {
    const ownStoreInvitations = agent.storeId ? await listInvitations(context, agent.storeId) : [];
    if (ownStoreInvitations.some(({ id }) => id === invitationCode)) return;
    requireNoStore(agent);
    updateMembership(context, agent.id, await redeemInvitation(context, invitationCode, dependencies.getNowMs()));
  });
}

/** Creates a store in the caller's city, with the caller as its manager. */
export function openStore(
  dependencies: Dependencies,
  { storeName }: CallableInput<typeof openStoreContract>,
  caller: Agent,
): Promise<void> {
  return runAgentTransaction(dependencies, caller, async (context, agent) => {
    if (agent.role === 'manager' && agent.storeName === storeName) return;
    requireNoStore(agent);
    const store = { name: storeName, city: agent.city, createdAt: dependencies.getNowMs() };
    updateMembership(context, agent.id, createStore(context, store));
  });
}

export async function assertStoreHandedOver(context: ReadContext, { role, storeId }: Agent): Promise<void> {
  const members = role === 'manager' ? await queryRecords(context, QUERIES.storeMembers, [storeId], 2) : [];
  if (members.length > 1) throw new AppError('storeNeedsManager', `store (${storeId}) has other members`);
}

/** A manager may leave only as the last member, which deletes the store. */
export function leaveStore(dependencies: Dependencies, caller: Pick<Agent, 'id'>): Promise<void> {
  return runAgentTransaction(dependencies, caller, async (context, agent) => {
    const { id, role, storeId } = agent;
    if (!storeId) return;
    await assertStoreHandedOver(context, agent);
    if (role === 'manager') {
      deleteInvitations(context, await listInvitations(context, storeId));
      context.transaction.delete(context.db.doc(`stores/${storeId}`));
    }
    updateMembership(context, id, NO_MEMBERSHIP);
  });
}

/** Also revokes the invitation code, with which the removed agent could join again. */
export function removeStoreMember(
  dependencies: Dependencies,
  { agentId }: { agentId: string },
  caller: Agent,
): Promise<void> {
  return runAgentTransaction(dependencies, caller, async (context, manager) => {
    const storeId = requireManagedStoreId(manager);
    if (agentId === manager.id) throw new AppError('storeNeedsManager', `agentId (${agentId}) is the manager`);
    const member = await readRecord(context, 'agents', agentId);
    if (member?.storeId !== storeId) return;
    deleteInvitations(context, await listInvitations(context, storeId));
    updateMembership(context, agentId, NO_MEMBERSHIP);
  });
}

export function transferManagerRole(
  dependencies: Dependencies,
  { agentId }: { agentId: string },
  caller: Agent,
): Promise<void> {
  return runAgentTransaction(dependencies, caller, async (context, agent) => {
    const successor = await readRecord(context, 'agents', agentId);
    if (successor?.role === 'manager' && successor.storeId === agent.storeId) return;
    const storeId = requireManagedStoreId(agent);
    if (successor?.storeId !== storeId) {
      throw new AppError('notStoreMember', `agentId (${agentId}) is not a member of store (${storeId})`);
    }
    updateMembership(context, agent.id, { role: 'agent' });
    updateMembership(context, agentId, { role: 'manager' });
  });
}
