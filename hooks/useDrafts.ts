import { useStore } from 'zustand';

import type { CollectionName } from '@/domain/collections';
import type { PendingMutation } from '@/domain/sync/mutation';

import { useAccount } from './useAccount';

export function usePendingMutations(): PendingMutation[] {
  return useStore(useAccount().queue.store, ({ mutations }) => mutations);
}

/** Returns null when the server has every edit of the record. */
export function useDraftStatus(collection: CollectionName, recordId: string): 'queued' | 'failed' | null {
  return useStore(useAccount().queue.store, ({ mutations }) => {
    const drafts = mutations.filter((mutation) => mutation.collection === collection && mutation.recordId === recordId);
    if (drafts.length === 0) return null;
    return drafts.some(({ failure }) => failure) ? 'failed' : 'queued';
  });
}
