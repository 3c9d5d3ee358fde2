import { randomUUID } from 'node:crypto';

import { MAX_STORE_MEMBERS, type Agent, type Invitation, type Store } from '@/domain/agents/agent';
import { QUERIES } from '@/domain/agents/queries';
import { AppError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';

import { queryRecords } from '../core/queries';
import type { RateLimit } from '../core/rateLimit';
import { readDocument, type TransactionContext } from '../core/records';

export const INVITATION_ATTEMPTS: RateLimit = { name: 'invitationAttempts', maxAttempts: 10, windowMs: HOUR_MS };

export type Membership = Pick<Agent, 'role' | 'storeId' | 'storeName'>;

/** Writes a store and returns the fields that make an agent its manager. */
export function createStore({ db, transaction }: TransactionContext, store: Omit<Store, 'id'>): Membership {
  const storeId = randomUUID();
  transaction.create(db.doc(`stores/${storeId}`), store);
  return { role: 'manager', storeId, storeName: store.name };
}

/** Returns the fields that make an agent a member of the store that issued `invitationCode`. It writes nothing. */
export async function redeemInvitation(
  context: TransactionContext,
  invitationCode: string,
  nowMs: number,
): Promise<Membership> {
  const invitation = await readDocument<Invitation>(context, `invitations/${invitationCode}`);
  const isValid = invitation !== undefined && invitation.expiresAt > nowMs;
  const store = isValid ? await readDocument<Store>(context, `stores/${invitation.storeId}`) : undefined;
  if (!store) throw new AppError('invalidInvitation', `invitationCode (${invitationCode}) is unknown or expired`);

  const members = await queryRecords(context, QUERIES.storeMembers, [store.id]);
  if (members.length >= MAX_STORE_MEMBERS) {
    throw new AppError('storeFull', `store (${store.id}) already has ${MAX_STORE_MEMBERS} members`);
  }
  return { role: 'agent', storeId: store.id, storeName: store.name };
}
