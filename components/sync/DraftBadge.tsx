import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/domain/collections';
import { useDraftStatus } from '@/hooks/useDrafts';

import { Badge } from '../ui/Badge';

/** Marks a record with edits that have not reached the server. */
export function DraftBadge({ collection, recordId }: { collection: CollectionName; recordId: string }): ReactNode {
  const { t } = useTranslation();
  const status = useDraftStatus(collection, recordId);
  if (status === 'failed') return <Badge label={t('common.draftFailed')} tone="error" icon="cloudAlert" />;
  return status && <Badge label={t('common.draftSaved')} tone="warning" icon="cloudUpload" />;
}
