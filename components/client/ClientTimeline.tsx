import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { listTimelineEntries } from '@/domain/clients/timeline';
import { getOwnerScope } from '@/hooks/useClients';
import { useNow } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';

import { ViewingRow } from '../agenda/ViewingRow';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ResourceFallback } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { ListSkeleton } from '../ui/Skeleton';
import { FollowUpRow } from './FollowUpRow';

const PAGE_SIZE = 20;

export function ClientTimeline({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const followUps = useRecords('followUps', getOwnerScope(client));
  const viewings = useRecords('viewings', getOwnerScope(client));
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const entries = listTimelineEntries(client.id, followUps.data, viewings.data);
  const isReady = followUps.status === 'ready';

  return (
    <>
      <SectionHeader title={t('clients.followUps.title')} />
      {entries.length > 0 && (
        <RowGroup>
          {entries
            .slice(0, rowCount)
            .map((entry) =>
              'viewing' in entry ? (
                <ViewingRow key={entry.id} viewing={entry.viewing} nowMs={nowMs} />
              ) : (
                <FollowUpRow key={entry.id} followUp={entry.followUp} nowMs={nowMs} />
              ),
            )}
        </RowGroup>
      )}
      {!isReady && <ResourceFallback resource={followUps} skeleton={<ListSkeleton rowCount={1} />} />}
      {isReady && entries.length === 0 && (
        <Notice tone="neutral" icon="history" message={t('clients.followUps.empty')} />
      )}
      {entries.length > rowCount && (
        <Button
          variant="secondary"
          label={t('clients.followUps.showOlder')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
