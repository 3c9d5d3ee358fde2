import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc, updateDoc } from 'firebase/firestore';

import { DELIVERED_SYNC } from '@/dev/seed/chats';
import { buildTombstone } from '@/functions/src/core/records';

import { buildListing } from '../support/builders';
import { buildCall, buildChat, buildMessage } from '../support/chatBuilders';
import { buildClientCreate, buildClientUpdate, setUpRules } from '../support/rules';

const rules = setUpRules();
const IMAGE = { type: 'image', url: 'https://media.example/a.jpg', width: 800, height: 600 };

async function seedOwnChat() {
  const agent = await rules.seedAgent({ storeId: randomUUID() });
  const chat = await rules.seedRecord('chats', buildChat({ agentId: agent.id, inboundCount: 3 }));
  const message = await rules.seedRecord('messages', buildMessage({ agentId: agent.id, chatId: chat.id }));
  const call = await rules.seedRecord('calls', buildCall({ agentId: agent.id }));
  const paths = {
    chat: `chats/${chat.id}`,
    message: `chats/${chat.id}/messages/${message.id}`,
    call: `calls/${call.id}`,
  };
  return { agent, chat, paths, db: rules.connectAs(agent.id) };
}

function createMessage(chat, overrides = {}) {
  const message = buildMessage({ agentId: chat.agentId, chatId: chat.id, ...overrides });
  const ref = doc(rules.connectAs(message.agentId), `chats/${chat.id}/messages/${message.id}`);
  return setDoc(ref, buildClientCreate(message));
}

test.each([
  ['a text of 2,000 characters', { type: 'text', text: '好'.repeat(2000) }],
  ['an image', IMAGE],
])('allows the owner to send %s', async (_description, content) => {
  const { chat } = await seedOwnChat();

  await assertSucceeds(createMessage(chat, { content }));
});

test('allows the owner to send an own listing', async () => {
  const { chat } = await seedOwnChat();
  const listing = await rules.seedRecord('listings', buildListing({ agentId: chat.agentId }));

  await assertSucceeds(createMessage(chat, { content: { type: 'listing', listingId: listing.id } }));
});

test("denies sending another agent's listing", async () => {
  const { chat } = await seedOwnChat();
  const listing = await rules.seedRecord('listings', buildListing());

  await assertFails(createMessage(chat, { content: { type: 'listing', listingId: listing.id } }));
});

test.each([
  ['the direction inbound', { direction: 'inbound' }],
  ['a sentAt', { sentAt: 1 }],
  ['a portalUserRef', { portalUserRef: 'U-2' }],
  ['a portalSync', { portalSync: DELIVERED_SYNC }],
  ["another chat's id", { chatId: 'other-chat' }],
  ['an empty text', { content: { type: 'text', text: '' } }],
  ['a text of 2,001 characters', { content: { type: 'text', text: '好'.repeat(2001) } }],
  ['an unknown content field', { content: { type: 'text', text: 'Hello', html: '<b>' } }],
  ['an image without width', { content: { ...IMAGE, width: 0 } }],
])('denies a message with %s', async (_description, overrides) => {
  const { chat } = await seedOwnChat();

  await assertFails(createMessage(chat, overrides));
});

test("denies a message in another agent's chat", async () => {
  const { chat } = await seedOwnChat();
  const otherAgent = await rules.seedAgent();

  await assertFails(createMessage(chat, { agentId: otherAgent.id }));
});

test('denies a message in a deleted chat', async () => {
  const { chat, paths } = await seedOwnChat();
  await rules.db.doc(paths.chat).set(buildTombstone(chat.agentId));

  await assertFails(createMessage(chat));
});

test('allows the owner to move the read marker', async () => {
  const { db, paths } = await seedOwnChat();

  await assertSucceeds(updateDoc(doc(db, paths.chat), buildClientUpdate({ readCount: 3 })));
});

test.each([
  ['chat', { readCount: 4 }],
  ['chat', { readCount: null }],
  ['chat', { readCount: 3, portalUserRef: 'U-2' }],
  ['chat', { readCount: 3, phoneMasked: '138****8000' }],
  ['message', { content: { type: 'text', text: 'Edited' } }],
  ['call', { durationSec: 600 }],
])('denies an owner update of a %s to %j', async (kind, changes) => {
  const { db, paths } = await seedOwnChat();

  await assertFails(updateDoc(doc(db, paths[kind]), buildClientUpdate(changes)));
});

test.each([
  ['chats', buildChat],
  ['calls', buildCall],
])('denies creating a document in %s', async (collection, buildRecord) => {
  const agent = await rules.seedAgent();
  const record = buildRecord({ agentId: agent.id });

  await assertFails(setDoc(doc(rules.connectAs(agent.id), collection, record.id), buildClientCreate(record)));
});
