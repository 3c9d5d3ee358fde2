import { createUploadUrlContract, removeMediaContract } from '@/domain/media/contracts';

import { callFunction } from '../api/callables';
import type { Firebase } from '../api/firebase';
import { addUploadRetries, type MediaFile, type MediaStore } from './mediaStore';

/** Sends the bytes of `file` in a PUT request and returns the HTTP status. */
export type PutFile = (uploadUrl: string, file: MediaFile, onProgress?: (progress: number) => void) => Promise<number>;

/** Uploads straight to the bucket, through a URL that the server signed for this file's type and size. */
export function createBucketMediaStore(firebase: Firebase, putFile: PutFile, retryDelaysMs?: number[]): MediaStore {
  const store: MediaStore = {
    async upload(file, onProgress) {
      const { contentType, sizeBytes } = file;
      const { uploadUrl, url } = await callFunction(firebase, createUploadUrlContract, { contentType, sizeBytes });
      const status = await putFile(uploadUrl, file, onProgress);
      if (status < 200 || status >= 300) throw new Error(`PUT ${url} returned status ${status}`);
      return url;
    },
    async remove(url) {
      await callFunction(firebase, removeMediaContract, { url });
    },
  };
  return addUploadRetries(store, retryDelaysMs);
}
