import {
  buildPreview,
  getLatestPreview,
  type Message,
  type MessageContent,
  type MessagePreview,
} from '@/domain/chats/chat';
import type { PortalMessage } from '@/domain/chats/contracts';
import { getRecordPath } from '@/domain/collections';
import { maskPhonesInText } from '@/domain/phonesInText';
import type { RecordContent } from '@/domain/record';

import { isAssignedPhone } from '../contacts/phones';
import { hashId } from '../core/hash';
import { buildDocument, readRecord, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { notifyAgent, type AgentNotification } from '../push/notifyAgent';
import { findChatClient, readOrBuildChat, writeChat } from './chatRecords';

const ATTACHMENT_LABELS = { image: { zh: '[图片]', en: '[Photo]' }, listing: { zh: '[房源]', en: '[Listing]' } };

function maskContent(content: MessageContent): { content: MessageContent; phone?: string } {
  if (content.type !== 'text') return { content };
  const { text, phones } = maskPhonesInText(content.text);
  return { content: { type: 'text', text }, phone: phones.find(isAssignedPhone) };
}

function buildNotification(chatId: string, title: string, { type, text }: MessagePreview): AgentNotification {
  const body = type === 'text' ? { zh: text, en: text } : ATTACHMENT_LABELS[type];
  return {
    kind: 'chats',
    url: `/chats/${chatId}`,
    text: { zh: { title, body: body.zh }, en: { title, body: body.en } },
  };
}

async function storeMessage(
  context: TransactionContext,
  input: PortalMessage,
): Promise<{ isAccepted: boolean; notification?: AgentNotification }> {
  const { agentId, portalUserRef, sentAt } = input;
  const [agent, client, { chat, isNew }] = await Promise.all([
    readRecord(context, 'agents', agentId),
    findChatClient(context, input),
    readOrBuildChat(context, input),
  ]);
  if (!agent || (isNew && !client && !agent.contactVisible)) return { isAccepted: false };

  const id = hashId(input.portalMessageId);
  const ref = context.db.doc(getRecordPath('messages', id, { chatId: chat.id }));
  if ((await context.transaction.get(ref)).exists) return { isAccepted: true };

  const { content, phone } = maskContent(input.content);
  const fields: RecordContent<Message> = { chatId: chat.id, direction: 'inbound', content, sentAt, portalUserRef };
  const preview = buildPreview({ ...fields, id, agentId, updatedAt: sentAt });
  const lastMessage = getLatestPreview(chat, preview);
  context.transaction.set(ref, buildDocument<'messages'>(agentId, fields));
  writeChat(context, { ...chat, lastMessage, inboundCount: chat.inboundCount + 1 }, phone);
  return { isAccepted: true, notification: buildNotification(chat.id, client?.name ?? chat.displayName, preview) };
}

/** An agent whose contact switch is off still hears from clients and in existing chats. */
export async function receiveMessage(dependencies: Dependencies, input: PortalMessage): Promise<{ accepted: boolean }> {
  const { db, getNowMs } = dependencies;
  // A time in the future would keep the message beneath the agent's replies.
  const sentAt = Math.min(input.sentAt, getNowMs());
  const { isAccepted, notification } = await db.runTransaction((transaction) =>
    storeMessage({ db, transaction }, { ...input, sentAt }),
  );
  if (notification) await notifyAgent(dependencies, input.agentId, notification);
  return { accepted: isAccepted };
}
