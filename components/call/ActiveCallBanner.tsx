import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isCallActive } from '@/domain/calls/call';
import { useCallHistory } from '@/hooks/useCalls';

import { Notice } from '../ui/Notice';

/** Leads back to the call that is in progress, if there is one. */
export function ActiveCallBanner(): ReactNode {
  const { t } = useTranslation();
  const [call] = useCallHistory().data;
  if (!call || !isCallActive(call)) return null;

  return (
    <Notice
      isBanner
      tone="success"
      icon="phone"
      message={t('calls.inProgress', { name: call.contactName || t('calls.propertyOwner') })}
      action={{ label: t('calls.returnToCall'), onPress: () => router.push(`/calls/${call.id}`) }}
    />
  );
}
