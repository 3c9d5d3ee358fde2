import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/store/Ownership';
import { MediaScreen, MediaTitle } from '@/components/studio/MediaScreen';
import { PanoramaView } from '@/components/tour/PanoramaView';
import { RoomStrip } from '@/components/tour/RoomStrip';
import { IconButton } from '@/components/ui/Button';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { useRecord } from '@/hooks/useRecords';
import { useCanEditMedia } from '@/hooks/useVideos';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';

export default function TourViewerScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const resource = useRecord('vrTours', useLocalSearchParams<{ tourId?: string }>().tourId);
  const tour = resource.data;
  const listing = useRecord('listings', tour?.listingId).data;
  const canEdit = useCanEditMedia(listing);
  const [roomId, setRoomId] = useState<string>();
  const room = tour?.rooms.find(({ id }) => id === roomId) ?? tour?.rooms[0];
  if (!tour || !room) return <ResourceFallbackScreen title={t('studio.tour.title')} resource={resource} />;

  const topBar = (
    <>
      <MediaTitle title={listing ? formatListingName(listing, language) : t('studio.tour.title')} />
      {canEdit && (
        <IconButton
          icon="pencil"
          variant="scrim"
          label={t('studio.tour.edit')}
          // Replacing this screen frees its panorama before the editor loads one.
          onPress={() => router.replace({ pathname: '/studio/tour-editor', params: { listingId: tour.listingId } })}
        />
      )}
    </>
  );
  const bottomBar = (
    <>
      <ReadOnlyNotice record={tour} />
      <RoomStrip rooms={tour.rooms} selectedRoomId={room.id} onSelect={setRoomId} />
    </>
  );

  return (
    <MediaScreen topBar={topBar} bottomBar={bottomBar}>
      <PanoramaView tour={tour} room={room} onHotspotPress={setRoomId} />
    </MediaScreen>
  );
}
