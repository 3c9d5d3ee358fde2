import { AppError } from '../errors';
import type { Listing } from '../listings/listing';
import { getQualityScore } from '../listings/quality';
import type { RecordContent } from '../record';
import { getShanghaiDay, type Day } from '../time';
import {
  RUNNING_PROMOTION_STATUSES,
  type EndReason,
  type PauseReason,
  type Placement,
  type Promotion,
  type PromotionTerms,
} from './promotion';

/** The state that decides whether a promotion may start or resume. */
export interface ActivationState {
  listing: Listing;
  balanceFen: number;
}

export function isRunning({ status }: Promotion): boolean {
  return RUNNING_PROMOTION_STATUSES.includes(status);
}

export function buildPlacement(listing: Listing): Placement {
  const { portalRef = null, kind, district } = listing;
  return { portalRef, kind, district, qualityScore: getQualityScore(listing) };
}

/** Sets `active` while another click fits the daily budget, and `exhausted` otherwise. */
export function applyBudget(promotion: Promotion): Promotion {
  const isWithinBudget = promotion.spentTodayFen + promotion.bidPerClickFen <= promotion.dailyBudgetFen;
  const status = isWithinBudget ? 'active' : 'exhausted';
  return status === promotion.status ? promotion : { ...promotion, status };
}

export function endPromotion(promotion: Promotion, endReason: EndReason): Promotion {
  return promotion.status === 'ended' ? promotion : { ...promotion, status: 'ended', pauseReason: null, endReason };
}

/** A paused promotion keeps its `pauseReason`, so that a top-up never offers to resume one that the agent paused. */
export function pausePromotion(promotion: Promotion, pauseReason: PauseReason): Promotion {
  return isRunning(promotion) ? { ...promotion, status: 'paused', pauseReason } : promotion;
}

/**
 * Returns the promotion as of `today`, or the same object when it is current. Every reader applies it, because the
 * midnight job can run late or twice.
 */
export function rollOverPromotion(promotion: Promotion, today: Day): Promotion {
  if (promotion.status === 'ended') return promotion;
  const current = today > promotion.spendDate ? { ...promotion, spentTodayFen: 0, spendDate: today } : promotion;
  if (today > current.endDate) return endPromotion(current, 'endDate');
  return current.status === 'active' || current.status === 'exhausted' ? applyBudget(current) : current;
}

function assertOpen({ id, status }: Promotion): void {
  if (status === 'ended') throw new AppError('promotionEnded', `promotion (${id}) has ended`);
}

function assertEndDate(endDate: Day, today: Day): void {
  if (endDate < today) throw new AppError('endDateInPast', `endDate (${endDate}) must not precede today (${today})`);
}

function assertActivation(bidPerClickFen: number, { listing, balanceFen }: ActivationState): void {
  if (listing.status !== 'published') {
    throw new AppError('listingNotPublished', `listing (${listing.id}) must be published, not ${listing.status}`);
  }
  if (balanceFen < bidPerClickFen) {
    const message = `balanceFen (${balanceFen}) must be at least bidPerClickFen (${bidPerClickFen})`;
    throw new AppError('balanceBelowBid', message);
  }
}

/** The promotion stays `pending`, and is not charged, until the portal confirms it. */
export function createPromotion(
  terms: PromotionTerms,
  state: ActivationState & { leadCount: number },
  nowMs: number,
): RecordContent<Promotion> {
  const today = getShanghaiDay(nowMs);
  assertEndDate(terms.endDate, today);
  assertActivation(terms.bidPerClickFen, state);
  return {
    ...terms,
    listingId: state.listing.id,
    placement: buildPlacement(state.listing),
    startDate: today,
    status: 'pending',
    pauseReason: null,
    endReason: null,
    activationCount: 1,
    spentTodayFen: 0,
    spendDate: today,
    spentTotalFen: 0,
    clickCount: 0,
    leadCountAtStart: state.leadCount,
    leadCountAtEnd: null,
    rankBand: 'other',
    createdAt: nowMs,
  };
}

/** Like a start, a resume is `pending` until the portal confirms it. */
export function resumePromotion(promotion: Promotion, state: ActivationState): Promotion {
  assertOpen(promotion);
  if (isRunning(promotion)) return promotion;
  assertActivation(promotion.bidPerClickFen, state);
  return { ...promotion, status: 'pending', pauseReason: null, activationCount: promotion.activationCount + 1 };
}

/** Applies the portal's confirmation of activation number `activationCount`. A late confirmation changes nothing. */
export function confirmActivation(promotion: Promotion, activationCount: number): Promotion {
  const isAwaited = promotion.status === 'pending' && promotion.activationCount === activationCount;
  return isAwaited ? applyBudget(promotion) : promotion;
}

export function changeTerms(
  promotion: Promotion,
  terms: PromotionTerms,
  state: ActivationState,
  today: Day,
): Promotion {
  assertOpen(promotion);
  assertEndDate(terms.endDate, today);
  // The next click on a bid above the balance would pause all of the agent's promotions.
  const isBidRaised = terms.bidPerClickFen > promotion.bidPerClickFen;
  if (isBidRaised && isRunning(promotion)) assertActivation(terms.bidPerClickFen, state);
  return rollOverPromotion({ ...promotion, ...terms }, today);
}
