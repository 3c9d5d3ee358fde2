import { getDerivedChanges } from '@/domain/listings/derivedFields';
import type { Listing } from '@/domain/listings/listing';

import type { RecordChange } from '../core/builders';
import { addTimestamp, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { releaseListingMedia } from '../media/releaseListingMedia';
import { syncToPortal } from '../portal/portalSync';
import { listingPortalTarget } from './listingPortalTarget';

/** Brings the server-written fields, the portal and the stored files up to date with the listing's current content. */
export async function processListing(
  dependencies: Dependencies,
  { ref, before, after }: RecordChange<Listing>,
): Promise<void> {
  const { db, getNowMs } = dependencies;
  await db.runTransaction(async (transaction) => {
    const listing = await readRecord({ db, transaction }, 'listings', ref.id);
    const changes = listing ? getDerivedChanges(listing, getNowMs()) : {};
    if (Object.keys(changes).length > 0) transaction.update(ref, addTimestamp(changes));
  });
  await syncToPortal(dependencies, listingPortalTarget, ref);
  if (before && after) await releaseListingMedia(dependencies, before, after);
}
