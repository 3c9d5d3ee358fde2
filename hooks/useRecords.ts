import { useStore } from 'zustand';

import type { MirroredCollection, RecordTypes } from '@/domain/collections';
import type { RecordView, RecordViewState } from '@/lib/sync/recordView';
import { OWN_SCOPE, type Scope } from '@/lib/sync/storeMembers';

import { useAccount } from './useAccount';
import { useIsOnline } from './useConnection';
import { useScope, useScopeAgentIds } from './useScope';

/** `offline`: the phone does not hold the data and cannot fetch it. Only `ready` allows an empty state or a zero. */
export type ResourceStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface Resource<Data> {
  data: Data;
  status: ResourceStatus;
  refresh: () => void | Promise<unknown>;
}

function getStatus(state: RecordViewState<unknown>, isKnown: boolean, isOnline: boolean): ResourceStatus {
  if (!state.isLoaded) return 'loading';
  if (isKnown) return 'ready';
  if (state.hasFailed) return 'error';
  return isOnline ? 'loading' : 'offline';
}

/** Returns the records of `scope` with pending edits applied, in no particular order. */
export function useRecords<Collection extends MirroredCollection>(
  collection: Collection,
  scope: Scope = OWN_SCOPE,
): Resource<RecordTypes[Collection][]> {
  const view = useAccount().mirrors.getView(collection, useScopeAgentIds(scope));
  const isOnline = useIsOnline();
  const data = useStore(view.store, ({ records }) => records);
  const status = useStore(view.store, (state) =>
    getStatus(state, state.isConfirmed || state.records.length > 0, isOnline),
  );
  return { data, status, refresh: view.restartListeners };
}

function useLookupView<Collection extends MirroredCollection>(
  collection: Collection,
): RecordView<RecordTypes[Collection]> {
  const { mirrors, agentId } = useAccount();
  const agentIds = useScopeAgentIds(useScope());
  return mirrors.getView(collection, agentIds.includes(agentId) ? agentIds : [agentId, ...agentIds]);
}

/** Finds one record among the agent's own and those of the store filter. Only a change to it causes a render. */
export function useRecord<Collection extends MirroredCollection>(
  collection: Collection,
  recordId: string | null | undefined,
): Resource<RecordTypes[Collection] | undefined> {
  const view = useLookupView(collection);
  const isOnline = useIsOnline();
  const data = useStore(view.store, ({ recordsById }) => recordsById.get(recordId ?? ''));
  // A record that is missing from a stale mirror may be new, so only a live listener proves that it does not exist.
  const status = useStore(view.store, (state) =>
    getStatus(state, !recordId || data !== undefined || state.isLive, isOnline),
  );
  return { data, status, refresh: view.restartListeners };
}
