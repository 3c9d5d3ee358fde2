import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { insertPhoto, type ListingPhoto } from '@/domain/listings/listingMedia';
import { updatePhotos } from '@/hooks/useListingPhotos';

import { ImageViewer } from '../ui/ImageViewer';
import { ActionSheet } from '../ui/OptionSheet';
import { showToast } from '../ui/Toast';
import type { SectionProps } from './fields';

interface PhotoMenuProps extends SectionProps {
  photos: ListingPhoto[];
  index: number;
  isOpen: boolean;
  onClose: () => void;
}

/** The actions of one photo. Its move actions are the alternative to dragging. */
export function PhotoMenu({ form, photos, index, ...sheet }: PhotoMenuProps): ReactNode {
  const { t } = useTranslation();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const photo = photos[index];

  async function movePhoto(targetIndex: number): Promise<void> {
    if (photo) updatePhotos(form, (currentPhotos) => insertPhoto(currentPhotos, photo, targetIndex));
  }

  function removePhoto(): void {
    updatePhotos(form, (currentPhotos) => currentPhotos.filter(({ url }) => url !== photo?.url));
    showToast(t('listingEditor.photos.removed'), { label: t('common.undo'), onPress: () => movePhoto(index) });
  }

  return (
    <>
      <ActionSheet
        {...sheet}
        title={t('listingEditor.photos.photo', { position: index + 1 })}
        actions={[
          { icon: 'maximize', label: t('listingEditor.photos.view'), onPress: () => setViewedIndex(index) },
          index > 0 && { icon: 'star', label: t('listingEditor.photos.makeCover'), onPress: () => movePhoto(0) },
          index > 0 && {
            icon: 'arrowLeft',
            label: t('listingEditor.photos.moveEarlier'),
            onPress: () => movePhoto(index - 1),
          },
          index < photos.length - 1 && {
            icon: 'arrowRight',
            label: t('listingEditor.photos.moveLater'),
            onPress: () => movePhoto(index + 1),
          },
          { icon: 'trash2', label: t('common.remove'), isDestructive: true, onPress: removePhoto },
        ]}
      />
      <ImageViewer uris={photos.map(({ url }) => url)} openIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
    </>
  );
}
