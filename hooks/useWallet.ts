import { useInfiniteQuery, useQueryClient, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Promotion } from '@/domain/promotions/promotion';
import type { DailyStats } from '@/domain/statistics/counters';
import { buildChargeHistory, type ChargeHistoryRow } from '@/domain/wallet/chargeHistory';
import { QUERIES } from '@/domain/wallet/queries';
import type { ClickCharge, TopUp } from '@/domain/wallet/wallet';
import { fetchDocuments } from '@/lib/api/queries';
import { useServices } from '@/lib/services/context';
import { PERSISTED_QUERY } from '@/lib/stores/queryCache';

import { useAccount } from './useAccount';
import { useIsOnline } from './useConnection';
import { useCurrentDailyStats } from './useDailyStats';
import { usePromotions } from './usePromotions';
import { useQueryResource } from './useQueryResource';
import { useRecord, useRecords, type Resource } from './useRecords';

const CHARGE_PAGE_SIZE = 30;
const CHARGES_QUERY_KEY = ['clickCharges'];

interface ChargeHistory extends Resource<ChargeHistoryRow[]> {
  hasNextPage: boolean;
  isLoadingNextPage: boolean;
  loadNextPage: () => void;
}

/** Returns undefined while the balance is unknown. */
export function useBalanceFen(): number | undefined {
  return useRecord('wallets', useAccount().agentId).data?.balanceFen;
}

/** Returns the daily statistics from the first day of the month to today, or undefined while they are unknown. */
export function useMonthStats(): DailyStats[] | undefined {
  return useCurrentDailyStats('month');
}

export function useTopUps(): Resource<TopUp[]> {
  const resource = useRecords('topUps');
  return { ...resource, data: [...resource.data].sort((left, right) => right.createdAt - left.createdAt) };
}

/** Returns the promotions that a low balance paused, and those of them whose bid the balance now covers. */
export function useLowBalancePromotions(): { paused: Promotion[]; resumable: Promotion[] } {
  const balanceFen = useBalanceFen() ?? 0;
  const paused = usePromotions().data.filter(({ pauseReason }) => pauseReason === 'lowBalance');
  return { paused, resumable: paused.filter(({ bidPerClickFen }) => bidPerClickFen <= balanceFen) };
}

function getNextCursor(page: ClickCharge[]): unknown[] | undefined {
  const lastCharge = page[CHARGE_PAGE_SIZE - 1];
  return lastCharge && [lastCharge.at, lastCharge.id];
}

/** A refetch reads every cached page, and the cache outlasts the screen and the app's run. */
async function removeOlderPages(queryClient: QueryClient): Promise<void> {
  await queryClient.cancelQueries({ queryKey: CHARGES_QUERY_KEY });
  queryClient.setQueryData<InfiniteData<ClickCharge[]>>(
    CHARGES_QUERY_KEY,
    (history) => history && { pages: history.pages.slice(0, 1), pageParams: history.pageParams.slice(0, 1) },
  );
}

export function useChargeHistory(): ChargeHistory {
  const queryClient = useQueryClient();
  const { firebase } = useServices();
  const { agentId } = useAccount();
  const isOnline = useIsOnline();
  const balanceFen = useBalanceFen();
  const dailyStats = useMonthStats() ?? [];
  const { data, isError, refetch, hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: CHARGES_QUERY_KEY,
    meta: PERSISTED_QUERY,
    initialPageParam: null as unknown[] | null,
    getNextPageParam: getNextCursor,
    queryFn: ({ pageParam }) =>
      fetchDocuments<ClickCharge>(firebase, {
        definition: QUERIES.chargesOfAgent,
        values: [agentId],
        limit: CHARGE_PAGE_SIZE,
        startAfter: pageParam ?? undefined,
      }),
  });
  const resource = useQueryResource({ data, isError, refetch });
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const pageCount = data?.pages.length ?? 0;
  const isPageMissing = hasNextPage && isOnline && !isError && pageCount < requestedPageCount;

  // Every charge changes the mirrored balance, so the history stays current without a listener of its own.
  useEffect(() => {
    if (isOnline && balanceFen !== undefined) void refetch();
  }, [balanceFen, isOnline, refetch]);

  // A refetch cancels or ignores a request for the next page, which is therefore repeated afterwards.
  useEffect(() => {
    if (isPageMissing && !isFetching) void fetchNextPage();
  }, [isPageMissing, isFetching, fetchNextPage]);

  useEffect(() => () => void removeOlderPages(queryClient), [queryClient]);

  return {
    ...resource,
    data: buildChargeHistory(data?.pages.flat() ?? [], hasNextPage, dailyStats),
    hasNextPage,
    isLoadingNextPage: isFetchingNextPage || isPageMissing,
    loadNextPage() {
      if (!hasNextPage || !isOnline) return;
      setRequestedPageCount(pageCount + 1);
      void fetchNextPage({ cancelRefetch: false });
    },
  };
}
