import { useRef, useState, type ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTO_COUNT, MIN_PHOTO_COUNT } from '@/domain/listings/listing';
import { insertPhoto, listPhotos } from '@/domain/listings/listingMedia';
import { updatePhotos, type PhotoImport } from '@/hooks/useListingPhotos';
import { playSelectionHaptic } from '@/lib/haptics';
import { translateFieldError } from '@/lib/i18n/errorMessages';
import { pickImages } from '@/lib/media/pickImages';

import { Card } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { SectionHeader } from '../ui/SectionHeader';
import { SortableGrid } from '../ui/SortableGrid';
import { Text } from '../ui/Text';
import type { SectionProps } from './fields';
import { PhotoCamera } from './PhotoCamera';
import { PhotoMenu } from './PhotoMenu';
import { AddPhotoTile, FailedUploadsNotice, PhotoTile } from './PhotoTiles';

const COLUMN_COUNT = 4;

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

  function dropPhoto(key: string, toIndex: number): void {
    const photo = photos.find(({ url }) => url === key);
    if (photo) updatePhotos(form, (currentPhotos) => insertPhoto(currentPhotos, photo, toIndex));
  }

  const photoCells = photos.map((photo, index) => ({
    key: photo.url,
    content: (
      <PhotoTile
        photo={photo}
        label={t('listingEditor.photos.photo', { position: index + 1 })}
        isCover={index === 0}
        onPress={() => setMenu({ index, isOpen: !isDraggingRef.current })}
      />
    ),
  }));
  const sourceCells = [
    {
      key: 'camera',
      content: (
        <AddPhotoTile icon="camera" label={t('listingEditor.photos.camera')} onPress={() => setIsCameraOpen(true)} />
      ),
    },
    {
      key: 'gallery',
      content: <AddPhotoTile icon="image" label={t('listingEditor.photos.gallery')} onPress={pickPhotos} />,
    },
  ];

  return (
    <Card hasError={fieldState.invalid}>
      <SectionHeader
        title={t('property.fields.photoUrls')}
        note={pendingCount > 0 ? t('listingEditor.photos.preparing', { pendingCount }) : countNote}
      />
      <SortableGrid
        columnCount={COLUMN_COUNT}
        cells={freeCount > 0 ? [...photoCells, ...sourceCells] : photoCells}
        sortableCount={photos.length}
        onDragStart={startDrag}
        onDrop={dropPhoto}
        onDragEnd={finishDrag}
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
