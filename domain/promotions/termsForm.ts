import * as z from '@/vendor/zod';

import { buildNumberField } from '../parsing/fields';
import { FEN_PER_YUAN, parseFen } from '../parsing/numbers';
import { daySchema } from '../schemas';
import { addDays, type Day } from '../time';
import { bidSchema, budgetCoversBidCheck, dailyBudgetSchema, MIN_BID_FEN, type BidThreshold } from './contracts';
import type { PromotionTerms } from './promotion';
import { getLowestTop10Bid } from './ranking';

export const BUDGET_PRESETS_FEN = [2000, 4000, 6000, 10_000];
const SUGGESTED_CLICKS_PER_DAY = 20;
const SUGGESTED_DAY_COUNT = 7;

export const termsFormSchema = z
  .object({
    bidPerClickFen: buildNumberField(parseFen, bidSchema),
    dailyBudgetFen: buildNumberField(parseFen, dailyBudgetSchema),
    endDate: daySchema,
  })
  .check(budgetCoversBidCheck);

/** The amounts are the typed text, in yuan. */
export type TermsFormValues = z.input<typeof termsFormSchema>;

export function formatBidInput(bidFen: number): string {
  return (bidFen / FEN_PER_YUAN).toFixed(2);
}

export function formatFenInput(amountFen: number): string {
  return String(amountFen / FEN_PER_YUAN);
}

export function toTermsFormValues({ bidPerClickFen, dailyBudgetFen, endDate }: PromotionTerms): TermsFormValues {
  return { bidPerClickFen: formatBidInput(bidPerClickFen), dailyBudgetFen: formatFenInput(dailyBudgetFen), endDate };
}

/** Suggests the lowest top-10 bid, or the minimum bid while `threshold` is unknown. */
export function suggestTerms(threshold: BidThreshold | undefined, today: Day): PromotionTerms {
  const bidPerClickFen = threshold ? getLowestTop10Bid(threshold) : MIN_BID_FEN;
  const minBudgetFen = bidPerClickFen * SUGGESTED_CLICKS_PER_DAY;
  const dailyBudgetFen = BUDGET_PRESETS_FEN.find((presetFen) => presetFen >= minBudgetFen) ?? minBudgetFen;
  return { bidPerClickFen, dailyBudgetFen, endDate: addDays(today, SUGGESTED_DAY_COUNT - 1) };
}
