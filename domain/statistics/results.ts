import type { Viewing } from '../agenda/viewing';
import type { Client } from '../clients/client';
import type { Deal } from '../deals/deal';
import type { Lead } from '../leads/lead';
import { addDays, listDaysUntil, type Day } from '../time';
import { getMedian } from './arithmetic';
import { sumCounters, type Counters, type DailyStats } from './counters';

const FUNNEL_STAGES = ['views', 'clicks', 'leads', 'viewings', 'deals'] as const;

export interface PeriodResults {
  /** Oldest first. A day without events has zeros. */
  days: (Required<Counters> & { day: Day })[];
  totals: Required<Counters>;
  previousTotals: Required<Counters>;
}

export interface ListingResult extends Required<Counters> {
  listingId: string;
}

export interface FunnelStep {
  stage: (typeof FUNNEL_STAGES)[number];
  count: number;
  /** The share of the previous step. Null where that step is empty or smaller, and so cannot be the only source. */
  conversionPercent: number | null;
}

function sumByKey(entries: [string, Counters][]): Map<string, Required<Counters>> {
  const totalsByKey = new Map<string, Required<Counters>>();
  for (const [key, counters] of entries) totalsByKey.set(key, sumCounters([totalsByKey.get(key) ?? {}, counters]));
  return totalsByKey;
}

/** `documents` must cover twice `dayCount` days, and may belong to several agents. */
export function summarizePeriod(documents: DailyStats[], today: Day, dayCount: number): PeriodResults {
  const totalsByDay = sumByKey(documents.map((document) => [document.day, document]));
  const allDays = listDaysUntil(today, 2 * dayCount).map((day) => ({
    day,
    ...(totalsByDay.get(day) ?? sumCounters([])),
  }));
  const days = allDays.slice(dayCount);
  return { days, totals: sumCounters(days), previousTotals: sumCounters(allDays.slice(0, dayCount)) };
}

export function sumByListing(documents: Pick<DailyStats, 'byListing'>[]): Map<string, Required<Counters>> {
  return sumByKey(documents.flatMap(({ byListing = {} }) => Object.entries(byListing)));
}

/** Sorts the listings of the period by leads, then clicks, then views. */
export function rankListings(documents: DailyStats[], today: Day, dayCount: number): ListingResult[] {
  const firstDay = addDays(today, 1 - dayCount);
  return [...sumByListing(documents.filter(({ day }) => day >= firstDay))]
    .map(([listingId, totals]) => ({ listingId, ...totals }))
    .sort((left, right) => right.leads - left.leads || right.clicks - left.clicks || right.views - left.views);
}

export function getCostPerLeadFen({ spendFen, leads }: Required<Counters>): number | null {
  return leads > 0 ? Math.round(spendFen / leads) : null;
}

export function buildFunnel(
  totals: Required<Counters>,
  { viewings, deals }: { viewings: Viewing[]; deals: Deal[] },
  startMs: number,
): FunnelStep[] {
  const counts = {
    ...totals,
    viewings: viewings.filter(({ status, startAt }) => status === 'done' && startAt >= startMs).length,
    deals: deals.filter(({ stage, completedAt = 0 }) => stage === 'done' && completedAt >= startMs).length,
  };
  return FUNNEL_STAGES.map((stage, index) => {
    const count = counts[stage];
    const previousStage = FUNNEL_STAGES[index - 1];
    const previousCount = previousStage ? counts[previousStage] : 0;
    const hasConversion = previousCount > 0 && count <= previousCount;
    return { stage, count, conversionPercent: hasConversion ? (count / previousCount) * 100 : null };
  });
}

/** Measures from a lead's push to the first call or message. A client contacted before the push does not count. */
export function getMedianFirstReplyMs(leads: Lead[], clients: Client[], startMs: number): number | null {
  const firstContactTimes = new Map(clients.map(({ id, firstContactAt }) => [id, firstContactAt]));
  return getMedian(
    leads.flatMap(({ clientId, pushedAt }) => {
      const firstContactAt = firstContactTimes.get(clientId ?? '') ?? 0;
      return pushedAt >= startMs && firstContactAt >= pushedAt ? firstContactAt - pushedAt : [];
    }),
  );
}
