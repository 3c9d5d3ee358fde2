import * as z from '@/vendor/zod';

import { daySchema, externalIdSchema } from '../schemas';
import type { Counters } from '../statistics/counters';
import { countDaysBetween, type Day } from '../time';

const MAX_REPORT_LENGTH = 500;
const MAX_DAILY_VIEWS = 10_000_000;
/** Reported totals are kept this long. An older report is refused, because it could not be recognised as a repeat. */
export const VIEW_RETENTION_DAYS = 30;

/** `views` is the listing's running total for the Shanghai `day`, so reports can repeat and arrive in any order. */
export const viewReportSchema = z.object({
  day: daySchema,
  listings: z
    .array(z.object({ listingId: externalIdSchema, views: z.int().check(z.gte(0), z.lte(MAX_DAILY_VIEWS)) }))
    .check(z.minLength(1), z.maxLength(MAX_REPORT_LENGTH)),
});

export type ViewReport = z.infer<typeof viewReportSchema>;

/** Accepts tomorrow too, because the portal's clock can pass midnight first. */
export function isReportableDay(day: Day, today: Day): boolean {
  const ageDays = countDaysBetween(day, today);
  return ageDays >= -1 && ageDays < VIEW_RETENTION_DAYS;
}

/** Returns the highest total of each listing, and the views by which it exceeds `storedTotals`. */
export function mergeViewTotals(
  storedTotals: Record<string, number>,
  reportedTotals: ViewReport['listings'],
): { totals: Record<string, number>; increments: Record<string, Counters> } {
  const previousTotals = new Map(Object.entries(storedTotals));
  const totals = new Map(previousTotals);
  const increments: Record<string, Counters> = {};
  for (const { listingId, views } of reportedTotals) {
    if (views <= (totals.get(listingId) ?? 0)) continue;
    totals.set(listingId, views);
    increments[listingId] = { views: views - (previousTotals.get(listingId) ?? 0) };
  }
  return { totals: Object.fromEntries(totals), increments };
}
