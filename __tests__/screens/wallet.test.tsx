import { act, screen } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';

import { DAY_MS } from '@/domain/time';
import { addTimestamp } from '@/functions/src/core/records';
import * as queries from '@/lib/api/queries';
import * as queryCache from '@/lib/stores/queryCache';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildLead } from '../support/clientBuilders';
import { createDevice } from '../support/device';
import { seedAdvertiser } from '../support/promotionBackend';
import { buildClick } from '../support/promotionBuilders';
import { postWebhook, SANDBOX_URL } from '../support/sandbox';
import { waitForStoredText } from '../support/storedText';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn(async () => ({ type: 'dismiss' })) }));

/** Presses Pay or Decline on the gateway page that the app opened last. */
async function submitPaymentPage(status) {
  await screen.findByText('Waiting for your payment');
  const [paymentUrl] = openAuthSessionAsync.mock.lastCall;
  await fetch(`${SANDBOX_URL}/checkout/${paymentUrl.split('payRef=')[1]}`, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `status=${status}`,
  });
}

async function openTopUp() {
  const advertiser = await seedAdvertiser(backend, { balanceFen: 100 });
  return { ...advertiser, ...(await launchApp({ agentId: advertiser.agentId, url: '/wallet/top-up' })) };
}

function waitForDevices(agentId, deviceCount) {
  return waitUntil(async () => {
    const devices = await backend.listRecords('devices', agentId);
    return devices.length === deviceCount && devices;
  });
}

describe('top-up', () => {
  test('credits a typed amount once the gateway reports the payment', async () => {
    await openTopUp();

    await fillField('Amount', '１，２００。５');
    await pressControl('Pay ¥1,200.50');
    await submitPaymentPage('paid');

    expect(await screen.findByText('Top-up received')).toBeVisible();
    expect(await screen.findByText('¥1,201.50')).toBeVisible();
  });

  test('shows a declined payment when the return link starts the app', async () => {
    const { agentId, readBalanceFen } = await openTopUp();
    await pressControl('¥500');
    await pressControl('Pay ¥500.00');
    await submitPaymentPage('failed');
    const [, returnUrl] = openAuthSessionAsync.mock.lastCall;

    await launchApp({ agentId, url: returnUrl.replace('menpai:/', '') });

    expect(await screen.findByText('The payment didn’t go through')).toBeVisible();
    expect(await readBalanceFen()).toBe(100);
  });

  test('offers the amount of a declined payment again', async () => {
    await openTopUp();
    await pressControl('¥500');
    await pressControl('Pay ¥500.00');
    await submitPaymentPage('failed');

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Pay ¥500.00' })).toBeVisible();
  });

  test('resumes the promotions that a low balance paused in one tap', async () => {
    const { seedPromotion, listPromotions } = await openTopUp();
    await seedPromotion({ status: 'paused', pauseReason: 'lowBalance' });
    await pressControl('Pay ¥200.00');
    await submitPaymentPage('paid');

    await pressControl('Resume it');

    await screen.findByText('Your listing is being promoted');
    expect(await listPromotions()).toMatchObject([{ status: 'active' }]);
  });

  test('rejects an amount above the limit', async () => {
    await openTopUp();

    await fillField('Amount', '50001');
    await pressControl('Pay');

    expect(await screen.findByText('Enter an amount from ¥1 to ¥50,000')).toBeVisible();
  });

  test('disables the payment while offline', async () => {
    const { setOnline } = await openTopUp();
    await screen.findByText('¥201.00');

    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Pay ¥200.00' })).toBeDisabled();
  });
});

describe('charge history', () => {
  /** Opens the first page of 35 charges that share one timestamp. */
  async function openCharges() {
    const { agentId, seedPromotion } = await seedAdvertiser(backend);
    const promotionId = await seedPromotion({ dailyBudgetFen: 10_000 });
    const clicks = Array.from({ length: 35 }, () => ({ ...buildClick(promotionId), clickedAt: new Date() }));
    await postWebhook('portalClickWebhook', { clicks });
    await launchApp({ agentId, url: '/wallet' });
    await screen.findByText('Show earlier charges');
    return { agentId };
  }

  async function openAllCharges() {
    await openCharges();
    await pressControl('Show earlier charges');
    await waitUntil(() => !screen.queryByRole('button', { name: 'Show earlier charges' }));
  }

  test('pages through charges without a gap or a repeat', async () => {
    await openAllCharges();

    expect(screen.getByText('35 clicks · ¥70.00')).toBeVisible();
  });

  test('loads a page that was requested during a refresh', async () => {
    const { agentId } = await openCharges();
    const { fetchDocuments } = queries;
    let releaseQueries;
    const queriesReleased = new Promise((resolve) => (releaseQueries = resolve));
    const fetchSpy = jest
      .spyOn(queries, 'fetchDocuments')
      .mockImplementation((...parameters) => queriesReleased.then(() => fetchDocuments(...parameters)));
    await backend.db.doc(`wallets/${agentId}`).update(addTimestamp({ balanceFen: 1 }));
    await waitUntil(() => fetchSpy.mock.calls.some(([, { definition }]) => definition.collection === 'clickCharges'));

    await pressControl('Show earlier charges');
    releaseQueries();

    await waitUntil(() => !screen.queryByRole('button', { name: 'Show earlier charges' }));
    expect(screen.getByText('35 clicks · ¥70.00')).toBeVisible();
  });

  test('keeps only the first page once the list has closed', async () => {
    await openAllCharges();

    await pressControl('Top-ups', 'tab');
    await pressControl('Click charges', 'tab');

    expect(await screen.findByText('Show earlier charges')).toBeVisible();
  });
});

test("stores no further query for the month's spend on the next day", async () => {
  const createQueryClient = jest.spyOn(queryCache, 'createQueryClient');
  const { id: agentId } = await backend.seedAgent();
  async function countStatsQueries() {
    await launchApp({ agentId, url: '/wallet' });
    await screen.findByText('No charges yet');
    await waitForStoredText(agentId, 'dailyStats');
    return createQueryClient.mock.results.at(-1).value.getQueriesData({ queryKey: ['dailyStats'] }).length;
  }

  const getNowMs = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getNowMs() - DAY_MS);
  const previousCount = await countStatsQueries().finally(() => clock.mockRestore());

  expect(await countStatsQueries()).toBe(previousCount);
});

describe('push', () => {
  test('opens the route of the notification that started the app', async () => {
    const device = createDevice();
    device.notifications.openUrl('/wallet');

    await launchApp({ agentId: (await backend.seedAgent()).id, device });

    expect(await screen.findByText('No charges yet')).toBeVisible();
  });

  test('opens the route of a notification tapped while the app runs', async () => {
    const { device } = await launchApp({ agentId: (await backend.seedAgent()).id, url: '/wallet' });
    await screen.findByText('No charges yet');

    act(() => device.notifications.openUrl('/clients?tab=leads'));

    expect(await screen.findByText(/Leads appear when buyers match your districts/)).toBeVisible();
  });

  test('returns to the existing tabs for a notification that opens a tab', async () => {
    const { device } = await launchApp({ agentId: (await backend.seedAgent()).id, url: '/me' });
    await pressControl('Wallet');
    await screen.findByText('No charges yet');

    act(() => device.notifications.openUrl('/clients?tab=leads'));
    await screen.findByText(/Leads appear when buyers match your districts/);

    expect(screen.queryByText('No charges yet', { includeHiddenElements: true })).toBeNull();
  });

  test('asks for the permission after the first promotion and registers the token', async () => {
    const { agentId, setupUrl } = await seedAdvertiser(backend);
    const device = createDevice();
    device.notifications.state.permission = 'undetermined';
    await launchApp({ agentId, url: setupUrl, device });

    await pressControl('Start promotion');
    await pressControl('Turn on notifications');

    expect(await waitForDevices(agentId, 1)).toMatchObject([{ token: device.notifications.state.deviceToken }]);
  });

  test('shows leads in the inbox and registers no token when the permission is denied', async () => {
    const { id: agentId } = await backend.seedAgent();
    await backend.seedRecord('leads', buildLead({ agentId, pushedAt: Date.now() }));
    const device = createDevice();
    device.notifications.state.permission = 'denied';

    await launchApp({ agentId, url: '/clients?tab=leads', device });

    expect(await screen.findByRole('button', { name: 'Claim' })).toBeVisible();
    expect(await backend.listRecords('devices', agentId)).toEqual([]);
  });

  async function signOut({ isOnline }) {
    const { id: agentId } = await backend.seedAgent();
    const { device, setOnline } = await launchApp({ agentId, url: '/settings' });
    const [{ token }] = await waitForDevices(agentId, 1);
    await setOnline(isOnline);
    await pressControl('Sign out');
    await screen.findByText('Sign out?');
    await pressControl('Sign out');
    await screen.findByLabelText('Mobile number');
    return { agentId, device, token };
  }

  test('removes the token from the server at sign-out', async () => {
    const { agentId } = await signOut({ isOnline: true });

    expect(await backend.listRecords('devices', agentId)).toEqual([]);
  });

  test('invalidates the token on the device at an offline sign-out', async () => {
    const { device, token } = await signOut({ isOnline: false });

    expect(await device.notifications.getDeviceToken()).not.toBe(token);
  });
});
