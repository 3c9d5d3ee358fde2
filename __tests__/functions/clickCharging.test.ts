import { DAY_MS, getDayStartMs } from '@/domain/time';
import { setListingStatus } from '@/functions/src/listings/setListingStatus';
import { ClickProcessor } from '@/functions/src/promotions/clickProcessor';
import { commitClicks } from '@/functions/src/promotions/commitClicks';

import { omitRecordFields } from '../support/builders';
import { setUpCharging } from '../support/chargingBackend';
import { seedAdvertiser } from '../support/promotionBackend';
import { buildClick, buildPromotion } from '../support/promotionBuilders';
import { postWebhook } from '../support/sandbox';
import { waitUntil } from '../support/waitUntil';

function buildClicks(promotionId, clickCount) {
  return Array.from({ length: clickCount }, () => buildClick(promotionId));
}

test('updates the wallet, the promotion and the statistics with one click', async () => {
  const { backend, agentId, listingId, promotionId, sendClick, readBalanceFen, readPromotion } = await setUpCharging();

  await sendClick();

  const counters = { clicks: 1, spendFen: 200 };
  expect(await readBalanceFen()).toBe(9800);
  expect(await readPromotion(promotionId)).toMatchObject({ spentTodayFen: 200, spentTotalFen: 200, clickCount: 1 });
  expect(await backend.readDocument(`listingStats/${listingId}`)).toMatchObject(counters);
  expect(await backend.readDocument(`dailyStats/${agentId}_2027-01-09`)).toMatchObject(counters);
});

test('stops a batch of 500 clicks at the daily budget', async () => {
  const { processor, promotionId } = await setUpCharging();

  const counts = await processor.processClicks(buildClicks(promotionId, 500));

  expect(counts).toEqual({ chargedCount: 5, unchargedCount: 495, duplicateCount: 0 });
});

test('charges each wallet of a mixed batch for its own clicks', async () => {
  const { backend, processor, promotionId, readBalanceFen } = await setUpCharging();
  const other = await seedAdvertiser(backend);

  await processor.processClicks([...buildClicks(promotionId, 2), buildClick(await other.seedPromotion())]);

  expect([await readBalanceFen(), await other.readBalanceFen()]).toEqual([9600, 9800]);
});

test('commits concurrent requests for one wallet together and charges their duplicate once', async () => {
  const { backend, sendClick, readBalanceFen } = await setUpCharging();
  await sendClick();
  const transactionSpy = jest.spyOn(backend.db, 'runTransaction');

  await Promise.all(Array.from({ length: 20 }, () => sendClick({ portalClickId: 'C-1' })));

  expect(transactionSpy).toHaveBeenCalledTimes(1);
  expect(await readBalanceFen()).toBe(9600);
});

test('commits concurrent single clicks of two wallets together', async () => {
  const { backend, processor, promotionId, readBalanceFen } = await setUpCharging();
  const other = await seedAdvertiser(backend);
  const promotionIds = [promotionId, await other.seedPromotion()];
  await processor.processClicks(promotionIds.map((id) => buildClick(id)));
  const transactionSpy = jest.spyOn(backend.db, 'runTransaction');

  await Promise.all(promotionIds.map((id) => processor.processClicks([buildClick(id)])));

  expect(transactionSpy).toHaveBeenCalledTimes(1);
  expect([await readBalanceFen(), await other.readBalanceFen()]).toEqual([9600, 9600]);
});

test('charges a portalClickId once when two groups of one commit hold it', async () => {
  const { backend, agentId, promotionId, readBalanceFen } = await setUpCharging();
  const other = await seedAdvertiser(backend);
  const groups = [
    { agentId, clicks: [buildClick(promotionId, { portalClickId: 'C-1' })] },
    { agentId: other.agentId, clicks: [buildClick(await other.seedPromotion(), { portalClickId: 'C-1' })] },
  ];

  await commitClicks(backend.dependencies, groups, { shouldReadCharges: false });

  expect([await readBalanceFen(), await other.readBalanceFen()]).toEqual([9800, 10_000]);
});

test('sends the low balance push only to the affected wallet of a shared commit', async () => {
  const { backend, processor, promotionId } = await setUpCharging();
  const other = await seedAdvertiser(backend, { balanceFen: 100 });

  await processor.processClicks([buildClick(promotionId), buildClick(await other.seedPromotion())]);

  expect(backend.pushService.messages).toMatchObject([{ agentId: other.agentId }]);
});

test('charges a wallet whose shared commit fails because of another wallet', async () => {
  const { backend, processor, promotionId, readBalanceFen } = await setUpCharging();
  const other = await seedAdvertiser(backend);
  const invalidPromotionId = await other.seedPromotion({ listingId: 'invalid/path' });

  const request = processor.processClicks([buildClick(promotionId), buildClick(invalidPromotionId)]);

  await expect(request).rejects.toThrow('documentPath');
  expect(await readBalanceFen()).toBe(9800);
});

test('splits the clicks on 260 listings of one wallet to stay within the limit of 500 field transforms', async () => {
  const { backend, agentId, processor } = await setUpCharging({ balanceFen: 100_000 });
  const promotionIds = Array.from({ length: 260 }, (_, index) => `promotion-${index}`);
  const batch = backend.db.batch();
  for (const id of promotionIds) {
    const promotion = omitRecordFields(buildPromotion({ listingId: `listing-of-${id}` }));
    batch.set(backend.db.doc(`promotions/${id}`), { ...promotion, agentId });
  }
  await batch.commit();
  const transactionSpy = jest.spyOn(backend.db, 'runTransaction');

  const { chargedCount } = await processor.processClicks(promotionIds.map((id) => buildClick(id)));

  expect(chargedCount).toBe(260);
  expect(transactionSpy).toHaveBeenCalledTimes(2);
});

test.each([1, 200])('skips a duplicate from another instance among %i new clicks', async (newClickCount) => {
  const { backend, promotionId, sendClick, readBalanceFen } = await setUpCharging({
    balanceFen: 50_000,
    dailyBudgetFen: 50_000,
  });
  await sendClick({ portalClickId: 'C-1' });
  const clicks = [buildClick(promotionId, { portalClickId: 'C-1' }), ...buildClicks(promotionId, newClickCount)];

  const counts = await new ClickProcessor(backend.dependencies).processClicks(clicks);

  expect(counts).toEqual({ chargedCount: newClickCount, unchargedCount: 0, duplicateCount: 1 });
  expect(await readBalanceFen()).toBe(49_800 - newClickCount * 200);
});

test('reads the charges first after a duplicate from another instance', async () => {
  const { backend, promotionId, sendClick } = await setUpCharging();
  const clicks = ['C-1', 'C-2'].map((portalClickId) => buildClick(promotionId, { portalClickId }));
  await new ClickProcessor(backend.dependencies).processClicks(clicks);
  await sendClick({ portalClickId: 'C-1' });
  const transactionSpy = jest.spyOn(backend.db, 'runTransaction');

  await sendClick({ portalClickId: 'C-2' });

  expect(transactionSpy).toHaveBeenCalledTimes(1);
});

test('stays within the budget when three instances receive overlapping batches', async () => {
  const { backend, promotionId, readBalanceFen, listCharges } = await setUpCharging();
  const clicks = buildClicks(promotionId, 8);

  await Promise.all(
    [0, 2, 4].map((offset) => new ClickProcessor(backend.dependencies).processClicks(clicks.slice(offset, offset + 4))),
  );

  expect(await readBalanceFen()).toBe(9000);
  expect(await listCharges()).toHaveLength(8);
});

test('charges the redelivery of a click whose commit failed', async () => {
  const { backend, sendClick } = await setUpCharging();
  const transactionSpy = jest.spyOn(backend.db, 'runTransaction').mockRejectedValue(new Error('UNAVAILABLE'));
  await expect(sendClick({ portalClickId: 'C-1' })).rejects.toThrow('UNAVAILABLE');
  transactionSpy.mockRestore();

  expect(await sendClick({ portalClickId: 'C-1' })).toMatchObject({ chargedCount: 1 });
});

test.each(['missing', 'a/b', '..', '__name__', '推'.repeat(256)])(
  'charges the rest of a batch with unknown promotion %#',
  async (unknownId) => {
    const { processor, promotionId } = await setUpCharging();

    const counts = await processor.processClicks([
      buildClick(unknownId),
      buildClick(promotionId, { portalClickId: unknownId }),
    ]);

    expect(counts).toEqual({ chargedCount: 1, unchargedCount: 1, duplicateCount: 0 });
  },
);

test('records a click on a deleted promotion without the former agentId', async () => {
  const { backend, promotionId, sendClick, listCharges } = await setUpCharging();
  await sendClick();
  await backend.db.doc(`promotions/${promotionId}`).delete();

  expect(await sendClick()).toMatchObject({ unchargedCount: 1 });
  expect(await listCharges()).toHaveLength(1);
});

test('never charges the redelivery of an uncharged click', async () => {
  const { backend, promotionId, sendClick } = await setUpCharging({ status: 'exhausted', spentTodayFen: 1000 });
  await sendClick({ portalClickId: 'C-1' });
  backend.clock.nowMs += DAY_MS;

  const redelivery = [buildClick(promotionId, { portalClickId: 'C-1' })];
  const counts = await new ClickProcessor(backend.dependencies).processClicks(redelivery);

  expect(counts).toMatchObject({ chargedCount: 0, duplicateCount: 1 });
});

test('pauses unclicked promotions too and sends one push when the balance falls below the bid', async () => {
  const { backend, agentId, sendClick, seedPromotion, listPromotions } = await setUpCharging({ balanceFen: 300 });
  await seedPromotion({ listingId: 'listing-2', bidPerClickFen: 50 });

  await sendClick();
  await sendClick();

  expect((await listPromotions()).map(({ pauseReason }) => pauseReason)).toEqual(['lowBalance', 'lowBalance']);
  expect(backend.pushService.messages).toMatchObject([{ agentId, url: '/wallet' }]);
});

test('answers the next request for a wallet while its low balance push is pending', async () => {
  const { backend, sendClick } = await setUpCharging({ balanceFen: 300 });
  const sendSpy = jest.spyOn(backend.pushService, 'send').mockReturnValue(new Promise(() => undefined));
  void sendClick();
  await waitUntil(() => sendSpy.mock.calls.length > 0);

  expect(await sendClick()).toMatchObject({ unchargedCount: 1 });
});

test.each(['paused', 'traded', 'removed'])('charges nothing after the listing is %s', async (status) => {
  const { backend, agent, listingId, sendClick } = await setUpCharging();

  await setListingStatus(backend.dependencies, { listingId, status }, agent);

  expect(await sendClick()).toMatchObject({ chargedCount: 0, unchargedCount: 1 });
});

test('charges to the stored spendDate when the clock of the instance is behind', async () => {
  const { sendClick, listCharges } = await setUpCharging({ spendDate: '2027-01-10' });

  await sendClick();

  expect(await listCharges()).toMatchObject([{ at: getDayStartMs('2027-01-10') }]);
});

test.each([
  ['an empty batch', 0, {}, /^clicks:/],
  ['501 clicks', 501, {}, /^clicks:/],
  ['a negative bid', 1, { bidPerClickFen: -200 }, /^clicks.0.bidPerClickFen:/],
])('replies 400 to %s', async (_name, clickCount, overrides, errorPattern) => {
  const clicks = buildClicks('missing', clickCount).map((click) => ({ ...click, clickedAt: new Date(), ...overrides }));

  const reply = await postWebhook('portalClickWebhook', { clicks });

  expect(reply).toEqual({ status: 400, body: { error: expect.stringMatching(errorPattern) } });
});
