import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PreferenceRows } from '@/components/account/PreferenceRows';
import { SignOutRow } from '@/components/account/SignOutRow';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useProfile } from '@/hooks/useProfile';

export default function AppSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { phone } = useProfile();

  return (
    <Screen title={t('account.settings.title')}>
      <ScrollBody>
        <PreferenceRows />
        <RowGroup>
          <ListRow
            icon="bell"
            title={t('account.notifications.title')}
            onPress={() => router.push('/settings/notifications')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow icon="fileText" title={t('legal.terms.title')} onPress={() => router.push('/legal/terms')} />
          <ListRow icon="shieldCheck" title={t('legal.privacy.title')} onPress={() => router.push('/legal/privacy')} />
          <ListRow icon="info" title={t('account.settings.version')} value={Constants.expoConfig?.version} />
        </RowGroup>
        <RowGroup>
          <ListRow icon="smartphone" title={t('auth.phone')} value={phone} />
          <SignOutRow />
          <ListRow
            icon="userX"
            title={t('account.deletion.title')}
            titleColor="error"
            onPress={() => router.push('/settings/delete-account')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
