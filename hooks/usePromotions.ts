import { useQuery } from '@tanstack/react-query';

import type { Listing } from '@/domain/listings/listing';
import { getBidThresholdContract, type BidThreshold } from '@/domain/promotions/contracts';
import { rollOverPromotion } from '@/domain/promotions/lifecycle';
import type { Promotion } from '@/domain/promotions/promotion';
import { callFunction } from '@/lib/api/callables';
import { useServices } from '@/lib/services/context';
import { OWN_SCOPE, type Scope } from '@/lib/sync/storeMembers';

import { useIsOnline } from './useConnection';
import { useToday } from './useNow';
import { useQueryResource } from './useQueryResource';
import { useRecord, useRecords, type Resource } from './useRecords';

/** Returns the promotions as of today, newest first. */
export function usePromotions(scope: Scope = OWN_SCOPE): Resource<Promotion[]> {
  const resource = useRecords('promotions', scope);
  const today = useToday();
  const promotions = resource.data
    .map((promotion) => rollOverPromotion(promotion, today))
    .sort((left, right) => right.createdAt - left.createdAt);
  return { ...resource, data: promotions };
}

/** Returns the listing's promotion that has not ended. */
export function useOpenPromotion(listingId: string | undefined): Resource<Promotion | undefined> {
  const agentId = useRecord('listings', listingId).data?.agentId;
  const resource = useRecords('promotions', agentId ? { kind: 'agent', agentId } : OWN_SCOPE);
  const today = useToday();
  const promotion = resource.data
    .filter((candidate) => candidate.listingId === listingId)
    .map((candidate) => rollOverPromotion(candidate, today))
    .find(({ status }) => status !== 'ended');
  return { ...resource, data: promotion };
}

export function useBidThreshold({ id: listingId, district, kind }: Listing): Resource<BidThreshold | undefined> {
  const { firebase } = useServices();
  const isOnline = useIsOnline();
  return useQueryResource(
    useQuery({
      queryKey: ['bidThreshold', listingId, district, kind],
      queryFn: () => callFunction(firebase, getBidThresholdContract, { listingId }),
      enabled: isOnline,
      // The threshold prefills the bid, so it is fetched once per visit and never changes while the form is open.
      staleTime: Infinity,
      gcTime: 0,
    }),
  );
}
