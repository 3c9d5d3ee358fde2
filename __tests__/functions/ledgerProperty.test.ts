import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';

import { DAY_MS, getShanghaiDay } from '@/domain/time';
import { setPromotionStatus } from '@/functions/src/promotions/callables';
import { ClickProcessor } from '@/functions/src/promotions/clickProcessor';
import { rollOverPromotions } from '@/functions/src/promotions/jobs';
import { createTopUp } from '@/functions/src/wallet/createTopUp';
import { recordPayment } from '@/functions/src/wallet/recordPayment';

import { createIsolatedBackend } from '../support/backend';
import { seedAdvertiser } from '../support/promotionBackend';
import { buildClick } from '../support/promotionBuilders';

const promotionIndex = fc.nat(1);
const topUpFen = fc.integer({ min: 100, max: 4000 });
const terms = fc
  .tuple(fc.integer({ min: 5, max: 30 }), fc.nat(900))
  .map(([stepCount, marginFen]) => ({ bidPerClickFen: stepCount * 10, dailyBudgetFen: stepCount * 10 + marginFen }));
// The range of `clickNumber` is small, so that duplicates occur within and across batches.
const click = fc.record({
  promotionIndex,
  clickNumber: fc.nat(50),
  shownBidFen: fc.option(fc.integer({ min: 50, max: 400 })),
});
const event = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant('sendClicks'),
      instanceIndex: fc.nat(1),
      clicks: fc.array(click, { minLength: 1, maxLength: 8 }),
    }),
  },
  fc.record({
    type: fc.constant('payTopUp'),
    amountFen: topUpFen,
    statuses: fc.array(fc.constantFrom('paid', 'failed'), { maxLength: 3 }),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('setStatus'),
      promotionIndex,
      status: fc.constantFrom('active', 'active', 'paused'),
    }),
  },
  fc.record({ type: fc.constant('advanceDay'), jobRunCount: fc.nat(2) }),
);

function sumAmounts(records) {
  return records.reduce((totalFen, { amountFen }) => totalFen + amountFen, 0);
}

/** Returns the real handlers of each event type, bound to one new agent. */
async function setUpLedger(termsList) {
  const backend = createIsolatedBackend();
  const { dependencies } = backend;
  const advertiser = await seedAdvertiser(backend, { balanceFen: 0 });
  const promotionIds = await Promise.all(termsList.map((promotionTerms) => advertiser.seedPromotion(promotionTerms)));
  const processors = [new ClickProcessor(dependencies), new ClickProcessor(dependencies)];
  const paidTopUps = [];
  const replies = [];

  const handlers = {
    async sendClicks({ instanceIndex, clicks }) {
      const batch = clicks.map((sample) =>
        buildClick(promotionIds[sample.promotionIndex], {
          portalClickId: `C-${sample.clickNumber}`,
          bidPerClickFen: sample.shownBidFen,
        }),
      );
      replies.push(await processors[instanceIndex].processClicks(batch));
    },
    async payTopUp({ amountFen, statuses }) {
      const topUp = { topUpId: randomUUID(), amountFen };
      await createTopUp(dependencies, topUp, advertiser.agent);
      for (const status of statuses) await recordPayment(dependencies, { ...topUp, payRef: 'PAY-1', status });
      if (statuses.includes('paid')) paidTopUps.push(topUp);
    },
    async setStatus({ promotionIndex: index, status }) {
      await setPromotionStatus(dependencies, { promotionId: promotionIds[index], status }, advertiser.agent).catch(
        (error) => {
          if (error.code !== 'balanceBelowBid') throw error;
        },
      );
    },
    async advanceDay({ jobRunCount }) {
      backend.clock.nowMs += DAY_MS;
      for (let index = 0; index < jobRunCount; index++) await rollOverPromotions(dependencies);
    },
  };
  return { ...advertiser, promotionIds, handlers, paidTopUps, replies };
}

test('keeps the ledger invariants over clicks, duplicates, top-ups, pauses and midnights', async () => {
  const events = fc.array(event, { minLength: 8, maxLength: 16 });
  const property = fc.asyncProperty(
    fc.tuple(terms, terms),
    topUpFen,
    events,
    async (termsList, amountFen, eventList) => {
      const ledger = await setUpLedger(termsList);
      await ledger.handlers.payTopUp({ amountFen, statuses: ['paid'] });

      for (const nextEvent of eventList) await ledger.handlers[nextEvent.type](nextEvent);

      const balanceFen = await ledger.readBalanceFen();
      const charges = (await ledger.listCharges()).filter((charge) => charge.amountFen > 0);
      const chargedCount = ledger.replies.reduce((total, reply) => total + reply.chargedCount, 0);
      expect(balanceFen).toBe(sumAmounts(ledger.paidTopUps) - sumAmounts(charges));
      expect(balanceFen).toBeGreaterThanOrEqual(0);
      expect(new Set(charges.map(({ portalClickId }) => portalClickId)).size).toBe(chargedCount);
      for (const { promotionId, at } of charges) {
        const dayCharges = charges.filter(
          (charge) => charge.promotionId === promotionId && getShanghaiDay(charge.at) === getShanghaiDay(at),
        );
        expect(sumAmounts(dayCharges)).toBeLessThanOrEqual(
          termsList[ledger.promotionIds.indexOf(promotionId)].dailyBudgetFen,
        );
      }
    },
  );

  await fc.assert(property, { numRuns: 20 });
});

test('keeps each wallet exact when concurrent requests share commits across wallets', async () => {
  const initialBalanceFen = 700;
  const request = fc.array(fc.record({ walletIndex: fc.nat(2), clickNumber: fc.nat(20) }), {
    minLength: 1,
    maxLength: 4,
  });
  const property = fc.asyncProperty(fc.array(request, { minLength: 2, maxLength: 10 }), async (requests) => {
    const backend = createIsolatedBackend();
    const advertisers = await Promise.all(
      [0, 1, 2].map(() => seedAdvertiser(backend, { balanceFen: initialBalanceFen })),
    );
    const promotionIds = await Promise.all(advertisers.map((advertiser) => advertiser.seedPromotion()));
    const processor = new ClickProcessor(backend.dependencies);
    const batches = requests.map((samples) =>
      samples.map(({ walletIndex, clickNumber }) =>
        buildClick(promotionIds[walletIndex], { portalClickId: `C-${walletIndex}-${clickNumber}` }),
      ),
    );

    await Promise.all(batches.map((batch) => processor.processClicks(batch)));

    for (const [index, advertiser] of advertisers.entries()) {
      const clicks = batches.flat().filter(({ promotionId }) => promotionId === promotionIds[index]);
      const charges = await advertiser.listCharges();
      expect(charges).toHaveLength(new Set(clicks.map(({ portalClickId }) => portalClickId)).size);
      expect(await advertiser.readBalanceFen()).toBe(initialBalanceFen - sumAmounts(charges));
      expect(sumAmounts(charges)).toBeLessThanOrEqual(initialBalanceFen);
    }
  });

  await fc.assert(property, { numRuns: 10 });
});
