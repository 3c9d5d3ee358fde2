import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Agent } from '@/domain/agents/agent';
import type { Scope } from '@/lib/sync/storeMembers';

import { useAccount } from './useAccount';

/** Returns the selection of the store filter. It is always `own` for an agent who manages no store. */
export function useScope(): Scope {
  return useStore(useAccount().members.store, ({ scope }) => scope);
}

export function useSetScope(): (scope: Scope) => void {
  const { store } = useAccount().members;
  return (scope) => store.setState({ scope });
}

export function useStoreMembers(): Agent[] {
  return useStore(useAccount().members.store, ({ members }) => members);
}

/** Leaves out an agent to whom the access has ended, so that no screen reopens that agent's records. */
export function useScopeAgentIds(scope: Scope): string[] {
  const { members, agentId } = useAccount();
  return useStore(
    members.store,
    useShallow((state) => {
      const readableIds = state.members.length > 0 ? state.members.map(({ id }) => id) : [agentId];
      if (scope.kind === 'agent') return readableIds.filter((id) => id === scope.agentId);
      return scope.kind === 'store' ? readableIds : [agentId];
    }),
  );
}

export function useIsOwner(record: { agentId: string } | undefined): boolean {
  return useAccount().agentId === record?.agentId;
}

/** Returns the name of the colleague who owns `record`, or undefined when it is the agent's own. */
export function useColleagueName(record: { agentId: string }): string | undefined {
  const { members, agentId } = useAccount();
  return useStore(members.store, (state) =>
    record.agentId === agentId ? undefined : state.members.find(({ id }) => id === record.agentId)?.name,
  );
}
