import { buildChecklist } from '@/domain/deals/checklist';
import type { Deal } from '@/domain/deals/deal';

import { buildRecordFields, NOW_MS } from './builders';

const TERMS_BY_KIND = {
  sale: { price: 9_000_000, deposit: 200_000, commission: 180_000, commissionPercent: 2, hasLoan: true },
  rent: { price: 9_800, deposit: 2_000, commission: 4_900, commissionPercent: 50, hasLoan: false },
};

/** A sale with a loan at the deposit stage, without dates. `kind: 'rent'` gives a rental's terms and checklist. */
export function buildDeal(overrides: Partial<Deal> = {}): Deal {
  const kind = overrides.kind ?? 'sale';
  return {
    ...buildRecordFields(),
    ...TERMS_BY_KIND[kind],
    listingId: 'listing-1',
    clientId: 'client-1',
    kind,
    stage: 'deposit',
    isCommissionReceived: false,
    notes: '',
    checklist: buildChecklist(kind),
    dates: {},
    cancelReason: '',
    createdAt: NOW_MS,
    ...overrides,
  };
}
