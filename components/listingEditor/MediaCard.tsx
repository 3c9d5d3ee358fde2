import { useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingVideo } from '@/domain/studio/video';
import { useAddImage } from '@/hooks/useUploads';
import { pickImages } from '@/lib/media/pickImages';
import { PHOTO_MAX_EDGE } from '@/lib/media/prepareImage';

import { ListingTourField } from '../studio/ListingTourField';
import { ListingVideoField } from '../studio/ListingVideoField';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ImageViewer } from '../ui/ImageViewer';
import { ActionSheet } from '../ui/OptionSheet';
import { SectionHeader } from '../ui/SectionHeader';
import type { SectionProps } from './fields';
import { AddPhotoTile, FailedUploadsNotice, PhotoTile } from './PhotoTiles';

const FLOOR_PLAN_TILE_WIDTH = 76;

function FloorPlanField({ form }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const addImage = useAddImage();
  const { value: url, onChange } = useController({ control: form.control, name: 'floorPlanUrl' }).field;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const label = t('property.fields.floorPlanUrl');
  const uris = url ? [url] : [];

  async function pickFloorPlan(): Promise<void> {
    const [asset] = await pickImages(1);
    if (asset) onChange((await addImage(asset.uri, PHOTO_MAX_EDGE)).uri);
  }

  return (
    <Field label={label}>
      <View style={{ width: FLOOR_PLAN_TILE_WIDTH }}>
        {url ? (
          <PhotoTile photo={{ url, thumbnailUrl: url }} label={label} onPress={() => setIsMenuOpen(true)} />
        ) : (
          <AddPhotoTile icon="layoutGrid" label={t('listingEditor.addFloorPlan')} onPress={pickFloorPlan} />
        )}
      </View>
      <FailedUploadsNotice uris={uris} />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={label}
        actions={[
          { icon: 'maximize', label: t('listingEditor.photos.view'), onPress: () => setIsViewerOpen(true) },
          { icon: 'image', label: t('listingEditor.replace'), onPress: pickFloorPlan },
          { icon: 'trash2', label: t('common.remove'), isDestructive: true, onPress: () => onChange(null) },
        ]}
      />
      <ImageViewer uris={uris} openIndex={isViewerOpen ? 0 : null} onClose={() => setIsViewerOpen(false)} />
    </Field>
  );
}

interface MediaCardProps extends SectionProps {
  listingId: string;
  ensureListingExists: () => Promise<void>;
}

export function MediaCard({ form, listingId, ensureListingExists }: MediaCardProps): ReactNode {
  const { t } = useTranslation();
  const [videoUrl, videoCoverUrl, videoDurationSec] = useWatch({
    control: form.control,
    name: ['videoUrl', 'videoCoverUrl', 'videoDurationSec'],
  });

  function changeVideo(video: ListingVideo): void {
    form.setValue('videoUrl', video.videoUrl);
    form.setValue('videoCoverUrl', video.videoCoverUrl);
    form.setValue('videoDurationSec', video.videoDurationSec);
  }

  return (
    <Card>
      <SectionHeader title={t('listingEditor.sections.media')} note={t('listingEditor.optional')} />
      <ListingVideoField video={{ videoUrl, videoCoverUrl, videoDurationSec }} onChange={changeVideo} />
      <ListingTourField listingId={listingId} ensureListingExists={ensureListingExists} />
      <FloorPlanField form={form} />
    </Card>
  );
}
