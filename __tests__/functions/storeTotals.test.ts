import { getDayStartMs } from '@/domain/time';
import { buildTombstone } from '@/functions/src/core/records';
import { getStoreTotals } from '@/functions/src/stores/getStoreTotals';

import { createIsolatedBackend } from '../support/backend';
import { buildListing, NOW_MS } from '../support/builders';
import { buildViewing } from '../support/clientBuilders';
import { buildDeal } from '../support/dealBuilders';
import { seedActivity, seedStore } from '../support/storeBuilders';

const ACTIVITY_TOTALS = {
  listings: 1,
  clients: 1,
  leads: 2,
  unansweredLeads: 1,
  viewings: 1,
  deals: 1,
  commission: 60_000,
};
const ZERO_TOTALS = { listings: 0, clients: 0, leads: 0, unansweredLeads: 0, viewings: 0, deals: 0, commission: 0 };
const WEEK_START_MS = getDayStartMs('2027-01-03');

async function setUpTotals() {
  const backend = createIsolatedBackend();
  return {
    backend,
    ...(await seedStore(backend)),
    readTotals: async (caller, period = 7) =>
      (await getStoreTotals(backend.dependencies, { period }, caller)).totalsByAgentId,
  };
}

test('returns the totals of every member to the manager', async () => {
  const { backend, manager, member, secondMember, readTotals } = await setUpTotals();
  await seedActivity(backend, member.id);
  await seedStore(backend);

  expect(await readTotals(manager)).toEqual({
    [manager.id]: ZERO_TOTALS,
    [member.id]: ACTIVITY_TOTALS,
    [secondMember.id]: ZERO_TOTALS,
  });
});

test('returns only their own totals to a member', async () => {
  const { member, readTotals } = await setUpTotals();

  expect(Object.keys(await readTotals(member))).toEqual([member.id]);
});

test.each([
  ['includes the first millisecond of the period', 7, WEEK_START_MS, ACTIVITY_TOTALS],
  ['excludes the millisecond before the period', 7, WEEK_START_MS - 1, ZERO_TOTALS],
  ['includes any time in the period "all"', 'all', getDayStartMs('2020-01-01'), ACTIVITY_TOTALS],
])('%s', async (_title, period, timeMs, expectedTotals) => {
  const { backend, member, readTotals } = await setUpTotals();
  await seedActivity(backend, member.id, timeMs);

  expect((await readTotals(member, period))[member.id]).toEqual(expectedTotals);
});

test('ignores deleted and unfinished records', async () => {
  const { backend, member, readTotals } = await setUpTotals();
  const agentId = member.id;
  await backend.seedRecord('listings', buildListing({ agentId, status: 'draft' }));
  await backend.seedRecord('listings', buildListing({ agentId, status: 'removed', publishedAt: NOW_MS }));
  await backend.seedRecord('viewings', buildViewing({ agentId, status: 'scheduled' }));
  await backend.seedRecord('deals', buildDeal({ agentId, stage: 'cancelled', completedAt: NOW_MS }));
  await backend.db.doc('clients/deleted').set(buildTombstone(agentId));

  expect((await readTotals(member))[agentId]).toEqual(ZERO_TOTALS);
});
