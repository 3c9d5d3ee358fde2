import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { setContactPhone } from '@/functions/src/contacts/setContactPhone';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildClient, buildListing } from '../support/builders';
import { buildFollowUp } from '../support/clientBuilders';
import { waitUntil } from '../support/waitUntil';

const LIST_URL = '/clients?tab=clients';

async function setUpClient(agentOverrides = {}) {
  const agent = await backend.seedAgent(agentOverrides);
  const agentId = agent.id;
  const { id: clientId } = await backend.seedRecord('clients', buildClient({ agentId }));
  await setContactPhone(
    backend.dependencies,
    { collection: 'clients', recordId: clientId, phone: '13900004821' },
    agent,
  );
  return {
    agentId,
    clientId,
    openApp: (url = `/clients/${clientId}`) => launchApp({ agentId, url }),
    waitForClient: (isExpected) =>
      waitUntil(async () => (await backend.listRecords('clients', agentId)).find(isExpected)),
  };
}

async function submitNewClient(name, phone) {
  await pressControl('Add client');
  await fillField('Name', name);
  await fillField('Phone', phone);
  await fillField('Budget up to', '650万');
  await pressControl('Save');
}

test('searches by the last four digits and counts the results by stage', async () => {
  const { agentId, openApp } = await setUpClient();
  await backend.seedRecord('clients', buildClient({ agentId, name: 'Ms Lin' }));
  await openApp(LIST_URL);
  await screen.findByRole('button', { name: 'New 2' });

  await pressControl('Search');
  await fillField('Name, phone or notes', '4821');

  expect(screen.getByRole('button', { name: 'New 1' })).toBeVisible();
  expect(screen.queryByText('Ms Lin')).toBeNull();
});

test("closes the search on Android's back button", async () => {
  await (await setUpClient()).openApp(LIST_URL);
  await screen.findByText('Mr Zhou');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Search');
  const [, pressBack] = addBackListener.mock.lastCall;
  addBackListener.mockRestore();

  act(() => void pressBack());

  expect(screen.queryByLabelText('Name, phone or notes')).toBeNull();
});

test('filters by stage', async () => {
  const { agentId, openApp } = await setUpClient();
  await backend.seedRecord('clients', buildClient({ agentId, name: 'Ms Lin', stage: 'negotiating' }));
  await openApp(LIST_URL);

  await pressControl('Negotiating 1');

  expect(screen.getByText('Ms Lin')).toBeVisible();
  expect(screen.queryByText('Mr Zhou')).toBeNull();
});

test('creates a client with a landline offline, and sends it after reconnecting', async () => {
  const { openApp, waitForClient } = await setUpClient();
  const { setOnline } = await openApp(LIST_URL);
  await screen.findByText('Mr Zhou');
  setOnline(false);

  await submitNewClient('林女士', '021-5888 1234');
  expect(await screen.findByRole('button', { name: 'Call' })).toBeDisabled();
  setOnline(true);

  expect(await waitForClient(({ phoneMasked }) => phoneMasked === '021****1234')).toMatchObject({
    name: '林女士',
    budgetMax: 6_500_000,
  });
});

test('leads to the client who already has the typed phone', async () => {
  const { agentId, openApp } = await setUpClient();
  await openApp(LIST_URL);
  await screen.findByText('Mr Zhou');

  await submitNewClient('Zhou again', '+86 139 0000 4821');
  await pressControl('Open client');

  expect(await screen.findByRole('heading', { name: 'Mr Zhou' })).toBeVisible();
  expect(await backend.listRecords('clients', agentId)).toHaveLength(1);
});

test('reports a duplicate phone that was typed offline', async () => {
  const { setOnline } = await (await setUpClient()).openApp(LIST_URL);
  await screen.findByText('Mr Zhou');
  setOnline(false);
  await submitNewClient('Zhou again', '13900004821');
  await screen.findByRole('heading', { name: 'Zhou again' });

  setOnline(true);

  expect(await screen.findByText('Another of your clients already has this number.')).toBeVisible();
});

test('keeps the phone when other fields are edited', async () => {
  const { openApp, clientId, waitForClient } = await setUpClient();
  await openApp(`/clients/edit?id=${clientId}`);

  await fillField('Notes', 'Cash buyer');
  await pressControl('Save');

  expect(await waitForClient(({ notes }) => notes)).toMatchObject({
    phoneMasked: '139****4821',
    budgetMax: 10_000_000,
  });
});

test('removes the phone', async () => {
  const { openApp, clientId, waitForClient } = await setUpClient();
  await openApp(`/clients/edit?id=${clientId}`);

  await pressControl('Remove this number');
  await pressControl('Save');

  await waitForClient(({ phoneMasked }) => phoneMasked === null);
  expect(await backend.readDocument(`phones/clients_${clientId}`)).toBeUndefined();
});

test('offers no Chat for a client who is not a portal user', async () => {
  await (await setUpClient()).openApp();

  await screen.findByRole('button', { name: 'Call' });

  expect(screen.queryByRole('button', { name: 'Chat' })).toBeNull();
});

test('logging a visit moves a new client to contacted and plans the next follow-up', async () => {
  await (await setUpClient()).openApp();

  await pressControl('Add follow-up');
  await pressControl('Visit', 'tab');
  await fillField('What happened', 'Came to the store');
  await pressControl('Tomorrow');
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Contacted', selected: true })).toBeVisible();
  expect(screen.getByText(/· Came to the store$/)).toBeVisible();
  expect(screen.getByText('Tomorrow 10:00')).toBeVisible();
});

test('asks before leaving a client whose new follow-up is not saved', async () => {
  await (await setUpClient()).openApp();
  await pressControl('Add follow-up');
  await fillField('What happened', 'Came to the store');
  await pressControl('Close');

  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('keeps the edited text of a note while its sheet is closed', async () => {
  const { agentId, clientId, openApp } = await setUpClient();
  const note = await backend.seedRecord('followUps', buildFollowUp({ agentId, clientId }));
  await openApp();
  await pressControl(note.text);
  await fillField('What happened', 'Needs a parking space');
  await pressControl('Close');

  await pressControl(note.text);
  await pressControl('Save');

  expect(await screen.findByRole('button', { name: 'Needs a parking space' })).toBeVisible();
});

test('restores a deleted note with Undo', async () => {
  const { agentId, clientId, openApp } = await setUpClient();
  const note = await backend.seedRecord('followUps', buildFollowUp({ agentId, clientId }));
  await openApp();

  await pressControl(note.text);
  await pressControl('Delete');
  await pressControl('Undo');

  const copy = await waitUntil(async () =>
    (await backend.listRecords('followUps', agentId)).find(({ id }) => id !== note.id),
  );
  expect(copy).toMatchObject({ text: note.text, at: note.at });
});

test('undoes a stage change', async () => {
  await (await setUpClient()).openApp();
  await pressControl('Negotiating');
  await screen.findByRole('button', { name: 'Negotiating', selected: true });

  await pressControl('Undo');

  expect(await screen.findByRole('button', { name: 'New', selected: true })).toBeVisible();
});

test('stores the reason for a lost client', async () => {
  const { openApp, waitForClient } = await setUpClient();
  await openApp();

  await pressControl('More');
  await pressControl('Mark as lost');
  await pressControl('Postponed');
  await pressControl('Save');

  expect(await waitForClient(({ stage }) => stage === 'lost')).toMatchObject({ lostReason: 'Postponed' });
});

test('deletes a client after a confirmation', async () => {
  const { openApp, waitForClient } = await setUpClient();
  await openApp(LIST_URL);

  await pressControl('Mr Zhou');
  await pressControl('More');
  await pressControl('Delete client');
  await pressControl('Delete');

  await waitForClient(({ isDeleted }) => isDeleted);
  expect(await screen.findByText('Add your first client')).toBeVisible();
});

test('lists the clients who fit a listing after a price cut', async () => {
  const { agentId, openApp } = await setUpClient();
  const listing = await backend.seedRecord(
    'listings',
    buildListing({ agentId, priceHistory: [{ price: 11_000_000, at: 1 }] }),
  );
  await openApp(`/listings/${listing.id}`);
  await screen.findByText('1 client now fits after the price cut.');

  await pressControl('1 matching client');

  expect(await screen.findByText('Fits since the price cut')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Mr Zhou' })).toBeVisible();
});

test("shows a manager a colleague's client without edit controls", async () => {
  const storeId = randomUUID();
  await setUpClient({ storeId, name: 'Wang Lei' });
  await launchApp({ agentId: (await backend.seedAgent({ storeId, role: 'manager' })).id, url: LIST_URL });

  await pressControl('Only me');
  await pressControl('Whole store');
  await pressControl('Mr Zhou');

  expect(await screen.findByText('This belongs to Wang Lei. You can only view it.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(More|Call|Contacted|Add follow-up|Next follow-up)$/ })).toBeNull();
});
