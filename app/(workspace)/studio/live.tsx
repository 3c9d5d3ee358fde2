import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveRoom } from '@/components/live/LiveRoom';
import { LiveSummary } from '@/components/live/LiveSummary';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function LiveScreen(): ReactNode {
  const { t } = useTranslation();
  const resource = useRecord('liveSessions', useLocalSearchParams<{ id?: string }>().id);
  const session = resource.data;
  const isOwner = useIsOwner(session);

  if (!session) return <ResourceFallbackScreen title={t('live.title')} resource={resource} />;
  if (!isOwner || session.status === 'ended') return <LiveSummary session={session} />;
  return <LiveRoom key={session.id} session={session} />;
}
