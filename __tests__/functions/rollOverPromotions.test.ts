import { DAY_MS } from '@/domain/time';
import { rollOverPromotions } from '@/functions/src/promotions/jobs';

import { createIsolatedBackend } from '../support/backend';
import { omitRecordFields } from '../support/builders';
import { setUpCharging } from '../support/chargingBackend';
import { buildPromotion } from '../support/promotionBuilders';

test.each([
  ['2027-01-09T15:59:59Z', { status: 'exhausted', spentTodayFen: 1000 }],
  ['2027-01-09T16:00:00Z', { status: 'active', spentTodayFen: 0 }],
  ['2027-01-10T16:00:00Z', { status: 'ended', endReason: 'endDate' }],
])('at %s leaves an exhausted promotion that ends on 10 January as %j', async (time, expected) => {
  const { backend, promotionId, readPromotion } = await setUpCharging({
    status: 'exhausted',
    spentTodayFen: 1000,
    endDate: '2027-01-10',
  });
  backend.clock.nowMs = Date.parse(time);

  await rollOverPromotions(backend.dependencies);

  expect(await readPromotion(promotionId)).toMatchObject(expected);
});

test('keeps the spend of clicks that arrived before a late run', async () => {
  const { backend, promotionId, sendClick, readPromotion } = await setUpCharging({ spentTodayFen: 600 });
  backend.clock.nowMs += DAY_MS;
  await sendClick();

  await rollOverPromotions(backend.dependencies);

  expect(await readPromotion(promotionId)).toMatchObject({ spentTodayFen: 200 });
});

test('processes more promotions than one page holds', async () => {
  const { db, dependencies, clock } = createIsolatedBackend();
  const batch = db.batch();
  for (let index = 0; index < 205; index++) {
    const spendDate = index % 50 === 4 ? '2027-01-09' : '2027-01-10';
    batch.set(db.doc(`promotions/${1000 + index}`), omitRecordFields(buildPromotion({ spendDate })));
  }
  await batch.commit();
  clock.nowMs += DAY_MS;

  await rollOverPromotions(dependencies);

  expect((await db.collection('promotions').where('spendDate', '==', '2027-01-09').get()).size).toBe(0);
});
