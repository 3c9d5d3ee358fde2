import { getChatId } from '@/domain/chats/chat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { openChat, saveChatAsClient, saveChatPhone } from '@/functions/src/chats/chatClients';
import { deleteClientChats } from '@/functions/src/chats/deleteClientChats';
import { messagePortalTarget, processMessage, retryMessage } from '@/functions/src/chats/deliverMessage';
import { receiveMessage } from '@/functions/src/chats/receiveMessage';
import { readPhone } from '@/functions/src/contacts/phones';
import { setContactPhone } from '@/functions/src/contacts/setContactPhone';
import { retryFailedSyncs } from '@/functions/src/portal/portalSync';

import { createIsolatedBackend } from '../support/backend';
import { buildClient, NOW_MS } from '../support/builders';
import { buildCall, buildMessage, buildPortalMessage, seedPortalClient } from '../support/chatBuilders';
import { listPartnerRequests, postWebhook, setFault } from '../support/sandbox';

const NEW_BUYER = { portalUserRef: 'U-2' };

async function setUpChat() {
  const backend = createIsolatedBackend();
  const { dependencies, db, readDocument } = backend;
  const seeded = await seedPortalClient(backend);
  const { agent, client, chatId } = seeded;

  /** Writes a message as the app does, and runs the trigger for it and for the outcome of its delivery. */
  async function sendMessage(createdAtMs = NOW_MS) {
    await openChat(dependencies, { clientId: client.id }, agent);
    const { id, ...fields } = buildMessage({ agentId: agent.id, chatId });
    const ref = db.doc(`chats/${chatId}/messages/${id}`);
    await ref.set({ ...fields, updatedAt: new Date(createdAtMs) });
    await processMessage(dependencies, { ref, after: await readDocument(ref.path) });
    await processMessage(dependencies, { ref, after: await readDocument(ref.path) });
    return ref;
  }

  return {
    ...backend,
    ...seeded,
    sendMessage,
    newBuyerChatId: getChatId(agent.id, NEW_BUYER.portalUserRef),
    receiveText: (text, overrides = {}) =>
      receiveMessage(dependencies, buildPortalMessage(agent.id, text, { sentAt: NOW_MS, ...overrides })),
  };
}

describe('inbound messages', () => {
  test('stores, counts and pushes a redelivered message once', async () => {
    const { receiveText, listRecords, pushService, agent, chatId } = await setUpChat();

    await receiveText('Hello', { portalMessageId: 'M/1' });
    await receiveText('Hello', { portalMessageId: 'M/1' });

    expect(await listRecords('messages', agent.id)).toHaveLength(1);
    expect(await listRecords('chats', agent.id)).toMatchObject([{ inboundCount: 1, readCount: 0 }]);
    expect(pushService.messages).toMatchObject([{ title: 'Mr Zhou', body: 'Hello', url: `/chats/${chatId}` }]);
  });

  test('keeps the newer preview when an older message arrives late', async () => {
    const { receiveText, readDocument, chatId } = await setUpChat();

    await receiveText('Second');
    await receiveText('First', { sentAt: NOW_MS - MINUTE_MS });

    expect((await readDocument(`chats/${chatId}`)).lastMessage.text).toBe('Second');
  });

  test('replaces a sentAt in the future with the time of receipt', async () => {
    const { receiveText, listRecords, agent } = await setUpChat();

    await receiveText('Hello', { sentAt: NOW_MS + HOUR_MS });

    expect(await listRecords('messages', agent.id)).toMatchObject([{ sentAt: NOW_MS }]);
  });

  test('masks a number in the text and keeps it on the server', async () => {
    const { receiveText, listRecords, dependencies, agent, chatId } = await setUpChat();

    await receiveText('Call 136 0000 5508');

    expect(await listRecords('messages', agent.id)).toMatchObject([{ content: { text: 'Call 136****5508' } }]);
    expect(await readPhone(dependencies, 'chats', chatId)).toBe('13600005508');
  });

  test.each([
    ['a new buyer', NEW_BUYER, false],
    ['a client', {}, true],
  ])('answers a message from %s to an agent with contact off', async (_description, overrides, accepted) => {
    const { receiveText, listRecords, db, agent } = await setUpChat();
    await db.doc(`agents/${agent.id}`).update({ contactVisible: false });

    expect(await receiveText('Hello', overrides)).toEqual({ accepted });
    expect(await listRecords('chats', agent.id)).toHaveLength(Number(accepted));
  });

  test('does not accept a message to an unknown agent', async () => {
    const { receiveText } = await setUpChat();

    expect(await receiveText('Hello', { agentId: 'unknown' })).toEqual({ accepted: false });
  });

  test.each([
    ['content.text', { content: { type: 'text', text: '好'.repeat(2001) } }],
    ['content.url', { content: { type: 'image', url: 'photo.jpg', width: 1, height: 1 } }],
    ['sentAt', { sentAt: 'yesterday' }],
  ])('replies 400 and names an invalid %s', async (field, overrides) => {
    const reply = await postWebhook('portalMessageWebhook', buildPortalMessage('agent-1', 'Hello', overrides));

    expect(reply).toEqual({ status: 400, body: { error: expect.stringContaining(field) } });
  });
});

describe('outbound messages', () => {
  test('sends a message once, with the server time, when its trigger is redelivered', async () => {
    const { sendMessage, dependencies } = await setUpChat();
    const ref = await sendMessage();

    await processMessage(dependencies, { ref, after: buildMessage() });

    expect(await listPartnerRequests(ref.id)).toMatchObject([
      { body: { portalUserRef: 'U-1', sentAt: '2027-01-09T01:00:00.000Z', content: { text: 'Hello' } } },
    ]);
  });

  test('logs one chat follow-up per day', async () => {
    const { sendMessage, listRecords, agent } = await setUpChat();

    for (const delayMs of [0, HOUR_MS, DAY_MS]) await sendMessage(NOW_MS + delayMs);

    const followUps = await listRecords('followUps', agent.id);
    expect(followUps.map(({ at }) => at).sort()).toEqual([NOW_MS, NOW_MS + DAY_MS]);
  });

  test('marks the preview of a refused message and logs no follow-up', async () => {
    const { sendMessage, listRecords, agent } = await setUpChat();
    await setFault({ partner: 'portal', mode: 'refusing', match: agent.id });

    await sendMessage();

    expect(await listRecords('chats', agent.id)).toMatchObject([{ lastMessage: { hasFailed: true } }]);
    expect(await listRecords('followUps', agent.id)).toEqual([]);
  });

  test('delivers a failed message once its retry is due', async () => {
    const { sendMessage, readDocument, dependencies, clock, agent } = await setUpChat();
    await setFault({ partner: 'portal', mode: 'unreachable', match: agent.id });
    const ref = await sendMessage();
    await setFault({ partner: 'portal', mode: 'none', match: agent.id });

    clock.nowMs += MINUTE_MS;
    await retryFailedSyncs(dependencies, messagePortalTarget);

    expect((await readDocument(ref.path)).portalSync.status).toBe('synced');
  });

  test('opens no chat with a client who is not a portal user', async () => {
    const { seedRecord, dependencies, agent } = await setUpChat();
    const { id: clientId } = await seedRecord('clients', buildClient({ agentId: agent.id }));

    await expect(openChat(dependencies, { clientId }, agent)).rejects.toMatchObject({ code: 'notPortalUser' });
  });

  test('leaves an existing chat unchanged when it is opened again', async () => {
    const { receiveText, listRecords, dependencies, agent, client } = await setUpChat();
    await receiveText('Hello');

    await openChat(dependencies, { clientId: client.id }, agent);

    expect(await listRecords('chats', agent.id)).toMatchObject([{ inboundCount: 1 }]);
  });
});

describe('clients', () => {
  test('saves a buyer as one client, with the number from the chat', async () => {
    const { receiveText, readDocument, dependencies, agent, newBuyerChatId: chatId } = await setUpChat();
    await receiveText('13600005508', NEW_BUYER);

    const { clientId } = await saveChatAsClient(dependencies, { chatId }, agent);

    expect(await saveChatAsClient(dependencies, { chatId }, agent)).toEqual({ clientId });
    expect(await readDocument(`clients/${clientId}`)).toMatchObject({ name: 'Ms Ye', phoneMasked: '136****5508' });
    expect(await readPhone(dependencies, 'clients', clientId)).toBe('13600005508');
  });

  test('links a buyer to the client who already has the number', async () => {
    const { receiveText, seedRecord, readDocument, dependencies, agent, newBuyerChatId: chatId } = await setUpChat();
    const { id: clientId } = await seedRecord('clients', buildClient({ agentId: agent.id }));
    await setContactPhone(dependencies, { collection: 'clients', recordId: clientId, phone: '13600005508' }, agent);
    await receiveText('13600005508', NEW_BUYER);

    await saveChatAsClient(dependencies, { chatId }, agent);

    expect(await readDocument(`clients/${clientId}`)).toMatchObject(NEW_BUYER);
  });

  test("makes the number from the chat the client's number", async () => {
    const { receiveText, dependencies, agent, client, chatId } = await setUpChat();
    await receiveText('New number: 13600005508');

    await saveChatPhone(dependencies, { chatId }, agent);

    expect(await readPhone(dependencies, 'clients', client.id)).toBe('13600005508');
  });

  test.each([openChat, retryMessage, saveChatAsClient, saveChatPhone])(
    "%p refuses another agent's ids",
    async (handler) => {
      const { sendMessage, seedAgent, dependencies, client, chatId } = await setUpChat();
      const input = { chatId, clientId: client.id, messageId: (await sendMessage()).id };

      await expect(handler(dependencies, input, await seedAgent())).rejects.toMatchObject({ code: 'notFound' });
    },
  );

  test("removes a deleted client's chat, messages, number and calls", async () => {
    const { receiveText, seedRecord, listRecords, dependencies, agent, client, chatId } = await setUpChat();
    await receiveText('13600005508');
    await seedRecord('calls', buildCall({ agentId: agent.id, clientId: client.id }));

    await deleteClientChats(dependencies, client);

    expect(await listRecords('messages', agent.id)).toEqual([
      { id: expect.any(String), agentId: agent.id, isDeleted: true },
    ]);
    expect(await listRecords('chats', agent.id)).toMatchObject([{ isDeleted: true }]);
    expect(await listRecords('calls', agent.id)).toMatchObject([{ isDeleted: true }]);
    expect(await readPhone(dependencies, 'chats', chatId)).toBeUndefined();
  });

  test("finishes an interrupted deletion of a caller's chat", async () => {
    const { receiveText, seedRecord, db, dependencies, agent, client, newBuyerChatId } = await setUpChat();
    await receiveText('13600005508', NEW_BUYER);
    const target = { collection: 'chats', recordId: newBuyerChatId };
    await seedRecord('calls', buildCall({ agentId: agent.id, clientId: client.id, target }));
    await db.doc(`chats/${newBuyerChatId}`).set({ agentId: agent.id, isDeleted: true });

    await deleteClientChats(dependencies, client);

    expect(await readPhone(dependencies, 'chats', newBuyerChatId)).toBeUndefined();
  });

  test('starts a new chat when a deleted client writes again', async () => {
    const { receiveText, readDocument, dependencies, client, chatId } = await setUpChat();
    await deleteClientChats(dependencies, client);

    await receiveText('Hello again');

    expect(await readDocument(`chats/${chatId}`)).not.toHaveProperty('isDeleted');
  });
});
