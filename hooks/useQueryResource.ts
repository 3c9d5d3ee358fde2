import { useIsOnline } from './useConnection';
import type { Resource, ResourceStatus } from './useRecords';

/** Adapts a TanStack query to the kit's `Resource`, so that it gets the same loading, offline and error states. */
export function useQueryResource<Data>(query: {
  data: Data | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}): Resource<Data | undefined> {
  const isOnline = useIsOnline();

  function getStatus(): ResourceStatus {
    if (query.data !== undefined) return 'ready';
    if (!isOnline) return 'offline';
    return query.isError ? 'error' : 'loading';
  }

  return { data: query.data, status: getStatus(), refresh: () => query.refetch() };
}
