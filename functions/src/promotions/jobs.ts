import * as logger from 'firebase-functions/logger';

import { rollOverPromotion } from '@/domain/promotions/lifecycle';
import { OPEN_PROMOTION_STATUSES, type Promotion, type PromotionStatus } from '@/domain/promotions/promotion';
import { QUERIES } from '@/domain/promotions/queries';
import { getRankBand } from '@/domain/promotions/ranking';
import { getShanghaiDay } from '@/domain/time';

import { processQueryResults } from '../core/batches';
import { buildQuery } from '../core/queries';
import { modifyRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { PartnerError } from '../partners/client';
import { fetchBidThreshold } from '../partners/portalPromotions';

function visitPromotions(
  { db }: Dependencies,
  statuses: readonly PromotionStatus[],
  visitPromotion: (promotion: Promotion) => Promise<void>,
): Promise<void> {
  return processQueryResults(buildQuery(db, QUERIES.promotionsByStatus, [statuses]), visitPromotion);
}

/** Resets the daily spend, reactivates exhausted promotions and ends expired ones. */
export function rollOverPromotions(dependencies: Dependencies): Promise<void> {
  const today = getShanghaiDay(dependencies.getNowMs());
  return visitPromotions(dependencies, OPEN_PROMOTION_STATUSES, async (promotion) => {
    if (rollOverPromotion(promotion, today) === promotion) return;
    await modifyRecord(dependencies.db, 'promotions', promotion.id, (current) => rollOverPromotion(current, today));
  });
}

/** Updates `rankBand`, which changes when other agents change their bids. A portal failure keeps the last estimate. */
export function refreshRankBands(dependencies: Dependencies): Promise<void> {
  return visitPromotions(dependencies, ['active'], async ({ id, listingId, placement, bidPerClickFen, rankBand }) => {
    try {
      const threshold = await fetchBidThreshold(dependencies.partners.portal, listingId, placement);
      if (getRankBand(bidPerClickFen, threshold) === rankBand) return;
      await modifyRecord(dependencies.db, 'promotions', id, (current) => ({
        rankBand: getRankBand(current.bidPerClickFen, threshold),
      }));
    } catch (error) {
      if (!(error instanceof PartnerError)) throw error;
      logger.warn(`Bid threshold request for promotions/${id} failed: ${error.message}`);
    }
  });
}
