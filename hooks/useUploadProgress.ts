import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { listWrittenStrings } from '@/domain/sync/mutation';
import type { UploadStatus } from '@/lib/media/uploadQueue';

import { useAccount } from './useAccount';

interface UploadProgress {
  status: UploadStatus;
  percent: number;
  retryUploads: () => Promise<unknown>;
}

/** Combines the uploads of `uris`, weighted by size. URLs that are already stored count as uploaded. */
export function useUploadProgress(uris: string[]): UploadProgress {
  const account = useAccount();
  const state = useStore(
    account.uploads.store,
    useShallow(({ uploadsByUri }) => {
      const uploads = uris.flatMap((uri) => uploadsByUri.get(uri) ?? []);
      const totalBytes = uploads.reduce((sum, { file }) => sum + file.sizeBytes, 0);
      const sentBytes = uploads.reduce((sum, { file, progress }) => sum + file.sizeBytes * progress, 0);
      const percent = totalBytes > 0 ? Math.floor((100 * sentBytes) / totalBytes) : 0;
      return { status: account.uploads.getCombinedStatus(uris), percent };
    }),
  );

  function retryUploads(): Promise<unknown> {
    account.uploads.retryUploads(uris);
    const failedMutations = account.queue.store
      .getState()
      .mutations.filter(
        (mutation) => mutation.failure && listWrittenStrings(mutation).some((uri) => uris.includes(uri)),
      );
    return Promise.all(failedMutations.map((mutation) => account.retryMutation(mutation)));
  }

  return { ...state, retryUploads };
}
