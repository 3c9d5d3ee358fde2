import { formatDate, formatDayAndTime, formatTimeAgo } from '@/lib/format/dates';
import { formatAmount, formatAmountShort, formatBudget, formatFen } from '@/lib/format/money';
import { preventBreaksInFacts } from '@/lib/format/text';

import { NOW_MS } from '../support/builders';

test.each([
  [9_285_500, 'zh', '928.55万'],
  [123_456_789, 'zh', '1.23456789亿'],
  [9_285_500, 'en', '¥9,285,500'],
])('formats %d yuan exactly in %s as %s', (yuan, language, expectedText) => {
  expect(formatAmount(yuan, language)).toBe(expectedText);
});

test.each([
  [9_280_000, 'en', '¥9.28M'],
  [9_280_000, 'zh', '928万'],
  [99_999_999, 'zh', '1亿'],
])('shortens %d yuan in %s to %s', (yuan, language, expectedText) => {
  expect(formatAmountShort(yuan, language)).toBe(expectedText);
});

test.each([
  ['a short English fact', '3 rooms · 8 Jan', '3\u00a0rooms\u00a0· 8\u00a0Jan'],
  ['a range and its Chinese unit', 'VR · 550–680万', 'VR\u00a0· 550\u2060–\u2060680\u2060万'],
])('prevents line breaks inside %s', (_description, text, expectedText) => {
  expect(preventBreaksInFacts(text)).toBe(expectedText);
});

test('lets a long fact wrap', () => {
  expect(preventBreaksInFacts('Today · Wants a high floor')).toBe('Today\u00a0· Wants a high floor');
});

test('leaves text without facts unchanged', () => {
  expect(preventBreaksInFacts('周先生 called')).toBe('周先生 called');
});

test('formats fen with two decimals', () => {
  expect(formatFen(128_405)).toBe('¥1,284.05');
});

test.each([
  ['zh', '800–1000万'],
  ['en', '¥8M–10M'],
])('writes the unit of a budget once in %s', (language, expectedText) => {
  expect(formatBudget({ kind: 'sale', budgetMin: 8_000_000, budgetMax: 10_000_000 }, language)).toBe(expectedText);
});

test('formats a time in Asia/Shanghai', () => {
  expect(formatDayAndTime(Date.parse('2027-01-08T16:30:00Z'), NOW_MS, 'en')).toBe('Today 00:30');
});

test.each([
  ['2026-12-31T15:59:00Z', 'time', 'en', '23:59'],
  ['2026-12-31T15:59:00Z', 'dayWithYear', 'en', '31 Dec 2026'],
  ['2026-12-31T16:00:00Z', 'dayWithWeekday', 'zh', '1月1日 周五'],
])('formats %s as %s in %s', (timestamp, style, language, expectedText) => {
  expect(formatDate(Date.parse(timestamp), style, language)).toBe(expectedText);
});

test('formats a time ahead of the phone clock as just now', () => {
  expect(formatTimeAgo(NOW_MS + 600_000, NOW_MS, 'zh')).toBe('刚刚');
});
