import type { ListingContent } from './listing';

type PhotoFields = Pick<ListingContent, 'photoUrls' | 'thumbnailUrls'>;
type MediaFields = PhotoFields & Pick<ListingContent, 'floorPlanUrl' | 'videoUrl' | 'videoCoverUrl'>;

export interface ListingPhoto {
  url: string;
  thumbnailUrl: string;
}

/** A photo without a small copy is its own thumbnail. */
export function listPhotos({ photoUrls, thumbnailUrls }: PhotoFields): ListingPhoto[] {
  return photoUrls.map((url, index) => ({ url, thumbnailUrl: thumbnailUrls[index] ?? url }));
}

/** Inserts `photo` at `index`, or moves it there when `photos` already holds it. */
export function insertPhoto(photos: ListingPhoto[], photo: ListingPhoto, index: number): ListingPhoto[] {
  const otherPhotos = photos.filter(({ url }) => url !== photo.url);
  return [...otherPhotos.slice(0, index), photo, ...otherPhotos.slice(index)];
}

export function listMediaUrls({
  photoUrls,
  thumbnailUrls,
  floorPlanUrl,
  videoUrl,
  videoCoverUrl,
}: MediaFields): string[] {
  const urls = new Set([...photoUrls, ...thumbnailUrls, floorPlanUrl, videoUrl, videoCoverUrl]);
  return [...urls].filter((url) => url !== null);
}
