import Clipboard from '@react-native-clipboard/clipboard';
import { focusManager } from '@tanstack/react-query';
import { act, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { leaveStore, transferManagerRole } from '@/functions/src/stores/changeMembership';
import * as queryCache from '@/lib/stores/queryCache';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildDeal } from '../support/dealBuilders';
import { buildPromotion } from '../support/promotionBuilders';
import { seedCounters } from '../support/statisticsBuilders';
import { seedActivity, seedStore } from '../support/storeBuilders';
import { waitForStoredText } from '../support/storedText';

const READ_ONLY_NOTICE = 'This belongs to Wang Lei. You can only view it.';
const LEAD_OFFERS_NOTE = 'A lead offered to several members counts once for each of them.';

beforeEach(() => void jest.spyOn(queryCache, 'createQueryClient'));

function serializeQueryCache() {
  const queries = queryCache.createQueryClient.mock.results.at(-1).value.getQueryCache().getAll();
  return JSON.stringify(queries.map(({ state }) => state.data));
}

/** Opens `url` in a store where only the member Wang Lei has records. */
async function openInStore(url, agentName = 'manager') {
  const store = await seedStore(backend);
  const listing = await seedActivity(backend, store.member.id);
  await backend.seedRecord('promotions', buildPromotion({ agentId: store.member.id, listingId: listing.id }));
  await backend.seedRecord('deals', buildDeal({ agentId: store.member.id, listingId: listing.id }));
  await seedCounters(backend, listing, { views: 700 }, 1);
  await seedCounters(backend, { id: `listing-${store.manager.id}`, agentId: store.manager.id }, { views: 50 }, 1);
  return { ...store, ...(await launchApp({ agentId: store[agentName].id, url })) };
}

async function openEntryForm() {
  await launchApp({ agentId: (await backend.seedAgent()).id, url: '/store' });
}

async function selectScope(name) {
  await pressControl('Only me');
  await pressControl(name);
}

describe('an agent without a store', () => {
  test('joins with a code typed in lower case with a space', async () => {
    const { invitationCode } = await seedStore(backend);
    await openEntryForm();

    await fillField('Invitation code', invitationCode.toLowerCase().replace(/^.{4}/, '$& '));
    await pressControl('Join store');

    expect(await screen.findByText('My totals')).toBeVisible();
  });

  test('keeps a wrong code in the field and names the cause', async () => {
    await openEntryForm();

    await fillField('Invitation code', 'WRONG234');
    await pressControl('Join store');

    expect(await screen.findByText('This invitation code is wrong or has expired')).toBeVisible();
    expect(screen.getByDisplayValue('WRONG234')).toBeVisible();
  });

  test('creates a store and becomes its only member', async () => {
    await openEntryForm();

    await pressControl('Create', 'tab');
    await fillField('Store name', ' West Store ');
    await pressControl('Create store');

    expect(await screen.findByText('1 member')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Close store' })).toBeEnabled();
  });
});

describe('a member', () => {
  test('sees their own totals and no other member', async () => {
    await openInStore('/store', 'member');

    expect(await screen.findByText('¥60,000')).toBeVisible();
    expect(screen.queryByText('Li Na')).toBeNull();
  });

  test('leaves after a confirmation', async () => {
    await openInStore('/store', 'member');

    await pressControl('Leave store');
    await pressControl('Leave');

    expect(await screen.findByText('You work on your own')).toBeVisible();
  });

  test('cannot leave while offline', async () => {
    const { setOnline } = await openInStore('/store', 'member');
    await screen.findByText('¥60,000');

    setOnline(false);

    expect(await screen.findByRole('button', { name: 'Leave store' })).toBeDisabled();
  });

  test('has no store filter', async () => {
    await openInStore('/statistics?tab=results', 'member');
    await screen.findByRole('button', { name: 'Views · 700' });

    expect(screen.queryByRole('button', { name: 'Only me' })).toBeNull();
  });
});

describe('the manager', () => {
  test('copies the invitation code', async () => {
    const { invitationCode } = await openInStore('/store');

    await pressControl('Invite an agent');
    await pressControl('Copy');

    expect(Clipboard.setString).toHaveBeenCalledWith(invitationCode);
  });

  test.each([
    ['on pull-to-refresh', () => screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh()],
    ['on a return to the foreground', () => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused))],
  ])("sees a member's new deal in the totals %s", async (_title, refreshTotals) => {
    const { member } = await openInStore('/store');
    await within(await screen.findByTestId('store-totals')).findByText('¥60,000');
    await seedActivity(backend, member.id);

    await act(async () => void refreshTotals());

    expect(await within(screen.getByTestId('store-totals')).findByText('¥120,000')).toBeVisible();
  });

  test("is told that the store's totals count a lead once per member", async () => {
    await openInStore('/store');

    expect(await screen.findByText(LEAD_OFFERS_NOTE)).toBeVisible();
  });

  test("removes a member, whose figures leave the store's totals", async () => {
    await openInStore('/store');

    await pressControl('Actions for Wang Lei');
    await pressControl('Remove from store');
    await pressControl('Remove');

    expect(await screen.findByText('2 members')).toBeVisible();
    expect(within(screen.getByTestId('store-totals')).getByText('¥0')).toBeVisible();
  });

  test('hands over the role and becomes an ordinary member', async () => {
    await openInStore('/store');

    await pressControl('Actions for Wang Lei');
    await pressControl('Make manager');
    await pressControl('Hand over');

    expect(await screen.findByText('My totals')).toBeVisible();
    expect(screen.queryByText('¥60,000')).toBeNull();
  });

  test("opens a member's listings from the Store screen", async () => {
    await openInStore('/store');

    await pressControl('Actions for Wang Lei');
    await pressControl('View listings');

    expect(await screen.findByRole('button', { name: 'Riverside Garden' })).toBeVisible();
  });
});

describe('the store filter', () => {
  test.each([
    ['Wang Lei', 'Views · 700'],
    ['Whole store', 'Views · 750'],
  ])('on statistics, %s shows %s', async (scopeName, name) => {
    await openInStore('/statistics?tab=results');

    await selectScope(scopeName);

    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  test.each([
    ['opens Home', () => pressControl('Home').then(() => pressControl('Listings'))],
    ['taps a notification', ({ notifications }) => act(() => notifications.openUrl('/listings'))],
  ])('ends a filter on a colleague when the manager %s', async (_name, performAction) => {
    const { device } = await openInStore('/listings');
    await selectScope('Wang Lei');
    await screen.findByRole('button', { name: 'Riverside Garden' });

    await performAction(device);

    expect(await screen.findByText('Publish your first listing')).toBeVisible();
  });

  test("on statistics, the whole store's figures say that a lead counts once per member", async () => {
    await openInStore('/statistics?tab=results');

    await selectScope('Whole store');

    expect(await screen.findByText(LEAD_OFFERS_NOTE)).toBeVisible();
  });

  test("stores no colleague's figures on the device", async () => {
    const { manager, member } = await openInStore('/statistics?tab=results');
    await selectScope('Whole store');
    await screen.findByRole('button', { name: 'Views · 750' });

    // The market query is persisted after the store's figures have loaded, so its arrival marks a later write.
    await pressControl('Market', 'tab');
    const storedText = await waitForStoredText(manager.id, 'marketStats');

    expect(storedText).not.toContain(member.id);
  });

  test.each([
    ['the member leaves', ({ member }) => leaveStore(backend.dependencies, member)],
    ['the manager is replaced', ({ manager, member }) => transferManagerRole(backend.dependencies, member, manager)],
  ])("drops a member's figures from the screen and the query cache when %s", async (_title, changeMembership) => {
    const store = await openInStore('/store');
    await pressControl('Actions for Wang Lei');
    await pressControl('View results');
    await screen.findByRole('button', { name: 'Views · 700' });
    expect(serializeQueryCache()).toContain(store.member.id);

    await changeMembership(store);

    expect(await screen.findByRole('button', { name: 'Views · 50' })).toBeVisible();
    expect(serializeQueryCache()).not.toContain(store.member.id);
  });

  test('closes an open listing when its owner leaves', async () => {
    const { member } = await openInStore('/listings');
    await selectScope('Whole store');
    await pressControl('Riverside Garden');
    await screen.findByText(READ_ONLY_NOTICE);

    await leaveStore(backend.dependencies, member);

    expect(await screen.findByText('This is no longer here')).toBeVisible();
  });
});

describe.each([
  { url: '/listings', rowName: 'Riverside Garden', controlName: 'Edit' },
  { url: '/clients?tab=clients', rowName: /^Mr Zhou/, controlName: /^(Call|Add follow-up|Book|Start deal)$/ },
  { url: '/deals', rowName: /^Riverside Garden/, controlName: /^(Move to|More$)/ },
  { url: '/promotions', rowName: /^Riverside Garden/, controlName: /^(Pause|Stop|Save)/ },
])('a record of $url', ({ url, rowName, controlName }) => {
  test('has edit controls for its owner', async () => {
    await openInStore(url, 'member');

    await pressControl(rowName);

    expect(await screen.findAllByRole('button', { name: controlName })).not.toEqual([]);
  });

  test('opens read-only for the manager', async () => {
    await openInStore(url);

    await selectScope('Whole store');
    await pressControl(rowName);

    expect(await screen.findByText(READ_ONLY_NOTICE)).toBeVisible();
    expect(screen.queryAllByRole('button', { name: controlName })).toHaveLength(0);
  });
});

test("shows a member's new lead to the manager without a Claim button", async () => {
  await openInStore('/clients?tab=leads');

  await selectScope('Whole store');

  expect(await screen.findByText('Wang Lei')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Claim/ })).toBeNull();
});
