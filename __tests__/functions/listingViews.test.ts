import { recordViews } from '@/functions/src/listings/recordViews';

import { backend, createIsolatedBackend } from '../support/backend';
import { buildListing } from '../support/builders';
import { postWebhook, SANDBOX_URL } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

const TODAY = '2027-01-09';

async function setUpListing() {
  const { dependencies, db, seedAgent, seedRecord, readDocument } = createIsolatedBackend();
  const { id: agentId } = await seedAgent();
  const { id: listingId } = await seedRecord('listings', buildListing({ agentId }));
  return {
    dependencies,
    listingId,
    deleteAgent: () => db.doc(`agents/${agentId}`).set({ agentId, isDeleted: true }),
    reportViews: (views, day = TODAY) => recordViews(dependencies, { day, listings: [{ listingId, views }] }),
    readViews: async () => (await readDocument(`listingStats/${listingId}`))?.views,
    readDailyStats: (day) => readDocument(`dailyStats/${agentId}_${day}`),
  };
}

test.each([
  ['in order', [3, 8]],
  ['twice', [3, 3, 8, 8]],
  ['out of order', [8, 3]],
])('counts the highest total of reports delivered %s', async (_order, totals) => {
  const { reportViews, readViews } = await setUpListing();

  for (const views of totals) await reportViews(views);

  expect(await readViews()).toBe(8);
});

test('counts concurrent deliveries of one report once', async () => {
  const { reportViews, readViews } = await setUpListing();

  await Promise.all([reportViews(8), reportViews(8)]);

  expect(await readViews()).toBe(8);
});

test('adds a late report to its own day and to the lifetime total', async () => {
  const { listingId, reportViews, readViews, readDailyStats } = await setUpListing();
  await reportViews(8);

  await reportViews(5, '2027-01-08');

  expect(await readDailyStats('2027-01-08')).toMatchObject({ views: 5, byListing: { [listingId]: { views: 5 } } });
  expect(await readViews()).toBe(13);
});

test('counts a listing beside unknown and repeated ones', async () => {
  const { dependencies, listingId, readViews } = await setUpListing();
  const listings = ['unknown', 'a/b', listingId, listingId].map((id) => ({ listingId: id, views: 4 }));

  await recordViews(dependencies, { day: TODAY, listings });

  expect(await readViews()).toBe(4);
});

test('writes nothing for a deleted agent', async () => {
  const { deleteAgent, reportViews, readViews } = await setUpListing();
  await deleteAgent();

  await reportViews(8);

  expect(await readViews()).toBeUndefined();
});

test.each(['2026-12-10', '2027-01-11'])('rejects a report for %s', async (day) => {
  const { reportViews } = await setUpListing();

  await expect(reportViews(8, day)).rejects.toMatchObject({ code: 'invalidInput' });
});

test.each([
  ['listings.0.views', [{ listingId: 'a', views: -1 }]],
  ['listings.0.views', [{ listingId: 'a', views: '3' }]],
  ['listings', Array(501).fill({ listingId: 'a', views: 1 })],
])('replies 400 and names the invalid field %s', async (field, listings) => {
  const reply = await postWebhook('portalViewsWebhook', { day: TODAY, listings });

  expect(reply).toEqual({ status: 400, body: { error: expect.stringContaining(`${field}:`) } });
});

test('counts a view on the sandbox portal, which escapes the listing text', async () => {
  const { id: agentId } = await backend.seedAgent();
  const { id } = await backend.seedRecord('listings', buildListing({ agentId, community: '<b>Garden</b>' }));
  await waitUntil(async () => (await backend.readDocument(`listings/${id}`)).portalRef);

  const response = await fetch(`${SANDBOX_URL}/results/${id}/views`, { method: 'POST' });

  expect(await response.text()).toContain('&lt;b&gt;Garden');
  expect(await backend.readDocument(`listingStats/${id}`)).toMatchObject({ views: 1 });
});

test('splits 500 listings of one agent, which exceed the transform limit of a commit', async () => {
  const { dependencies, db, seedAgent, readDocument } = createIsolatedBackend();
  const { id: agentId } = await seedAgent();
  const listings = Array.from({ length: 500 }, (_, index) => ({ listingId: `listing-${index}`, views: 1 }));
  const batch = db.batch();
  for (const { listingId } of listings) batch.set(db.doc(`listings/${listingId}`), { agentId });
  await batch.commit();
  const runTransaction = jest.spyOn(db, 'runTransaction');

  await recordViews(dependencies, { day: TODAY, listings });

  expect(runTransaction).toHaveBeenCalledTimes(3);
  expect((await readDocument(`dailyStats/${agentId}_${TODAY}`)).views).toBe(500);
});
