import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestPushPermission } from '@/hooks/usePushNotifications';
import { usePushOffer } from '@/lib/stores/pushOffer';

import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { IconTile, ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const REASONS = [
  { name: 'leads', icon: 'zap', tone: 'accent' },
  { name: 'chats', icon: 'messageCircle', tone: 'info' },
  { name: 'wallet', icon: 'wallet', tone: 'brand' },
] as const;

function closeSheet(): void {
  usePushOffer.setState({ isOpen: false });
}

/** Gives the reasons for the notification permission before the system prompt. `useOfferPushPermission` opens it. */
export function PushPermissionSheet(): ReactNode {
  const { t } = useTranslation();
  const isOpen = usePushOffer((state) => state.isOpen);
  const requestPermission = useRequestPushPermission();

  useEffect(() => closeSheet, []);

  function acceptOffer(): Promise<void> {
    closeSheet();
    return requestPermission();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={t('push.title')}>
      <Column>
        {REASONS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`push.reasons.${name}.title`)}
            subtitle={t(`push.reasons.${name}.message`)}
          />
        ))}
      </Column>
      <Column gap="sm">
        <Button label={t('push.allow')} onPress={acceptOffer} />
        <Button label={t('push.notNow')} variant="secondary" onPress={closeSheet} />
      </Column>
    </Sheet>
  );
}
