import type { BidThreshold } from '@/domain/promotions/contracts';
import { confirmActivation } from '@/domain/promotions/lifecycle';
import { PORTAL_CHANNELS } from '@/domain/promotions/promotion';
import { getOrderingWeight, getRankBand } from '@/domain/promotions/ranking';

import { putPromotion, type PortalPromotion } from '../partners/portalPromotions';
import type { PortalTarget } from '../portal/portalSync';

/** `activationCount` is not sent. It changes the payload hash, so that every resume gets a reply of its own. */
interface Activation {
  activationCount: number;
}

export const promotionPortalTarget: PortalTarget<
  'promotions',
  PortalPromotion & Activation,
  Partial<BidThreshold> & Activation
> = {
  collection: 'promotions',
  buildPayload(promotion) {
    const { placement, bidPerClickFen, activationCount } = promotion;
    if (!placement.portalRef) return null;
    const isRental = placement.kind === 'rent';
    return {
      portalRef: placement.portalRef,
      // A pending promotion requests the status that it will have once the portal has confirmed it.
      status: confirmActivation(promotion, activationCount).status,
      bidPerClickFen,
      channels: PORTAL_CHANNELS,
      mobilePriority: isRental,
      orderingWeight: isRental ? getOrderingWeight(placement.qualityScore, bidPerClickFen) : null,
      activationCount,
    };
  },
  async sendPayload(portal, { recordId, payload: { activationCount, ...body }, version }) {
    return { ...(await putPromotion(portal, recordId, { ...body, version })), activationCount };
  },
  getSuccessChanges(promotion, { activationCount, tenthHighestBidFen }) {
    const { status } = confirmActivation(promotion, activationCount);
    if (tenthHighestBidFen === undefined) return { status };
    return { status, rankBand: getRankBand(promotion.bidPerClickFen, { tenthHighestBidFen }) };
  },
};
