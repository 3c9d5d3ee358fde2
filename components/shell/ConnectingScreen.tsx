import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecords } from '@/hooks/useRecords';

import { ResourceFallback } from '../ui/ResourceView';
import { Screen, ScrollBody } from '../ui/Screen';

/** Shown after a first sign-in on this phone, until the server has said whether a profile exists. */
export function ConnectingScreen(): ReactNode {
  const { t } = useTranslation();
  const profiles = useRecords('agents');
  return (
    <Screen title={t('common.appName')} isTab>
      <ScrollBody>
        <ResourceFallback resource={profiles} />
      </ScrollBody>
    </Screen>
  );
}
