import { DAY_MS, getShanghaiDay } from '@/domain/time';
import { readPagesResumably } from '@/functions/src/core/jobCursors';
import { buildTombstone } from '@/functions/src/core/records';
import { raiseAlerts } from '@/functions/src/statistics/raiseAlerts';

import { createIsolatedBackend } from '../support/backend';
import { buildListing, NOW_MS } from '../support/builders';
import { buildPromotion } from '../support/promotionBuilders';
import { seedCounters, seedMarket } from '../support/statisticsBuilders';

/** Seeds an agent whose only listing has never had a view. */
async function setUpUnviewedListing(agentOverrides = {}) {
  const backend = createIsolatedBackend();
  const { id: agentId } = await backend.seedAgent(agentOverrides);
  const listing = await backend.seedRecord('listings', buildListing({ agentId, publishedAt: NOW_MS - 30 * DAY_MS }));
  return {
    ...backend,
    agentId,
    listing,
    runJob: () => raiseAlerts(backend.dependencies),
    listAlerts: () => backend.listRecords('alerts', agentId),
    async seedSpend() {
      await backend.seedRecord('promotions', buildPromotion({ agentId, listingId: listing.id }));
      await seedCounters(backend, listing, { clicks: 15, spendFen: 3000 }, 2);
    },
  };
}

test('announces all four types of alert in one push', async () => {
  const backend = await setUpUnviewedListing();
  await backend.seedSpend();
  await seedMarket(backend, [{ month: '2026-11' }, { avgPricePerM2: 60_000 }]);

  await backend.runJob();

  expect(await backend.listAlerts()).toHaveLength(4);
  expect(backend.pushService.messages).toEqual([
    {
      agentId: backend.agentId,
      url: '/statistics/alerts',
      title: '4 new alerts',
      body: 'Promotions without leads: 1 · Listings without views: 1 · Listings priced high: 1 · District price moves: 1',
    },
  ]);
});

test('writes nothing when it runs twice', async () => {
  const { runJob, listAlerts } = await setUpUnviewedListing();
  await runJob();
  const firstResult = await listAlerts();

  await runJob();

  expect(await listAlerts()).toEqual(firstResult);
});

test.each([
  [0, 1],
  [1, 2],
])('a second alert after %s days makes %s pushes in total', async (dayCount, expectedPushCount) => {
  const { runJob, seedSpend, pushService, clock } = await setUpUnviewedListing();
  await runJob();
  await seedSpend();
  clock.nowMs += dayCount * DAY_MS;

  await runJob();

  expect(pushService.messages).toHaveLength(expectedPushCount);
});

test('does not announce a lasting condition again the next day', async () => {
  const { runJob, pushService, clock } = await setUpUnviewedListing();
  await runJob();
  clock.nowMs += DAY_MS;

  await runJob();

  expect(pushService.messages).toHaveLength(1);
});

test('raises the alert without a push for an agent who muted alerts', async () => {
  const { runJob, listAlerts, pushService } = await setUpUnviewedListing({ mutedNotifications: ['alerts'] });

  await runJob();

  expect(await listAlerts()).toHaveLength(1);
  expect(pushService.messages).toEqual([]);
});

test.each([
  [7, 0],
  [8, 1],
])('a last view %s days ago raises %s alerts', async (ageDays, expectedAlertCount) => {
  const backend = await setUpUnviewedListing();
  await seedCounters(backend, backend.listing, { views: 1 }, ageDays);

  await backend.runJob();

  expect(await backend.listAlerts()).toHaveLength(expectedAlertCount);
});

test('replaces an alert with a tombstone when its condition ends', async () => {
  const backend = await setUpUnviewedListing();
  await backend.runJob();
  await seedCounters(backend, backend.listing, { views: 1 });

  await backend.runJob();

  expect(await backend.listAlerts()).toMatchObject([{ isDeleted: true }]);
});

test('keeps an alert dismissed while its figures change', async () => {
  const backend = await setUpUnviewedListing();
  await backend.seedSpend();
  await seedCounters(backend, backend.listing, { views: 1 });
  await backend.runJob();
  const [alert] = await backend.listAlerts();
  await backend.db.doc(`alerts/${alert.id}`).update({ isDismissed: true });
  await seedCounters(backend, backend.listing, { spendFen: 200 });

  await backend.runJob();

  expect(await backend.listAlerts()).toMatchObject([{ isDismissed: true, condition: { spendFen: 3200 } }]);
});

test('skips a deleted agent', async () => {
  const { db, agentId, runJob, listAlerts } = await setUpUnviewedListing();
  await db.doc(`agents/${agentId}`).set(buildTombstone(agentId));

  await runJob();

  expect(await listAlerts()).toEqual([]);
});

test.each([
  ['skips the agents that an interrupted run of the same day finished', 0, 0],
  ['starts from the first agent on the day after an interrupted run', 1, 1],
])('%s', async (_title, dayCount, expectedAlertCount) => {
  const { db, clock, runJob, listAlerts } = await setUpUnviewedListing();
  const pass = { jobName: 'raiseAlerts', day: getShanghaiDay(clock.nowMs), pageSize: 1 };
  // This id sorts after every UUID, so the run is interrupted on the page after the agent's.
  await db.doc('agents/z').set(buildTombstone('z'));
  for await (const [{ id }] of readPagesResumably(db.collection('agents'), pass)) if (id === 'z') break;
  clock.nowMs += dayCount * DAY_MS;

  await runJob();

  expect(await listAlerts()).toHaveLength(expectedAlertCount);
});
