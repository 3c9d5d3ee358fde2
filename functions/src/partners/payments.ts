import * as z from 'zod/mini';

import { externalIdSchema } from '@/domain/schemas';
import { paymentUrlSchema } from '@/domain/wallet/contracts';

import type { PartnerClient } from './client';

export interface PaymentOrder {
  topUpId: string;
  amountFen: number;
  currency: 'CNY';
  returnUrl: string;
}

const replySchema = z.object({ payRef: externalIdSchema, paymentUrl: paymentUrlSchema });

export function postPaymentOrder(payments: PartnerClient, body: PaymentOrder): Promise<z.output<typeof replySchema>> {
  return payments.sendRequest({ method: 'POST', path: '/orders', body, idempotencyKey: body.topUpId, replySchema });
}
