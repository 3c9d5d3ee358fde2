import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertDetailCard } from '@/components/statistics/AlertDetailCard';
import { AlertSettingsSheet } from '@/components/statistics/AlertSettingsSheet';
import { IconButton } from '@/components/ui/Button';
import { ResourceList } from '@/components/ui/ResourceList';
import { Screen } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';
import { useOpenAlerts, type OpenAlert } from '@/hooks/useAlerts';

function renderAlert({ item }: { item: OpenAlert }): ReactElement {
  return <AlertDetailCard alert={item} />;
}

export default function MonitoringAlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const alerts = useOpenAlerts();
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);
  const settingsAction = { label: t('statistics.alerts.settings'), onPress: () => setIsSettingsOpen(true) };

  return (
    <Screen
      title={t('statistics.alerts.title')}
      actions={<IconButton icon="slidersHorizontal" variant="plain" {...settingsAction} />}
    >
      <ResourceList
        resource={alerts}
        renderItem={renderAlert}
        emptyState={
          <StateMessage
            icon="shieldCheck"
            tone="success"
            title={t('statistics.alerts.emptyTitle')}
            message={t('statistics.alerts.emptyMessage')}
            action={settingsAction}
          />
        }
      />
      <AlertSettingsSheet isOpen={isSettingsOpen} onClose={() => setIsSettingsOpen(false)} />
    </Screen>
  );
}
