import { randomUUID } from 'node:crypto';

import { ChatThread, MESSAGE_PAGE_SIZE } from '@/lib/chats/chatThread';
import { pruneThreadCache, readCachedMessages } from '@/lib/chats/threadCache';
import { MINUTE_MS } from '@/domain/time';

import { backend } from '../support/backend';
import { buildMessage, buildPortalMessage, seedConversation } from '../support/chatBuilders';
import { createPhone } from '../support/phone';
import { postWebhook } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

function listNumberedTexts(count, firstNumber = 0) {
  return Array.from({ length: count }, (_, index) => `Message ${firstNumber + index}`);
}

async function openThread(messageCount) {
  const agent = await backend.seedAgent();
  const rows = listNumberedTexts(messageCount).map((text, index) => [messageCount - index, 'inbound', text]);
  const chatId = await seedConversation(backend, agent.id, rows);
  const phone = createPhone();
  const { account, firebase } = await phone.openAccount(agent.id);
  const thread = new ChatThread(firebase, account, chatId);
  await Promise.all([thread.open(), thread.connect()]);
  return {
    ...{ agent, chatId, phone, account, thread },
    listTexts: () => thread.store.getState().rows.map(({ message }) => message.content.text),
    sendText: (text) =>
      account.writer.createRecord('messages', randomUUID(), {
        chatId,
        direction: 'outbound',
        content: { type: 'text', text },
      }),
    waitUntilDelivered: () => waitUntil(() => thread.store.getState().rows.every(({ status }) => status !== 'sending')),
  };
}

test('opens with the newest page', async () => {
  const { listTexts } = await openThread(MESSAGE_PAGE_SIZE + 5);

  expect(listTexts()).toEqual(listNumberedTexts(MESSAGE_PAGE_SIZE, 5));
});

test('adds older pages until the first message', async () => {
  const { thread, listTexts } = await openThread(2 * MESSAGE_PAGE_SIZE + 5);

  await thread.loadOlderPage();
  await thread.loadOlderPage();

  expect(listTexts()).toEqual(listNumberedTexts(2 * MESSAGE_PAGE_SIZE + 5));
  expect(thread.store.getState().olderPages).toBe('none');
});

test.each([-10, 10])(
  'keeps the order of offline messages on a phone whose clock is off by %i minutes',
  async (minutes) => {
    const { agent, phone, sendText, listTexts, waitUntilDelivered } = await openThread(1);
    phone.setOnline(false);
    const skewedNowMs = Date.now() + minutes * MINUTE_MS;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(skewedNowMs);
    for (const text of listNumberedTexts(3, 1)) await sendText(text);
    clock.mockRestore();

    phone.setOnline(true);
    await waitUntilDelivered();
    await postWebhook('portalMessageWebhook', buildPortalMessage(agent.id, 'Message 4'));
    await waitUntil(() => listTexts().length === 5);

    expect(listTexts()).toEqual(listNumberedTexts(5));
  },
);

test('shows a sent message exactly once in every state from the queue to its delivery', async () => {
  const { thread, sendText, waitUntilDelivered } = await openThread(1);
  await sendText('Hello');
  const rowCounts = new Set();
  thread.store.subscribe(({ rows }) => rowCounts.add(rows.length));

  await waitUntilDelivered();

  expect([...rowCounts]).toEqual([2]);
});

test('leaves no gap when more than a page arrives while the phone is offline', async () => {
  const { agent, chatId, phone, thread, sendText, listTexts, waitUntilDelivered } = await openThread(0);
  await sendText('Message 0');
  await waitUntilDelivered();
  phone.setOnline(false);
  const texts = listNumberedTexts(MESSAGE_PAGE_SIZE + 5, 1);
  for (const text of texts) {
    const fields = { agentId: agent.id, chatId, direction: 'inbound', sentAt: Date.now() };
    await backend.seedRecord('messages', buildMessage({ ...fields, content: { type: 'text', text } }));
  }

  phone.setOnline(true);
  await waitUntil(() => listTexts().includes(texts.at(-1)));
  await thread.loadOlderPage();

  expect(listTexts()).toEqual(['Message 0', ...texts]);
});

test('removes the stored messages of a deleted chat', async () => {
  const { account, chatId } = await openThread(1);
  await waitUntil(async () => (await readCachedMessages(account.storage, chatId)).length === 1);

  await pruneThreadCache(account.storage, []);

  expect(await readCachedMessages(account.storage, chatId)).toEqual([]);
});
