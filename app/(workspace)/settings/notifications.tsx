import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/Card';
import { toggleValue } from '@/components/ui/Chip';
import { SwitchRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { NOTIFICATION_KINDS } from '@/domain/agents/agent';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useProfile, useSaveProfile } from '@/hooks/useProfile';

const ICONS = {
  leads: 'zap',
  chats: 'messageCircle',
  calls: 'phoneMissed',
  wallet: 'wallet',
  agenda: 'calendarClock',
  alerts: 'chartLine',
} as const;

export default function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { mutedNotifications } = useProfile();
  const saveProfile = useSaveProfile();
  const { status, enableNotifications } = useNotificationPermission();
  const enableLabel = t(status === 'denied' ? 'common.openSettings' : 'account.notifications.allow');

  return (
    <Screen title={t('account.notifications.title')}>
      <ScrollBody>
        {status === 'granted' && <Notice tone="success" icon="bell" message={t('account.notifications.granted')} />}
        {status && status !== 'granted' && (
          <Notice
            tone="warning"
            icon="bellOff"
            message={t('account.notifications.notGranted')}
            action={{ label: enableLabel, onPress: enableNotifications }}
          />
        )}
        <RowGroup>
          {NOTIFICATION_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              icon={ICONS[kind]}
              title={t(`account.notifications.kinds.${kind}.title`)}
              subtitle={t(`account.notifications.kinds.${kind}.message`)}
              value={!mutedNotifications.includes(kind)}
              onChange={() => saveProfile({ mutedNotifications: toggleValue(mutedNotifications, kind) })}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
