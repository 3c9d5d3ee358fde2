import type { MediaType } from '@/domain/media/contracts';

export interface MediaFile {
  uri: string;
  contentType: MediaType;
  sizeBytes: number;
}

export interface MediaStore {
  /** Returns the URL of the stored file. `onProgress` receives a fraction from 0 to 1. */
  upload(file: MediaFile, onProgress?: (progress: number) => void): Promise<string>;
  remove(url: string): Promise<void>;
}

const RETRY_DELAYS_MS = [500, 2000, 5000];

/** Makes `upload` retry once after each of `retryDelaysMs`, and then throw the last error. */
export function addUploadRetries(store: MediaStore, retryDelaysMs = RETRY_DELAYS_MS): MediaStore {
  return {
    remove: (url) => store.remove(url),
    async upload(file, onProgress) {
      for (const delayMs of retryDelaysMs) {
        try {
          return await store.upload(file, onProgress);
        } catch {
          await new Promise((resolve) => setTimeout(resolve, delayMs));
        }
      }
      return store.upload(file, onProgress);
    },
  };
}
