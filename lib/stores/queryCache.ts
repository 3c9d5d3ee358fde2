import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';

import { MINUTE_MS } from '@/domain/time';

import type { AccountStorage } from '../sync/accountStorage';

/** Give a query this `meta` to keep its last result readable offline and after a restart. */
export const PERSISTED_QUERY = { isPersisted: true };

/** Requests run whatever the network state, so that they fail with `unreachable` instead of waiting unseen. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: MINUTE_MS,
        gcTime: Infinity,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function buildPersistOptions(storage: AccountStorage): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.isPersisted === true && state.data !== undefined,
    },
    persister: createAsyncStoragePersister({
      key: 'queries',
      storage: {
        getItem: (key) => storage.readValue<string>(key),
        setItem: (key, value) => storage.writeValues({ [key]: value }),
        removeItem: (key) => storage.removeValue(key),
      },
    }),
  };
}
