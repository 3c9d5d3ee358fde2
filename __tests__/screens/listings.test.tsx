import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { lazy } from 'react';

import * as listingRowModule from '@/components/listing/ListingRow';
import { getShanghaiDay } from '@/domain/time';
import * as queries from '@/lib/api/queries';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { launchIsolatedApp } from '../support/isolatedApp';
import { setUpRules } from '../support/rules';
import { postWebhook, setFault } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

async function openDetail(overrides = {}) {
  const { id: agentId } = await backend.seedAgent();
  const { id } = await backend.seedRecord('listings', buildListing({ agentId, ...overrides }));
  const app = await launchApp({ agentId, url: '/listings' });
  await pressControl('Riverside Garden');
  const readListing = () => backend.readDocument(`listings/${id}`);
  return {
    ...app,
    id,
    readListing,
    waitForStatus: (status) => waitUntil(async () => (await readListing()).status === status),
  };
}

async function changePrice(text: string) {
  await pressControl('More');
  await pressControl('Change price');
  await fillField('New price', text);
  await pressControl('Save');
}

describe('list', () => {
  async function openList() {
    const { id: agentId } = await backend.seedAgent();
    await backend.seedRecord('listings', buildListing({ agentId }));
    await backend.seedRecord('listings', buildListing({ agentId, community: 'Maple Court', status: 'draft' }));
    await backend.seedRecord('listings', buildListing({ agentId, community: 'Harbour Lofts', kind: 'rent' }));
    const app = await launchApp({ agentId, url: '/listings' });
    await screen.findByRole('tab', { name: 'For sale 2' });
    await app.setOnline(false);
  }

  test('filters by status offline', async () => {
    await openList();

    await pressControl('Status');
    await screen.findByRole('heading', { name: 'Status' });
    await pressControl('Draft');

    expect(await screen.findByRole('tab', { name: 'For sale 1' })).toBeOnTheScreen();
    expect(screen.queryByText('Riverside Garden')).toBeNull();
  });

  test('leads a search to the matches of the other kind', async () => {
    await openList();

    await pressControl('Search');
    await fillField('Community, address or title', 'harbour');
    await pressControl('Show 1 for rent');

    expect(await screen.findByText('Harbour Lofts')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows the views that the portal reports', async () => {
    const { id } = await openDetail();

    await postWebhook('portalViewsWebhook', {
      day: getShanghaiDay(Date.now()),
      listings: [{ listingId: id, views: 1206 }],
    });

    expect(await screen.findByRole('button', { name: 'Views 1,206' })).toBeOnTheScreen();
    expect(await screen.findByText('Views in the last 14 days: 1,206')).toBeOnTheScreen();
  });

  test('adds a changed price to the price history', async () => {
    await openDetail({ priceHistory: [{ price: 9_280_000, at: 1 }] });

    await changePrice('９００万');

    await screen.findByText('Price changed');
    expect(await screen.findByText('Down 3%')).toBeOnTheScreen();
  });

  test('pauses and republishes', async () => {
    const { waitForStatus } = await openDetail();
    await pressControl('More');
    await pressControl('Pause');
    await waitForStatus('paused');

    await pressControl('Republish');

    expect(await waitForStatus('published')).toBe(true);
  });

  test('removes Edit once the listing is marked as traded', async () => {
    const { waitForStatus } = await openDetail();

    await pressControl('More');
    await pressControl('Mark as traded');
    await screen.findByText('Mark this listing as traded?');
    await pressControl('Mark as traded');

    await waitForStatus('traded');
    expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
  });

  test('returns to an empty list after deleting the only listing', async () => {
    const { waitForStatus } = await openDetail();

    await pressControl('More');
    await pressControl('Delete');
    await screen.findByText('Delete this listing?');
    await pressControl('Delete');

    await waitForStatus('removed');
    expect(await screen.findByText('Publish your first listing')).toBeOnTheScreen();
  });

  test('sends a refused listing to the portal again on Retry', async () => {
    const id = randomUUID();
    await setFault({ partner: 'portal', mode: 'refusing', match: id });
    await openDetail({ id });
    await screen.findByText('The portal refused the update');
    await setFault({ partner: 'portal', mode: 'none', match: id });

    await pressControl('Retry');

    expect(await screen.findByText('Live on the portal')).toBeOnTheScreen();
  });

  test("shows a manager a colleague's listing without controls", async () => {
    const storeId = randomUUID();
    const manager = await backend.seedAgent({ storeId, role: 'manager' });
    const colleague = await backend.seedAgent({ storeId, name: 'Wang Lei' });
    await backend.seedRecord('listings', buildListing({ agentId: colleague.id }));
    await launchApp({ agentId: manager.id, url: '/listings' });

    await pressControl('Only me');
    await pressControl('Whole store');
    await pressControl('Riverside Garden');

    expect(await screen.findByText('This belongs to Wang Lei. You can only view it.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|More|Share|Start a deal)$/ })).toBeNull();
  });
});

describe('Sync screen', () => {
  /** Changes the price offline, applies `serverChanges`, reconnects, and follows the banner. */
  async function openFailedDraft(serverChanges: object) {
    const app = await openDetail();
    await app.setOnline(false);
    await changePrice('9000000');
    await screen.findByText('Draft saved');
    await backend.db.doc(`listings/${app.id}`).update(serverChanges);
    await app.setOnline(true);
    await screen.findByText('1 change couldn’t be synced.');
    await pressControl('Review');
    return app;
  }

  test.each([
    ['This phone: ¥9,000,000', 9_000_000],
    ['The other phone: ¥8,800,000', 8_800_000],
  ])('resolves a conflict with the choice "%s"', async (choice, price) => {
    const { readListing } = await openFailedDraft({ price: 8_800_000 });

    await pressControl(choice, 'radio');
    await pressControl('Keep selected');

    await screen.findByText('Everything is synced');
    expect((await readListing()).price).toBe(price);
  });

  test('gives the reason for a refusal and applies the draft on Retry', async () => {
    const { id, readListing } = await openFailedDraft({ totalFloors: 6 });
    await screen.findByText('The floor is above the total floors');
    await backend.db.doc(`listings/${id}`).update({ totalFloors: 18 });

    await pressControl('Retry');

    await screen.findByText('Everything is synced');
    expect((await readListing()).price).toBe(9_000_000);
  });

  test('discards the draft of a traded listing', async () => {
    await openFailedDraft({ status: 'traded' });
    await screen.findByText('This listing has been traded.');

    await pressControl('Discard');
    await pressControl('Discard draft');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  test('reports an unreadable draft until it is removed', async () => {
    const { id: agentId } = await backend.seedAgent();
    await AsyncStorage.setItem(`menpai/v1/${agentId}/mutation/damaged`, '{"truncated":');
    await launchApp({ agentId, url: '/listings' });
    await screen.findByText('Publish your first listing');
    await pressControl('Review');
    await screen.findByText('1 draft can’t be read');

    await pressControl('Remove unreadable drafts');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });
});

test('shows the detail while the map module loads', async () => {
  const { id: agentId } = await backend.seedAgent();
  const location = { latitude: 31.23, longitude: 121.47 };
  const { id } = await backend.seedRecord('listings', buildListing({ agentId, location }));
  const PinMap = lazy(() => new Promise(() => undefined));

  await launchApp({ agentId, url: `/listings/${id}`, services: { PinMap } });

  expect(await screen.findByRole('heading', { name: 'Riverside Garden' })).toBeVisible();
});

describe('cost of the list', () => {
  // No trigger runs in this project, so a listing changes only when the test changes it.
  const rules = setUpRules();

  async function launchWithListings(url: string) {
    const { id: agentId } = await rules.seedAgent();
    const [listing] = await Promise.all(
      ['Maple Court', 'Harbour Lofts'].map((community) =>
        rules.seedRecord('listings', buildListing({ agentId, community })),
      ),
    );
    const { closeApp } = await launchIsolatedApp(rules.db.projectId, { agentId, url });
    return { listing, closeApp };
  }

  test('renders only the row of a changed listing', async () => {
    const renderRow = jest.spyOn(listingRowModule, 'ListingRow');
    const { listing, closeApp } = await launchWithListings('/listings');
    await screen.findAllByText(/0 views/);
    renderRow.mockClear();

    await rules.seedRecord('listings', { ...listing, community: 'Oak Court' });
    await screen.findByText('Oak Court');

    expect(renderRow.mock.calls.map(([props]) => props.listing.id)).toEqual([listing.id]);
    await closeApp();
  });

  test('opens without a query of its own', async () => {
    const { closeApp } = await launchWithListings('/me');
    await screen.findByText('Chen Jing');
    const querySpies = [jest.spyOn(queries, 'fetchDocuments'), jest.spyOn(queries, 'watchDocuments')];

    await pressControl('Listings');
    await screen.findAllByText(/0 views/);

    expect(querySpies.flatMap(({ mock }) => mock.calls)).toEqual([]);
    await closeApp();
  });
});
