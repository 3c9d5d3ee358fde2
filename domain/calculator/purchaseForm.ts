import * as z from '@/vendor/zod';

import type { Deal } from '../deals/deal';
import { DEFAULT_COMMISSION_PERCENT } from '../deals/terms';
import { formatCommissionInput } from '../deals/termsForm';
import { listApplicableFields } from '../listings/applicableFields';
import { HOLDING_PERIODS, MAX_AREA_M2, MAX_PRICE, type Listing } from '../listings/listing';
import { buildNumberField } from '../parsing/fields';
import { formatPriceInput, parseArea, parseNumber, parsePrice, type PriceUnit } from '../parsing/numbers';
import { buildPercentField } from '../parsing/percent';
import { buildIntegerSchema } from '../schemas';
import { LOAN_TYPES, type LoanType, type Purchase } from './estimate';
import { REPAYMENT_METHODS } from './mortgage';
import { HOME_ORDINALS } from './taxes';

export const MAX_YEAR_COUNT = 30;
const MAX_RATE_PERCENT = 36;

const LOAN_FIELDS = [
  'downPaymentPercent',
  'yearCount',
  'commercialRatePercent',
  'providentRatePercent',
  'providentAmount',
] as const;
type LoanField = (typeof LOAN_FIELDS)[number];

const HIDDEN_FIELDS: Record<LoanType, readonly LoanField[]> = {
  commercial: ['providentRatePercent', 'providentAmount'],
  provident: ['commercialRatePercent', 'providentAmount'],
  combined: [],
  cash: LOAN_FIELDS,
};

/** A `Purchase` whose numbers are the text of their fields. */
export type PurchaseFormValues = {
  [Field in keyof Purchase]: Purchase[Field] extends number | null ? string : Purchase[Field];
};

export function isFieldVisible(loanType: LoanType, field: LoanField): boolean {
  return !HIDDEN_FIELDS[loanType].includes(field);
}

/** The estimate ignores hidden fields. They get valid text, so that an error that nobody sees cannot block it. */
function fillHiddenFields(values: PurchaseFormValues): PurchaseFormValues {
  const filledValues = { ...values, areaM2: values.isStandardDwelling ? values.areaM2 : '' };
  for (const field of HIDDEN_FIELDS[values.loanType]) filledValues[field] = '1';
  return filledValues;
}

export function buildPurchaseFormSchema(priceUnit: PriceUnit): z.ZodMiniType<Purchase, PurchaseFormValues> {
  const areaSchema = z.number().check(z.gt(0, 'outOfRange'), z.lte(MAX_AREA_M2, 'outOfRange'));
  return z.pipe(
    z.transform(fillHiddenFields),
    z.object({
      price: buildNumberField((text) => parsePrice(text, priceUnit), buildIntegerSchema(1, MAX_PRICE)),
      loanType: z.enum(LOAN_TYPES),
      downPaymentPercent: buildPercentField(100),
      providentAmount: buildNumberField((text) => parsePrice(text, priceUnit), buildIntegerSchema(0, MAX_PRICE)),
      commercialRatePercent: buildPercentField(MAX_RATE_PERCENT),
      providentRatePercent: buildPercentField(MAX_RATE_PERCENT),
      yearCount: buildNumberField(parseNumber, buildIntegerSchema(1, MAX_YEAR_COUNT)),
      method: z.enum(REPAYMENT_METHODS),
      isStandardDwelling: z.boolean(),
      areaM2: buildNumberField(parseArea, z.nullable(areaSchema)),
      homeOrdinal: z.enum(HOME_ORDINALS),
      holdingPeriod: z.enum(HOLDING_PERIODS),
      isOnlyHome: z.boolean(),
      commissionPercent: buildPercentField(100),
    }),
  );
}

/** Prefills from a listing for sale and, over it, from its deal. An unknown tax status gets no exemption. */
export function buildPurchaseFormValues(priceUnit: PriceUnit, listing?: Listing, deal?: Deal): PurchaseFormValues {
  return {
    price: formatPriceInput(deal?.price ?? listing?.price ?? null, priceUnit),
    loanType: deal && !deal.hasLoan ? 'cash' : 'commercial',
    downPaymentPercent: '30',
    providentAmount: formatPriceInput(1_000_000, priceUnit),
    commercialRatePercent: '3.5',
    providentRatePercent: '2.6',
    yearCount: String(MAX_YEAR_COUNT),
    method: 'equalPayment',
    isStandardDwelling: !listing || listApplicableFields(listing).includes('holdingPeriod'),
    areaM2: String(listing?.areaM2 || ''),
    homeOrdinal: 'first',
    holdingPeriod: listing?.holdingPeriod ?? 'underTwoYears',
    isOnlyHome: listing?.isOnlyHome ?? false,
    commissionPercent: deal ? formatCommissionInput(deal, 'percent') : String(DEFAULT_COMMISSION_PERCENT.sale),
  };
}
