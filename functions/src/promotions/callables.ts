import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type {
  BidThreshold,
  getBidThresholdContract,
  setPromotionStatusContract,
  startPromotionContract,
  updatePromotionContract,
} from '@/domain/promotions/contracts';
import {
  changeTerms,
  createPromotion,
  endPromotion,
  pausePromotion,
  resumePromotion,
  rollOverPromotion,
} from '@/domain/promotions/lifecycle';
import type { Promotion } from '@/domain/promotions/promotion';
import { getShanghaiDay } from '@/domain/time';

import { buildDocument, modifyRecord, requireOwnRecord, updateChangedFields } from '../core/records';
import type { Dependencies } from '../dependencies';
import { listingPortalTarget } from '../listings/listingPortalTarget';
import { fetchBidThreshold } from '../partners/portalPromotions';
import { syncToPortal } from '../portal/portalSync';
import { readOpenPromotion, refreshPlacement } from './listingPromotion';
import { promotionPortalTarget } from './promotionPortalTarget';
import { readActivationState, readLeadCount } from './promotionRecords';

type StatusResult = Pick<Promotion, 'status'>;

/** Sends the promotion without waiting for its trigger, so that the caller receives the resulting status. */
async function sendPromotion(dependencies: Dependencies, promotionId: string, agentId: string): Promise<StatusResult> {
  const { db } = dependencies;
  const { listingId, placement, status } = await requireOwnRecord({ db }, 'promotions', promotionId, agentId);
  if (status === 'pending' && !placement.portalRef) {
    await syncToPortal(dependencies, listingPortalTarget, db.doc(`listings/${listingId}`), { isRetry: true });
    await refreshPlacement(db, listingId);
  }
  await syncToPortal(dependencies, promotionPortalTarget, db.doc(`promotions/${promotionId}`), { isRetry: true });
  return { status: (await requireOwnRecord({ db }, 'promotions', promotionId, agentId)).status };
}

/** A repeated call with the same `promotionId` changes nothing, apart from retrying a failed portal request. */
export async function startPromotion(
  dependencies: Dependencies,
  { promotionId, listingId, ...terms }: CallableInput<typeof startPromotionContract>,
  agent: Agent,
): Promise<StatusResult> {
  const { db, getNowMs } = dependencies;
  await db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const promotionRef = db.doc(`promotions/${promotionId}`);
    if ((await transaction.get(promotionRef)).exists) return;

    const state = await readActivationState(context, listingId, agent.id);
    const leadCount = await readLeadCount(context, listingId);
    const openPromotion = await readOpenPromotion(context, listingId);
    if (openPromotion) {
      // An expired promotion is still stored as open when the midnight job is late.
      const previousPromotion = rollOverPromotion(openPromotion, getShanghaiDay(getNowMs()));
      if (previousPromotion.status !== 'ended') {
        throw new AppError('alreadyPromoted', `listing (${listingId}) already has open promotion ${openPromotion.id}`);
      }
      updateChangedFields(context, 'promotions', openPromotion, previousPromotion);
    }
    const promotion = createPromotion(terms, { ...state, leadCount }, getNowMs());
    transaction.create(promotionRef, buildDocument<'promotions'>(agent.id, promotion));
  });
  return sendPromotion(dependencies, promotionId, agent.id);
}

export async function updatePromotion(
  dependencies: Dependencies,
  { promotionId, ...terms }: CallableInput<typeof updatePromotionContract>,
  agent: Agent,
): Promise<StatusResult> {
  const { listingId } = await requireOwnRecord(dependencies, 'promotions', promotionId, agent.id);
  await modifyRecord(dependencies.db, 'promotions', promotionId, async (promotion, context) => {
    const state = await readActivationState(context, listingId, agent.id);
    const today = getShanghaiDay(dependencies.getNowMs());
    return changeTerms(rollOverPromotion(promotion, today), terms, state, today);
  });
  return sendPromotion(dependencies, promotionId, agent.id);
}

export async function setPromotionStatus(
  dependencies: Dependencies,
  { promotionId, status }: CallableInput<typeof setPromotionStatusContract>,
  agent: Agent,
): Promise<StatusResult> {
  const { listingId } = await requireOwnRecord(dependencies, 'promotions', promotionId, agent.id);
  await modifyRecord(dependencies.db, 'promotions', promotionId, async (storedPromotion, context) => {
    const promotion = rollOverPromotion(storedPromotion, getShanghaiDay(dependencies.getNowMs()));
    if (status === 'paused') return pausePromotion(promotion, 'agent');
    if (status === 'ended') return endPromotion(promotion, 'agent');
    return resumePromotion(promotion, await readActivationState(context, listingId, agent.id));
  });
  return sendPromotion(dependencies, promotionId, agent.id);
}

export async function getBidThreshold(
  { db, partners }: Dependencies,
  { listingId }: CallableInput<typeof getBidThresholdContract>,
  agent: Agent,
): Promise<BidThreshold> {
  const listing = await requireOwnRecord({ db }, 'listings', listingId, agent.id);
  return fetchBidThreshold(partners.portal, listingId, listing);
}
