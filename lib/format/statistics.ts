import type { Language } from '@/domain/language';
import type { CounterName } from '@/domain/statistics/counters';
import type { MarketMetric } from '@/domain/statistics/market';
import { getMonthStartMs, type Month } from '@/domain/statistics/months';

import { formatDate } from './dates';
import { formatFenShort, formatNumber } from './money';

const COMPACT_UNITS = { zh: { size: 10_000, suffix: '万' }, en: { size: 1000, suffix: 'k' } };
/** Rents per m² are small enough for a decimal to matter. */
const MIN_WHOLE_PRICE = 1000;

/** `8.2万` or `82k`. Hermes on iOS has no compact notation in `Intl`. */
export function formatCompactNumber(value: number, language: Language): string {
  const { size, suffix } = COMPACT_UNITS[language];
  return value < size ? formatNumber(value) : `${formatNumber(value / size, 3)}${suffix}`;
}

/** `3.4%`, without a sign. */
export function formatPercent(percent: number): string {
  return `${formatNumber(Math.abs(percent), 1)}%`;
}

/** `+18%`, `−3.4%` or `0%` */
export function formatChangePercent(percent: number): string {
  if (percent === 0) return formatPercent(0);
  return `${percent > 0 ? '+' : '−'}${formatPercent(percent)}`;
}

export function formatMonth(month: Month, style: 'month' | 'monthWithYear', language: Language): string {
  return formatDate(getMonthStartMs(month), style, language);
}

export function formatMarketValue(metric: MarketMetric, value: number | null = null): string {
  if (value === null) return '–';
  if (metric !== 'avgPricePerM2') return formatNumber(value, 0);
  return `¥${formatNumber(value, value < MIN_WHOLE_PRICE ? 1 : 0)}`;
}

export function formatCounter(name: CounterName, value: number): string {
  return name === 'spendFen' ? formatFenShort(value) : formatNumber(value);
}
