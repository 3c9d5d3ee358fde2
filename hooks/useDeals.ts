import { randomUUID } from 'expo-crypto';

import type { Client } from '@/domain/clients/client';
import { getCommissionChanges, getItemToggleChanges } from '@/domain/deals/checklist';
import { completeDealContract } from '@/domain/deals/contracts';
import type { ChecklistItem, Deal, DealTerms } from '@/domain/deals/deal';
import { listCompetingDeals } from '@/domain/deals/pipeline';
import { getDatesAfterStage, getNextStage } from '@/domain/deals/stages';
import { buildNewDeal } from '@/domain/deals/terms';
import type { Listing } from '@/domain/listings/listing';
import { getShanghaiDay } from '@/domain/time';

import { useAccount } from './useAccount';
import { useRecords } from './useRecords';
import { useIsOwner, useScope } from './useScope';

interface DealWriter {
  updateDeal: (changes: Partial<Deal>) => Promise<void>;
  toggleItem: (item: ChecklistItem) => Promise<void>;
  setCommissionReceived: (isReceived: boolean) => Promise<void>;
  /** Moves to the next stage. From the last one it queues the server's completion. */
  advanceDeal: () => Promise<void>;
}

export function useCompetingDeals(deal: Deal): Deal[] {
  const scope = useScope();
  const deals = useRecords('deals', useIsOwner(deal) ? undefined : scope);
  return listCompetingDeals(deals.data, deal);
}

/** Returns a function that creates a deal, moves its client to `negotiating`, and resolves to the deal's id. */
export function useStartDeal(): (listing: Listing, client: Client, terms: DealTerms) => Promise<string> {
  const { writer } = useAccount();
  return async (listing, client, terms) => {
    const dealId = randomUUID();
    await writer.createRecord('deals', dealId, buildNewDeal(listing, client.id, terms, Date.now()));
    await writer.updateRecord('clients', client, { stage: 'negotiating', lostReason: '' });
    return dealId;
  };
}

export function useDealWriter(deal: Deal): DealWriter {
  const { writer } = useAccount();

  function updateDeal(changes: Partial<Deal>): Promise<void> {
    return writer.updateRecord('deals', deal, changes);
  }

  return {
    updateDeal,
    toggleItem: (item) => updateDeal(getItemToggleChanges(deal, item, Date.now())),
    setCommissionReceived: (isReceived) => updateDeal(getCommissionChanges(deal, isReceived, Date.now())),
    advanceDeal: async () => {
      const nowMs = Date.now();
      const stage = getNextStage(deal);
      const dates = getDatesAfterStage(deal, getShanghaiDay(nowMs));
      if (stage !== 'done') return updateDeal({ stage, dates });
      await updateDeal({ dates });
      await writer.queueCall(
        completeDealContract,
        { dealId: deal.id },
        { collection: 'deals', recordId: deal.id, operation: 'update', changes: { stage, completedAt: nowMs } },
      );
    },
  };
}
