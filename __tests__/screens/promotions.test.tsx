import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { seedAdvertiser } from '../support/promotionBackend';
import { setFault } from '../support/sandbox';
import { seedStore } from '../support/storeBuilders';
import { waitForStoredText } from '../support/storedText';
import { waitUntil } from '../support/waitUntil';

/** No test starts a promotion here, so the sandbox's tenth-highest bid stays ¥1.80. */
const JINSHAN = '310116';

async function openSetup(options = {}) {
  const advertiser = await seedAdvertiser(backend, { district: JINSHAN, ...options });
  return { ...advertiser, ...(await launchApp({ agentId: advertiser.agentId, url: advertiser.setupUrl })) };
}

async function openPromotion() {
  const advertiser = await seedAdvertiser(backend);
  await advertiser.seedPromotion();
  return { ...advertiser, ...(await launchApp({ agentId: advertiser.agentId, url: advertiser.setupUrl })) };
}

test('changes the rank band with the bid', async () => {
  await openSetup();
  await screen.findByText('Your bid beats the tenth-highest bid of ¥1.80.');

  await pressControl('Lower the bid');
  expect(await screen.findByText('Not top 10')).toBeVisible();

  await pressControl('Bid ¥1.90');
  expect(await screen.findByText('Top 10')).toBeVisible();
});

test('keeps a focused bid when the suggested bid arrives', async () => {
  const { agentId, setupUrl } = await seedAdvertiser(backend, { district: JINSHAN });
  const { device, setOnline } = await launchApp({ agentId });
  await waitForStoredText(agentId, 'mirror/listings/checkpoint');
  await waitForStoredText(agentId, 'mirror/promotions/checkpoint');
  await setOnline(false);
  await launchApp({ agentId, device, url: setupUrl });
  fireEvent(await screen.findByLabelText('Bid per click'), 'focus');

  await setOnline(true);

  await screen.findByText('Not top 10');
  expect(screen.getByLabelText('Bid per click')).toHaveDisplayValue('0.50');
});

test('shows the ordering weight of a rental and what would raise it', async () => {
  await openSetup({ kind: 'rent' });

  await fillField('Bid per click', '2');

  expect(await screen.findByText('Rank weight 48. Show 20 photos to reach 100.')).toBeVisible();
});

test('rejects a budget below the bid', async () => {
  const { listPromotions } = await openSetup();
  await screen.findByText('Top 10');

  await fillField('Bid per click', '50');
  await pressControl('Start promotion');

  expect(await screen.findByText('Your daily budget needs to cover at least one click.')).toBeVisible();
  expect(await listPromotions()).toEqual([]);
});

test('offers a top-up when the balance is below the bid', async () => {
  await openSetup({ balanceFen: 0 });

  await pressControl('Top up to start');

  expect(await screen.findByText('From ¥1 to ¥50,000 at a time')).toBeVisible();
});

test('disables the start while offline', async () => {
  const { setOnline } = await openSetup();
  await screen.findByText('Top 10');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Start promotion' })).toBeDisabled();
});

test('shows a refused promotion as pending and activates it with Retry', async () => {
  const { listingId } = await openSetup({ district: '310117' });
  const portalRef = await waitUntil(async () => (await backend.readDocument(`listings/${listingId}`)).portalRef);
  await setFault({ partner: 'portal', mode: 'refusing', match: portalRef });
  await pressControl('Start promotion');
  await screen.findByText('The portal refused this promotion. Nothing is being charged.');
  await setFault({ partner: 'portal', mode: 'none', match: portalRef });

  await pressControl('Retry');

  expect(await screen.findByText('Active')).toBeVisible();
});

test('pauses and resumes a promotion', async () => {
  await openPromotion();

  await pressControl('Pause');
  await screen.findByText('Promotion paused');
  await pressControl('Resume');

  expect(await screen.findByText('Active')).toBeVisible();
});

test('stops a promotion after a confirmation', async () => {
  await openPromotion();

  await pressControl('Stop');
  await pressControl('Stop promotion');

  expect(await screen.findByText('Stopped manually.')).toBeVisible();
});

test('saves a new bid and budget', async () => {
  await openPromotion();

  await pressControl('Raise the bid');
  await pressControl('¥60');
  await pressControl('Save changes');

  expect(await screen.findByText('¥60.00 daily budget')).toBeVisible();
  expect(screen.getByText(/^¥2.10 per click/)).toBeVisible();
});

test('opens the setup from the empty Promotions screen', async () => {
  const { agentId } = await seedAdvertiser(backend);
  await launchApp({ agentId, url: '/promotions' });
  await screen.findByText('Put a listing in the top 10');

  await pressControl('Promote a listing');
  await pressControl('Riverside Garden');

  expect(await screen.findByRole('button', { name: 'Start promotion' })).toBeVisible();
});

test('shows the promotion badge in the listing list', async () => {
  const { agentId, seedPromotion } = await seedAdvertiser(backend);
  await seedPromotion({ bidPerClickFen: 1000 });

  await launchApp({ agentId, url: '/listings' });

  expect(await screen.findByText('Top 10')).toBeVisible();
});

test('shows a manager the promotion of a colleague without controls', async () => {
  const { agentId, seedPromotion } = await seedAdvertiser(backend);
  await seedPromotion();
  await backend.db.doc(`agents/${agentId}`).update({ storeId: agentId });
  const manager = await backend.seedAgent({ name: 'Wang Lei', role: 'manager', storeId: agentId });
  await launchApp({ agentId: manager.id, url: '/promotions' });

  await pressControl('Only me');
  await pressControl('Whole store');
  await pressControl('Riverside Garden');

  expect(await screen.findByText('This belongs to Chen Jing. You can only view it.')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

test("ends a manager's filter on a colleague, which would hide the new promotion", async () => {
  const { id: agentId } = (await seedStore(backend)).manager;
  await backend.db.doc(`wallets/${agentId}`).update({ balanceFen: 10_000 });
  const listing = await backend.seedRecord('listings', buildListing({ agentId }));
  await launchApp({ agentId, url: '/promotions' });
  await pressControl('Only me');
  await pressControl('Wang Lei');
  act(() => router.push(`/promotions/setup?listingId=${listing.id}`));

  await pressControl('Start promotion');
  await screen.findByText('Your listing is being promoted');
  act(() => router.back());

  expect(await screen.findByRole('button', { name: /^Riverside Garden/ })).toBeVisible();
});
