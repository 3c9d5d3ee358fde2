import { format } from 'date-fns/format';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from '@/domain/language';
import { countDaysBetween, getDayStartMs, getShanghaiDay, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { i18n } from '../i18n';

const DATE_PATTERNS = {
  day: { zh: 'M月d日', en: 'd MMM' },
  dayWithWeekday: { zh: 'M月d日 EEE', en: 'EEE, d MMM' },
  dayWithYear: { zh: 'yyyy年M月d日', en: 'd MMM yyyy' },
  weekday: { zh: 'EEE', en: 'EEE' },
  month: { zh: 'M月', en: 'MMM' },
  monthWithYear: { zh: 'yyyy年M月', en: 'MMM yyyy' },
};
const NEARBY_DAY_KEYS: Record<number, 'yesterday' | 'today' | 'tomorrow'> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

type DateStyle = keyof typeof DATE_PATTERNS | 'time';

/** Formats in Asia/Shanghai, whatever the zone of the phone. It avoids `Intl`, which is slow on Hermes. */
export function formatDate(timeMs: number, style: DateStyle, language: Language): string {
  const day = getShanghaiDay(timeMs);
  if (style === 'time') return new Date(timeMs - getDayStartMs(day)).toISOString().slice(11, 16);
  const localNoon = new Date(`${day}T12:00:00`);
  const locale = language === 'zh' ? zhCN : undefined;
  return format(localNoon, DATE_PATTERNS[style][language], { locale });
}

/** `Today`, `Yesterday`, `Tomorrow`, `6 Jan`, or `28 Dec 2026` in another year. */
export function formatRelativeDay(timeMs: number, nowMs: number, language: Language): string {
  const day = getShanghaiDay(timeMs);
  const today = getShanghaiDay(nowMs);
  const key = NEARBY_DAY_KEYS[countDaysBetween(today, day)];
  if (key) return i18n.t(`common.${key}`, { lng: language });
  return formatDate(timeMs, day.slice(0, 4) === today.slice(0, 4) ? 'day' : 'dayWithYear', language);
}

/** `Today 14:30` */
export function formatDayAndTime(timeMs: number, nowMs: number, language: Language): string {
  return `${formatRelativeDay(timeMs, nowMs, language)} ${formatDate(timeMs, 'time', language)}`;
}

/** `Just now`, `4 min ago`, `5 h ago`, then the day. */
export function formatTimeAgo(timeMs: number, nowMs: number, language: Language): string {
  const t = i18n.getFixedT(language);
  const ageMs = nowMs - timeMs;
  if (ageMs < MINUTE_MS) return t('common.justNow');
  if (ageMs < HOUR_MS) return t('common.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < 24 * HOUR_MS) return t('common.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
  return formatRelativeDay(timeMs, nowMs, language);
}

/** `0:24`, `12:08` or `1:02:47` */
export function formatTimer(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(Math.floor(totalSeconds) % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** `4 min 12 s` or `4分12秒` */
export function formatDuration(totalSeconds: number, language: Language): string {
  const t = i18n.getFixedT(language);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = Math.floor(totalSeconds) % 60;
  if (hours > 0) return t('common.hoursAndMinutes', { hours, minutes });
  return minutes > 0 ? t('common.minutesAndSeconds', { minutes, seconds }) : t('common.seconds', { seconds });
}
