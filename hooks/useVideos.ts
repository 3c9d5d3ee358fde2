import { isListingClosed, type Listing } from '@/domain/listings/listing';
import { MEDIA_TYPES } from '@/domain/media/contracts';
import { assertVideoSize, MAX_VIDEO_BYTES, type ListingVideo } from '@/domain/studio/video';
import { PHOTO_MAX_EDGE } from '@/lib/media/prepareImage';
import { useServices } from '@/lib/services/context';
import type { VideoClip } from '@/lib/studio/videoClip';

import { useAccount } from './useAccount';
import { useRecords, type Resource } from './useRecords';
import { useIsOwner, useScope } from './useScope';
import { useAddImage } from './useUploads';

export function useListingsWithVideo(): Resource<Listing[]> {
  const listings = useRecords('listings', useScope());
  const data = listings.data
    .filter(({ videoUrl, status }) => videoUrl && status !== 'removed')
    .sort((left, right) => right.updatedAt - left.updatedAt);
  return { ...listings, data };
}

export function useCanEditMedia(listing: Listing | undefined): boolean {
  return useIsOwner(listing) && listing !== undefined && !isListingClosed(listing);
}

export function useSaveVideo(): (listing: Listing, video: ListingVideo) => Promise<void> {
  const { writer } = useAccount();
  return (listing, video) => writer.updateRecord('listings', listing, video);
}

/** Returns a function that starts the uploads of a clip and its cover. Write its result into the listing. */
export function useAddVideo(): (clip: VideoClip, coverUri: string | undefined) => Promise<ListingVideo> {
  const { deviceFiles } = useServices();
  const { uploads } = useAccount();
  const addImage = useAddImage();

  return async ({ uri, contentType, durationSec }, coverUri) => {
    const cover = coverUri ? await addImage(coverUri, PHOTO_MAX_EDGE) : null;
    const file = await deviceFiles.keepFile(uri, MEDIA_TYPES[contentType].extension);
    // Some Android galleries report no size, so this is the first certain one.
    if (file.sizeBytes > MAX_VIDEO_BYTES) await deviceFiles.removeFile(file.uri);
    assertVideoSize(file.sizeBytes);
    await uploads.addFile({ ...file, contentType });
    return { videoUrl: file.uri, videoCoverUrl: cover?.uri ?? null, videoDurationSec: durationSec };
  };
}
