import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui/Screen';

export default function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.clients')} isTab>
      {null}
    </Screen>
  );
}
