import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getStoreTotalsContract,
  issueInvitationContract,
  type IssuedInvitation,
  type TotalsPeriod,
} from '@/domain/stores/contracts';
import type { Totals } from '@/domain/stores/totals';
import { callFunction } from '@/lib/api/callables';
import { useServices } from '@/lib/services/context';

import { useProfile } from './useProfile';
import { useQueryResource } from './useQueryResource';
import type { Resource } from './useRecords';
import { useScopeAgentIds, useStoreMembers } from './useScope';
import { useScopedQueryMeta } from './useScopedQueries';

const INVITATION_KEY = ['storeInvitation'];

/** Returns totals by agent id: every member's for a manager, and the agent's own for anyone else. */
export function useStoreTotals(period: TotalsPeriod): Resource<Record<string, Totals> | undefined> {
  const { firebase } = useServices();
  const agentIds = useScopeAgentIds({ kind: 'store' });
  const meta = useScopedQueryMeta(agentIds);
  const { role } = useProfile();
  const hasMembers = useStoreMembers().length > 0;
  return useQueryResource(
    useQuery({
      queryKey: ['storeTotals', role, agentIds, period],
      meta,
      // No listener reports a change of the totals, so every return to the foreground requests them.
      staleTime: 0,
      // Until a manager's members arrive, their own totals would pass for the store's.
      enabled: role !== 'manager' || hasMembers,
      async queryFn() {
        const { totalsByAgentId } = await callFunction(firebase, getStoreTotalsContract, { period });
        // The server can know of members before the phone does, and `meta` covers only `agentIds`.
        return Object.fromEntries(Object.entries(totalsByAgentId).filter(([agentId]) => agentIds.includes(agentId)));
      },
    }),
  );
}

/** Returns the store's code. The phone keeps it only while it is on screen. */
export function useInvitation(): Resource<IssuedInvitation | undefined> {
  const { firebase } = useServices();
  return useQueryResource(
    useQuery({
      queryKey: INVITATION_KEY,
      gcTime: 0,
      queryFn: () => callFunction(firebase, issueInvitationContract, {}),
    }),
  );
}

export function useReplaceInvitation(): (revokedCode: string) => Promise<void> {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  return async (revokedCode) => {
    queryClient.setQueryData(INVITATION_KEY, await callFunction(firebase, issueInvitationContract, { revokedCode }));
  };
}
