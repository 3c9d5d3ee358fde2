import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReadOnlyNotice } from '@/components/store/Ownership';
import { UploadStatus } from '@/components/studio/UploadStatus';
import { VideoPlayback } from '@/components/studio/VideoPlayback';
import { VideoSourceSheet } from '@/components/studio/VideoSourceSheet';
import { IconButton } from '@/components/ui/Button';
import { ResourceFallbackScreen } from '@/components/ui/ResourceView';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { useConfirm } from '@/components/ui/SheetProvider';
import type { Listing } from '@/domain/listings/listing';
import { MAX_QUALITY_POINTS } from '@/domain/listings/quality';
import { EMPTY_VIDEO, listVideoFileUrls } from '@/domain/studio/video';
import { useRecord } from '@/hooks/useRecords';
import { useCanEditMedia, useSaveVideo } from '@/hooks/useVideos';
import { formatListingName } from '@/lib/format/listing';
import { useLanguage } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';

function VideoMenu({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const saveVideo = useSaveVideo();
  const confirmAction = useConfirm();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('studio.video.deleteTitle'),
      message: t('studio.video.deleteMessage', { points: MAX_QUALITY_POINTS.video }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveVideo(listing, EMPTY_VIDEO);
    goBack();
  }

  return (
    <>
      <IconButton icon="ellipsis" variant="plain" label={t('studio.video.options')} onPress={() => setIsOpen(true)} />
      <VideoSourceSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        onSave={(video) => saveVideo(listing, video)}
        onDelete={confirmDeletion}
      />
    </>
  );
}

export default function VideoPlayerScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isFocused = useIsFocused();
  const resource = useRecord('listings', useLocalSearchParams<{ listingId?: string }>().listingId);
  const listing = resource.data;
  const canEdit = useCanEditMedia(listing);
  if (!listing?.videoUrl) return <ResourceFallbackScreen title={t('studio.video.title')} resource={resource} />;

  return (
    <Screen title={formatListingName(listing, language)} actions={canEdit && <VideoMenu listing={listing} />}>
      <ScrollBody>
        <ReadOnlyNotice record={listing} />
        <UploadStatus uris={listVideoFileUrls(listing)} />
        {isFocused && <VideoPlayback key={listing.videoUrl} uri={listing.videoUrl} />}
      </ScrollBody>
    </Screen>
  );
}
