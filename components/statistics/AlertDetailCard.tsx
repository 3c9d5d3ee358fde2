import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetAlertDismissed, type OpenAlert } from '@/hooks/useAlerts';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Layout';
import { IconTile } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { showToast } from '../ui/Toast';
import { useAlertContent } from './useAlertContent';

export function AlertDetailCard({ alert }: { alert: OpenAlert }): ReactNode {
  const { t } = useTranslation();
  const setAlertDismissed = useSetAlertDismissed();
  const { icon, tone, title, summary, advice, actionLabel, href } = useAlertContent(alert);

  async function dismissAlert(): Promise<void> {
    await setAlertDismissed(alert, true);
    const undoAction = { label: t('common.undo'), onPress: () => setAlertDismissed(alert, false) };
    showToast(t('statistics.alerts.dismissed'), undoAction);
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} />
        <Column gap="xxs" fill>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="secondary" color="tertiary">
            {summary}
          </Text>
        </Column>
      </Row>
      <Text variant="secondary" color="secondary">
        {advice}
      </Text>
      <Row gap="sm">
        <Button label={t('statistics.alerts.dismiss')} variant="secondary" size="small" onPress={dismissAlert} />
        <Button label={actionLabel} variant="tinted" size="small" fill onPress={() => router.push(href)} />
      </Row>
    </Card>
  );
}
