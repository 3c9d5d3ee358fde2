import isEqual from 'fast-deep-equal';

import { getDerivedChanges } from '@/domain/listings/derivedFields';
import type { Listing } from '@/domain/listings/listing';
import { buildPlacement } from '@/domain/promotions/lifecycle';

import type { RecordChange } from '../core/builders';
import { modifyRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { releaseListingMedia } from '../media/releaseListingMedia';
import { syncToPortal } from '../portal/portalSync';
import { refreshPlacement } from '../promotions/listingPromotion';
import { listingPortalTarget } from './listingPortalTarget';

/** Brings the server-written fields, the portal, the open promotion and the stored files up to date with the listing. */
export async function processListing(
  dependencies: Dependencies,
  { ref, before, after }: RecordChange<Listing>,
): Promise<void> {
  const { db, getNowMs } = dependencies;
  await modifyRecord(db, 'listings', ref.id, (listing) => getDerivedChanges(listing, getNowMs()));
  await syncToPortal(dependencies, listingPortalTarget, ref);
  if (!before || !after || before.isDeleted || after.isDeleted) return;
  if (!isEqual(buildPlacement(before), buildPlacement(after))) await refreshPlacement(db, ref.id);
  await releaseListingMedia(dependencies, before, after);
}
