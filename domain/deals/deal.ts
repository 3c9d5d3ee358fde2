import type { ListingKind } from '../listings/listing';
import type { OwnedRecord } from '../record';
import { buildRequiredTextSchema, buildTextSchema } from '../schemas';
import type { Day } from '../time';

export const OPEN_DEAL_STAGES = ['deposit', 'contract', 'loan', 'transfer', 'handover'] as const;
export const DEAL_STAGES = [...OPEN_DEAL_STAGES, 'done', 'cancelled'] as const;

export type OpenDealStage = (typeof OPEN_DEAL_STAGES)[number];
export type DealStage = (typeof DEAL_STAGES)[number];
export type DealDateKind = OpenDealStage | 'leaseStart' | 'leaseEnd';

export const dealNotesSchema = buildTextSchema(5000);
export const cancelReasonSchema = buildRequiredTextSchema(200);

export interface ChecklistItem {
  stage: OpenDealStage;
  /** The key of a standard item, or the agent's own text when `isCustom` is true. Unique within its stage. */
  item: string;
  isCustom: boolean;
  done: boolean;
  doneAt: number | null;
}

/** What the parties agreed. Amounts are whole yuan. */
export interface DealTerms {
  /** The total for a sale, the monthly rent for a rental. */
  price: number;
  deposit: number | null;
  commission: number;
  /** The percentage of `price` from which `commission` was computed, or null when an amount was agreed. */
  commissionPercent: number | null;
  /** False for a cash sale and for a rental. */
  hasLoan: boolean;
}

export interface Deal extends OwnedRecord, DealTerms {
  listingId: string;
  /** Null once the client is deleted. A deal holds no copy of the client's name. */
  clientId: string | null;
  kind: ListingKind;
  stage: DealStage;
  isCommissionReceived: boolean;
  notes: string;
  /** The items of every stage, including a skipped loan stage. */
  checklist: ChecklistItem[];
  dates: Partial<Record<DealDateKind, Day>>;
  cancelReason: string;
  createdAt: number;
  /** Written by the server when the deal is done. */
  completedAt?: number;
}

export function isOpenStage(stage: DealStage): stage is OpenDealStage {
  return stage !== 'done' && stage !== 'cancelled';
}

export function isDealOpen(deal: Pick<Deal, 'stage'>): boolean {
  return isOpenStage(deal.stage);
}
