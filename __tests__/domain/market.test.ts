import fc from 'fast-check';

import { SHANGHAI } from '@/domain/regions';
import { buildMarketTrend, compareDistricts, findLatestMonth, findRecentFigures } from '@/domain/statistics/market';
import { getShanghaiMonth, listMonthsUntil } from '@/domain/statistics/months';

import { PUDONG } from '../support/builders';
import { buildMarket } from '../support/statisticsBuilders';

const XUHUI = '310104';
const JINGAN = '310106';

function getCityMonth(rows) {
  return buildMarketTrend(buildMarket(rows), SHANGHAI, ['2026-12'])[0];
}

test('lists months across the end of a year', () => {
  expect(listMonthsUntil('2027-01', 3)).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('starts a month at midnight in Shanghai', () => {
  expect(getShanghaiMonth(Date.parse('2026-12-31T16:00:00Z'))).toBe('2027-01');
});

test('weights the averages of the city by listing count', () => {
  const cityMonth = getCityMonth([
    { district: PUDONG, avgPricePerM2: 80_000, listingCount: 3000, avgDaysOnMarket: 60 },
    { district: XUHUI, avgPricePerM2: 120_000, listingCount: 1000, avgDaysOnMarket: 100 },
  ]);

  expect(cityMonth).toEqual({ month: '2026-12', avgPricePerM2: 90_000, listingCount: 4000, avgDaysOnMarket: 70 });
});

test('keeps the city price between the prices of its districts', () => {
  const figures = fc.record({
    avgPricePerM2: fc.integer({ min: 1, max: 300_000 }),
    listingCount: fc.integer({ min: 1, max: 100_000 }),
  });

  fc.assert(
    fc.property(figures, figures, (first, second) => {
      const { avgPricePerM2 } = getCityMonth([first, { ...second, district: XUHUI }]);
      expect(avgPricePerM2).toBeGreaterThanOrEqual(Math.min(first.avgPricePerM2, second.avgPricePerM2));
      expect(avgPricePerM2).toBeLessThanOrEqual(Math.max(first.avgPricePerM2, second.avgPricePerM2));
    }),
    { seed: 1 },
  );
});

test.each([PUDONG, SHANGHAI])('returns a gap for a missing month of region %s', (region) => {
  const market = buildMarket([{ month: '2026-10' }, { month: '2026-12' }]);

  const trend = buildMarketTrend(market, region, listMonthsUntil('2026-12', 3));

  expect(trend.map(({ avgPricePerM2 }) => avgPricePerM2)).toEqual([80_000, undefined, 80_000]);
});

test('leaves a district that skipped the month out of the city price', () => {
  expect(getCityMonth([{}, { district: XUHUI, month: '2026-11' }]).avgPricePerM2).toBe(80_000);
});

test('returns a gap for the city listing count when a district skipped the month', () => {
  expect(getCityMonth([{}, { district: XUHUI, month: '2026-11' }]).listingCount).toBeUndefined();
});

test('sums the city listing count without a district that stopped reporting a year ago', () => {
  expect(getCityMonth([{}, { district: XUHUI, month: '2025-12' }]).listingCount).toBe(1000);
});

test('counts a repeated row once', () => {
  expect(getCityMonth([{ listingCount: 900 }, { listingCount: 1100 }]).listingCount).toBe(1100);
});

test('finds the latest month of any district', () => {
  expect(findLatestMonth(buildMarket([{ month: '2026-12' }, { district: XUHUI, month: '2026-09' }]))).toBe('2026-12');
});

test.each([
  ['2026-10', '2026-10'],
  ['2026-09', undefined],
])('in January, the recent month of a series that ends in %s is %s', (month, expectedMonth) => {
  const [series] = buildMarket([{ month }]);

  expect(findRecentFigures(series, '2027-01')?.month).toBe(expectedMonth);
});

test('sorts districts by value, with gaps last', () => {
  const market = buildMarket([
    { district: JINGAN, month: '2026-11' },
    { month: '2026-11' },
    { avgPricePerM2: 82_000 },
    { district: XUHUI, avgPricePerM2: 90_000 },
  ]);

  expect(compareDistricts(market, 'avgPricePerM2', '2026-12')).toEqual([
    { district: XUHUI, value: 90_000, changePercent: null },
    { district: PUDONG, value: 82_000, changePercent: 2.5 },
    { district: JINGAN, value: null, changePercent: null },
  ]);
});
