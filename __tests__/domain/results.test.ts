import { getChangePercent, getMedian } from '@/domain/statistics/arithmetic';
import { sumCounters } from '@/domain/statistics/counters';
import {
  buildFunnel,
  getCostPerLeadFen,
  getMedianFirstReplyMs,
  rankListings,
  summarizePeriod,
} from '@/domain/statistics/results';
import { DAY_MS, getShanghaiDay, MINUTE_MS } from '@/domain/time';

import { buildClient, NOW_MS } from '../support/builders';
import { buildLead, buildViewing } from '../support/clientBuilders';
import { buildDeal } from '../support/dealBuilders';
import { buildDailyStats } from '../support/statisticsBuilders';

const TODAY = getShanghaiDay(NOW_MS);
const START_MS = NOW_MS - DAY_MS;

function getFirstReplyMs(delaysMs, pushedAt = NOW_MS) {
  const clients = delaysMs.map((delayMs) =>
    buildClient(delayMs === null ? {} : { firstContactAt: pushedAt + delayMs }),
  );
  const leads = clients.map(({ id }) => buildLead({ clientId: id, pushedAt }));
  return getMedianFirstReplyMs(leads, clients, START_MS);
}

test('splits the days between the period and the period before', () => {
  const documents = [0, 6, 7, 13, 14].map((ageDays, index) => buildDailyStats(ageDays, { views: 10 ** index }));

  expect(summarizePeriod(documents, TODAY, 7)).toMatchObject({
    totals: { views: 11 },
    previousTotals: { views: 1100 },
  });
});

test('returns zero for a day without events', () => {
  const { days } = summarizePeriod([buildDailyStats(1, { clicks: 4 })], TODAY, 3);

  expect(days.map(({ clicks }) => clicks)).toEqual([0, 4, 0]);
});

test('adds the same day of several agents', () => {
  const documents = [buildDailyStats(0, { leads: 1 }), buildDailyStats(0, { agentId: 'agent-2', leads: 2 })];

  expect(summarizePeriod(documents, TODAY, 7).days.at(-1).leads).toBe(3);
});

test('ranks the listings of the period by leads, then clicks, then views', () => {
  const byListing = { viewed: { views: 900 }, clicked: { views: 5, clicks: 5 }, contacted: { views: 1, leads: 1 } };
  const documents = [buildDailyStats(6, { byListing }), buildDailyStats(7, { byListing: { viewed: { leads: 9 } } })];

  expect(rankListings(documents, TODAY, 7).map(({ listingId }) => listingId)).toEqual([
    'contacted',
    'clicked',
    'viewed',
  ]);
});

test.each([
  [118, 100, 18],
  [0, 50, -100],
  [5, 0, null],
  [null, 50, null],
])('the change to %s from %s is %s percent', (value, baseValue, expectedPercent) => {
  expect(getChangePercent(value, baseValue)).toBe(expectedPercent);
});

test.each([
  [[], null],
  [[100, 9, 20], 20],
  [[1, 2, 4, 100], 3],
])('the median of %j is %s', (values, expectedMedian) => {
  expect(getMedian(values)).toBe(expectedMedian);
});

test.each([
  [3, 333],
  [0, null],
])('with %s leads for 1,000 fen, the cost per lead is %s', (leads, expectedFen) => {
  expect(getCostPerLeadFen(sumCounters([{ leads, spendFen: 1000 }]))).toBe(expectedFen);
});

test('counts only the viewings and deals that were done in the period', () => {
  const viewings = [
    buildViewing({ status: 'done' }),
    buildViewing({ status: 'done' }),
    buildViewing({ status: 'cancelled' }),
    buildViewing({ status: 'done', startAt: START_MS - 1 }),
  ];
  const deals = [
    buildDeal({ stage: 'done', completedAt: START_MS }),
    buildDeal({ stage: 'done', completedAt: START_MS - 1 }),
    buildDeal({ stage: 'loan' }),
  ];

  expect(buildFunnel(sumCounters([{ views: 200, clicks: 20, leads: 5 }]), { viewings, deals }, START_MS)).toEqual([
    { stage: 'views', count: 200, conversionPercent: null },
    { stage: 'clicks', count: 20, conversionPercent: 10 },
    { stage: 'leads', count: 5, conversionPercent: 25 },
    { stage: 'viewings', count: 2, conversionPercent: 40 },
    { stage: 'deals', count: 1, conversionPercent: 50 },
  ]);
});

test('returns no conversion for a step that exceeds the step before', () => {
  const funnel = buildFunnel(sumCounters([{ clicks: 1, leads: 3 }]), { viewings: [], deals: [] }, START_MS);

  expect(funnel[2]).toEqual({ stage: 'leads', count: 3, conversionPercent: null });
});

test('takes the median time from the push to the first contact', () => {
  expect(getFirstReplyMs([2 * MINUTE_MS, 5 * MINUTE_MS, 600 * MINUTE_MS])).toBe(5 * MINUTE_MS);
});

test('ignores clients who were never contacted, or contacted before the push', () => {
  expect(getFirstReplyMs([null, -MINUTE_MS])).toBeNull();
});

test('ignores the replies to leads from before the period', () => {
  expect(getFirstReplyMs([MINUTE_MS], START_MS - 1)).toBeNull();
});
