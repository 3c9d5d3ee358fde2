import { listWrittenStrings } from '@/domain/sync/mutation';

import { useAccount } from './useAccount';

/** Returns a function that retries the failed uploads of `uris`, and the mutations that failed with them. */
export function useRetryUploads(): (uris: string[]) => Promise<unknown> {
  const account = useAccount();
  return (uris) => {
    account.uploads.retryUploads(uris);
    const { mutations } = account.queue.store.getState();
    const failedMutations = mutations.filter(
      (mutation) => mutation.failure && listWrittenStrings(mutation).some((uri) => uris.includes(uri)),
    );
    return Promise.all(failedMutations.map((mutation) => account.retryMutation(mutation)));
  };
}
