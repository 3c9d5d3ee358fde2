import { filterDeals, listAvailableListings, listCompetingDeals, sortDeals, sumDeals } from '@/domain/deals/pipeline';

import { buildListing } from '../support/builders';
import { buildDeal } from '../support/dealBuilders';

test('leaves done and cancelled deals out of the open filter', () => {
  const deals = ['deposit', 'handover', 'done', 'cancelled'].map((stage) => buildDeal({ stage }));

  expect(filterDeals(deals, 'open')).toEqual(deals.slice(0, 2));
});

test('sorts overdue deals first and undated deals last', () => {
  const [undated, upcoming, overdue] = [{}, { deposit: '2027-01-12' }, { deposit: '2027-01-02' }].map((dates) =>
    buildDeal({ dates }),
  );

  expect(sortDeals([undated, upcoming, overdue], '2027-01-09')).toEqual([overdue, upcoming, undated]);
});

test('sorts done deals by completion, newest first', () => {
  const [older, newer] = [1, 2].map((completedAt) => buildDeal({ stage: 'done', completedAt }));

  expect(sortDeals([older, newer], '2027-01-09')).toEqual([newer, older]);
});

test('totals sale prices and monthly rents separately', () => {
  const deals = [buildDeal(), buildDeal({ kind: 'rent', isCommissionReceived: true })];

  expect(sumDeals(deals)).toEqual({
    saleValue: 9_000_000,
    monthlyRent: 9800,
    commission: 184_900,
    unpaidCommission: 180_000,
  });
});

test('counts only uncancelled deals on the same listing as competing', () => {
  const [deal, competingDeal] = [buildDeal(), buildDeal()];
  const deals = [deal, competingDeal, buildDeal({ stage: 'cancelled' }), buildDeal({ listingId: 'listing-2' })];

  expect(listCompetingDeals(deals, deal)).toEqual([competingDeal]);
});

test('offers no listing that is removed or has a done deal', () => {
  const listings = ['traded', 'traded', 'removed'].map((status) => buildListing({ status }));

  expect(listAvailableListings(listings, [buildDeal({ listingId: listings[1].id, stage: 'done' })])).toEqual([
    listings[0],
  ]);
});
