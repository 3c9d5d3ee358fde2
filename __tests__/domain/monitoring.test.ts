import { isConditionResolved, listAlertConditions } from '@/domain/statistics/monitoring';
import { DAY_MS } from '@/domain/time';

import { buildListing, NOW_MS, PUDONG } from '../support/builders';
import { buildPromotion } from '../support/promotionBuilders';
import { buildDailyStats, buildMarket } from '../support/statisticsBuilders';

function listAlertTypes(overrides) {
  const input = {
    agent: { districts: [PUDONG], priceAlertPercent: 3 },
    publishedListings: [],
    spendingPromotions: [],
    dailyStats: [],
    market: [],
    nowMs: NOW_MS,
    ...overrides,
  };
  return listAlertConditions(input).map(({ type }) => type);
}

describe('price change', () => {
  test.each([
    [82_400, ['priceChange']],
    [77_600, ['priceChange']],
    [82_300, []],
  ])('from 80,000 to %s with a threshold of 3 percent raises %j', (avgPricePerM2, expectedTypes) => {
    expect(listAlertTypes({ market: buildMarket([{ month: '2026-11' }, { avgPricePerM2 }]) })).toEqual(expectedTypes);
  });

  test('ignores a district that the agent does not serve', () => {
    const market = buildMarket([{ month: '2026-11' }, { avgPricePerM2: 90_000 }]);

    expect(listAlertTypes({ market, agent: { districts: ['310104'], priceAlertPercent: 3 } })).toEqual([]);
  });

  test('does not compare across a missing month', () => {
    expect(listAlertTypes({ market: buildMarket([{ month: '2026-10' }, { avgPricePerM2: 90_000 }]) })).toEqual([]);
  });
});

describe('overpriced listing', () => {
  test.each([
    ['an apartment 20% above the average', {}, ['overpriced']],
    ['an apartment 19% above the average', { price: 9_520_000 }, []],
    ['a shop', { propertyType: 'shop' }, []],
    ['a district without figures', { district: '310104' }, []],
    ['a whole rental', { kind: 'rent', rentalType: 'whole', price: 13_000 }, ['overpriced']],
    ['a shared rental', { kind: 'rent', rentalType: 'shared', price: 13_000 }, []],
  ])('%s', (_title, overrides, expectedTypes) => {
    const market = buildMarket([{}, { kind: 'rent', avgPricePerM2: 100 }]);
    const publishedListings = [buildListing({ areaM2: 100, price: 9_600_000, ...overrides })];

    expect(listAlertTypes({ market, publishedListings })).toEqual(expectedTypes);
  });

  test.each([
    [9_600_000, false],
    [9_000_000, true],
  ])('at a price of %s, resolved is %s', (price, expected) => {
    const listing = buildListing({ areaM2: 100, price });
    const condition = { type: 'overpriced', listingId: listing.id, district: PUDONG, districtAverage: 80_000 };

    expect(isConditionResolved(condition, listing, [])).toBe(expected);
  });
});

describe('listing without views', () => {
  test.each([
    [7, 0, ['noViews']],
    [6, 0, []],
    [30, 1, []],
  ])('published %s days ago with %s views raises %j', (ageDays, views, expectedTypes) => {
    const listing = buildListing({ publishedAt: NOW_MS - ageDays * DAY_MS });
    const dailyStats = [buildDailyStats(3, { byListing: { [listing.id]: { views } } })];

    expect(listAlertTypes({ publishedListings: [listing], dailyStats })).toEqual(expectedTypes);
  });

  test('is resolved once the listing is paused', () => {
    const listing = buildListing({ status: 'paused' });

    expect(isConditionResolved({ type: 'noViews', listingId: listing.id }, listing, [])).toBe(true);
  });
});

describe('spend without leads', () => {
  test.each([
    [2000, 0, ['spendWithoutLeads']],
    [1990, 0, []],
    [9000, 1, []],
  ])('%s fen with %s leads raises %j', (spendFen, leads, expectedTypes) => {
    const promotion = buildPromotion();
    const dailyStats = [buildDailyStats(1, { byListing: { [promotion.listingId]: { spendFen, leads } } })];

    expect(listAlertTypes({ spendingPromotions: [promotion], dailyStats })).toEqual(expectedTypes);
  });

  test.each([
    ['exhausted', false],
    ['paused', true],
  ])('with the promotion %s, resolved is %s', (status, expected) => {
    const promotion = buildPromotion({ status });
    const condition = { type: 'spendWithoutLeads', promotionId: promotion.id };

    expect(isConditionResolved(condition, buildListing(), [promotion])).toBe(expected);
  });
});
