import { isDeepStrictEqual } from 'node:util';

import type { Listing } from '@/domain/listings/listing';
import { buildPlacement } from '@/domain/promotions/lifecycle';
import type { Promotion } from '@/domain/promotions/promotion';

import type { RecordChange } from '../core/builders';
import type { Dependencies } from '../dependencies';
import { syncToPortal } from '../portal/portalSync';
import { refreshPlacement } from './listingPromotion';
import { promotionPortalTarget } from './promotionPortalTarget';
import { modifyPromotion, readLeadCount } from './promotionRecords';

/** Sends each change to the portal, and stores the final lead count of an ended promotion. */
export async function processPromotion(
  dependencies: Dependencies,
  { ref, after }: RecordChange<Promotion>,
): Promise<void> {
  await syncToPortal(dependencies, promotionPortalTarget, ref);
  if (after?.status !== 'ended' || after.leadCountAtEnd !== null) return;
  await modifyPromotion(dependencies.db, ref.id, async (promotion, context) => ({
    ...promotion,
    leadCountAtEnd: promotion.leadCountAtEnd ?? (await readLeadCount(context, promotion.listingId)),
  }));
}

/** Updates the open promotion's `placement` when a listing write changed it. */
export async function processPromotedListing(
  { db }: Dependencies,
  { ref, before, after }: RecordChange<Listing>,
): Promise<void> {
  if (!before || !after || after.isDeleted) return;
  if (!isDeepStrictEqual(buildPlacement(before), buildPlacement(after))) await refreshPlacement(db, ref.id);
}
