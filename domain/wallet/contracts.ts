import * as z from '@/vendor/zod';

import { buildNumberField } from '../parsing/fields';
import { parseFen } from '../parsing/numbers';
import { externalIdSchema, recordIdSchema } from '../schemas';

export type WalletErrorCode = 'topUpOutOfRange';

const MIN_TOP_UP_FEN = 100;
const MAX_TOP_UP_FEN = 5_000_000;

const topUpAmountSchema = z
  .int('topUpOutOfRange')
  .check(z.gte(MIN_TOP_UP_FEN, 'topUpOutOfRange'), z.lte(MAX_TOP_UP_FEN, 'topUpOutOfRange'));

export const paymentUrlSchema = z.string().check(z.regex(/^https?:\/\/\S+$/), z.maxLength(4096));

export const topUpFormSchema = z.object({ amountFen: buildNumberField(parseFen, topUpAmountSchema) });

export const createTopUpContract = {
  name: 'createTopUp',
  inputSchema: z.object({ topUpId: recordIdSchema, amountFen: topUpAmountSchema }),
  resultSchema: z.object({ paymentUrl: paymentUrlSchema }),
};

export const paymentResultSchema = z.object({
  topUpId: recordIdSchema,
  payRef: externalIdSchema,
  amountFen: z.int(),
  status: z.enum(['paid', 'failed']),
});

export type PaymentResult = z.output<typeof paymentResultSchema>;

/** Returns the deep link to which the gateway redirects after the payment. */
export function buildPaymentReturnUrl(topUpId: string): string {
  return `menpai://wallet/payment?topUpId=${topUpId}`;
}
