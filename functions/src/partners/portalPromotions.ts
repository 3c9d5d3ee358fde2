import * as z from 'zod/mini';

import type { ListingKind } from '@/domain/listings/listing';
import { bidThresholdSchema, type BidThreshold } from '@/domain/promotions/contracts';
import type { PortalChannel, PromotionStatus } from '@/domain/promotions/promotion';

import type { PartnerClient } from './client';

export interface PortalPromotion {
  portalRef: string;
  /** The portal shows the promotion only while this is `active`. */
  status: PromotionStatus;
  bidPerClickFen: number;
  channels: readonly PortalChannel[];
  mobilePriority: boolean;
  /** Null for a sale. */
  orderingWeight: number | null;
}

export function putPromotion(
  portal: PartnerClient,
  promotionId: string,
  body: PortalPromotion & { version: number },
): Promise<Partial<BidThreshold>> {
  const replySchema = z.partial(bidThresholdSchema);
  return portal.sendRequest({ method: 'PUT', path: `/promotions/${promotionId}`, body, replySchema });
}

/** The portal leaves out the bid of `listingId`, so that a promotion is not compared with itself. */
export function fetchBidThreshold(
  portal: PartnerClient,
  listingId: string,
  { district, kind }: { district: string | null; kind: ListingKind },
): Promise<BidThreshold> {
  const query = new URLSearchParams({ district: district ?? '', kind, excludeListingId: listingId });
  return portal.sendRequest({ method: 'GET', path: `/bid-threshold?${query}`, replySchema: bidThresholdSchema });
}
