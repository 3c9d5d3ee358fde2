import type { Agent } from '../agents/agent';
import { getPricePerM2, type Listing } from '../listings/listing';
import type { Promotion, PromotionStatus } from '../promotions/promotion';
import { addDays, DAY_MS, getShanghaiDay, type Day } from '../time';
import type { AlertCondition } from './alert';
import { getChangePercent } from './arithmetic';
import type { DailyStats } from './counters';
import { findRecentFigures, type MarketSeries } from './market';
import { addMonths, getShanghaiMonth } from './months';
import { sumByListing } from './results';

export const PRICE_ALERT_PERCENTS = [1, 2, 3, 5, 10];
export const MONITORED_DAY_COUNT = 7;
export const OVERPRICED_PERCENT = 20;
export const MIN_ALERT_SPEND_FEN = 2000;
export const SPENDING_STATUSES: PromotionStatus[] = ['active', 'exhausted'];

interface MonitoringInput {
  agent: Pick<Agent, 'districts' | 'priceAlertPercent'>;
  publishedListings: Listing[];
  /** Promotions with one of `SPENDING_STATUSES`. */
  spendingPromotions: Promotion[];
  /** From `getFirstMonitoredDay` on. */
  dailyStats: DailyStats[];
  market: MarketSeries[];
  nowMs: number;
}

/** The window is `MONITORED_DAY_COUNT` whole days and the part of today that has passed. */
export function getFirstMonitoredDay(nowMs: number): Day {
  return addDays(getShanghaiDay(nowMs), -MONITORED_DAY_COUNT);
}

export function getPremiumPercent(listing: Listing, districtAverage: number): number {
  return getChangePercent(getPricePerM2(listing), districtAverage) ?? 0;
}

/** District averages describe whole apartments, so other properties are never compared with them. */
function isOverpriced(listing: Listing, districtAverage: number): boolean {
  const isSharedRental = listing.kind === 'rent' && listing.rentalType === 'shared';
  const isComparable = listing.propertyType === 'apartment' && !isSharedRental;
  return isComparable && getPremiumPercent(listing, districtAverage) >= OVERPRICED_PERCENT;
}

function listPriceChanges({ agent, market, nowMs }: MonitoringInput): AlertCondition[] {
  return market.flatMap((series) => {
    const { district, kind, months } = series;
    const figures = findRecentFigures(series, getShanghaiMonth(nowMs));
    if (!figures || !agent.districts.includes(district)) return [];
    const { month, avgPricePerM2: districtAverage } = figures;
    const changePercent = getChangePercent(districtAverage, months[addMonths(month, -1)]?.avgPricePerM2);
    if (changePercent === null || Math.abs(changePercent) < agent.priceAlertPercent) return [];
    return { type: 'priceChange', district, kind, month, districtAverage, changePercent };
  });
}

function listOverpricedListings({ publishedListings, market, nowMs }: MonitoringInput): AlertCondition[] {
  return market.flatMap((series) => {
    const { district, kind } = series;
    const districtAverage = findRecentFigures(series, getShanghaiMonth(nowMs))?.avgPricePerM2;
    if (!districtAverage) return [];
    return publishedListings
      .filter((listing) => listing.district === district && listing.kind === kind)
      .filter((listing) => isOverpriced(listing, districtAverage))
      .map(({ id }) => ({ type: 'overpriced', listingId: id, district, districtAverage }));
  });
}

function listActivityConditions(input: MonitoringInput): AlertCondition[] {
  const { publishedListings, spendingPromotions, dailyStats, nowMs } = input;
  const totalsByListing = sumByListing(dailyStats);
  const conditions: AlertCondition[] = [];
  for (const { id: listingId, publishedAt = nowMs } of publishedListings) {
    const coversWindow = nowMs - publishedAt >= MONITORED_DAY_COUNT * DAY_MS;
    if (coversWindow && !totalsByListing.get(listingId)?.views) conditions.push({ type: 'noViews', listingId });
  }
  for (const { id: promotionId, listingId } of spendingPromotions) {
    const { spendFen = 0, leads = 0 } = totalsByListing.get(listingId) ?? {};
    if (spendFen >= MIN_ALERT_SPEND_FEN && leads === 0) {
      conditions.push({ type: 'spendWithoutLeads', listingId, promotionId, spendFen });
    }
  }
  return conditions;
}

export function listAlertConditions(input: MonitoringInput): AlertCondition[] {
  return [...listActivityConditions(input), ...listOverpricedListings(input), ...listPriceChanges(input)];
}

/** Tells whether the agent has acted on `condition`, so that the app can hide the alert before the next job runs. */
export function isConditionResolved(
  condition: AlertCondition,
  listing: Listing | undefined,
  promotions: Promotion[],
): boolean {
  if (condition.type === 'priceChange') return false;
  if (listing?.status !== 'published') return true;
  if (condition.type === 'noViews') return false;
  if (condition.type === 'overpriced') {
    return listing.district !== condition.district || !isOverpriced(listing, condition.districtAverage);
  }
  return !promotions.some(({ id, status }) => id === condition.promotionId && SPENDING_STATUSES.includes(status));
}
