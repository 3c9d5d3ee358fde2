import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { prioritizeAgendaItems } from '@/domain/agenda/agenda';
import { useAgendaItems } from '@/hooks/useAgenda';
import { useNewLeads } from '@/hooks/useLeads';
import { useNow } from '@/hooks/useNow';

import { NewLeadRow } from '../lead/NewLeadRow';
import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { ResourceFallback } from '../ui/ResourceView';
import { SectionHeader } from '../ui/SectionHeader';
import { ListSkeleton } from '../ui/Skeleton';
import { AgendaRow } from './AgendaRow';

const MAX_LEAD_COUNT = 2;
const MAX_ROW_COUNT = 4;

/** Home's section of the newest leads and the next agenda items. */
export function UpNext(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const newLeads = useNewLeads();
  const agenda = useAgendaItems();
  const leads = newLeads.data.slice(0, MAX_LEAD_COUNT);
  const items = prioritizeAgendaItems(agenda.data, nowMs).slice(0, MAX_ROW_COUNT - leads.length);
  const isEmpty = leads.length === 0 && items.length === 0;
  const pendingResource = [newLeads, agenda].find(({ status }) => status !== 'ready');

  return (
    <Column gap="md">
      <SectionHeader
        title={t('agenda.upNext')}
        action={{ label: t('agenda.title'), onPress: () => router.push('/agenda') }}
      />
      {isEmpty && pendingResource ? (
        <ResourceFallback resource={pendingResource} skeleton={<ListSkeleton rowCount={2} />} />
      ) : (
        <RowGroup>
          {leads.map((lead) => (
            <NewLeadRow key={lead.id} lead={lead} nowMs={nowMs} />
          ))}
          {items.map((item) => (
            <AgendaRow key={item.id} item={item} nowMs={nowMs} />
          ))}
          {isEmpty && (
            <ListRow
              leading={<IconTile icon="calendarCheck" tone="success" />}
              title={t('agenda.empty')}
              subtitle={t('agenda.emptyMessage')}
            />
          )}
        </RowGroup>
      )}
    </Column>
  );
}
