import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName } from '@/domain/collections';
import { listWrittenStrings, type PendingMutation, type DraftStatus } from '@/domain/sync/mutation';
import { mustWaitFor } from '@/domain/sync/ordering';

import { useAccount } from './useAccount';
import type { Resource } from './useRecords';

export interface Draft {
  id: string;
  mutation: PendingMutation;
  /** True when it waits for a failed draft. */
  isBlocked: boolean;
}

export function usePendingMutations(): PendingMutation[] {
  return useStore(useAccount().queue.store, ({ mutations }) => mutations);
}

/** Returns null when the server has every edit of the record. */
export function useDraftStatus(collection: CollectionName, recordId: string): DraftStatus {
  return useStore(useAccount().queue.store, ({ mutations }) => {
    const drafts = mutations.filter((mutation) => mutation.collection === collection && mutation.recordId === recordId);
    if (drafts.length === 0) return null;
    return drafts.some(({ failure }) => failure) ? 'failed' : 'queued';
  });
}

interface DraftCounts {
  queuedCount: number;
  /** Includes the drafts that could not be read. */
  failedCount: number;
}

export function useDraftCounts(): DraftCounts {
  return useStore(
    useAccount().queue.store,
    useShallow(({ mutations, corruptKeys }) => {
      const queuedCount = mutations.filter(({ failure }) => !failure).length;
      return { queuedCount, failedCount: mutations.length - queuedCount + corruptKeys.length };
    }),
  );
}

export function useCorruptDraftCount(): number {
  return useStore(useAccount().queue.store, ({ corruptKeys }) => corruptKeys.length);
}

function isBlockedBy(mutation: PendingMutation, failedMutation: PendingMutation): boolean {
  return (
    !mutation.failure &&
    failedMutation.sequenceNumber < mutation.sequenceNumber &&
    mustWaitFor(mutation, failedMutation)
  );
}

/** Returns the failed drafts, then the queued ones, each in the order in which they were made. */
export function useDrafts(): Resource<Draft[]> {
  const account = useAccount();
  const mutations = usePendingMutations();
  const failedMutations = mutations.filter(({ failure }) => failure);
  const data = [...failedMutations, ...mutations.filter(({ failure }) => !failure)].map((mutation) => ({
    id: mutation.mutationId,
    mutation,
    isBlocked: failedMutations.some((failedMutation) => isBlockedBy(mutation, failedMutation)),
  }));
  return { data, status: 'ready', refresh: () => account.replayMutations() };
}

export function useIsUploading(mutation: PendingMutation): boolean {
  const { uploads } = useAccount();
  return useStore(uploads.store, () => uploads.getCombinedStatus(listWrittenStrings(mutation)) === 'uploading');
}
