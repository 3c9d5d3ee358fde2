import type { Counters } from '../statistics/counters';
import type { Promotion } from './promotion';

/** Counts the leads that the listing received while the promotion was open. */
export function countPromotionLeads(promotion: Promotion, listingStats: Counters | undefined): number {
  return Math.max(0, (promotion.leadCountAtEnd ?? listingStats?.leads ?? 0) - promotion.leadCountAtStart);
}
