import fc from 'fast-check';

import { inferIntent } from '@/domain/leads/intent';
import { buildClientName } from '@/domain/leads/prospectClient';
import { SHANGHAI } from '@/domain/regions';
import { DAY_MS } from '@/domain/time';

import { NOW_MS, PUDONG } from '../support/builders';

const XUHUI = '310104';
const VIEW = { type: 'view', at: NOW_MS, kind: 'sale', district: PUDONG, price: 9_000_000, rooms: 3 };
const TYPICAL_VIEWS = [{ price: 8_600_000 }, { price: 9_000_000 }, { price: 9_400_000 }];

function inferFromEvents(events) {
  return inferIntent({ city: SHANGHAI, pushedAt: NOW_MS, events: events.map((event) => ({ ...VIEW, ...event })) });
}

test('infers a rounded budget around the viewed prices', () => {
  expect(inferFromEvents(TYPICAL_VIEWS)).toEqual({
    kind: 'sale',
    district: PUDONG,
    budgetMin: 8_100_000,
    budgetMax: 9_900_000,
    rooms: 3,
  });
});

test.each([
  ['a view of a far dearer home', { price: 90_000_000 }],
  ['a view of a far cheaper home', { price: 400_000 }],
  ['an enquiry that outweighs all other events', { price: 30_000_000, type: 'enquiry' }],
])('does not stretch the budget for %s', (_description, outlier) => {
  expect(inferFromEvents([...TYPICAL_VIEWS, outlier])).toEqual(inferFromEvents(TYPICAL_VIEWS));
});

test.each([
  ['save', 'view'],
  ['enquiry', 'save'],
])('weighs a %s above a %s', (heavierType, lighterType) => {
  expect(inferFromEvents([{ type: lighterType }, { type: heavierType, district: XUHUI }]).district).toBe(XUHUI);
});

test('weighs one recent view above three views from a month ago', () => {
  const oldViews = Array(3).fill({ at: NOW_MS - 30 * DAY_MS });

  expect(inferFromEvents([...oldViews, { district: XUHUI }]).district).toBe(XUHUI);
});

test('gives an event dated in the future no extra weight', () => {
  expect(inferFromEvents([...TYPICAL_VIEWS, { district: XUHUI, at: NOW_MS + 365 * DAY_MS }]).district).toBe(PUDONG);
});

test('keeps rents out of a sale budget', () => {
  const rentViews = Array(2).fill({ kind: 'rent', price: 9000 });

  expect(inferFromEvents([...rentViews, ...TYPICAL_VIEWS])).toEqual(inferFromEvents(TYPICAL_VIEWS));
});

test("prefers events in the prospect's city", () => {
  expect(inferFromEvents([{ district: '110105', type: 'enquiry' }, {}]).district).toBe(PUDONG);
});

test('leaves rooms unknown when no event has any', () => {
  expect(inferFromEvents([{ rooms: undefined }]).rooms).toBeNull();
});

test('returns null without events', () => {
  expect(inferFromEvents([])).toBeNull();
});

test('always returns a whole-yuan budget that contains a viewed price', () => {
  const priceList = fc.array(fc.integer({ min: 1, max: 2_000_000_000 }), { minLength: 1 });

  fc.assert(
    fc.property(priceList, (prices) => {
      const { budgetMin, budgetMax } = inferFromEvents(prices.map((price) => ({ price })));
      expect([budgetMin, budgetMax].every(Number.isInteger)).toBe(true);
      expect(prices.some((price) => price >= budgetMin && price <= budgetMax)).toBe(true);
    }),
    { seed: 1 },
  );
});

test.each([
  ['用户13900004821', '用户139****4821'],
  ['  ', 'Portal user'],
  [`${'周'.repeat(39)}🏠`, '周'.repeat(39)],
])('turns the display name %s into the client name %s', (displayName, expectedName) => {
  expect(buildClientName(displayName, 'en')).toBe(expectedName);
});
