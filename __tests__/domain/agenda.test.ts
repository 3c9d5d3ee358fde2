import { groupAgendaItems, listAgendaItems, listReminders, prioritizeAgendaItems } from '@/domain/agenda/agenda';
import { listOverlappingViewings } from '@/domain/agenda/viewing';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { buildClient, NOW_MS } from '../support/builders';
import { buildViewing } from '../support/clientBuilders';
import { buildDeal } from '../support/dealBuilders';

function listItems({ followUpTimes = [], viewings = [], deals = [] }) {
  const clients = [
    buildClient({ id: 'client-1' }),
    ...followUpTimes.map((nextFollowUpAt) => buildClient({ nextFollowUpAt })),
  ];
  return listAgendaItems({ clients, viewings, deals }, '2027-01-09');
}

function listSectionDays(sources) {
  return groupAgendaItems(listItems(sources), NOW_MS).map(({ day }) => day);
}

test('puts the overdue section before the days', () => {
  const followUpTimes = [NOW_MS + DAY_MS, NOW_MS - HOUR_MS, NOW_MS - DAY_MS, NOW_MS - 5 * DAY_MS];

  expect(listSectionDays({ followUpTimes })).toEqual([null, '2027-01-09', '2027-01-10']);
});

test('starts a day at midnight in Shanghai', () => {
  expect(listSectionDays({ followUpTimes: [Date.parse('2027-01-09T16:00:00Z')] })).toEqual(['2027-01-10']);
});

test('treats a viewing that ended without a result as overdue', () => {
  expect(listSectionDays({ viewings: [buildViewing({ startAt: NOW_MS - HOUR_MS })] })).toEqual([null]);
});

test.each([{ status: 'done' }, { status: 'cancelled' }, { clientId: 'deleted-client' }])(
  'leaves out a viewing with %j',
  (overrides) => {
    expect(listItems({ viewings: [buildViewing(overrides)] })).toEqual([]);
  },
);

test("ranks today's items above overdue ones on Home", () => {
  const items = listItems({ followUpTimes: [NOW_MS - DAY_MS, NOW_MS, NOW_MS + DAY_MS] });

  expect(prioritizeAgendaItems(items, NOW_MS).map(({ at }) => at)).toEqual([NOW_MS, NOW_MS - DAY_MS, NOW_MS + DAY_MS]);
});

test('reminds of a deal date at 09:00 on the day before', () => {
  const items = listItems({ deals: [buildDeal({ dates: { contract: '2027-01-12' } })] });

  expect(listReminders(items, NOW_MS)).toMatchObject([{ remindAt: Date.parse('2027-01-11T09:00:00+08:00') }]);
});

test('keeps the 64 earliest future reminders', () => {
  const followUpTimes = Array.from({ length: 100 }, (_, index) => NOW_MS + (90 - index) * HOUR_MS);

  const hours = listReminders(listItems({ followUpTimes }), NOW_MS).map(({ item }) => (item.at - NOW_MS) / HOUR_MS);

  expect(hours).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});

test.each([
  ['starts 59 minutes earlier', { startAt: NOW_MS - 59 * MINUTE_MS }, 1],
  ['starts 60 minutes earlier', { startAt: NOW_MS - HOUR_MS }, 0],
  ['starts 60 minutes earlier with three listings', { startAt: NOW_MS - HOUR_MS, listingIds: ['a', 'b', 'c'] }, 1],
  ['is cancelled', { startAt: NOW_MS, status: 'cancelled' }, 0],
  ['belongs to a colleague', { startAt: NOW_MS, agentId: 'agent-2' }, 0],
])('counts the overlap with a viewing that %s', (_description, overrides, expectedCount) => {
  const viewing = buildViewing({ startAt: NOW_MS });

  expect(listOverlappingViewings(viewing, [viewing, buildViewing(overrides)])).toHaveLength(expectedCount);
});
