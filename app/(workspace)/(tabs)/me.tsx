import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountMenu } from '@/components/account/AccountMenu';
import { ContactSwitch } from '@/components/account/ContactSwitch';
import { ProfileSummary } from '@/components/account/ProfileSummary';
import { Screen, ScrollBody } from '@/components/ui/Screen';

export default function MeScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.me')} isTab>
      <ScrollBody>
        <ProfileSummary />
        <ContactSwitch />
        <AccountMenu />
      </ScrollBody>
    </Screen>
  );
}
