import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { addMonths, getShanghaiMonth } from '@/domain/statistics/months';
import { DAY_MS } from '@/domain/time';

import { launchApp, pressControl } from '../support/app';
import { backend } from '../support/backend';
import { buildListing } from '../support/builders';
import { buildPromotion } from '../support/promotionBuilders';
import { buildAlert, seedCounters, seedMarket } from '../support/statisticsBuilders';
import { seedActivity } from '../support/storeBuilders';
import { waitForStoredText } from '../support/storedText';

/** Market figures are shared by every agent of a city, so this file uses cities of its own. */
const XIAMEN = '350200';
const SIMING = '350203';
const HULI = '350206';
const UNPULLED_REGION = { city: '350100', districts: ['350102'] };
const LAST_MONTH = addMonths(getShanghaiMonth(Date.now()), -1);

beforeAll(() => {
  const rows = [
    { month: addMonths(LAST_MONTH, -20), avgPricePerM2: 41_000 },
    { month: addMonths(LAST_MONTH, -1), avgPricePerM2: 50_000 },
    { avgPricePerM2: 52_000, listingCount: 3000 },
    { district: HULI, avgPricePerM2: 40_000 },
    { kind: 'rent', avgPricePerM2: 61.5 },
  ];
  return seedMarket(
    backend,
    rows.map((row) => ({ city: XIAMEN, district: SIMING, month: LAST_MONTH, ...row })),
  );
});

async function seedXiamenListing() {
  const { id: agentId } = await backend.seedAgent({ city: XIAMEN, districts: [SIMING], contactVisible: false });
  const listing = await backend.seedRecord('listings', buildListing({ agentId, city: XIAMEN, district: SIMING }));
  return { agentId, listing };
}

async function openMarket() {
  const { agentId } = await seedXiamenListing();
  const app = await launchApp({ agentId, url: '/statistics' });
  await screen.findByText('Districts compared');
  return { ...app, agentId };
}

async function openAlert(buildCondition) {
  const { agentId, listing } = await seedXiamenListing();
  const alert = await backend.seedRecord('alerts', buildAlert({ agentId, condition: buildCondition(listing.id) }));
  await launchApp({ agentId, url: '/statistics/alerts' });
  return { agentId, listing, readAlert: () => backend.readDocument(`alerts/${alert.id}`) };
}

function selectEarlierPoint(stepCount) {
  for (let index = 0; index < stepCount; index++) {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  }
}

test("shows the week's views on Home", async () => {
  const { agentId, listing } = await seedXiamenListing();
  await seedCounters(backend, listing, { views: 2418 }, 6);

  await launchApp({ agentId });

  expect(await screen.findByRole('button', { name: 'Views, last 7 days 2,418' })).toBeVisible();
});

describe('market', () => {
  test('opens on the first service district, with its change on the month before', async () => {
    await openMarket();

    expect(screen.getByRole('slider', { name: /Siming/ })).toHaveAccessibilityValue({ text: /¥52,000/ });
    expect(screen.getByText(/^\+4% on/)).toBeVisible();
  });

  test.each([
    ['Xiamen', 'button', /¥49,000/],
    ['Rent', 'tab', /¥61\.5/],
    ['Listings 3,000', 'button', /· 3,000/],
  ])('charts the selection %s', async (name, role, text) => {
    await openMarket();

    await pressControl(name, role);

    expect(await screen.findByRole('slider', { value: { text } })).toBeVisible();
  });

  test('reports a missing month as no data', async () => {
    await openMarket();

    selectEarlierPoint(2);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: /No data/ });
  });

  test('reaches back 24 months', async () => {
    await openMarket();

    await pressControl('24 months', 'tab');
    selectEarlierPoint(20);

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: /¥41,000/ });
  });

  test('opens any district from the comparison', async () => {
    await openMarket();

    await pressControl('All districts');
    await pressControl('Huli · ¥40,000');

    expect(await screen.findByRole('slider', { name: /Huli/ })).toBeVisible();
  });

  test('stays readable after an offline restart', async () => {
    const { agentId, device, setOnline } = await openMarket();
    await waitForStoredText(agentId, 'marketStats');
    setOnline(false);

    await launchApp({ agentId, device, url: '/statistics' });

    expect(await screen.findByRole('slider', { value: { text: /¥52,000/ } })).toBeVisible();
  });

  test('pulls the figures of a new city on request', async () => {
    // An earlier attempt of this test may have pulled them.
    const pulledSeries = await backend.db.collection('marketStats').where('city', '==', UNPULLED_REGION.city).get();
    await Promise.all(pulledSeries.docs.map(({ ref }) => ref.delete()));
    const agent = await backend.seedAgent(UNPULLED_REGION);
    await launchApp({ agentId: agent.id, url: '/statistics' });

    await pressControl('Get them now');

    expect(await screen.findByText('Districts compared')).toBeVisible();
  });
});

describe('own results', () => {
  async function openResults() {
    const { agentId, listing } = await seedXiamenListing();
    await seedActivity(backend, agentId);
    await seedCounters(backend, listing, { views: 120, clicks: 12, leads: 2, spendFen: 2500 }, 1);
    await seedCounters(backend, listing, { views: 100 }, 8);
    await seedCounters(backend, listing, { views: 440 }, 179);
    await launchApp({ agentId, url: '/statistics?tab=results' });
    await screen.findByRole('button', { name: 'Views · 120 · +20%' });
    return listing;
  }

  test('compares 90 days with the 90 days before', async () => {
    await openResults();

    await pressControl('90 days');

    expect(await screen.findByRole('button', { name: 'Views · 220 · −50%' })).toBeVisible();
  });

  test('shows the figures derived from the counters and the records', async () => {
    await openResults();

    expect(await screen.findByLabelText('Median first reply 4 min 0 s')).toBeVisible();
    expect(screen.getByLabelText('Cost per lead ¥12.50')).toBeVisible();
    expect(screen.getByLabelText('Viewings · 1 · 50%')).toBeVisible();
    expect(await screen.findByText('2 leads · 12 clicks · 120 views')).toBeVisible();
  });

  test("adds today's events while the screen is open", async () => {
    const listing = await openResults();

    await seedCounters(backend, listing, { views: 30 });

    expect(await screen.findByRole('button', { name: 'Views · 150 · +50%' })).toBeVisible();
  });

  describe('offline, days after the last fetch', () => {
    async function restartOfflineLater(url) {
      const { agentId, listing } = await seedXiamenListing();
      await seedCounters(backend, listing, { views: 120, spendFen: 2500 });
      const { device, setOnline } = await launchApp({ agentId, url });
      // Ends the key of the query for two weeks, which is the last one that either screen starts.
      await waitForStoredText(agentId, '],14]');
      await setOnline(false);
      const getNowMs = Date.now;
      jest.spyOn(Date, 'now').mockImplementation(() => getNowMs() + 10 * DAY_MS);
      await launchApp({ agentId, device, url });
    }

    test('ends the period with the day of that fetch', async () => {
      await restartOfflineLater('/statistics?tab=results');

      expect(await screen.findByText(/^Figures up to/)).toBeVisible();
      expect(await screen.findByRole('button', { name: 'Views · 120' })).toBeVisible();
    });

    test("shows today's spend as unknown", async () => {
      await restartOfflineLater('/');
      await screen.findByText(/^Figures up to/);

      expect(screen.getByLabelText('Spent today')).toBeVisible();
    });
  });

  test('shows an empty state instead of zeros', async () => {
    await launchApp({
      agentId: (await backend.seedAgent({ contactVisible: false })).id,
      url: '/statistics?tab=results',
    });

    expect(await screen.findByText('No activity in the last 7 days')).toBeVisible();
  });
});

describe('alerts', () => {
  test('leads from a price change to the trend of its district', async () => {
    const figures = { month: LAST_MONTH, districtAverage: 40_000, changePercent: -3.5 };
    await openAlert(() => ({ type: 'priceChange', district: HULI, kind: 'sale', ...figures }));
    await screen.findByText('Huli prices fell 3.5%');

    await pressControl('See the trend');

    expect(await screen.findByRole('slider', { name: /Huli/ })).toBeVisible();
  });

  test('hides an overpriced listing once its price is cut', async () => {
    const { listing } = await openAlert((listingId) => ({
      type: 'overpriced',
      listingId,
      district: SIMING,
      districtAverage: 52_000,
    }));
    await screen.findByText('51.2% above the Siming average of ¥52,000/m²');

    await backend.seedRecord('listings', { ...listing, price: 6_500_000 });

    expect(await screen.findByText('Nothing needs your attention')).toBeVisible();
  });

  test('offers to review the promotion of a promoted listing without views', async () => {
    const { agentId, listing } = await openAlert((listingId) => ({ type: 'noViews', listingId }));
    await screen.findByRole('button', { name: 'Promote listing' });

    await backend.seedRecord('promotions', buildPromotion({ agentId, listingId: listing.id }));

    expect(await screen.findByRole('button', { name: 'Review promotion' })).toBeVisible();
  });

  test('restores a dismissed alert with Undo', async () => {
    const { readAlert } = await openAlert((listingId) => ({ type: 'noViews', listingId }));
    await pressControl('Dismiss');
    await screen.findByText('Nothing needs your attention');

    await pressControl('Undo');

    expect(await screen.findByText('No views for Riverside Garden')).toBeVisible();
    await waitFor(async () => expect(await readAlert()).toMatchObject({ isDismissed: false }));
  });

  test('saves the price threshold', async () => {
    const { agentId } = await openAlert((listingId) => ({ type: 'noViews', listingId }));

    await pressControl('Alert settings');
    await pressControl('5%');

    await waitFor(async () => expect((await backend.readDocument(`agents/${agentId}`)).priceAlertPercent).toBe(5));
  });
});
