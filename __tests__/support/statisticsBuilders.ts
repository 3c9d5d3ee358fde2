import { SHANGHAI } from '@/domain/regions';
import type { Alert } from '@/domain/statistics/alert';
import type { Counters, DailyStats } from '@/domain/statistics/counters';
import { getMarketSeriesId, groupMarketStats, type MarketStat } from '@/domain/statistics/market';
import { addDays, getShanghaiDay } from '@/domain/time';
import { incrementStats } from '@/functions/src/statistics/incrementStats';

import { buildRecordFields, NOW_MS, PUDONG } from './builders';

/** Pudong's sale figures for the month before `NOW_MS`. */
export function buildMarketStat(overrides: Partial<MarketStat> = {}): MarketStat {
  return {
    city: SHANGHAI,
    district: PUDONG,
    kind: 'sale',
    month: '2026-12',
    avgPricePerM2: 80_000,
    listingCount: 1000,
    avgDaysOnMarket: 70,
    ...overrides,
  };
}

export function buildMarket(rows: Partial<MarketStat>[]) {
  return groupMarketStats(rows.map(buildMarketStat));
}

export function buildDailyStats(ageDays: number, overrides: Partial<DailyStats> = {}): DailyStats {
  return { ...buildRecordFields(), day: addDays(getShanghaiDay(NOW_MS), -ageDays), ...overrides };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  const condition = { type: 'noViews', listingId: 'listing-1' } as const;
  return { ...buildRecordFields(), condition, isDismissed: false, createdAt: NOW_MS, ...overrides };
}

export async function seedMarket({ db }, rows: Partial<MarketStat>[]) {
  for (const series of buildMarket(rows)) await db.doc(`marketStats/${getMarketSeriesId(series)}`).set(series);
}

/** Adds `counters` to `listing` on the day that is `ageDays` before the backend's today. */
export async function seedCounters({ db, dependencies }, listing, counters: Counters, ageDays = 0) {
  const day = addDays(getShanghaiDay(dependencies.getNowMs()), -ageDays);
  const batch = db.batch();
  incrementStats(db, batch, { agentId: listing.agentId, day, byListing: { [listing.id]: counters } });
  await batch.commit();
}
