import { DAY_MS } from '@/domain/time';
import { completeDeal } from '@/functions/src/deals/completeDeal';

import { createIsolatedBackend } from '../support/backend';
import { NOW_MS } from '../support/builders';
import { seedDealParties } from '../support/dealSeeds';

async function setUpDeal(dealOverrides = {}, listingOverrides = {}) {
  const backend = createIsolatedBackend();
  const { agent, listing, client, seedDeal, seedPromotion } = await seedDealParties(backend, listingOverrides);
  const deal = await seedDeal({ stage: 'handover', ...dealOverrides });
  const promotion = await seedPromotion();
  return {
    ...backend,
    seedDeal,
    requestCompletion: (dealId = deal.id, caller = agent) => completeDeal(backend.dependencies, { dealId }, caller),
    readRecords: async () => ({
      deal: await backend.readDocument(`deals/${deal.id}`),
      listing: await backend.readDocument(`listings/${listing.id}`),
      promotion: await backend.readDocument(`promotions/${promotion.id}`),
      client: await backend.readDocument(`clients/${client.id}`),
    }),
  };
}

test('marks the deal done, the listing traded, the promotion ended and the client closed', async () => {
  const { requestCompletion, readRecords } = await setUpDeal();

  await requestCompletion();

  expect(await readRecords()).toMatchObject({
    deal: { stage: 'done', completedAt: NOW_MS },
    listing: { status: 'traded' },
    promotion: { status: 'ended', endReason: 'listingTraded' },
    client: { stage: 'closed' },
  });
});

test('writes the four records in one commit', async () => {
  const { requestCompletion, readRecords } = await setUpDeal();

  await requestCompletion();

  expect(new Set(Object.values(await readRecords()).map(({ updatedAt }) => updatedAt)).size).toBe(1);
});

test('changes nothing when the request is repeated', async () => {
  const { requestCompletion, readRecords, clock } = await setUpDeal();
  await requestCompletion();
  const expected = await readRecords();
  clock.nowMs += DAY_MS;

  await requestCompletion();

  expect(await readRecords()).toEqual(expected);
});

test('refuses a cancelled deal and changes nothing', async () => {
  const { requestCompletion, readRecords } = await setUpDeal({ stage: 'cancelled' });
  const expected = await readRecords();

  await expect(requestCompletion()).rejects.toMatchObject({ code: 'dealClosed' });

  expect(await readRecords()).toEqual(expected);
});

test('refuses another agent’s deal', async () => {
  const { requestCompletion, seedAgent } = await setUpDeal();

  await expect(requestCompletion(undefined, await seedAgent())).rejects.toMatchObject({ code: 'notFound' });
});

test('completes only one of two concurrent deals on a listing', async () => {
  const { requestCompletion, seedDeal } = await setUpDeal();
  const competingDeal = await seedDeal({ stage: 'handover' });

  const results = await Promise.allSettled([requestCompletion(), requestCompletion(competingDeal.id)]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { code: 'listingHasDoneDeal' } },
  ]);
});

test.each(['traded', 'removed'])('completes a deal whose listing is already %s', async (status) => {
  const { requestCompletion, readRecords } = await setUpDeal({}, { status });

  await requestCompletion();

  expect(await readRecords()).toMatchObject({ deal: { stage: 'done' }, listing: { status } });
});

test('completes a deal whose client was deleted', async () => {
  const { requestCompletion, readRecords } = await setUpDeal({ clientId: null });

  await requestCompletion();

  expect(await readRecords()).toMatchObject({ deal: { stage: 'done' }, listing: { status: 'traded' } });
});
