import * as z from '@/vendor/zod';

import { daySchema, externalIdSchema, isoTimeSchema, recordIdSchema } from '../schemas';
import { OPEN_PROMOTION_STATUSES, PORTAL_CHANNELS, type PromotionTerms } from './promotion';

export type PromotionErrorCode =
  | 'bidTooLow'
  | 'bidTooHigh'
  | 'bidNotInSteps'
  | 'budgetBelowBid'
  | 'budgetTooHigh'
  | 'endDateInPast'
  | 'balanceBelowBid'
  | 'alreadyPromoted'
  | 'promotionEnded';

export const MIN_BID_FEN = 50;
export const MAX_BID_FEN = 100_000;
export const BID_STEP_FEN = 10;
export const MAX_DAILY_BUDGET_FEN = 100_000_000;
const MAX_CLICKS_PER_REQUEST = 500;

export const bidSchema = z
  .int()
  .check(
    z.gte(MIN_BID_FEN, 'bidTooLow'),
    z.lte(MAX_BID_FEN, 'bidTooHigh'),
    z.multipleOf(BID_STEP_FEN, 'bidNotInSteps'),
  );

export const dailyBudgetSchema = z.int().check(z.lte(MAX_DAILY_BUDGET_FEN, 'budgetTooHigh'));

export const budgetCoversBidCheck = z.refine<PromotionTerms>(
  ({ bidPerClickFen, dailyBudgetFen }) => dailyBudgetFen >= bidPerClickFen,
  { path: ['dailyBudgetFen'], error: 'budgetBelowBid', when: ({ issues }) => issues.length === 0 },
);

const termsShape = { bidPerClickFen: bidSchema, dailyBudgetFen: dailyBudgetSchema, endDate: daySchema };
const statusResultSchema = z.object({ status: z.enum([...OPEN_PROMOTION_STATUSES, 'ended']) });

/** `tenthHighestBidFen` is null when fewer than ten other listings bid in the district and kind. */
export const bidThresholdSchema = z.object({ tenthHighestBidFen: z.nullable(z.int().check(z.gte(0))) });

export const startPromotionContract = {
  name: 'startPromotion',
  inputSchema: z
    .object({ promotionId: recordIdSchema, listingId: recordIdSchema, ...termsShape })
    .check(budgetCoversBidCheck),
  resultSchema: statusResultSchema,
};

export const updatePromotionContract = {
  name: 'updatePromotion',
  inputSchema: z.object({ promotionId: recordIdSchema, ...termsShape }).check(budgetCoversBidCheck),
  resultSchema: statusResultSchema,
};

/** `active` resumes a paused promotion. Requesting the current status again retries a failed portal request. */
export const setPromotionStatusContract = {
  name: 'setPromotionStatus',
  inputSchema: z.object({ promotionId: recordIdSchema, status: z.enum(['active', 'paused', 'ended']) }),
  resultSchema: statusResultSchema,
};

export const getBidThresholdContract = {
  name: 'getBidThreshold',
  inputSchema: z.object({ listingId: recordIdSchema }),
  resultSchema: bidThresholdSchema,
};

const clickSchema = z.object({
  portalClickId: externalIdSchema,
  promotionId: externalIdSchema,
  clickedAt: isoTimeSchema,
  channel: z.enum(PORTAL_CHANNELS),
  /** The bid under which the portal showed the listing. */
  bidPerClickFen: z.nullish(z.int().check(z.positive())),
});

export const clickBatchSchema = z.object({
  clicks: z.array(clickSchema).check(z.minLength(1), z.maxLength(MAX_CLICKS_PER_REQUEST)),
});

export type Click = z.output<typeof clickSchema>;
export type BidThreshold = z.output<typeof bidThresholdSchema>;
export type RequestedStatus = z.output<typeof setPromotionStatusContract.inputSchema>['status'];
