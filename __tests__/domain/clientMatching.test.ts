import fc from 'fast-check';

import { EMPTY_CLIENT_CONTENT } from '@/domain/clients/client';
import { listMatchingClients, listMatchingListings, matchListing } from '@/domain/clients/matching';

import { buildClient, buildListing } from '../support/builders';

test('names each need that the listing meets', () => {
  expect(matchListing(buildClient({ areaMinM2: 100 }), buildListing()).reasons).toEqual([
    'district',
    'withinBudget',
    'rooms',
    'area',
  ]);
});

test.each([
  [{ price: 10_000_000 }, 'withinBudget'],
  [{ price: 10_500_000 }, 'overBudget'],
  [{ price: 7_200_000 }, 'underBudget'],
  [{ rooms: 4 }, 'extraRoom'],
])('matches a listing with %j as %s', (overrides, expectedReason) => {
  expect(matchListing(buildClient(), buildListing(overrides)).reasons).toContain(expectedReason);
});

test.each([
  { kind: 'rent' },
  { district: '310104' },
  { price: 10_500_001 },
  { price: 7_199_999 },
  { price: null },
  { rooms: 2 },
  { rooms: 5 },
  { areaM2: 99.5 },
])('rejects a listing with %j', (overrides) => {
  expect(matchListing(buildClient({ areaMinM2: 100 }), buildListing(overrides))).toBeNull();
});

test('matches nothing for a client who states no need', () => {
  expect(matchListing(EMPTY_CLIENT_CONTENT, buildListing())).toBeNull();
});

test('ranks the budget above the room count', () => {
  const listings = [
    buildListing({ id: 'dear', price: 10_200_000 }),
    buildListing({ id: 'large', rooms: 4 }),
    buildListing({ id: 'exact' }),
  ];

  expect(listMatchingListings(buildClient(), listings).map(({ id }) => id)).toEqual(['exact', 'large', 'dear']);
});

test.each(['draft', 'paused', 'traded', 'removed'])('leaves out a %s listing', (status) => {
  expect(listMatchingListings(buildClient(), [buildListing({ status })])).toEqual([]);
});

test.each(['closed', 'lost'])('leaves out a %s client', (stage) => {
  expect(listMatchingClients(buildListing(), [buildClient({ stage })])).toEqual([]);
});

test.each([
  ['a cut into the budget', [11_000_000, 9_280_000], true],
  ['a cut that is still queued', [11_000_000], true],
  ['a cut inside the budget', [9_900_000, 9_280_000], false],
  ['a rise into the budget', [7_000_000, 9_280_000], false],
  ['a rise after a cut', [11_000_000, 9_000_000, 9_280_000], false],
])('after %s (%j) fitsSincePriceCut is %s', (_description, prices, expected) => {
  const listing = buildListing({ priceHistory: prices.map((price, index) => ({ price, at: index })) });

  expect(listMatchingClients(listing, [buildClient()])[0].fitsSincePriceCut).toBe(expected);
});

test('gives the same answer in both directions', () => {
  fc.assert(
    fc.property(fc.integer({ min: 6_000_000, max: 12_000_000 }), fc.integer({ min: 1, max: 5 }), (price, rooms) => {
      const [client, listing] = [buildClient(), buildListing({ price, rooms })];
      expect(listMatchingClients(listing, [client])[0]?.reasons).toEqual(
        listMatchingListings(client, [listing])[0]?.reasons,
      );
    }),
    { seed: 1 },
  );
});
