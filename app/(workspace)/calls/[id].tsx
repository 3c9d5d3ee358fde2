import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallView } from '@/components/call/CallView';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useFreshRecord } from '@/hooks/useFreshRecord';

export default function CallScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: call, ...resource } = useFreshRecord('calls', id);

  return call ? <CallView call={call} /> : <ResourceFallbackScreen title={t('calls.title')} resource={resource} />;
}
