import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DailyStats } from '@/domain/statistics/counters';
import { QUERIES } from '@/domain/statistics/queries';
import { addDays, getDayStartMs, getShanghaiDay, HOUR_MS, type Day } from '@/domain/time';
import { fetchDocuments, watchDocuments } from '@/lib/api/queries';
import { useServices } from '@/lib/services/context';
import { OWN_SCOPE, type Scope } from '@/lib/sync/storeMembers';

import { useIsOnline } from './useConnection';
import { useToday } from './useNow';
import { useQueryResource } from './useQueryResource';
import type { Resource } from './useRecords';
import { useScopeAgentIds } from './useScope';
import { useScopedQueryMeta } from './useScopedQueries';

const definition = QUERIES.dailyStatsSince;

/** A day count, or the calendar month, which keeps one persisted query although its day count changes daily. */
type Period = number | 'month';

interface DailyStatsResource extends Resource<DailyStats[]> {
  /** Today, or the day of the last fetch while the later days are unknown. */
  lastDay: Day;
}

function getFirstDay(period: Period, lastDay: Day): Day {
  return period === 'month' ? `${lastDay.slice(0, 7)}-01` : addDays(lastDay, 1 - period);
}

/** Returns the documents of `period` up to `lastDay`; a day without events has none. Today's is live. */
export function useDailyStats(period: Period, scope: Scope = OWN_SCOPE): DailyStatsResource {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const agentIds = useScopeAgentIds(scope);
  const meta = useScopedQueryMeta(agentIds);
  const today = useToday();
  const isOnline = useIsOnline();

  const query = useQuery<DailyStats[]>({
    queryKey: ['dailyStats', agentIds, period],
    meta,
    staleTime: ({ state }) => (state.dataUpdatedAt < getDayStartMs(today) ? 0 : HOUR_MS),
    async queryFn() {
      const requests = agentIds.map((agentId) =>
        fetchDocuments<DailyStats>(firebase, { definition, values: [agentId, getFirstDay(period, today)] }),
      );
      return (await Promise.all(requests)).flat();
    },
  });
  const resource = useQueryResource(query);
  const isReady = resource.status === 'ready';
  const isOutdated = isReady && query.dataUpdatedAt < getDayStartMs(today);
  const lastDay = isOutdated ? getShanghaiDay(query.dataUpdatedAt) : today;
  const firstDay = getFirstDay(period, lastDay);
  const { refetch } = query;

  // A query that becomes stale at midnight is not fetched again while its screen stays mounted.
  useEffect(() => {
    if (isOutdated && isOnline) void refetch({ cancelRefetch: false });
  }, [isOutdated, isOnline, refetch]);

  useEffect(() => {
    if (!isReady) return;
    const queryKey = ['dailyStats', agentIds, period];

    function mergeDocuments({ changedItems }: { changedItems: DailyStats[] }): void {
      const { data: documents = [], dataUpdatedAt } = queryClient.getQueryState<DailyStats[]>(queryKey) ?? {};
      const documentsById = new Map([...documents, ...changedItems].map((document) => [document.id, document]));
      // Keeping the time of the last fetch lets the earlier days still become stale.
      queryClient.setQueryData(queryKey, [...documentsById.values()], { updatedAt: dataUpdatedAt });
    }

    const subscriptions = agentIds.map((agentId) =>
      watchDocuments(firebase, { definition, values: [agentId, today] }, mergeDocuments, () =>
        queryClient.removeQueries({ queryKey }),
      ),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [firebase, queryClient, agentIds, period, today, isReady]);

  return { ...resource, lastDay, data: resource.data?.filter(({ day }) => day >= firstDay && day <= lastDay) ?? [] };
}

/** Returns the agent's documents of `period` up to today, or undefined while one of those days is unknown. */
export function useCurrentDailyStats(period: Period): DailyStats[] | undefined {
  const today = useToday();
  const { data, status, lastDay } = useDailyStats(period);
  return status === 'ready' && lastDay === today ? data : undefined;
}
