export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Asia/Shanghai has no daylight saving time, so a fixed offset is exact. */
export const SHANGHAI_OFFSET = '+08:00';
const SHANGHAI_OFFSET_MS = 8 * HOUR_MS;

/** A calendar day in Asia/Shanghai as `YYYY-MM-DD`. Days compare and sort as strings. */
export type Day = string;

export function getShanghaiDay(timeMs: number): Day {
  return new Date(timeMs + SHANGHAI_OFFSET_MS).toISOString().slice(0, 10);
}

export function getDayStartMs(day: Day): number {
  return Date.parse(`${day}T00:00:00${SHANGHAI_OFFSET}`);
}

export function addDays(day: Day, dayCount: number): Day {
  return getShanghaiDay(getDayStartMs(day) + dayCount * DAY_MS);
}

/** Returns a negative count when `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return (getDayStartMs(endDay) - getDayStartMs(startDay)) / DAY_MS;
}

/** Lists the `dayCount` days that end with `lastDay`, oldest first. */
export function listDaysUntil(lastDay: Day, dayCount: number): Day[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(lastDay, index + 1 - dayCount));
}
