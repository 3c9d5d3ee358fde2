import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DailyStats } from '@/domain/statistics/counters';
import { QUERIES } from '@/domain/statistics/queries';
import { addDays, getDayStartMs, HOUR_MS } from '@/domain/time';
import { fetchDocuments, watchDocuments } from '@/lib/api/queries';
import { useServices } from '@/lib/services/context';
import { OWN_SCOPE, type Scope } from '@/lib/sync/storeMembers';

import { useToday } from './useNow';
import { useQueryResource } from './useQueryResource';
import type { Resource } from './useRecords';
import { useScopeAgentIds } from './useScope';
import { useScopedQueryMeta } from './useScopedQueries';

const definition = QUERIES.dailyStatsSince;

/** Returns the documents of the last `dayCount` days; a day without events has none. Today's document is live. */
export function useDailyStats(dayCount: number, scope: Scope = OWN_SCOPE): Resource<DailyStats[]> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const agentIds = useScopeAgentIds(scope);
  const meta = useScopedQueryMeta(agentIds);
  const today = useToday();
  const firstDay = addDays(today, 1 - dayCount);

  const resource = useQueryResource(
    useQuery<DailyStats[]>({
      queryKey: ['dailyStats', agentIds, dayCount],
      meta,
      staleTime: (query) => (query.state.dataUpdatedAt < getDayStartMs(today) ? 0 : HOUR_MS),
      async queryFn() {
        const requests = agentIds.map((agentId) =>
          fetchDocuments<DailyStats>(firebase, { definition, values: [agentId, firstDay] }),
        );
        return (await Promise.all(requests)).flat();
      },
    }),
  );
  const isReady = resource.status === 'ready';

  useEffect(() => {
    if (!isReady) return;
    const queryKey = ['dailyStats', agentIds, dayCount];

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
  }, [firebase, queryClient, agentIds, dayCount, today, isReady]);

  return { ...resource, data: resource.data?.filter(({ day }) => day >= firstDay) ?? [] };
}
