import type { DocumentReference } from 'firebase-admin/firestore';

import { getDerivedChanges } from '@/domain/listings/derivedFields';

import { addTimestamp, readRecord } from '../core/records';
import type { Dependencies } from '../dependencies';
import { syncToPortal } from '../portal/portalSync';
import { listingPortalTarget } from './listingPortalTarget';

/** Brings the server-written fields and the portal up to date with the listing's current content. */
export async function processListing(dependencies: Dependencies, { ref }: { ref: DocumentReference }): Promise<void> {
  const { db, getNowMs } = dependencies;
  await db.runTransaction(async (transaction) => {
    const listing = await readRecord({ db, transaction }, 'listings', ref.id);
    const changes = listing ? getDerivedChanges(listing, getNowMs()) : {};
    if (Object.keys(changes).length > 0) transaction.update(ref, addTimestamp(changes));
  });
  await syncToPortal(dependencies, listingPortalTarget, ref);
}
