import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TourEditor } from '@/components/tour/TourEditor';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useCanEditMedia } from '@/hooks/useVideos';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';

export default function TourEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { listingId } = useLocalSearchParams<{ listingId?: string }>();
  const listing = useRecord('listings', listingId);
  // The whole list tells, also offline, whether the listing has no tour or its tour has not loaded yet.
  const tours = useRecords('vrTours');
  const canEdit = useCanEditMedia(listing.data);

  if (!listing.data || !canEdit) return <ResourceFallbackScreen title={t('studio.tour.title')} resource={listing} />;
  if (tours.status !== 'ready') return <ResourceFallbackScreen title={t('studio.tour.title')} resource={tours} />;
  return (
    <TourEditor
      title={formatListingName(listing.data, language)}
      listingId={listing.data.id}
      savedTour={tours.data.find((tour) => tour.listingId === listingId)}
    />
  );
}
