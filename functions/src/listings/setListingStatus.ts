import type { Agent } from '@/domain/agents/agent';
import type { CallableInput } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type { setListingStatusContract } from '@/domain/listings/contracts';
import { buildEmptyListingContent, type Listing, type ListingStatus } from '@/domain/listings/listing';
import { listPublishingIssues } from '@/domain/listings/publishing';
import { canChangeListingStatus } from '@/domain/listings/status';
import { getTourId } from '@/domain/studio/vrTour';

import { getPhonePath } from '../contacts/phones';
import { addTimestamp, buildTombstone, readRecord, requireOwnRecord, type TransactionContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { stopListingPromotion } from '../promotions/listingPromotion';

/** Keeps only what deals and charges need in order to name the listing. */
function buildRemovedContent(listing: Listing): Partial<Listing> {
  const { city, kind, propertyType, district, community, areaM2, rooms, price } = listing;
  const summary = { kind, propertyType, district, community, areaM2, rooms, price };
  return { ...buildEmptyListingContent(city), ...summary, propertyOwnerPhoneMasked: null, vrTourId: null };
}

function assertStatusChange(listing: Listing, status: ListingStatus): void {
  const message = `listing (${listing.id}) cannot change from ${listing.status} to ${status}`;
  if (!canChangeListingStatus(listing.status, status)) {
    if (listing.status === 'traded') throw new AppError('listingTraded', message);
    throw new AppError(listing.status === 'removed' ? 'listingRemoved' : 'listingNotPublished', message);
  }
  const [issue] = status === 'published' ? listPublishingIssues(listing) : [];
  if (issue) throw new AppError(issue.code, `${message}: ${issue.field} is invalid`);
}

/** Changes the listing, its promotion and its tour together. It reads, then writes: call it after all other reads. */
export async function changeListingStatus(
  context: TransactionContext,
  listing: Listing,
  status: ListingStatus,
): Promise<void> {
  if (listing.status === status) return;
  assertStatusChange(listing, status);
  const tour = status === 'removed' && (await readRecord(context, 'vrTours', getTourId(listing.id)));
  await stopListingPromotion(context, listing.id, status);

  const { db, transaction } = context;
  const content = status === 'removed' ? buildRemovedContent(listing) : {};
  transaction.update(db.doc(`listings/${listing.id}`), addTimestamp({ ...content, status }));
  if (status === 'removed') transaction.delete(db.doc(getPhonePath('listings', listing.id)));
  if (tour) transaction.set(db.doc(`vrTours/${tour.id}`), buildTombstone(tour.agentId));
}

export function setListingStatus(
  { db }: Dependencies,
  { listingId, status }: CallableInput<typeof setListingStatusContract>,
  agent: Agent,
): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const listing = await requireOwnRecord({ db, transaction }, 'listings', listingId, agent.id);
    await changeListingStatus({ db, transaction }, listing, status);
  });
}
