import type { Listing } from '../listings/listing';
import type { Day } from '../time';
import { DEAL_STAGES, isDealOpen, type Deal } from './deal';
import { compareDays, getNextDealDay } from './dealDates';

/** Sorts after every real day. */
const UNDATED = '9999';

export const PIPELINE_FILTERS = ['open', ...DEAL_STAGES] as const;
export type PipelineFilter = (typeof PIPELINE_FILTERS)[number];

/** Whole yuan. Sale prices and monthly rents are different units, so they have separate totals. */
interface PipelineTotals {
  saleValue: number;
  monthlyRent: number;
  commission: number;
  unpaidCommission: number;
}

export function filterDeals(deals: Deal[], filter: PipelineFilter): Deal[] {
  return deals.filter((deal) => (filter === 'open' ? isDealOpen(deal) : deal.stage === filter));
}

/** Orders open deals by their next date, so that overdue ones lead, and all others newest first. */
export function sortDeals(deals: Deal[], today: Day): Deal[] {
  return deals
    .map((deal) => ({
      deal,
      nextDay: (isDealOpen(deal) && getNextDealDay(deal, today)) || UNDATED,
      timeMs: deal.completedAt ?? deal.createdAt,
    }))
    .sort((left, right) => compareDays(left.nextDay, right.nextDay) || right.timeMs - left.timeMs)
    .map(({ deal }) => deal);
}

export function sumDeals(deals: Deal[]): PipelineTotals {
  const totals = { saleValue: 0, monthlyRent: 0, commission: 0, unpaidCommission: 0 };
  for (const { kind, price, commission, isCommissionReceived } of deals) {
    totals[kind === 'sale' ? 'saleValue' : 'monthlyRent'] += price;
    totals.commission += commission;
    if (!isCommissionReceived) totals.unpaidCommission += commission;
  }
  return totals;
}

/** Lists the other deals on the listing of `deal` that are open or done. A cancelled deal competes with none. */
export function listCompetingDeals(deals: Deal[], deal: Deal): Deal[] {
  if (deal.stage === 'cancelled') return [];
  return deals.filter(
    ({ id, listingId, stage }) => listingId === deal.listingId && id !== deal.id && stage !== 'cancelled',
  );
}

/** A listing marked as traded qualifies until it has a done deal, so that the deal can be recorded afterwards. */
export function listAvailableListings(listings: Listing[], deals: Deal[]): Listing[] {
  const completedListingIds = new Set(filterDeals(deals, 'done').map(({ listingId }) => listingId));
  return listings.filter(({ id, status }) => status !== 'removed' && !completedListingIds.has(id));
}
