import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';
import type { Day } from '../time';

export const OPEN_PROMOTION_STATUSES = ['pending', 'active', 'paused', 'exhausted'] as const;
export type PromotionStatus = (typeof OPEN_PROMOTION_STATUSES)[number] | 'ended';

export interface Promotion extends OwnedRecord {
  listingId: string;
  bidPerClickFen: number;
  dailyBudgetFen: number;
  startDate: Day;
  /** Inclusive. */
  endDate: Day;
  status: PromotionStatus;
  pauseReason: 'agent' | 'lowBalance' | 'listingPaused' | null;
  endReason: 'agent' | 'endDate' | 'listingTraded' | 'listingRemoved' | null;
  spentTodayFen: number;
  /** The day to which `spentTodayFen` belongs. */
  spendDate: Day;
  rankBand: 'top10' | 'other';
  portalSync?: PortalSync;
}
