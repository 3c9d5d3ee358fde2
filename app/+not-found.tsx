import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Page } from '@/components/ui/Screen';
import { StateMessage } from '@/components/ui/StateMessage';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page>
      <StateMessage
        icon="compass"
        title={t('common.pageMissing')}
        message={t('common.pageMissingMessage')}
        action={{ label: t('common.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Page>
  );
}
