import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenAlerts, type OpenAlert } from '@/hooks/useAlerts';

import { RowGroup } from '../ui/Card';
import { Column } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { useAlertContent } from './useAlertContent';

const MAX_ROW_COUNT = 3;

function AlertRow({ alert }: { alert: OpenAlert }): ReactNode {
  const { icon, tone, title, summary, href } = useAlertContent(alert);
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title}
      subtitle={summary}
      onPress={() => router.push(href)}
    />
  );
}

/** The most urgent alerts under their own heading. It renders nothing without alerts. */
export function AlertsCard(): ReactNode {
  const { t } = useTranslation();
  const alerts = useOpenAlerts().data;
  if (alerts.length === 0) return null;

  return (
    <Column gap="md">
      <SectionHeader
        title={t('statistics.alerts.title')}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/statistics/alerts') }}
      />
      <RowGroup>
        {alerts.slice(0, MAX_ROW_COUNT).map((alert) => (
          <AlertRow key={alert.id} alert={alert} />
        ))}
      </RowGroup>
    </Column>
  );
}
