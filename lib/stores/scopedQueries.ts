import type { QueryClient, QueryMeta } from '@tanstack/react-query';

import type { StoreMembers } from '../sync/storeMembers';
import { PERSISTED_QUERY } from './queryCache';

/** The agent's own data is stored on the device. A colleague's stays in memory, marked for `watchQueryAccess`. */
export function buildScopedQueryMeta(ownAgentId: string, agentIds: string[]): QueryMeta {
  const colleagueIds = agentIds.filter((agentId) => agentId !== ownAgentId);
  return colleagueIds.length > 0 ? { colleagueIds } : PERSISTED_QUERY;
}

/** Removes each query with data of an agent who is no longer in `storeMembers`. Returns the function that stops it. */
export function watchQueryAccess(queryClient: QueryClient, storeMembers: StoreMembers): () => void {
  return storeMembers.store.subscribe(({ members }) => {
    const memberIds = new Set(members.map(({ id }) => id));
    queryClient.removeQueries({
      predicate: ({ meta }) => Array.isArray(meta?.colleagueIds) && meta.colleagueIds.some((id) => !memberIds.has(id)),
    });
  });
}
