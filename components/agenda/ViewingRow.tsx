import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getViewingEndMs, type Viewing } from '@/domain/agenda/viewing';
import { useListingNames } from '@/hooks/useListingsByIds';
import { formatDayAndTime } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/text';
import { useLanguage } from '@/lib/i18n';

import { DraftBadge } from '../sync/DraftBadge';
import { Badge } from '../ui/Badge';
import { Column } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';

interface ViewingRowProps {
  viewing: Viewing;
  nowMs: number;
}

function ViewingStatusBadge({ viewing, nowMs }: ViewingRowProps): ReactNode {
  const { t } = useTranslation();
  const isScheduled = viewing.status === 'scheduled';
  if (isScheduled && getViewingEndMs(viewing) <= nowMs)
    return <Badge tone="warning" label={t('agenda.needsFeedback')} />;
  return <Badge tone={isScheduled ? 'success' : 'neutral'} label={t(`agenda.viewing.statuses.${viewing.status}`)} />;
}

/** A viewing in its client's timeline. */
export function ViewingRow({ viewing, nowMs }: ViewingRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const listingNames = useListingNames(viewing, viewing.listingIds);

  return (
    <ListRow
      leading={<IconTile icon="footprints" tone={viewing.status === 'cancelled' ? 'neutral' : 'success'} />}
      title={joinFacts([t('agenda.viewing.title'), formatDayAndTime(viewing.startAt, nowMs, language)])}
      subtitle={joinFacts([listingNames, viewing.feedback])}
      trailing={
        <Column gap="xs" align="flex-end">
          <ViewingStatusBadge viewing={viewing} nowMs={nowMs} />
          <DraftBadge collection="viewings" recordId={viewing.id} />
        </Column>
      }
      onPress={() => router.push(`/agenda/viewing?id=${viewing.id}`)}
    />
  );
}
