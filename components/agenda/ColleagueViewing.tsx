import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Viewing } from '@/domain/agenda/viewing';
import { useListingNames } from '@/hooks/useListingsByIds';
import { useNow } from '@/hooks/useNow';
import { useRecord } from '@/hooks/useRecords';
import { formatDayAndTime } from '@/lib/format/dates';
import { useLanguage } from '@/lib/i18n';

import { ClientSummaryRow } from '../client/ClientSummaryRow';
import { ReadOnlyNotice } from '../store/Ownership';
import { Card, RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Screen, ScrollBody } from '../ui/Screen';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

export function ColleagueViewing({ viewing }: { viewing: Viewing }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const nowMs = useNow();
  const client = useRecord('clients', viewing.clientId).data;
  const listingNames = useListingNames(viewing, viewing.listingIds);

  return (
    <Screen title={t('agenda.viewing.title')}>
      <ScrollBody>
        <ReadOnlyNotice record={viewing} />
        <RowGroup>
          {client && <ClientSummaryRow client={client} />}
          <ListRow
            icon="clock"
            title={formatDayAndTime(viewing.startAt, nowMs, language)}
            value={t(`agenda.viewing.statuses.${viewing.status}`)}
          />
          <ListRow icon="building2" title={t('agenda.viewing.listings')} subtitle={listingNames} />
        </RowGroup>
        {viewing.feedback !== '' && (
          <Card>
            <SectionHeader title={t('agenda.viewing.feedback')} />
            <Text selectable>{viewing.feedback}</Text>
          </Card>
        )}
      </ScrollBody>
    </Screen>
  );
}
