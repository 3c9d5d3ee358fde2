import type { Language } from '@/domain/language';
import { getDayStartMs, type Day } from '@/domain/time';

import { formatDate } from './dates';

/** `12 Jan`, or `28 Dec 2026` in another year. Unlike a relative day, it can stand beside a countdown. */
export function formatDealDay(day: Day, today: Day, language: Language): string {
  return formatDate(getDayStartMs(day), day.startsWith(today.slice(0, 4)) ? 'day' : 'dayWithYear', language);
}
