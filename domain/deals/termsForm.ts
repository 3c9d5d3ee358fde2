import * as z from '@/vendor/zod';

import { MAX_PRICE, type ListingKind } from '../listings/listing';
import { buildNumberField } from '../parsing/fields';
import { formatPriceInput, parsePrice, type PriceUnit } from '../parsing/numbers';
import { buildPercentField } from '../parsing/percent';
import { buildIntegerSchema } from '../schemas';
import type { DealTerms } from './deal';
import { computeCommission, DEFAULT_COMMISSION_PERCENT } from './terms';

/** Twelve months' rent. A sale's commission is limited by its price. */
const MAX_COMMISSION_PERCENT = 1200;

export const COMMISSION_MODES = ['percent', 'amount'] as const;

export interface TermsFormValues {
  price: string;
  deposit: string;
  commissionMode: (typeof COMMISSION_MODES)[number];
  /** A percentage or yuan, according to `commissionMode`. */
  commission: string;
  hasLoan: boolean;
}

export function buildTermsFormSchema(
  kind: ListingKind,
  priceUnit: PriceUnit,
): z.ZodMiniType<DealTerms, TermsFormValues> {
  const amountSchema = buildIntegerSchema(0, MAX_PRICE);
  const sharedShape = {
    price: buildNumberField((text) => parsePrice(text, priceUnit), buildIntegerSchema(1, MAX_PRICE)),
    deposit: buildNumberField((text) => parsePrice(text, priceUnit), z.nullable(amountSchema)),
    hasLoan: z.boolean(),
  };
  const percentField = buildPercentField(MAX_COMMISSION_PERCENT);
  const amountField = buildNumberField((text) => parsePrice(text, 'yuan'), amountSchema);
  const termsSchema = z.pipe(
    z.discriminatedUnion('commissionMode', [
      z.object({ ...sharedShape, commissionMode: z.literal('percent'), commission: percentField }),
      z.object({ ...sharedShape, commissionMode: z.literal('amount'), commission: amountField }),
    ]),
    z.transform(({ commissionMode, commission, ...terms }): DealTerms =>
      commissionMode === 'percent'
        ? { ...terms, commission: computeCommission(terms.price, commission), commissionPercent: commission }
        : { ...terms, commission, commissionPercent: null },
    ),
  );
  return kind === 'rent' ? termsSchema : termsSchema.check(buildPriceCheck('deposit'), buildPriceCheck('commission'));
}

function buildPriceCheck(field: 'deposit' | 'commission'): z.core.$ZodCheck<DealTerms> {
  return z.refine<DealTerms>((terms) => (terms[field] ?? 0) <= terms.price, {
    path: [field],
    error: 'aboveDealPrice',
    when: ({ issues }) => issues.length === 0,
  });
}

export function buildDefaultFormValues(kind: ListingKind, price: number | null, priceUnit: PriceUnit): TermsFormValues {
  return {
    price: formatPriceInput(price, priceUnit),
    deposit: '',
    commissionMode: 'percent',
    commission: String(DEFAULT_COMMISSION_PERCENT[kind]),
    hasLoan: kind === 'sale',
  };
}

/** Writes the commission as the text of its field. Six decimals reproduce an amount on any price below ¥100M. */
export function formatCommissionInput(terms: DealTerms, mode: TermsFormValues['commissionMode']): string {
  if (mode === 'amount') return String(terms.commission);
  return String(terms.commissionPercent ?? Number(((terms.commission / terms.price) * 100).toFixed(6)));
}

export function buildFormValues(terms: DealTerms, priceUnit: PriceUnit): TermsFormValues {
  const commissionMode = terms.commissionPercent === null ? 'amount' : 'percent';
  return {
    price: formatPriceInput(terms.price, priceUnit),
    deposit: formatPriceInput(terms.deposit, priceUnit),
    commissionMode,
    commission: formatCommissionInput(terms, commissionMode),
    hasLoan: terms.hasLoan,
  };
}
