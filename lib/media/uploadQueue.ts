import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import type { AccountStorage } from '../sync/accountStorage';
import type { MediaFile } from './mediaStore';

const KEY_PREFIX = 'upload/';
const MAX_CONCURRENT_UPLOADS = 3;

/** `uploading` includes waiting for a turn or for a connection. */
export type UploadStatus = 'uploading' | 'uploaded' | 'failed';

export interface Upload {
  file: MediaFile;
  status: UploadStatus;
  progress: number;
  url: string | null;
}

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
    const upload: Upload = { file, status: 'uploading', progress: 0, url: null };
    await this.storage.writeValues({ [KEY_PREFIX + file.uri]: upload });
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

  replaceLocalUris<Value extends object>(value: Value): Value {
    const { uploadsByUri } = this.store.getState();
    return JSON.parse(JSON.stringify(value), (_key, item: unknown) =>
      typeof item === 'string' ? (uploadsByUri.get(item)?.url ?? item) : item,
    );
  }

  retryUploads(uris: string[]): void {
    for (const uri of uris) {
      const upload = this.store.getState().uploadsByUri.get(uri);
      if (upload?.status === 'failed') this.setUpload({ ...upload, status: 'uploading' });
    }
    this.startUploads();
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
    const { values } = await this.storage.readValues<Upload>(KEY_PREFIX);
    this.store.setState({ uploadsByUri: new Map(values.map((upload) => [upload.file.uri, upload])), isLoaded: true });
    this.startUploads();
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
      const url = await this.services.mediaStore.upload(file, (progress) => this.setUpload({ ...upload, progress }));
      const finishedUpload: Upload = { file, status: 'uploaded', progress: 1, url };
      await this.storage.writeValues({ [KEY_PREFIX + file.uri]: finishedUpload });
      this.setUpload(finishedUpload);
    } catch {
      this.setUpload({ ...upload, status: this.services.network.getState().isOnline ? 'failed' : 'uploading' });
    } finally {
      this.activeUris.delete(file.uri);
      this.startUploads();
    }
  }

  private setUpload(upload: Upload): void {
    this.store.setState(({ uploadsByUri }) => ({ uploadsByUri: new Map(uploadsByUri).set(upload.file.uri, upload) }));
  }
}
