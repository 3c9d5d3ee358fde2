import { screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { buildCall, buildIncomingCall, seedPortalClient } from '../support/chatBuilders';
import { listPartnerRequests, postWebhook, SANDBOX_URL, setFault } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

async function openCallableThread() {
  const { agent, client } = await seedPortalClient(backend);
  const app = await launchApp({ agentId: agent.id, url: `/chats/open?clientId=${client.id}` });
  await screen.findByRole('button', { name: 'Call' });
  return { ...app, agent, client };
}

test('logs a call, and then saves a note and the next follow-up from one sheet', async () => {
  const { agent, client } = await openCallableThread();
  await pressControl('Call');
  await screen.findByText(/^Connected/);
  await pressControl('End call');

  await fillField('Note', 'Wants a south-facing flat');
  await pressControl('Tomorrow');
  await pressControl('Save');

  await waitUntil(async () => (await backend.listRecords('followUps', agent.id)).length === 2);
  expect(await backend.listRecords('followUps', agent.id)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ type: 'call', durationSec: expect.any(Number) }),
      expect.objectContaining({ type: 'note', text: 'Wants a south-facing flat' }),
    ]),
  );
  expect((await backend.readDocument(`clients/${client.id}`)).nextFollowUpAt).toBeGreaterThan(Date.now());
});

test('asks before leaving a call whose note is not saved', async () => {
  await openCallableThread();
  await pressControl('Call');
  await pressControl('Take a note');
  await fillField('Note', 'Budget is flexible');
  await pressControl('Close');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('shows that the client did not answer', async () => {
  const { agent } = await openCallableThread();
  const body = new URLSearchParams({ agentId: agent.id, outcome: 'noAnswer' }).toString();
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  await fetch(`${SANDBOX_URL}/phone/outcome`, { method: 'POST', headers, body });

  await pressControl('Call');

  expect(await screen.findByText('No answer')).toBeVisible();
});

test('connects on the second attempt after the relay was unreachable', async () => {
  const { agent } = await openCallableThread();
  await setFault({ partner: 'calls', mode: 'unreachable', match: agent.id });
  await pressControl('Call');
  await screen.findByText('Call failed');
  await setFault({ partner: 'calls', mode: 'none', match: agent.id });

  await pressControl('Call again');

  expect(await screen.findByText(/^Connected/)).toBeVisible();
});

test('shows the end of a call that ended while the app had no connection', async () => {
  const { agent, setOnline } = await openCallableThread();
  await pressControl('Call');
  await screen.findByText(/^Connected/);
  setOnline(false);
  const [{ id: callId }] = await backend.listRecords('calls', agent.id);
  await postWebhook('callStatusWebhook', { callId, status: 'ended', durationSec: 167 });

  setOnline(true);

  await screen.findByText('Call note');
  expect(screen.getByText('Call ended · 2:47', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('leads back to a call in progress after a restart', async () => {
  const { agent, device } = await openCallableThread();
  await pressControl('Call');
  await screen.findByText(/^Connected/);
  await launchApp({ agentId: agent.id, url: '/chats', device });

  await pressControl('Return');

  expect(await screen.findByRole('button', { name: 'End call' })).toBeEnabled();
});

test('disables calling while offline', async () => {
  const { setOnline } = await openCallableThread();

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
});

test('calls back a buyer whose call was missed', async () => {
  const agent = await backend.seedAgent();
  const { callId } = (await postWebhook('callIncomingWebhook', buildIncomingCall(agent.id))).body;
  await postWebhook('callStatusWebhook', { callId, status: 'noAnswer', durationSec: 0 });
  await launchApp({ agentId: agent.id, url: `/calls/${callId}` });

  await pressControl('Call back');

  await screen.findByRole('button', { name: 'End call' });
  expect(await listPartnerRequests(agent.id)).toContainEqual(
    expect.objectContaining({ path: '/calls/calls', body: expect.objectContaining({ contactPhone: '13600005508' }) }),
  );
});

test("adds the note on a call with a property owner to the listing's private notes", async () => {
  const { id: agentId } = await backend.seedAgent();
  const listing = await backend.seedRecord('listings', buildListing({ agentId }));
  const target = { collection: 'listings', recordId: listing.id };
  const call = buildCall({ agentId, target, clientId: null, status: 'ended', durationSec: 60 });
  await backend.seedRecord('calls', call);
  await launchApp({ agentId, url: `/calls/${call.id}` });

  await pressControl('Add a note');
  await fillField('Note', 'Would take 9.1M');
  await pressControl('Save');

  const privateNotes = await waitUntil(async () => (await backend.readDocument(`listings/${listing.id}`)).privateNotes);
  expect(privateNotes).toBe('2027-01-09 Would take 9.1M');
});

test('counts a missed call on the Chats tab', async () => {
  const { id: agentId } = await backend.seedAgent();
  const { callId } = (await postWebhook('callIncomingWebhook', buildIncomingCall(agentId))).body;
  await postWebhook('callStatusWebhook', { callId, status: 'noAnswer', durationSec: 0 });

  await launchApp({ agentId });

  expect(await screen.findByRole('button', { name: 'Chats, 1 new' })).toBeVisible();
});
