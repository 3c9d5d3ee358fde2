import { DELIVERED_SYNC } from '@/dev/seed/chats';
import { buildNewChat, buildPreview, getChatId } from '@/domain/chats/chat';
import { listConversations, listRecipients } from '@/domain/chats/conversations';
import { quickRepliesFormSchema } from '@/domain/chats/forms';
import { buildThreadRows } from '@/domain/chats/thread';
import { recordIdSchema } from '@/domain/schemas';
import { getDayStartMs, MINUTE_MS } from '@/domain/time';

import { buildClient, NOW_MS } from '../support/builders';
import { buildChat, buildMessage } from '../support/chatBuilders';

function buildChatWithMessage(portalUserRef, sentAt = NOW_MS) {
  return buildChat({ portalUserRef, displayName: portalUserRef, lastMessage: buildPreview(buildMessage({ sentAt })) });
}

test('derives a valid record id from a portalUserRef with any characters', () => {
  expect(recordIdSchema.safeParse(getChatId('agent-1', '../用户 1')).success).toBe(true);
});

test('gives two agents different chats with one portal user', () => {
  expect(getChatId('agent-1', 'U-1')).not.toBe(getChatId('agent-2', 'U-1'));
});

test('masks a number in the name of a portal user', () => {
  expect(buildNewChat('U-1', '用户13800138000').displayName).toBe('用户138****8000');
});

test('shortens a preview without splitting an emoji', () => {
  const message = buildMessage({ content: { type: 'text', text: '🏠'.repeat(100) } });

  expect(buildPreview(message).text).toBe(`${'🏠'.repeat(79)}…`);
});

test('puts a queued message last when the clock of the phone is 10 minutes behind', () => {
  const stored = buildMessage({ direction: 'inbound', sentAt: NOW_MS });
  const queued = buildMessage({ updatedAt: NOW_MS - 10 * MINUTE_MS });

  const rows = buildThreadRows([stored], [{ message: queued }]);

  expect(rows.map(({ message }) => message)).toEqual([stored, queued]);
});

test('marks failed and sending messages, and only the latest delivered one', () => {
  const messages = [DELIVERED_SYNC, { ...DELIVERED_SYNC, status: 'failed' }, DELIVERED_SYNC, undefined].map(
    (portalSync) => buildMessage({ portalSync }),
  );

  expect(buildThreadRows(messages, []).map(({ status }) => status)).toEqual([null, 'failed', 'delivered', 'sending']);
});

test('separates messages at midnight in Shanghai and after a pause', () => {
  const midnightMs = getDayStartMs('2027-01-09');
  const messages = [-2, -1, 1, 2, 40].map((minutes) => buildMessage({ sentAt: midnightMs + minutes * MINUTE_MS }));

  const separators = buildThreadRows(messages, []).map(({ separatorAt }) => separatorAt !== null);

  expect(separators).toEqual([true, false, true, false, true]);
});

test('lists conversations by their last message and leaves out a chat without one', () => {
  const chats = [buildChatWithMessage('older'), buildChat(), buildChatWithMessage('newer', NOW_MS + 1)];

  expect(listConversations(chats, [], []).map(({ name }) => name)).toEqual(['newer', 'older']);
});

test('names a conversation after its client', () => {
  const client = buildClient({ portalUserRef: 'U-1', name: 'Mr Zhou' });

  expect(listConversations([buildChatWithMessage('U-1')], [client], [])).toMatchObject([{ name: 'Mr Zhou' }]);
});

test('previews a queued message in the conversation list', () => {
  const chat = buildChat();
  const message = buildMessage({ chatId: chat.id, content: { type: 'text', text: 'On my way' } });

  expect(listConversations([chat], [], [{ message }])).toMatchObject([
    { isQueued: true, preview: { text: 'On my way' } },
  ]);
});

test('offers each portal user as a recipient once, and no other client', () => {
  const clients = [
    buildClient({ name: 'No portal account' }),
    buildClient({ name: 'No chat yet', portalUserRef: 'U-2' }),
    buildClient({ name: 'In a chat', portalUserRef: 'U-1' }),
  ];

  const recipients = listRecipients(listConversations([buildChatWithMessage('U-1')], clients, []), clients);

  expect(recipients.map(({ name }) => name)).toEqual(['In a chat', 'No chat yet']);
});

test('drops empty and repeated quick replies', () => {
  const replies = [' Hello ', '', 'Hello', 'Bye'].map((text) => ({ text }));

  expect(quickRepliesFormSchema.parse({ replies })).toEqual({ quickReplies: ['Hello', 'Bye'] });
});
