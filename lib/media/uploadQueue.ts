import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import type { AccountStorage } from '../sync/accountStorage';
import type { MediaFile } from './mediaStore';
import {
  buildPendingUpload,
  readStoredUploads,
  UPLOAD_KEY_PREFIX,
  type Upload,
  type UploadStatus,
} from './storedUploads';

export type { Upload, UploadStatus };

const MAX_CONCURRENT_UPLOADS = 3;

interface UploadsState {
  uploadsByUri: ReadonlyMap<string, Upload>;
  isLoaded: boolean;
}

/**
 * Uploads device files in the background, and resumes after a restart. Forms and mutations hold a file's local URI;
 * the replayer waits for the upload and replaces the URI with the stored URL.
 */
export class UploadQueue {
  readonly store: StoreApi<UploadsState> = createStore<UploadsState>(() => ({
    uploadsByUri: new Map(),
    isLoaded: false,
  }));
  private readonly activeUris = new Set<string>();
  private readonly loading: Promise<void>;
  private readonly stopWatchingNetwork: () => void;
  private isClosed = false;

  constructor(
    private readonly storage: AccountStorage,
    private readonly services: Pick<Services, 'mediaStore' | 'network' | 'deviceFiles'>,
  ) {
    this.stopWatchingNetwork = services.network.subscribe(() => this.startUploads());
    this.loading = this.loadUploads();
  }

  async addFile(file: MediaFile): Promise<void> {
    await this.loading;
    const upload = buildPendingUpload(file);
    await this.storage.writeValues({ [UPLOAD_KEY_PREFIX + file.uri]: upload });
    this.setUpload(upload);
    this.startUploads();
  }

  /** Returns the status of the least advanced upload among `uris`. Strings that are not local URIs are ignored. */
  getCombinedStatus(uris: string[]): UploadStatus {
    const { uploadsByUri, isLoaded } = this.store.getState();
    const statuses = uris.map((uri) => uploadsByUri.get(uri)?.status);
    if (!isLoaded || statuses.includes('uploading')) return 'uploading';
    return statuses.includes('failed') ? 'failed' : 'uploaded';
  }

  getCombinedProgress(uris: string[]): number {
    const uploads = this.listUploads(uris);
    const totalBytes = uploads.reduce((total, { file }) => total + file.sizeBytes, 0);
    const sentBytes = uploads.reduce((total, { file, progress }) => total + file.sizeBytes * progress, 0);
    return totalBytes > 0 ? sentBytes / totalBytes : 1;
  }

  replaceLocalUris<Value extends object>(value: Value): Value {
    const { uploadsByUri } = this.store.getState();
    return JSON.parse(JSON.stringify(value), (_key, item: unknown) =>
      typeof item === 'string' ? (uploadsByUri.get(item)?.url ?? item) : item,
    );
  }

  retryUploads(uris: string[]): void {
    for (const upload of this.listUploads(uris)) {
      if (upload.status === 'failed') this.setUpload({ ...upload, status: 'uploading' });
    }
    this.startUploads();
  }

  /**
   * Removes the files of `uris` from the device and from the store, except those whose URI or URL is in `usedUris`.
   * It never fails: what it leaves behind is removed at the next start or by the `removeUnusedMedia` job.
   */
  async discardFiles(uris: string[], usedUris: string[] = []): Promise<void> {
    await this.loading;
    const keptUris = new Set<string | null>(usedUris);
    const unusedUploads = this.listUploads(uris).filter(
      ({ file, url }) => !keptUris.has(file.uri) && !keptUris.has(url),
    );
    await Promise.allSettled(
      unusedUploads.flatMap(({ file, url }) => [
        this.removeUpload(file.uri),
        url && this.services.mediaStore.remove(url),
      ]),
    );
  }

  async removeAllFiles(): Promise<void> {
    const uris = [...this.store.getState().uploadsByUri.keys()];
    await Promise.allSettled(uris.map((uri) => this.services.deviceFiles.removeFile(uri)));
  }

  close(): void {
    this.isClosed = true;
    this.stopWatchingNetwork();
  }

  private async loadUploads(): Promise<void> {
    const { usedUploads, unusedUris } = await readStoredUploads(this.storage);
    const uploadsByUri = new Map(usedUploads.map((upload) => [upload.file.uri, upload]));
    this.store.setState({ uploadsByUri, isLoaded: true });
    this.startUploads();
    void Promise.allSettled(unusedUris.map((uri) => this.removeUpload(uri)));
  }

  private startUploads(): void {
    if (this.isClosed || !this.services.network.getState().isOnline) return;
    for (const upload of this.store.getState().uploadsByUri.values()) {
      if (this.activeUris.size >= MAX_CONCURRENT_UPLOADS) return;
      if (upload.status === 'uploading' && !this.activeUris.has(upload.file.uri)) void this.runUpload(upload);
    }
  }

  /** A failure is not stored, so that a restart tries the file again. */
  private async runUpload(upload: Upload): Promise<void> {
    const { file } = upload;
    this.activeUris.add(file.uri);
    try {
      const url = await this.services.mediaStore.upload(file, (progress) => this.updateUpload({ ...upload, progress }));
      if (!this.hasUpload(file.uri)) return await this.services.mediaStore.remove(url);
      const finishedUpload: Upload = { file, status: 'uploaded', progress: 1, url, uploadedAt: Date.now() };
      await this.storage.writeValues({ [UPLOAD_KEY_PREFIX + file.uri]: finishedUpload });
      this.updateUpload(finishedUpload);
    } catch {
      this.updateUpload({ ...upload, status: this.services.network.getState().isOnline ? 'failed' : 'uploading' });
    } finally {
      this.activeUris.delete(file.uri);
      this.startUploads();
    }
  }

  private listUploads(uris: string[]): Upload[] {
    return uris.flatMap((uri) => this.store.getState().uploadsByUri.get(uri) ?? []);
  }

  private hasUpload(uri: string): boolean {
    return this.store.getState().uploadsByUri.has(uri);
  }

  private async removeUpload(uri: string): Promise<void> {
    const uploadsByUri = new Map(this.store.getState().uploadsByUri);
    if (uploadsByUri.delete(uri)) this.store.setState({ uploadsByUri });
    await this.services.deviceFiles.removeFile(uri);
    await this.storage.removeValue(UPLOAD_KEY_PREFIX + uri);
  }

  /** Ignores an upload that was discarded while its request was running. */
  private updateUpload(upload: Upload): void {
    if (this.hasUpload(upload.file.uri)) this.setUpload(upload);
  }

  private setUpload(upload: Upload): void {
    this.store.setState(({ uploadsByUri }) => ({ uploadsByUri: new Map(uploadsByUri).set(upload.file.uri, upload) }));
  }
}
