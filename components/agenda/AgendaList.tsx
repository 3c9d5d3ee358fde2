import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { groupAgendaItems, type AgendaItem } from '@/domain/agenda/agenda';
import { getDayStartMs, type Day } from '@/domain/time';
import { useAgendaItems } from '@/hooks/useAgenda';
import { useNow } from '@/hooks/useNow';
import { useScope } from '@/hooks/useScope';
import { formatDate, formatRelativeDay } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';

import { RowGroup } from '../ui/Card';
import { ResourceList } from '../ui/ResourceList';
import { SectionHeader } from '../ui/SectionHeader';
import { StateMessage } from '../ui/StateMessage';
import { AgendaRow } from './AgendaRow';

type AgendaListRow = AgendaItem | { kind: 'header'; id: string; day: Day | null };

function DayHeader({ day, nowMs }: { day: Day | null; nowMs: number }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  if (!day) return <SectionHeader title={t('agenda.overdue')} />;

  const dayStartMs = getDayStartMs(day);
  return (
    <SectionHeader
      title={formatRelativeDay(dayStartMs, nowMs, language)}
      note={formatDate(dayStartMs, 'weekday', language)}
    />
  );
}

export function AgendaList(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNow();
  const agenda = useAgendaItems(useScope());
  const rows = groupAgendaItems(agenda.data, nowMs).flatMap(({ day, items }): AgendaListRow[] => [
    { kind: 'header', id: day ?? 'overdue', day },
    ...items,
  ]);

  return (
    <ResourceList
      resource={{ ...agenda, data: rows }}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) =>
        item.kind === 'header' ? (
          <DayHeader day={item.day} nowMs={nowMs} />
        ) : (
          <RowGroup>
            <AgendaRow item={item} nowMs={nowMs} hidesDay />
          </RowGroup>
        )
      }
      emptyState={
        <StateMessage
          icon="calendarCheck"
          title={t('agenda.empty')}
          message={t('agenda.emptyMessage')}
          action={{
            icon: 'calendarPlus',
            label: t('agenda.viewing.book'),
            onPress: () => router.push('/agenda/viewing'),
          }}
        />
      }
    />
  );
}
