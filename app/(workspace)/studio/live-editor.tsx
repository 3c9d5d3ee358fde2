import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LiveSessionForm } from '@/components/live/LiveSessionForm';
import { LiveSummary } from '@/components/live/LiveSummary';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function LiveEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const session = useRecord('liveSessions', id);
  const canEdit = useIsOwner(session.data) && session.data?.status === 'scheduled';

  if (!id) return <LiveSessionForm />;
  if (!session.data) return <ResourceFallbackScreen title={t('live.editStream')} resource={session} />;
  return canEdit ? <LiveSessionForm session={session.data} /> : <LiveSummary session={session.data} />;
}
