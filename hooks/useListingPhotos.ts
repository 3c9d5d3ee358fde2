import { useState } from 'react';

import { AppError } from '@/domain/errors';
import { MAX_PHOTO_COUNT } from '@/domain/listings/listing';
import { listPhotos, type ListingPhoto } from '@/domain/listings/listingMedia';
import { PHOTO_MAX_EDGE, THUMBNAIL_MAX_EDGE } from '@/lib/media/prepareImage';

import type { ListingForm } from './useListingEditor';
import { useAddImage } from './useUploads';

export interface PhotoImport {
  /** The number of images that are still being resized. */
  pendingCount: number;
  /** Adds every image that it can, and then throws the first failure. */
  addPhotos: (sourceUris: string[]) => Promise<void>;
}

/** Throws `tooManyPhotos` instead of exceeding the limit. */
export function updatePhotos(form: ListingForm, getPhotos: (photos: ListingPhoto[]) => ListingPhoto[]): void {
  const photos = getPhotos(listPhotos(form.getValues()));
  if (photos.length > MAX_PHOTO_COUNT) {
    throw new AppError('tooManyPhotos', `photos.length (${photos.length}) must be at most ${MAX_PHOTO_COUNT}`);
  }
  const thumbnailUrls = photos.map(({ thumbnailUrl }) => thumbnailUrl);
  const photoUrls = photos.map(({ url }) => url);
  form.setValue('thumbnailUrls', thumbnailUrls);
  form.setValue('photoUrls', photoUrls, { shouldValidate: true });
}

export function usePhotoImport(form: ListingForm): PhotoImport {
  const addImage = useAddImage();
  const [pendingCount, setPendingCount] = useState(0);

  async function addPhoto(sourceUri: string): Promise<void> {
    const photo = await addImage(sourceUri, PHOTO_MAX_EDGE);
    const thumbnail = await addImage(photo.uri, THUMBNAIL_MAX_EDGE);
    updatePhotos(form, (photos) => [...photos, { url: photo.uri, thumbnailUrl: thumbnail.uri }]);
  }

  async function addPhotos(sourceUris: string[]): Promise<void> {
    const errors: unknown[] = [];
    setPendingCount((count) => count + sourceUris.length);
    // One at a time keeps the order of selection, and only one decoded image in memory.
    for (const sourceUri of sourceUris) {
      await addPhoto(sourceUri).catch((error: unknown) => errors.push(error));
      setPendingCount((count) => count - 1);
    }
    if (errors.length > 0) throw errors[0];
  }

  return { pendingCount, addPhotos };
}
