import { incrementStats } from '@/functions/src/statistics/incrementStats';

import { createIsolatedBackend } from '../support/backend';

const DAILY_PATH = 'dailyStats/agent-1_2027-01-09';

async function applyIncrements(...increments) {
  const { db, readDocument } = createIsolatedBackend();
  for (const increment of increments) {
    const batch = db.batch();
    incrementStats(db, batch, { agentId: 'agent-1', day: '2027-01-09', ...increment });
    await batch.commit();
  }
  return readDocument;
}

test('adds the events of a day by listing and in total', async () => {
  const readDocument = await applyIncrements(
    { byListing: { first: { views: 3 }, second: { views: 4 } } },
    { byListing: { first: { views: 1, clicks: 1, spendFen: 200 } } },
  );

  expect(await readDocument(DAILY_PATH)).toMatchObject({
    views: 8,
    clicks: 1,
    spendFen: 200,
    byListing: { first: { views: 4, clicks: 1, spendFen: 200 }, second: { views: 4 } },
  });
});

test('adds several days to the lifetime totals of a listing', async () => {
  const byListing = { first: { views: 3 } };

  const readDocument = await applyIncrements({ byListing }, { byListing, day: '2027-01-10' });

  expect(await readDocument('listingStats/first')).toMatchObject({ agentId: 'agent-1', views: 6 });
});

test('counts a lead that matches two listings once for the agent', async () => {
  const byListing = { first: { leads: 1 }, second: { leads: 1 } };

  const readDocument = await applyIncrements({ byListing, totals: { leads: 1 } });

  expect(await readDocument(DAILY_PATH)).toMatchObject({ leads: 1, byListing });
});

test.each([{}, { first: { views: 0 } }])('keeps the stored listings when byListing is %j', async (byListing) => {
  const readDocument = await applyIncrements(
    { byListing: { first: { views: 3 } } },
    { byListing, totals: { leads: 1 } },
  );

  expect((await readDocument(DAILY_PATH)).byListing).toEqual({ first: { views: 3 } });
});
