import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { FieldValues } from '@/domain/record';
import { getDailyStatsId, sumCounters, type Counters } from '@/domain/statistics/counters';
import type { Day } from '@/domain/time';

import { addTimestamp, type Writer } from '../core/records';

/** Firestore allows 500 field transforms on one document in a commit, and a listing takes up to two in `dailyStats`. */
export const MAX_LISTINGS_PER_INCREMENT = 200;

interface StatsIncrement {
  agentId: string;
  day: Day;
  byListing: Record<string, Counters>;
  /** Defaults to the sum of `byListing`. A lead counts once for the agent, however many listings it matches. */
  totals?: Counters;
}

function buildIncrements(counters: Counters): FieldValues {
  const changedCounters = Object.entries(counters).filter(([, amount]) => amount !== 0);
  return Object.fromEntries(changedCounters.map(([name, amount]) => [name, FieldValue.increment(amount)]));
}

/** Leaves out empty maps, because a merged empty map would replace the stored one. */
function buildListingIncrements(byListing: StatsIncrement['byListing']): (readonly [string, FieldValues])[] {
  return Object.entries(byListing)
    .map(([listingId, counters]) => [listingId, buildIncrements(counters)] as const)
    .filter(([, increments]) => Object.keys(increments).length > 0);
}

export function incrementDailyStats(db: Firestore, writer: Writer, increment: StatsIncrement): void {
  const { agentId, day, byListing, totals = sumCounters(Object.values(byListing)) } = increment;
  const listingIncrements = buildListingIncrements(byListing);
  const dailyFields = addTimestamp({ agentId, day, ...buildIncrements(totals) });
  if (listingIncrements.length > 0) dailyFields.byListing = Object.fromEntries(listingIncrements);
  writer.set(db.doc(`dailyStats/${getDailyStatsId(agentId, day)}`), dailyFields, { merge: true });
}

export function incrementListingStats(
  db: Firestore,
  writer: Writer,
  { agentId, byListing }: Pick<StatsIncrement, 'agentId' | 'byListing'>,
): void {
  for (const [listingId, increments] of buildListingIncrements(byListing)) {
    writer.set(db.doc(`listingStats/${listingId}`), addTimestamp({ agentId, ...increments }), { merge: true });
  }
}

/** Adds an event to `dailyStats` and `listingStats`. Use the commit that records the event, so that it counts once. */
export function incrementStats(db: Firestore, writer: Writer, increment: StatsIncrement): void {
  incrementDailyStats(db, writer, increment);
  incrementListingStats(db, writer, increment);
}
