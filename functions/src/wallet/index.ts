import { createTopUpContract, paymentResultSchema } from '@/domain/wallet/contracts';

import type { CloudFunctions, FunctionBuilders } from '../core/builders';
import { createTopUp } from './createTopUp';
import { recordPayment } from './recordPayment';

export function createWalletFunctions({ buildCallable, buildWebhook }: FunctionBuilders): CloudFunctions {
  return {
    createTopUp: buildCallable(createTopUpContract, createTopUp),
    paymentWebhook: buildWebhook('payments', paymentResultSchema, recordPayment),
  };
}
