import { AppError } from '@/domain/errors';
import type { PaymentResult } from '@/domain/wallet/contracts';

import { addTimestamp, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';

/** Credits a top-up once. `paid` is final, and `failed` is not, because the agent can retry on the gateway's page. */
export function recordPayment(
  { db }: Dependencies,
  { topUpId, payRef, amountFen, status }: PaymentResult,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const topUp = await readRecord({ db, transaction }, 'topUps', topUpId);
    if (!topUp) throw new AppError('invalidInput', `topUpId (${topUpId}) does not exist`);
    if (amountFen !== topUp.amountFen) {
      throw new AppError('invalidInput', `amountFen (${amountFen}) must equal the top-up's (${topUp.amountFen})`);
    }
    if (topUp.status === 'paid' || topUp.status === status) return;

    const isPaid = status === 'paid';
    const wallet = await readRecord({ db, transaction }, 'wallets', topUp.agentId);
    const refundFields = isPaid && !wallet ? { isRefundDue: true } : {};
    transaction.update(db.doc(`topUps/${topUpId}`), addTimestamp({ status, payRef, ...refundFields }));
    if (isPaid && wallet) {
      transaction.update(db.doc(`wallets/${wallet.id}`), addTimestamp({ balanceFen: wallet.balanceFen + amountFen }));
    }
  });
}
