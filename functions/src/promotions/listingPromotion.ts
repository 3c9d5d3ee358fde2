import type { Firestore } from 'firebase-admin/firestore';

import type { ListingStatus } from '@/domain/listings/listing';
import { buildPlacement } from '@/domain/promotions/lifecycle';
import { OPEN_PROMOTION_STATUSES, type Promotion } from '@/domain/promotions/promotion';
import { QUERIES } from '@/domain/promotions/queries';

import { queryRecords } from '../core/queries';
import {
  addTimestamp,
  readRecord,
  updateChangedFields,
  type ReadContext,
  type TransactionContext,
} from '../core/records';

const CHANGES_BY_LISTING_STATUS: Partial<Record<ListingStatus, Partial<Promotion>>> = {
  paused: { status: 'paused', pauseReason: 'listingPaused' },
  traded: { status: 'ended', pauseReason: null, endReason: 'listingTraded' },
  removed: { status: 'ended', pauseReason: null, endReason: 'listingRemoved' },
};

export async function readOpenPromotion(context: ReadContext, listingId: string): Promise<Promotion | undefined> {
  const [promotion] = await queryRecords(context, QUERIES.promotionsOfListing, [listingId, OPEN_PROMOTION_STATUSES], 1);
  return promotion;
}

/** Stops the charging of a listing that leaves the portal. It reads, then writes: call it after all other reads. */
export async function stopListingPromotion(
  context: TransactionContext,
  listingId: string,
  listingStatus: ListingStatus,
): Promise<void> {
  const changes = CHANGES_BY_LISTING_STATUS[listingStatus];
  if (!changes) return;
  const promotion = await readOpenPromotion(context, listingId);
  if (promotion) context.transaction.update(context.db.doc(`promotions/${promotion.id}`), addTimestamp(changes));
}

/** Copies the listing's current placement to its open promotion, if it has one. */
export function refreshPlacement(db: Firestore, listingId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const context = { db, transaction };
    const promotion = await readOpenPromotion(context, listingId);
    const listing = promotion && (await readRecord(context, 'listings', listingId));
    if (listing) updateChangedFields(context, 'promotions', promotion, { placement: buildPlacement(listing) });
  });
}
