import { useQueryClient, type QueryMeta } from '@tanstack/react-query';
import { useEffect } from 'react';

import { buildScopedQueryMeta, watchQueryAccess } from '@/lib/stores/scopedQueries';

import { useAccount } from './useAccount';

/** Returns the `meta` of a query that holds data of `agentIds`. Put `agentIds` in its key too. */
export function useScopedQueryMeta(agentIds: string[]): QueryMeta {
  return buildScopedQueryMeta(useAccount().agentId, agentIds);
}

/** Removes a colleague's data from the query cache when the access to it ends. Mount it once per session. */
export function useScopedQueryEviction(): void {
  const { members } = useAccount();
  const queryClient = useQueryClient();
  useEffect(() => watchQueryAccess(queryClient, members), [queryClient, members]);
}
