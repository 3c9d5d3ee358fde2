import { screen, waitFor } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';

test('check 1: a new account sees the empty state with a publish button', async () => {
  await launchApp({ agentId: (await backend.seedAgent()).id });

  await pressControl('Listings', /button|tab/);

  expect(await screen.findByText('Publish your first listing')).toBeOnTheScreen();
  await pressControl('Publish a listing');
  expect(await screen.findByLabelText('Community')).toBeOnTheScreen();
});

test('check 11: an offline edit is saved as a draft, survives a restart and syncs after reconnecting', async () => {
  const { id: agentId } = await backend.seedAgent();
  const { id } = await backend.seedRecord('listings', buildListing({ agentId }));
  const firstRun = await launchApp({ agentId, url: '/listings' });
  await screen.findByText('Riverside Garden');
  await firstRun.setOnline(false);

  await pressControl('Riverside Garden');
  await pressControl('Edit');
  await fillField('Price', '900万');
  await pressControl('Save');
  await screen.findByText('¥9,000,000');
  const secondRun = await launchApp({ agentId, url: '/listings', device: firstRun.device });

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(screen.getByText('You’re offline. 1 change will sync when you reconnect.')).toBeOnTheScreen();
  expect(await backend.readDocument(`listings/${id}`)).toMatchObject({ price: 9_280_000 });

  await secondRun.setOnline(true);

  await waitFor(() => expect(screen.queryAllByText('Draft saved').length).toBe(0));
  expect(await backend.readDocument(`listings/${id}`)).toMatchObject({ price: 9_000_000, status: 'published' });
});
