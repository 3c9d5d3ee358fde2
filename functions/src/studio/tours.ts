import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { isListingClosed, type Listing } from '@/domain/listings/listing';
import type { retryTourContract, saveTourContract } from '@/domain/studio/contracts';
import { buildSavedTour, getTourId, type VrTour } from '@/domain/studio/vrTour';

import { addTimestamp, buildDocument, readRecord, requireOwnRecord, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';

/** Keeps `vrTourId` set exactly while the tour is ready. `tourStatus` is undefined for a deleted tour. */
export function updateTourLink(
  { db, transaction }: TransactionContext,
  listing: Listing,
  tourStatus: VrTour['status'] | undefined,
): void {
  const vrTourId = tourStatus === 'ready' && listing.status !== 'removed' ? getTourId(listing.id) : null;
  if (vrTourId === (listing.vrTourId ?? null)) return;
  transaction.update(db.doc(`listings/${listing.id}`), addTimestamp({ vrTourId }));
}

/** A callable writes the owner's content, because rules cannot validate the items of `rooms` and `hotspots`. */
export function saveTour(
  { db }: Dependencies,
  { listingId, ...content }: CallableInput<typeof saveTourContract>,
  agent: Agent,
): Promise<void> {
  const ref = db.doc(`vrTours/${getTourId(listingId)}`);
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const listing = await requireOwnRecord(context, 'listings', listingId, agent.id);
    if (isListingClosed(listing)) {
      const code = listing.status === 'traded' ? 'listingTraded' : 'listingRemoved';
      throw new AppError(code, `listing (${listingId}) is ${listing.status} and accepts no tour`);
    }
    const previousTour = await readRecord(context, 'vrTours', ref.id);
    const tour = buildSavedTour(listingId, content, previousTour);
    // Merging keeps `portalSync`. Replacing clears the tombstone of a deleted tour.
    transaction.set(ref, buildDocument<'vrTours'>(agent.id, tour), { merge: previousTour !== undefined });
    updateTourLink(context, listing, tour.status);
  });
}

export function retryTour(
  { db }: Dependencies,
  { tourId }: CallableInput<typeof retryTourContract>,
  agent: Agent,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const tour = await requireOwnRecord({ db, transaction }, 'vrTours', tourId, agent.id);
    if (tour.status !== 'failed') return;
    transaction.update(db.doc(`vrTours/${tourId}`), addTimestamp({ status: 'processing', failure: null }));
  });
}
