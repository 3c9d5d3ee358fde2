import type { OwnedRecord } from '../record';
import type { Day } from '../time';

export const COUNTER_NAMES = ['views', 'clicks', 'leads', 'spendFen'] as const;
export type CounterName = (typeof COUNTER_NAMES)[number];

/** A counter that was never incremented is absent. */
export type Counters = Partial<Record<CounterName, number>>;

/** Lifetime totals of one listing. Its id is the listing's id. */
export interface ListingStats extends OwnedRecord, Counters {}

/** One agent's totals for one Shanghai day. */
export interface DailyStats extends OwnedRecord, Counters {
  day: Day;
  byListing?: Record<string, Counters>;
}

export function getDailyStatsId(agentId: string, day: Day): string {
  return `${agentId}_${day}`;
}

export function sumCounters(countersList: Counters[]): Required<Counters> {
  const totals = { views: 0, clicks: 0, leads: 0, spendFen: 0 };
  for (const counters of countersList) {
    for (const name of COUNTER_NAMES) totals[name] += counters[name] ?? 0;
  }
  return totals;
}
