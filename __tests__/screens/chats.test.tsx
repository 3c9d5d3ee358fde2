import Clipboard from '@react-native-clipboard/clipboard';
import { screen, userEvent } from '@testing-library/react-native';

import { sortMessages } from '@/domain/chats/thread';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildClient, buildListing } from '../support/builders';
import { buildPortalMessage, seedConversation, seedPortalClient } from '../support/chatBuilders';
import { selectGalleryFiles } from '../support/mocks/imagePicker';
import { listPartnerRequests, postWebhook, setFault } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

async function openClientThread() {
  const seeded = await seedPortalClient(backend);
  const app = await launchApp({ agentId: seeded.agent.id, url: `/chats/open?clientId=${seeded.client.id}` });
  await screen.findByText('Say hello to Mr Zhou');
  return { ...seeded, ...app };
}

async function sendText(text) {
  await fillField('Message', text);
  await pressControl('Send');
}

async function listDeliveredContent(agentId) {
  await screen.findByText('Delivered');
  return (await listPartnerRequests(`${agentId}/messages`)).map(({ body }) => body.content);
}

test('shows the empty state to an agent without chats', async () => {
  await launchApp({ agentId: (await backend.seedAgent()).id, url: '/chats' });

  expect(await screen.findByText('No conversations yet')).toBeVisible();
});

test('counts an unread chat on the tab until its thread is opened', async () => {
  const { agent } = await seedPortalClient(backend);
  await launchApp({ agentId: agent.id, url: '/chats' });
  await postWebhook('portalMessageWebhook', buildPortalMessage(agent.id, 'Is it available?'));
  await screen.findByRole('button', { name: 'Chats, 1 new' });

  await pressControl('Mr Zhou');
  await waitUntil(async () => (await backend.listRecords('chats', agent.id))[0].readCount === 1);
  await pressControl('Back');

  expect(await screen.findByRole('button', { name: 'Chats' })).toHaveAccessibleName('Chats');
});

test('sends the first message to a client, written offline, after reconnecting', async () => {
  const { agent, setOnline } = await openClientThread();
  setOnline(false);
  await sendText('See you at two');
  await screen.findByText('Will send when you’re online');

  setOnline(true);

  expect(await listDeliveredContent(agent.id)).toEqual([{ type: 'text', text: 'See you at two' }]);
});

test('shows the last page after a restart without a network', async () => {
  const { agent, chatId } = await seedPortalClient(backend);
  await seedConversation(backend, agent.id, [
    [5, 'inbound', 'Which floor is it?'],
    [4, 'outbound', 'The twelfth'],
  ]);
  const { device, setOnline } = await launchApp({ agentId: agent.id, url: `/chats/${chatId}` });
  await screen.findByText('Which floor is it?');
  setOnline(false);

  await launchApp({ agentId: agent.id, url: `/chats/${chatId}`, device });

  expect(await screen.findByText('Which floor is it?')).toBeVisible();
});

test('delivers a message that the portal refused after Retry', async () => {
  const { agent } = await openClientThread();
  await setFault({ partner: 'portal', mode: 'refusing', match: agent.id });
  await pressControl('Still available');
  await screen.findByText('Not delivered');
  await setFault({ partner: 'portal', mode: 'none', match: agent.id });

  await pressControl('Retry');

  expect(await screen.findByText('Delivered')).toBeVisible();
});

test('sends a listing card', async () => {
  const { agent } = await openClientThread();
  const listing = await backend.seedRecord('listings', buildListing({ agentId: agent.id }));

  await pressControl('Add to the chat');
  await pressControl('Listing card');
  await pressControl('Riverside Garden');

  expect(await listDeliveredContent(agent.id)).toEqual([{ type: 'listing', listingId: listing.id }]);
});

test('delivers a photo whose upload failed after Retry', async () => {
  const { agent, mediaStore } = await openClientThread();
  mediaStore.faults.failureCount = 4;
  selectGalleryFiles('kitchen-1.jpg');
  await pressControl('Add to the chat');
  await pressControl('Photos');

  await pressControl('Retry');

  expect(await listDeliveredContent(agent.id)).toMatchObject([{ type: 'image' }]);
});

test('delivers a text after the photo that was still uploading when it was sent', async () => {
  const { agent, mediaStore } = await openClientThread();
  mediaStore.faults.delayMs = 2000;
  selectGalleryFiles('kitchen-1.jpg');
  await pressControl('Add to the chat');
  await pressControl('Photos');
  await screen.findByRole('button', { name: 'Photo' });

  await sendText('This is the kitchen');

  await waitUntil(async () => (await listDeliveredContent(agent.id)).length === 2);
  const messages = sortMessages(await backend.listRecords('messages', agent.id));
  expect(messages.map(({ content }) => content.type)).toEqual(['image', 'text']);
});

test('keeps a text that is too long in the field and names the limit', async () => {
  await openClientThread();

  await fillField('Message', '好'.repeat(2001));

  expect(screen.getByText('A message can have up to 2000 characters.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('copies a message', async () => {
  const { agent } = await openClientThread();
  await postWebhook('portalMessageWebhook', buildPortalMessage(agent.id, '258 Puming Road'));

  await userEvent.longPress(await screen.findByRole('button', { name: '258 Puming Road' }));
  await pressControl('Copy');

  expect(Clipboard.setString).toHaveBeenCalledWith('258 Puming Road');
});

test('offers an edited quick reply in the thread', async () => {
  await openClientThread();
  await pressControl('Edit');

  await fillField('Reply 2', 'The key is at our store');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'The key is at our store' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Still available' })).toBeNull();
});

test('saves a buyer who wrote from the card as a client', async () => {
  const agent = await backend.seedAgent();
  await postWebhook('portalMessageWebhook', buildPortalMessage(agent.id, 'Call me on 13600005508'));
  await launchApp({ agentId: agent.id, url: '/chats' });
  await pressControl('Ms Ye');

  await pressControl('Save as client');

  await screen.findByRole('button', { name: 'Open Ms Ye' });
  expect(await backend.listRecords('clients', agent.id)).toMatchObject([{ name: 'Ms Ye', phoneMasked: '136****5508' }]);
});

test('offers no composer for a client who is not a portal user', async () => {
  const agent = await backend.seedAgent();
  const client = await backend.seedRecord('clients', buildClient({ agentId: agent.id }));

  await launchApp({ agentId: agent.id, url: `/chats/open?clientId=${client.id}` });

  expect(await screen.findByText('Chat isn’t available')).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('restores unsent text after a restart, with its phone number masked', async () => {
  const { agent, client, device } = await openClientThread();
  await fillField('Message', 'The owner is on 13900004821');

  await launchApp({ agentId: agent.id, url: `/chats/open?clientId=${client.id}`, device });

  expect(await screen.findByDisplayValue('The owner is on 139****4821')).toBeVisible();
});
