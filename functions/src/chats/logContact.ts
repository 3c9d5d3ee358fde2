import type { Client, FollowUp } from '@/domain/clients/client';
import { getRecordPath } from '@/domain/collections';
import { getShanghaiDay } from '@/domain/time';

import { hashId } from '../core/hash';
import { buildDocument, type TransactionContext } from '../core/records';

/**
 * Adds one follow-up per client and `eventKey`, and does not restore one that the agent deleted.
 * It reads, then writes: call it after all other reads.
 */
export async function logContact(
  { db, transaction }: TransactionContext,
  { id: clientId, agentId }: Pick<Client, 'id' | 'agentId'>,
  eventKey: string,
  entry: Pick<FollowUp, 'type' | 'at' | 'text' | 'durationSec'>,
): Promise<void> {
  const ref = db.doc(getRecordPath('followUps', hashId(clientId, entry.type, eventKey), { clientId }));
  if ((await transaction.get(ref)).exists) return;
  transaction.set(ref, buildDocument<'followUps'>(agentId, { ...entry, clientId }));
}

/** Logs a chat at most once per Shanghai day, without text: a manager reads follow-ups, and chats are private. */
export function logChat(
  context: TransactionContext,
  client: Pick<Client, 'id' | 'agentId'>,
  at: number,
): Promise<void> {
  return logContact(context, client, getShanghaiDay(at), { type: 'chat', at, text: '', durationSec: null });
}
