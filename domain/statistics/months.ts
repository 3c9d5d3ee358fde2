import { getDayStartMs, getShanghaiDay } from '../time';

/** A calendar month in Asia/Shanghai as `YYYY-MM`. Months compare and sort as strings. */
export type Month = string;

export function getShanghaiMonth(timeMs: number): Month {
  return getShanghaiDay(timeMs).slice(0, 7);
}

export function getMonthStartMs(month: Month): number {
  return getDayStartMs(`${month}-01`);
}

export function addMonths(month: Month, monthCount: number): Month {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Lists the `monthCount` months that end with `lastMonth`, oldest first. */
export function listMonthsUntil(lastMonth: Month, monthCount: number): Month[] {
  return Array.from({ length: monthCount }, (_, index) => addMonths(lastMonth, index + 1 - monthCount));
}
