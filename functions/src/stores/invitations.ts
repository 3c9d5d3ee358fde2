import { randomInt } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { Agent, Invitation } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import type { IssuedInvitation, issueInvitationContract } from '@/domain/stores/contracts';
import { QUERIES } from '@/domain/stores/queries';
import { DAY_MS } from '@/domain/time';

import { queryDocuments } from '../core/queries';
import type { TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { requireManagedStoreId, runAgentTransaction } from './manager';

const INVITATION_TTL_MS = 7 * DAY_MS;
const CODE_LENGTH = 8;
/** Leaves out 0, O, 1, I and L, which are easily misread. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

type StoredInvitation = Invitation & { id: string };

function generateCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function listInvitations(context: TransactionContext, storeId: string): Promise<StoredInvitation[]> {
  return queryDocuments(context, QUERIES.invitationsOfStore, [storeId]);
}

export function deleteInvitations({ db, transaction }: TransactionContext, invitations: StoredInvitation[]): void {
  for (const { id } of invitations) transaction.delete(db.doc(`invitations/${id}`));
}

/** Returns the store's valid code. It creates one when the last has expired or is `revokedCode`. */
export function issueInvitation(
  dependencies: Dependencies,
  { revokedCode }: CallableInput<typeof issueInvitationContract>,
  caller: Agent,
): Promise<IssuedInvitation> {
  return runAgentTransaction(dependencies, caller, async (context, agent) => {
    const storeId = requireManagedStoreId(agent);
    const nowMs = dependencies.getNowMs();
    const invitations = await listInvitations(context, storeId);
    const validInvitation = invitations.find(({ id, expiresAt }) => id !== revokedCode && expiresAt > nowMs);
    if (validInvitation) return { code: validInvitation.id, expiresAt: validInvitation.expiresAt };

    const code = generateCode();
    const expiresAt = nowMs + INVITATION_TTL_MS;
    const invitation = { storeId, expiresAt, deleteAt: Timestamp.fromMillis(expiresAt) };
    deleteInvitations(context, invitations);
    context.transaction.create(context.db.doc(`invitations/${code}`), invitation);
    return { code, expiresAt };
  });
}
