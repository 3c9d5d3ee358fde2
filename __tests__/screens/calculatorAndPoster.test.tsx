import Clipboard from '@react-native-clipboard/clipboard';
import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { seedPortalClient } from '../support/chatBuilders';
import { seedDealParties } from '../support/dealSeeds';
import { waitUntil } from '../support/waitUntil';

// Capturing needs a native view.
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///cache/poster.jpg' }));

async function copyText(buttonName) {
  await pressControl(buttonName);
  return jest.mocked(Clipboard.setString).mock.lastCall[0];
}

describe('calculator', () => {
  async function openCalculator(listingOverrides = {}) {
    const { agentId, listing } = await seedDealParties(backend, listingOverrides);
    await launchApp({ agentId, url: `/calculator?listingId=${listing.id}` });
  }

  async function enterPublishedExample() {
    const { setOnline } = await launchApp({ agentId: (await backend.seedAgent()).id, url: '/calculator' });
    await screen.findByLabelText('Price');
    await setOnline(false);
    await fillField('Price', '200万');
    await fillField('Down payment', '50');
    await fillField('Commercial rate', '4.9');
  }

  test('shows the published equal payment offline', async () => {
    await enterPublishedExample();

    expect(await screen.findByText('¥5,307.27')).toBeVisible();
    expect(screen.getByText('¥910,616.19')).toBeVisible();
  });

  test('lists the months of a year in the repayment schedule', async () => {
    await enterPublishedExample();
    await pressControl('Equal principal', 'tab');

    await pressControl('Repayment schedule');
    await pressControl('Year 30');

    expect(await screen.findByText('2,789.12')).toBeOnTheScreen();
  });

  test('names an invalid field and withdraws the result', async () => {
    await enterPublishedExample();

    await fillField('Loan term', '99');

    expect(await screen.findByText('This number is out of range')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Copy' })).toBeDisabled();
  });

  test('applies the listing’s area and tax status', async () => {
    await openCalculator({ areaM2: 141, holdingPeriod: 'fiveYears', isOnlyHome: true });

    await pressControl('Taxes and cash', 'tab');

    expect(await screen.findByText('Only home over 140 m²: 1.5% of the price')).toBeVisible();
    expect(screen.getAllByText('¥3,108,800')[0]).toBeVisible();
  });

  test('prefills the price of a deal', async () => {
    const { agentId, seedDeal } = await seedDealParties(backend);

    await launchApp({ agentId, url: `/calculator?dealId=${(await seedDeal()).id}` });

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('9000000');
  });

  test('copies the estimate with the date of its rules', async () => {
    await openCalculator({ holdingPeriod: 'twoYears' });

    expect(await copyText('Copy')).toMatch(/^Riverside Garden.*Total cash needed: ¥3,155,200.*rules of 1 Jan 2026/s);
  });

  test('sends the estimate to a client’s chat', async () => {
    const { agent } = await seedPortalClient(backend);
    await launchApp({ agentId: agent.id, url: '/calculator' });
    await fillField('Price', '5000000');

    await pressControl('Send in a chat');
    await pressControl('Mr Zhou');

    const message = await waitUntil(async () => (await backend.listRecords('messages', agent.id))[0]);
    expect(message.content.text).toContain('Commercial loan: ¥3,500,000 (3.5% · 30 years)');
  });
});

describe('poster', () => {
  const PRIVATE_FIELDS = ['building', 'unitNumber', 'propertyOwnerName', 'keyNotes', 'viewingHours', 'privateNotes'];
  const SENSITIVE_LISTING = {
    ...Object.fromEntries(PRIVATE_FIELDS.map((field) => [field, `SECRET ${field}`])),
    title: 'Call 13912345678',
    address: '258 Puming Road 139-1234-5678',
    description: 'Owner: １３９１２３４５６７８',
  };
  const LEAK_PATTERN = /SECRET|1234|１２３４/;

  async function openPoster(listingOverrides = {}) {
    const { agentId, listing } = await seedDealParties(backend, listingOverrides);
    const app = await launchApp({ agentId, url: `/listings/poster?id=${listing.id}` });
    await screen.findByText('Riverside Garden');
    return app;
  }

  function emitPhotoEvent(eventName) {
    fireEvent(screen.getByLabelText('Poster photo'), eventName, { nativeEvent: {} });
  }

  test('passes the captured image to the share sheet', async () => {
    const { device } = await openPoster();
    emitPhotoEvent('load');

    await pressControl('Share poster');

    expect(device.shareFile).toHaveBeenCalledWith('file:///cache/poster.jpg', 'image/jpeg');
  });

  test('shares nothing while the photo is loading', async () => {
    const { device } = await openPoster();

    await pressControl('Share poster');

    expect(device.shareFile).not.toHaveBeenCalled();
  });

  test('reports a photo that failed to load', async () => {
    await openPoster();

    emitPhotoEvent('error');

    expect(await screen.findByText('Photos that couldn’t load are left out.')).toBeVisible();
  });

  test.each(['Cover', 'Gallery'])('shows no private field or raw number in the %s layout', async (layoutName) => {
    await openPoster(SENSITIVE_LISTING);

    await pressControl(layoutName, 'tab');

    expect(screen.getByText(/Puming Road 139\*{4}5678/)).toBeVisible();
    expect(screen.queryAllByText(LEAK_PATTERN)).toEqual([]);
  });

  test('copies the price, the facts and the agent, without a private field or raw number', async () => {
    await openPoster(SENSITIVE_LISTING);

    const text = await copyText('Copy text');

    expect(text).toMatch(/^For sale: Riverside Garden.*¥9,280,000.*3 rooms.*Chen Jing/s);
    expect(text).not.toMatch(LEAK_PATTERN);
  });
});
