import { useStore } from 'zustand';

import { prepareImage, type PreparedImage } from '@/lib/media/prepareImage';
import type { Upload } from '@/lib/media/uploadQueue';
import { useServices } from '@/lib/services/context';

import { useAccount } from './useAccount';

/** Follows several files as one, such as a photo and its thumbnail. Progress is weighted by size. */
export function useCombinedUpload(uris: string[]): Pick<Upload, 'status' | 'progress'> {
  const { uploads } = useAccount();
  const status = useStore(uploads.store, () => uploads.getCombinedStatus(uris));
  const progress = useStore(uploads.store, () => uploads.getCombinedProgress(uris));
  return { status, progress };
}

/** Returns a function that resizes an image and starts its upload. Write the result's `uri` into the record. */
export function useAddImage(): (sourceUri: string, maxEdge: number) => Promise<PreparedImage> {
  const { deviceFiles } = useServices();
  const { uploads } = useAccount();
  return async (sourceUri, maxEdge) => {
    const image = await prepareImage(deviceFiles, sourceUri, maxEdge);
    await uploads.addFile(image);
    return image;
  };
}
