import type { DocumentReference } from 'firebase-admin/firestore';

import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { buildPreview, getLatestPreview, getMessageTime, type Message } from '@/domain/chats/chat';
import type { retryMessageContract } from '@/domain/chats/contracts';
import { getRecordPath } from '@/domain/collections';

import type { RecordChange } from '../core/builders';
import { addTimestamp, readDocument, readRecord, requireOwnRecord, updateChangedFields } from '../core/records';
import type { Dependencies } from '../dependencies';
import { PartnerError } from '../partners/client';
import { putMessage, type OutboundMessage } from '../partners/portalMessages';
import { syncToPortal, type PortalTarget } from '../portal/portalSync';
import { findChatClient } from './chatRecords';
import { logChat } from './logContact';

export const messagePortalTarget: PortalTarget<'messages', OutboundMessage, void> = {
  collection: 'messages',
  buildPayload({ agentId, direction, portalUserRef, sentAt, content }) {
    if (direction === 'inbound' || portalUserRef === undefined || sentAt === undefined) return null;
    return { agentId, portalUserRef, sentAt: new Date(sentAt).toISOString(), content };
  },
  sendPayload: (portal, { recordId, payload, version }) => putMessage(portal, recordId, { ...payload, version }),
};

/** Brings the message's server-written fields, its chat's preview and its client's log up to date. */
function writeDerivedFields({ db }: Dependencies, ref: DocumentReference): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const message = await readDocument<Message>(context, ref.path);
    const chat = message && (await readRecord(context, 'chats', message.chatId));
    if (!message || !chat) return;

    const sentAt = getMessageTime(message);
    const client = message.portalSync?.status === 'synced' && (await findChatClient(context, chat));
    if (client) await logChat(context, client, sentAt);
    if (message.sentAt === undefined) {
      transaction.update(ref, addTimestamp({ sentAt, portalUserRef: chat.portalUserRef }));
    }
    updateChangedFields(context, 'chats', chat, { lastMessage: getLatestPreview(chat, buildPreview(message)) });
  });
}

/** Acts on an outbound message when the app creates it, and again when a delivery attempt has an outcome. */
export async function processMessage(
  dependencies: Dependencies,
  { ref, after }: Omit<RecordChange<Message>, 'before'>,
): Promise<void> {
  if (after?.direction !== 'outbound') return;
  const isNew = after.sentAt === undefined;
  if (isNew || after.portalSync) await writeDerivedFields(dependencies, ref);
  if (isNew) await syncToPortal(dependencies, messagePortalTarget, ref);
}

/** Throws when this attempt fails too, so that the agent learns why. */
export async function retryMessage(
  dependencies: Dependencies,
  { chatId, messageId }: CallableInput<typeof retryMessageContract>,
  agent: Agent,
): Promise<void> {
  await requireOwnRecord(dependencies, 'chats', chatId, agent.id);
  const path = getRecordPath('messages', messageId, { chatId });
  await syncToPortal(dependencies, messagePortalTarget, dependencies.db.doc(path), { isRetry: true });
  const failure = (await readDocument<Message>(dependencies, path))?.portalSync?.failure;
  if (failure) throw new PartnerError(failure, `The portal did not accept ${path}`);
}
