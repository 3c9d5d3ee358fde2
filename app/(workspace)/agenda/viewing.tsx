import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ColleagueViewing } from '@/components/agenda/ColleagueViewing';
import { ViewingForm } from '@/components/agenda/ViewingForm';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecord } from '@/hooks/useRecords';
import { useIsOwner } from '@/hooks/useScope';

export default function ViewingScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, clientId, listingId } = useLocalSearchParams<{ id?: string; clientId?: string; listingId?: string }>();
  const viewing = useRecord('viewings', id);
  const isOwner = useIsOwner(viewing.data);

  if (id && !viewing.data) return <ResourceFallbackScreen title={t('agenda.viewing.title')} resource={viewing} />;
  if (viewing.data && !isOwner) return <ColleagueViewing viewing={viewing.data} />;
  return <ViewingForm key={id} viewing={viewing.data} clientId={clientId} listingId={listingId} />;
}
