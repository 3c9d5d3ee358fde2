import type { ListingKind } from '../listings/listing';
import type { OwnedRecord } from '../record';

export const DEAL_STAGES = ['deposit', 'contract', 'loan', 'transfer', 'handover', 'done', 'cancelled'] as const;
export type DealStage = (typeof DEAL_STAGES)[number];

export interface Deal extends OwnedRecord {
  listingId: string;
  /** Null once the client is deleted. A deal holds no copy of the client's name. */
  clientId: string | null;
  kind: ListingKind;
  stage: DealStage;
  /** Whole yuan, as is `commission`. */
  price: number;
  commission: number;
  createdAt: number;
  completedAt?: number;
}

export function isDealOpen(deal: Pick<Deal, 'stage'>): boolean {
  return deal.stage !== 'done' && deal.stage !== 'cancelled';
}
