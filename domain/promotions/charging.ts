import type { Day } from '../time';
import type { ClickCharge } from '../wallet/wallet';
import type { Click } from './contracts';
import { applyBudget, isRunning, pausePromotion, rollOverPromotion } from './lifecycle';
import type { Promotion } from './promotion';

interface ChargeDecision extends Pick<ClickCharge, 'amountFen' | 'noChargeReason'> {
  /** True when this click pauses all of the agent's promotions. */
  isBalanceLow: boolean;
}

/** One wallet and the promotions that it pays for. */
export interface WalletState {
  balanceFen: number;
  promotions: Promotion[];
}

export interface SettledClick extends ChargeDecision {
  click: Click;
  listingId: string;
}

export interface Settlement extends WalletState {
  /** One entry per `portalClickId` that was not recorded before. */
  settledClicks: SettledClick[];
}

const UNKNOWN_PROMOTION_DECISION: ChargeDecision = {
  amountFen: 0,
  noChargeReason: 'unknownPromotion',
  isBalanceLow: false,
};

/** Decides what one click costs, and returns the clicked promotion as it is afterwards. */
export function decideCharge(
  storedPromotion: Promotion,
  balanceFen: number,
  click: Click,
  today: Day,
): ChargeDecision & { promotion: Promotion } {
  const promotion = rollOverPromotion(storedPromotion, today);
  const { status, bidPerClickFen } = promotion;
  if (isRunning(promotion) && balanceFen < bidPerClickFen) {
    return { promotion, amountFen: 0, noChargeReason: 'lowBalance', isBalanceLow: true };
  }
  if (status !== 'active') return { promotion, amountFen: 0, noChargeReason: status, isBalanceLow: false };

  const amountFen = Math.min(bidPerClickFen, click.bidPerClickFen ?? bidPerClickFen);
  return {
    promotion: applyBudget({
      ...promotion,
      spentTodayFen: promotion.spentTodayFen + amountFen,
      spentTotalFen: promotion.spentTotalFen + amountFen,
      clickCount: promotion.clickCount + 1,
    }),
    amountFen,
    noChargeReason: null,
    isBalanceLow: balanceFen - amountFen < bidPerClickFen,
  };
}

/** Applies `clicks` in order and skips duplicates. An unchanged promotion is returned as the same object. */
export function settleClicks(state: WalletState, clicks: Click[], recordedClickIds: string[], today: Day): Settlement {
  const promotionsById = new Map(state.promotions.map((promotion) => [promotion.id, promotion]));
  const seenClickIds = new Set(recordedClickIds);
  const settledClicks: SettledClick[] = [];
  let { balanceFen } = state;

  for (const click of clicks) {
    if (seenClickIds.has(click.portalClickId)) continue;
    seenClickIds.add(click.portalClickId);

    const clickedPromotion = promotionsById.get(click.promotionId);
    if (!clickedPromotion) {
      settledClicks.push({ click, listingId: '', ...UNKNOWN_PROMOTION_DECISION });
      continue;
    }
    const { promotion, ...decision } = decideCharge(clickedPromotion, balanceFen, click, today);
    settledClicks.push({ click, listingId: promotion.listingId, ...decision });
    balanceFen -= decision.amountFen;
    promotionsById.set(promotion.id, promotion);
    if (decision.isBalanceLow) {
      for (const [id, current] of promotionsById) promotionsById.set(id, pausePromotion(current, 'lowBalance'));
    }
  }
  return { balanceFen, promotions: [...promotionsById.values()], settledClicks };
}
