import type { ListingKind } from '../listings/listing';
import type { PortalSync } from '../portal/portalSync';
import type { OwnedRecord } from '../record';
import type { Day } from '../time';

export const OPEN_PROMOTION_STATUSES = ['pending', 'active', 'paused', 'exhausted'] as const;
export const PORTAL_CHANNELS = ['web', 'mobileSite', 'app'] as const;

export type PromotionStatus = (typeof OPEN_PROMOTION_STATUSES)[number] | 'ended';
export type PortalChannel = (typeof PORTAL_CHANNELS)[number];
export type PauseReason = 'agent' | 'lowBalance' | 'listingPaused';
export type EndReason = 'agent' | 'endDate' | 'listingTraded' | 'listingRemoved';
export type RankBand = 'top10' | 'other';

/** The statuses from which a promotion becomes `active` without the agent resuming it. */
export const RUNNING_PROMOTION_STATUSES: PromotionStatus[] = ['pending', 'active', 'exhausted'];

/** The values that the agent sets. */
export interface PromotionTerms {
  bidPerClickFen: number;
  dailyBudgetFen: number;
  /** Inclusive. */
  endDate: Day;
}

/** The listing fields that the portal request needs. A trigger keeps this copy current. */
export interface Placement {
  /** Null until the portal has accepted the listing. */
  portalRef: string | null;
  kind: ListingKind;
  district: string | null;
  qualityScore: number;
}

export interface Promotion extends OwnedRecord, PromotionTerms {
  listingId: string;
  placement: Placement;
  startDate: Day;
  status: PromotionStatus;
  pauseReason: PauseReason | null;
  endReason: EndReason | null;
  /** Incremented by each start and resume, so that a portal reply confirms only the activation that it answers. */
  activationCount: number;
  spentTodayFen: number;
  /** The day to which `spentTodayFen` belongs. */
  spendDate: Day;
  spentTotalFen: number;
  /** Charged clicks since the start. */
  clickCount: number;
  /** The listing's lead counter at the start and at the end. Their difference is the promotion's lead count. */
  leadCountAtStart: number;
  leadCountAtEnd: number | null;
  rankBand: RankBand;
  createdAt: number;
  portalSync?: PortalSync;
}
