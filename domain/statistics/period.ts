import { addDays, getDayStartMs, type Day } from '../time';

export const PERIOD_DAY_COUNTS = [7, 30, 90] as const;
export type PeriodDayCount = (typeof PERIOD_DAY_COUNTS)[number];

/** Returns the start of the `dayCount` Shanghai days that end with `lastDay`. */
export function getPeriodStartMs(lastDay: Day, dayCount: number): number {
  return getDayStartMs(addDays(lastDay, 1 - dayCount));
}
