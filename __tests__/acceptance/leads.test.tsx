import { screen, waitFor } from '@testing-library/react-native';

import { claimLeadContract } from '@/domain/leads/contracts';
import { HOUR_MS } from '@/domain/time';
import { callFunction } from '@/lib/api/callables';

import { launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { createDevice } from '../support/device';
import { reserveDistrict, sendProspect } from '../support/leads';
import { waitUntil } from '../support/waitUntil';

const INBOX_URL = '/clients?tab=leads';

async function setUpInbox(prospect = {}) {
  const district = await reserveDistrict();
  const agent = await backend.seedAgent({ districts: [district] });
  const otherAgent = await backend.seedAgent({ districts: [district] });
  await sendProspect({ district, ...prospect });
  return { agent, otherAgent, ...(await launchApp({ agentId: agent.id, url: INBOX_URL })) };
}

test('check 7: claiming a lead creates a client in stage new and marks the lead claimed', async () => {
  const { agent } = await setUpInbox({ phone: '13900004821' });

  await pressControl('Claim');

  expect(await screen.findByText('139****4821 · Portal lead')).toBeVisible();
  expect(screen.getByRole('button', { name: 'New' })).toBeSelected();
  expect(await backend.listRecords('clients', agent.id)).toMatchObject([
    { name: 'Mr Zhou', stage: 'new', source: 'lead' },
  ]);
  expect(await backend.listRecords('leads', agent.id)).toMatchObject([{ status: 'claimed' }]);
});

test("check 7: a second agent's claim fails", async () => {
  const { otherAgent } = await setUpInbox();
  await pressControl('Claim');
  await screen.findByRole('heading', { name: 'Mr Zhou' });

  const { firebase } = await launchApp({ agentId: otherAgent.id, url: INBOX_URL });

  expect(await screen.findByText('Already claimed')).toBeVisible();
  const [lead] = await backend.listRecords('leads', otherAgent.id);
  await expect(callFunction(firebase, claimLeadContract, { leadId: lead.id })).rejects.toThrow('already claimed');
});

test('check 8: a lead pushed 73 hours ago is shown as expired, without a claim button', async () => {
  await setUpInbox({ pushedAtMs: Date.now() - 73 * HOUR_MS });

  expect(await screen.findByText('Expired')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Claim/ })).toBeNull();
});

test('shows an arriving lead with its matched listing, without a refresh', async () => {
  const district = await reserveDistrict();
  const agent = await backend.seedAgent({ districts: [district] });
  await backend.seedRecord('listings', buildListing({ agentId: agent.id, district }));
  await launchApp({ agentId: agent.id, url: INBOX_URL });
  await screen.findByText('Leads appear when buyers match your districts');

  await sendProspect({ district });

  expect(await screen.findByText('Buying · ¥8M–10M')).toBeVisible();
  expect(await screen.findByRole('button', { name: 'Riverside Garden' })).toBeVisible();
});

test('Call claims the lead and places a call', async () => {
  const { agent } = await setUpInbox();

  await pressControl('Claim and call');

  await waitFor(async () => expect(await backend.listRecords('calls', agent.id)).toHaveLength(1));
  expect(await backend.listRecords('leads', agent.id)).toMatchObject([{ status: 'claimed' }]);
});

test('Chat claims the lead and opens the thread', async () => {
  const { agent } = await setUpInbox();

  await pressControl('Claim and chat');

  expect(await screen.findByLabelText('Message')).toBeVisible();
  expect(await backend.listRecords('leads', agent.id)).toMatchObject([{ status: 'claimed' }]);
});

test('dismisses a lead', async () => {
  const { agent } = await setUpInbox();

  await pressControl('Dismiss');

  await waitUntil(async () => (await backend.listRecords('leads', agent.id))[0].status === 'dismissed');
  expect(screen.queryByRole('button', { name: 'Claim' })).toBeNull();
});

test('disables Claim offline', async () => {
  const { setOnline } = await setUpInbox();
  await screen.findByRole('button', { name: 'Claim' });

  setOnline(false);

  expect(screen.getByRole('button', { name: 'Claim' })).toBeDisabled();
});

test('offers notifications only after the new lead has had its reply', async () => {
  const district = await reserveDistrict();
  const agent = await backend.seedAgent({ districts: [district] });
  const device = createDevice();
  device.notifications.state.permission = 'undetermined';
  await sendProspect({ district });
  await launchApp({ agentId: agent.id, url: INBOX_URL, device });
  await pressControl('Claim and chat');
  await pressControl('Still available');
  await screen.findByText('Delivered');
  expect(screen.queryByText('Turn on notifications')).toBeNull();

  await pressControl('Back');

  expect(await screen.findByText('Turn on notifications')).toBeOnTheScreen();
});
