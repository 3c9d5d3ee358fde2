import { filterListings, getDefaultKind, sortListings } from '@/domain/listings/filters';
import { buildPriceChangeSchema } from '@/domain/listings/priceChange';
import { getPortalState } from '@/domain/listings/status';

import { buildListing } from '../support/builders';

const NO_FILTERS = { query: '', kind: 'sale', status: null, propertyType: null };
const LISTINGS = [
  buildListing({ id: 'garden', community: '滨江花园', title: 'River view', price: 9_000_000 }),
  buildListing({ id: 'villa', address: '199 Lake Avenue', propertyType: 'villa', status: 'paused', price: 18_000_000 }),
  buildListing({ id: 'unpriced', status: 'draft', price: null }),
  buildListing({ id: 'rental', kind: 'rent', price: 9800 }),
];

function listIds(listings) {
  return listings.map(({ id }) => id);
}

test.each([
  ['滨江', 'garden'],
  ['  VIEW ', 'garden'],
  ['１９９　ｌａｋｅ', 'villa'],
  ['浦东 花园', 'garden'],
])('finds the query %j', (query, id) => {
  expect(listIds(filterListings(LISTINGS, { ...NO_FILTERS, query }).matches)).toEqual([id]);
});

test('counts each value under the other filters', () => {
  const { counts } = filterListings(LISTINGS, { ...NO_FILTERS, status: 'published' });

  expect(counts).toEqual({ sale: 1, rent: 1, published: 1, paused: 1, draft: 1, apartment: 1 });
});

test.each([
  ['priceAscending', ['rental', 'garden', 'villa', 'unpriced']],
  ['priceDescending', ['villa', 'garden', 'rental', 'unpriced']],
])('sorts by %s with an unknown price last', (sort, ids) => {
  expect(listIds(sortListings(LISTINGS, sort))).toEqual(ids);
});

test('defaults to rent when every listing is a rental', () => {
  expect(getDefaultKind([buildListing({ kind: 'rent' })])).toBe('rent');
});

test.each(['520', '５２０万', '5,200,000元'])('reads the new price %s', (price) => {
  expect(buildPriceChangeSchema('wan').parse({ price })).toEqual({ price: 5_200_000 });
});

test.each([
  ['', 'required'],
  ['cheap', 'notNumber'],
  ['0', 'priceRequired'],
  ['9999亿', 'outOfRange'],
])('rejects the new price %j with %s', (price, code) => {
  expect(buildPriceChangeSchema('wan').safeParse({ price }).error.issues[0].message).toBe(code);
});

test.each([
  [{ status: 'draft' }, 'unlisted'],
  [{ status: 'published' }, 'pending'],
  [{ status: 'published', portalSync: { failure: null } }, 'listed'],
  [{ status: 'paused', publishedAt: 1, portalSync: { failure: null } }, 'unlisted'],
  [{ status: 'paused', publishedAt: 1, portalSync: { failure: 'unreachable' } }, 'unreachable'],
])('gives %j the portal state %s', (overrides, state) => {
  expect(getPortalState(buildListing(overrides), null)).toBe(state);
});

test.each([
  ['queued', 'pending'],
  ['failed', 'unsynced'],
])('gives a listed listing with a %s draft the portal state %s', (draftStatus, state) => {
  expect(getPortalState(buildListing({ portalSync: { failure: null } }), draftStatus)).toBe(state);
});
