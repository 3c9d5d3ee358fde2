import type { Listing } from './listing';
import { getQualityScore } from './quality';

const MAX_PRICE_HISTORY_LENGTH = 50;

/** Returns the server-written fields that are out of date. The result is empty once they have been written. */
export function getDerivedChanges(listing: Listing, nowMs: number): Partial<Listing> {
  const { price, status, priceHistory = [] } = listing;
  const changes: Partial<Listing> = {};
  const qualityScore = getQualityScore(listing);
  if (qualityScore !== listing.qualityScore) changes.qualityScore = qualityScore;
  if (status === 'published' && !listing.publishedAt) changes.publishedAt = nowMs;
  if (status !== 'draft' && price && price !== priceHistory.at(-1)?.price) {
    changes.priceHistory = [...priceHistory, { price, at: nowMs }].slice(-MAX_PRICE_HISTORY_LENGTH);
  }
  return changes;
}
