import type { Listing, ListingKind } from '../listings/listing';
import type { RecordContent } from '../record';
import { buildChecklist } from './checklist';
import type { Deal, DealTerms } from './deal';

/** A sale's rate applies to its price, and a rental's to one month's rent. */
export const DEFAULT_COMMISSION_PERCENT: Record<ListingKind, number> = { sale: 2, rent: 50 };

/** 民法典 586: the part of a payment above this share of the price does not count as a deposit (定金). */
export const LEGAL_DEPOSIT_PERCENT = 20;

export function computeCommission(price: number, commissionPercent: number): number {
  return Math.round((price * commissionPercent) / 100);
}

export function getLegalDepositLimit(salePrice: number): number {
  return Math.floor((salePrice * LEGAL_DEPOSIT_PERCENT) / 100);
}

export function buildNewDeal(
  listing: Pick<Listing, 'id' | 'kind'>,
  clientId: string,
  terms: DealTerms,
  nowMs: number,
): RecordContent<Deal> {
  return {
    ...terms,
    listingId: listing.id,
    clientId,
    kind: listing.kind,
    stage: 'deposit',
    isCommissionReceived: false,
    notes: '',
    checklist: buildChecklist(listing.kind),
    dates: {},
    cancelReason: '',
    createdAt: nowMs,
  };
}

/** A deal that becomes a cash sale during its loan stage moves on to transfer. */
export function getTermsChanges(deal: Deal, terms: DealTerms): Partial<Deal> {
  return deal.stage === 'loan' && !terms.hasLoan ? { ...terms, stage: 'transfer' } : terms;
}
