import type { ReactNode } from 'react';

import type { CollectionName } from '@/domain/collections';
import type { OwnedRecord } from '@/domain/record';
import { useDraftStatus } from '@/hooks/useDrafts';

import { ColleagueBadge } from '../store/Ownership';
import { DraftBadge } from '../sync/DraftBadge';
import { Column } from '../ui/Layout';

interface RecordBadgesProps {
  collection: CollectionName;
  record: OwnedRecord;
  /** The record's own state. The draft badge replaces it while an edit has not reached the server. */
  children: ReactNode;
}

export function RecordBadges({ collection, record, children }: RecordBadgesProps): ReactNode {
  const draftStatus = useDraftStatus(collection, record.id);
  return (
    <Column gap="xs" align="flex-end">
      {draftStatus ? <DraftBadge collection={collection} recordId={record.id} /> : children}
      <ColleagueBadge record={record} />
    </Column>
  );
}
