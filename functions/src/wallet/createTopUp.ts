import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { buildPaymentReturnUrl, type createTopUpContract } from '@/domain/wallet/contracts';
import type { TopUp } from '@/domain/wallet/wallet';

import { buildDocument, readRecord, type ReadContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { postPaymentOrder } from '../partners/payments';

type TopUpRequest = CallableInput<typeof createTopUpContract>;

/** Returns the top-up of an earlier identical call. Throws when `topUpId` belongs to a different request. */
async function readExistingTopUp(
  context: ReadContext,
  { topUpId, amountFen }: TopUpRequest,
  agentId: string,
): Promise<TopUp | undefined> {
  const topUp = await readRecord(context, 'topUps', topUpId);
  if (topUp && (topUp.agentId !== agentId || topUp.amountFen !== amountFen)) {
    throw new AppError('invalidInput', `topUpId (${topUpId}) is used by a different top-up`, { field: 'topUpId' });
  }
  return topUp;
}

/**
 * Creates the gateway's order first, so that a gateway failure leaves no unpayable top-up. The callback cannot precede
 * the document, because the agent receives `paymentUrl` only after the commit.
 */
export async function createTopUp(
  { db, partners, getNowMs }: Dependencies,
  request: TopUpRequest,
  agent: Agent,
): Promise<{ paymentUrl: string }> {
  const { topUpId, amountFen } = request;
  const existingTopUp = await readExistingTopUp({ db }, request, agent.id);
  if (existingTopUp?.paymentUrl) return { paymentUrl: existingTopUp.paymentUrl };

  const returnUrl = buildPaymentReturnUrl(topUpId);
  const order = await postPaymentOrder(partners.payments, { topUpId, amountFen, currency: 'CNY', returnUrl });
  await db.runTransaction(async (transaction) => {
    if (await readExistingTopUp({ db, transaction }, request, agent.id)) return;
    const topUp = buildDocument<'topUps'>(agent.id, { ...order, amountFen, status: 'pending', createdAt: getNowMs() });
    transaction.create(db.doc(`topUps/${topUpId}`), topUp);
  });
  return { paymentUrl: order.paymentUrl };
}
