import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useConnectionStatus } from '@/hooks/useConnection';
import { usePendingMutations } from '@/hooks/useDrafts';
import { AccountContext } from '@/lib/stores/session';

import { Notice } from './Notice';

function AccountBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useConnectionStatus();
  const count = usePendingMutations().length;
  if (status === 'online') return null;

  const message = count > 0 ? t(`common.connection.${status}WithDrafts`, { count }) : t(`common.connection.${status}`);
  return <Notice isBanner tone="warning" icon={status === 'offline' ? 'wifiOff' : 'cloudOff'} message={message} />;
}

export function ConnectionBanner(): ReactNode {
  return use(AccountContext) ? <AccountBanner /> : null;
}
