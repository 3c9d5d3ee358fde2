import { randomUUID } from 'node:crypto';

import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import type { openChatContract, saveChatAsClientContract, saveChatPhoneContract } from '@/domain/chats/contracts';
import { EMPTY_CLIENT_CONTENT } from '@/domain/clients/client';
import { AppError } from '@/domain/errors';

import { findClientByPhone, readPhone, writePhone } from '../contacts/phones';
import { setContactPhone } from '../contacts/setContactPhone';
import { addTimestamp, buildDocument, requireOwnRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { findChatClient, readOrBuildChat, writeChat } from './chatRecords';
import { logChat } from './logContact';

/** Creates the chat with a client, which the agent's first message needs. */
export function openChat(
  { db }: Dependencies,
  { clientId }: CallableInput<typeof openChatContract>,
  { id: agentId }: Agent,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const { portalUserRef, name } = await requireOwnRecord(context, 'clients', clientId, agentId);
    if (!portalUserRef) throw new AppError('notPortalUser', `client (${clientId}) has no portalUserRef`);
    const { chat, isNew } = await readOrBuildChat(context, { agentId, portalUserRef, displayName: name });
    if (isNew) writeChat(context, chat);
  });
}

/** Creates the chat's client, or links the client who already has the portal user's number. */
export function saveChatAsClient(
  { db, getNowMs }: Dependencies,
  { chatId }: CallableInput<typeof saveChatAsClientContract>,
  { id: agentId }: Agent,
): Promise<{ clientId: string }> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const chat = await requireOwnRecord(context, 'chats', chatId, agentId);
    const existingClient = await findChatClient(context, chat);
    if (existingClient) return { clientId: existingClient.id };

    const { portalUserRef, displayName, phoneMasked, lastMessage } = chat;
    const phone = await readPhone(context, 'chats', chatId);
    const phoneOwner = phone ? await findClientByPhone(context, agentId, phone) : undefined;
    const isLink = phoneOwner !== undefined && !phoneOwner.portalUserRef;
    const clientId = isLink ? phoneOwner.id : randomUUID();
    const clientRef = db.doc(`clients/${clientId}`);
    if (lastMessage) await logChat(context, { id: clientId, agentId }, lastMessage.sentAt);
    if (isLink) {
      transaction.update(clientRef, addTimestamp({ portalUserRef }));
      return { clientId };
    }

    // No two clients share a number, so one that belongs to another portal user's client stays there.
    if (phone && !phoneOwner)
      writePhone(db, transaction, { agentId, collection: 'clients', recordId: clientId, phone });
    const client = buildDocument<'clients'>(agentId, {
      ...EMPTY_CLIENT_CONTENT,
      name: displayName,
      source: 'manual',
      portalUserRef,
      phoneMasked: phoneOwner ? null : phoneMasked,
      createdAt: getNowMs(),
    });
    transaction.set(clientRef, client);
    return { clientId };
  });
}

export async function saveChatPhone(
  dependencies: Dependencies,
  { chatId }: CallableInput<typeof saveChatPhoneContract>,
  agent: Agent,
): Promise<void> {
  const chat = await requireOwnRecord(dependencies, 'chats', chatId, agent.id);
  const [client, phone] = await Promise.all([
    findChatClient(dependencies, chat),
    readPhone(dependencies, 'chats', chatId),
  ]);
  if (!client || !phone) throw new AppError('notFound', `chat (${chatId}) has no client or no phone`);
  await setContactPhone(dependencies, { collection: 'clients', recordId: client.id, phone }, agent);
}
