import { useQuery } from '@tanstack/react-query';

import type { MirroredCollection, RecordTypes } from '@/domain/collections';
import type { OwnedRecord } from '@/domain/record';
import { fetchDocument } from '@/lib/api/mutations';
import { useServices } from '@/lib/services/context';

import { useAccount } from './useAccount';
import { useRecord, type Resource } from './useRecords';

/**
 * Finds one of the agent's own records that the server may have written a moment ago. A callable's result or a push can
 * arrive before the mirror's update, so the server is asked before the record counts as missing.
 */
export function useFreshRecord<Collection extends MirroredCollection>(
  collection: Collection,
  recordId: string,
): Resource<RecordTypes[Collection] | undefined> {
  const { firebase } = useServices();
  const { agentId, mirrors } = useAccount();
  const resource = useRecord(collection, recordId);
  const isMissing = resource.status === 'ready' && !resource.data;
  const { isPending } = useQuery({
    queryKey: ['freshRecord', collection, recordId],
    enabled: isMissing,
    gcTime: 0,
    async queryFn() {
      const record = await fetchDocument<OwnedRecord>(firebase, `${collection}/${recordId}`);
      if (record?.agentId === agentId) await mirrors.getMirror(collection).putRecord(record);
      return null;
    },
  });

  if (isMissing && isPending) return { ...resource, status: 'loading' };
  return resource.data?.agentId === agentId ? resource : { ...resource, data: undefined };
}
