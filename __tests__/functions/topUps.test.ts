import { randomUUID } from 'node:crypto';

import { createTopUp } from '@/functions/src/wallet/createTopUp';
import { recordPayment } from '@/functions/src/wallet/recordPayment';

import { createIsolatedBackend } from '../support/backend';
import { seedAdvertiser } from '../support/promotionBackend';
import { listPartnerRequests, setFault } from '../support/sandbox';

async function setUpTopUp() {
  const backend = createIsolatedBackend();
  const advertiser = await seedAdvertiser(backend, { balanceFen: 0 });
  const request = { topUpId: randomUUID(), amountFen: 5000 };
  return {
    ...backend,
    ...advertiser,
    ...request,
    requestTopUp: (overrides = {}, caller = advertiser.agent) =>
      createTopUp(backend.dependencies, { ...request, ...overrides }, caller),
    sendCallback: (overrides = {}) =>
      recordPayment(backend.dependencies, { ...request, payRef: 'PAY-1', status: 'paid', ...overrides }),
    readTopUp: () => backend.readDocument(`topUps/${request.topUpId}`),
  };
}

test.each([
  [[], 'pending', 0],
  [['failed'], 'failed', 0],
  [['paid', 'paid'], 'paid', 5000],
  [['failed', 'paid'], 'paid', 5000],
  [['paid', 'failed', 'paid'], 'paid', 5000],
])('after the callbacks %j has status %s and a balance of %i fen', async (statuses, expectedStatus, balanceFen) => {
  const { requestTopUp, sendCallback, readTopUp, readBalanceFen } = await setUpTopUp();
  await requestTopUp();

  for (const status of statuses) await sendCallback({ status });

  expect(await readTopUp()).toMatchObject({ status: expectedStatus });
  expect(await readBalanceFen()).toBe(balanceFen);
});

test('credits once when two callbacks race', async () => {
  const { requestTopUp, sendCallback, readBalanceFen } = await setUpTopUp();
  await requestTopUp();

  await Promise.all([sendCallback(), sendCallback()]);

  expect(await readBalanceFen()).toBe(5000);
});

test.each([{ amountFen: 5001 }, { topUpId: 'missing' }])('rejects a callback with %j', async (overrides) => {
  const { requestTopUp, sendCallback, readBalanceFen } = await setUpTopUp();
  await requestTopUp();

  await expect(sendCallback(overrides)).rejects.toMatchObject({ code: 'invalidInput' });
  expect(await readBalanceFen()).toBe(0);
});

test('creates one gateway order for a repeated call', async () => {
  const { requestTopUp, topUpId } = await setUpTopUp();

  expect(await requestTopUp()).toEqual(await requestTopUp());
  expect(await listPartnerRequests(topUpId)).toHaveLength(1);
});

test('rejects a used topUpId with another amount', async () => {
  const { requestTopUp } = await setUpTopUp();
  await requestTopUp();

  await expect(requestTopUp({ amountFen: 100 })).rejects.toMatchObject({ code: 'invalidInput' });
});

test('rejects the topUpId of another agent', async () => {
  const { requestTopUp, seedAgent } = await setUpTopUp();
  await requestTopUp();

  await expect(requestTopUp({}, await seedAgent())).rejects.toMatchObject({ code: 'invalidInput' });
});

test('stores no top-up when the gateway is unreachable', async () => {
  const { requestTopUp, readTopUp, topUpId } = await setUpTopUp();
  await setFault({ partner: 'payments', mode: 'unreachable', match: topUpId });

  await expect(requestTopUp()).rejects.toMatchObject({ code: 'partnerUnavailable' });
  expect(await readTopUp()).toBeUndefined();
});

test('marks a payment for a deleted wallet as due for a refund', async () => {
  const { db, agentId, requestTopUp, sendCallback, readTopUp } = await setUpTopUp();
  await requestTopUp();
  await db.doc(`wallets/${agentId}`).delete();

  await sendCallback();

  expect(await readTopUp()).toMatchObject({ status: 'paid', isRefundDue: true });
});
