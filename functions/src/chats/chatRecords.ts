import { buildNewChat, getChatId, type Chat } from '@/domain/chats/chat';
import type { PortalContact } from '@/domain/chats/contracts';
import type { Client } from '@/domain/clients/client';
import { QUERIES } from '@/domain/clients/queries';
import { maskPhone } from '@/domain/phone';

import { writePhone } from '../contacts/phones';
import { queryRecords } from '../core/queries';
import { addTimestamp, readRecord, type ReadContext, type TransactionContext } from '../core/records';

export async function findChatClient(
  context: ReadContext,
  { agentId, portalUserRef }: Pick<Chat, 'agentId' | 'portalUserRef'>,
): Promise<Client | undefined> {
  const [client] = await queryRecords(context, QUERIES.clientsByPortalUser, [agentId, portalUserRef], 1);
  return client;
}

/** Returns the stored chat with `contact`, or a new one that `writeChat` can store. */
export async function readOrBuildChat(
  context: ReadContext,
  { agentId, portalUserRef, displayName }: PortalContact,
): Promise<{ chat: Chat; isNew: boolean }> {
  const id = getChatId(agentId, portalUserRef);
  const chat = await readRecord(context, 'chats', id);
  return { chat: chat ?? { ...buildNewChat(portalUserRef, displayName), id, agentId, updatedAt: 0 }, isNew: !chat };
}

/** Replaces the document, which can be a tombstone. `phone` becomes the number of the chat's portal user. */
export function writeChat({ db, transaction }: TransactionContext, { id, ...chat }: Chat, phone?: string): void {
  const phoneMasked = phone ? maskPhone(phone) : chat.phoneMasked;
  transaction.set(db.doc(`chats/${id}`), addTimestamp({ ...chat, phoneMasked }));
  if (phone) writePhone(db, transaction, { agentId: chat.agentId, collection: 'chats', recordId: id, phone });
}
