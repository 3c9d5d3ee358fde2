import { useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Sortable from 'react-native-sortables';

import { spacing } from '@/constants/tokens';
import { MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from '@/domain/listings/listing';
import { insertPhoto, listPhotos, type ListingPhoto } from '@/domain/listings/listingMedia';
import { updatePhotos, type PhotoImport } from '@/hooks/useListingPhotos';
import { playSelectionHaptic } from '@/lib/haptics';
import { translateFieldError } from '@/lib/i18n/errorMessages';
import { pickImages } from '@/lib/media/pickImages';

import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import type { SectionProps } from './fields';
import { PhotoCamera } from './PhotoCamera';
import { PhotoMenu } from './PhotoMenu';
import { AddPhotoTile, FailedUploadsNotice, PhotoTile } from './PhotoTiles';

const SOURCES = ['camera', 'gallery'] as const;
const COLUMN_COUNT = 4;

type Tile = ListingPhoto | (typeof SOURCES)[number];

function getTileKey(tile: Tile): string {
  return typeof tile === 'string' ? tile : tile.url;
}

export function PhotosCard({ form, photoImport }: SectionProps & { photoImport: PhotoImport }): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'photoUrls' });
  const thumbnailUrls = useWatch({ control, name: 'thumbnailUrls' });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [menu, setMenu] = useState({ index: 0, isOpen: false });
  // Lifting the finger after a drag can also count as a press, which must not open the photo's menu.
  const isDraggingRef = useRef(false);
  const photos = listPhotos({ photoUrls: field.value, thumbnailUrls });
  const { pendingCount, addPhotos } = photoImport;
  const freeCount = MAX_PHOTO_COUNT - photos.length - pendingCount;
  const counts = { photoCount: photos.length, maxCount: MAX_PHOTO_COUNT };
  const countNote = t(photos.length > 1 ? 'listingEditor.photos.countWithHint' : 'listingEditor.photos.count', counts);

  async function pickPhotos(): Promise<void> {
    const assets = await pickImages(freeCount);
    // The camera closes only now, because iOS cannot present the picker while a modal is being dismissed.
    setIsCameraOpen(false);
    await addPhotos(assets.map(({ uri }) => uri));
  }

  function startDrag(): void {
    isDraggingRef.current = true;
    playSelectionHaptic();
  }

  function finishDrag(): void {
    isDraggingRef.current = false;
  }

  function dropPhoto({ key, toIndex }: { key: string; toIndex: number }): void {
    const photo = photos.find(({ url }) => url === key);
    if (photo) updatePhotos(form, (currentPhotos) => insertPhoto(currentPhotos, photo, toIndex));
  }

  function renderTile({ item, index }: { item: Tile; index: number }): ReactNode {
    return (
      <Sortable.Handle mode={typeof item === 'string' ? 'fixed-order' : 'draggable'}>
        {item === 'camera' && (
          <AddPhotoTile icon="camera" label={t('listingEditor.photos.camera')} onPress={() => setIsCameraOpen(true)} />
        )}
        {item === 'gallery' && (
          <AddPhotoTile icon="image" label={t('listingEditor.photos.gallery')} onPress={pickPhotos} />
        )}
        {typeof item !== 'string' && (
          <PhotoTile
            photo={item}
            label={t('listingEditor.photos.photo', { position: index + 1 })}
            isCover={index === 0}
            onPress={() => setMenu({ index, isOpen: !isDraggingRef.current })}
          />
        )}
      </Sortable.Handle>
    );
  }

  return (
    <Card hasError={fieldState.invalid}>
      <SectionHeader
        title={t('property.fields.photoUrls')}
        note={pendingCount > 0 ? t('listingEditor.photos.preparing', { pendingCount }) : countNote}
      />
      <Sortable.Grid<Tile>
        customHandle
        columns={COLUMN_COUNT}
        rowGap={spacing.sm}
        columnGap={spacing.sm}
        data={freeCount > 0 ? [...photos, ...SOURCES] : photos}
        keyExtractor={getTileKey}
        renderItem={renderTile}
        onDragStart={startDrag}
        onDragEnd={dropPhoto}
        onActiveItemDropped={finishDrag}
      />
      {photos.length < MIN_PHOTO_COUNT && !fieldState.invalid && (
        <Text variant="caption" color="tertiary">
          {t('listingEditor.photos.minimumHint', { minCount: MIN_PHOTO_COUNT })}
        </Text>
      )}
      <FailedUploadsNotice uris={[...field.value, ...thumbnailUrls]} />
      <FieldError message={translateFieldError(t, fieldState.error)} />
      <PhotoMenu form={form} photos={photos} {...menu} onClose={() => setMenu({ ...menu, isOpen: false })} />
      {isCameraOpen && (
        <PhotoCamera
          photos={photos}
          onCapture={(uri) => addPhotos([uri])}
          onOpenGallery={pickPhotos}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </Card>
  );
}
