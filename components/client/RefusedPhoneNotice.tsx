import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Client } from '@/domain/clients/client';
import { usePendingMutations } from '@/hooks/useDrafts';

import { Notice } from '../ui/Notice';

/** Leads to the existing client when a number that was typed offline turns out to be a duplicate. */
export function RefusedPhoneNotice({ client }: { client: Client }): ReactNode {
  const { t } = useTranslation();
  const mutation = usePendingMutations().find(
    ({ recordId, failure }) => recordId === client.id && failure?.code === 'duplicatePhone',
  );
  const existingClientId = mutation?.failure?.parameters?.clientId;
  if (!existingClientId) return null;

  return (
    <Notice
      tone="warning"
      icon="triangleAlert"
      message={t('errors.duplicatePhone')}
      action={{ label: t('clients.openClient'), onPress: () => router.push(`/clients/${existingClientId}`) }}
    />
  );
}
