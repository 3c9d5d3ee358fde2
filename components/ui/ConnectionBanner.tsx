import { router, useRoute } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '@/hooks/useConnection';
import { useDraftCounts } from '@/hooks/useDrafts';
import { AccountContext } from '@/lib/stores/session';

import { Notice } from './Notice';

function AccountBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const { queuedCount, failedCount } = useDraftCounts();
  const isSyncScreen = useRoute().name === 'sync';
  const reviewAction = { label: t('sync.review'), onPress: () => router.push('/sync') };

  if (status === 'online') {
    if (failedCount === 0 || isSyncScreen) return null;
    const message = t('sync.failedBanner', { count: failedCount });
    return <Notice isBanner tone="error" icon="cloudAlert" message={message} action={reviewAction} />;
  }
  return (
    <Notice
      isBanner
      tone="warning"
      icon={status === 'offline' ? 'wifiOff' : 'cloudOff'}
      message={
        queuedCount > 0
          ? t(`common.connection.${status}WithDrafts`, { count: queuedCount })
          : t(`common.connection.${status}`)
      }
      action={queuedCount + failedCount > 0 && !isSyncScreen ? reviewAction : undefined}
    />
  );
}

/** Reports a missing connection or a failed draft, and leads to the Sync screen. */
export function ConnectionBanner(): ReactNode {
  return use(AccountContext) ? <AccountBanner /> : null;
}
