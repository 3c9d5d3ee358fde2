import { MEDIA_TYPES } from '@/domain/media/contracts';
import type { Firebase } from '@/lib/api/firebase';
import { addUploadRetries, type MediaFile, type MediaStore } from '@/lib/media/mediaStore';

import { getSandboxMediaUrl, type BackendAddress } from '../settings';

/** How a phone, the preview or a test keeps and reads its files. */
export interface FakeMediaDevice {
  /** Keeps a copy of `file` and returns its device URL, which must end with `fileName`. */
  copyFile(file: MediaFile, fileName: string): Promise<string>;
  removeCopy(url: string): Promise<void>;
  readBytes(file: MediaFile): Promise<Uint8Array<ArrayBuffer>>;
  generateId(): string;
}

export interface FakeMediaStore extends MediaStore {
  /** Set `failureCount` to fail that many attempts, and `delayMs` to slow each one. */
  faults: { failureCount: number; delayMs: number };
}

/** Keeps files on the device, and copies them to the sandbox for the portal page and for tour processing. */
export function createFakeMediaStore(
  address: BackendAddress,
  firebase: Firebase,
  device: FakeMediaDevice,
  retryDelaysMs?: number[],
): FakeMediaStore {
  const faults = { failureCount: 0, delayMs: 0 };

  async function sendToSandbox(url: string, request: RequestInit): Promise<void> {
    const response = await fetch(
      `${getSandboxMediaUrl(address, url)}?agentId=${firebase.auth.currentUser?.uid}`,
      request,
    );
    if (!response.ok)
      throw new Error(`${request.method} of the sandbox copy of ${url} returned status ${response.status}`);
  }

  const store: MediaStore = {
    async upload(file, onProgress) {
      onProgress?.(0.4);
      await new Promise((resolve) => setTimeout(resolve, faults.delayMs));
      if (faults.failureCount > 0) {
        faults.failureCount -= 1;
        throw new Error(`The upload of ${file.uri} failed because faults.failureCount is set`);
      }
      const url = await device.copyFile(file, `${device.generateId()}.${MEDIA_TYPES[file.contentType].extension}`);
      await sendToSandbox(url, {
        method: 'PUT',
        headers: { 'content-type': file.contentType },
        body: await device.readBytes(file),
      });
      return url;
    },
    async remove(url) {
      await device.removeCopy(url);
      await sendToSandbox(url, { method: 'DELETE' });
    },
  };
  return { ...addUploadRetries(store, retryDelaysMs), faults };
}
