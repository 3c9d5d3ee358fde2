import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePendingMutations } from '@/hooks/useDrafts';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useProfile } from '@/hooks/useProfile';
import { useRecord } from '@/hooks/useRecords';
import { useStoreMembers } from '@/hooks/useScope';
import { formatFen } from '@/lib/format/money';

import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function AccountMenu(): ReactNode {
  const { t } = useTranslation();
  const { id: agentId, storeName } = useProfile();
  const wallet = useRecord('wallets', agentId).data;
  const memberCount = useStoreMembers().length;
  const draftCount = usePendingMutations().length;
  const permission = useNotificationPermission().status;
  const storeValue =
    memberCount > 0 ? t('account.menu.members', { count: memberCount }) : (storeName ?? t('account.menu.noStore'));
  const syncValue = draftCount > 0 ? t('account.menu.drafts', { count: draftCount }) : t('account.menu.upToDate');
  const notificationValue = permission && t(permission === 'granted' ? 'account.menu.on' : 'account.menu.off');

  return (
    <>
      <RowGroup>
        <ListRow icon="idCard" title={t('account.card.title')} onPress={() => router.push('/profile/card')} />
        <ListRow
          icon="wallet"
          title={t('account.menu.wallet')}
          value={wallet && formatFen(wallet.balanceFen)}
          onPress={() => router.push('/wallet')}
        />
        <ListRow
          icon="store"
          title={t('account.menu.store')}
          value={storeValue}
          onPress={() => router.push('/store')}
        />
        <ListRow icon="fileSpreadsheet" title={t('spreadsheets.title')} onPress={() => router.push('/spreadsheets')} />
      </RowGroup>
      <RowGroup>
        <ListRow
          icon="refreshCw"
          title={t('account.menu.sync')}
          value={syncValue}
          onPress={() => router.push('/sync')}
        />
        <ListRow
          icon="bell"
          title={t('account.notifications.title')}
          value={notificationValue}
          onPress={() => router.push('/settings/notifications')}
        />
        <ListRow icon="settings" title={t('account.settings.title')} onPress={() => router.push('/settings')} />
      </RowGroup>
    </>
  );
}
