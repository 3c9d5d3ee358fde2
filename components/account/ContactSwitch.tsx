import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile, useSaveProfile } from '@/hooks/useProfile';

import { RowGroup } from '../ui/Card';
import { SwitchRow } from '../ui/ListRow';

export function ContactSwitch(): ReactNode {
  const { t } = useTranslation();
  const { contactVisible } = useProfile();
  const saveProfile = useSaveProfile();
  return (
    <RowGroup>
      <SwitchRow
        title={t('account.contact.title')}
        subtitle={t(contactVisible ? 'account.contact.on' : 'account.contact.off')}
        value={contactVisible}
        onChange={(value) => saveProfile({ contactVisible: value })}
      />
    </RowGroup>
  );
}
