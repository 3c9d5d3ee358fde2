import { MEDIA_TYPES, type MediaType } from '@/domain/media/contracts';
import { isUploadStale } from '@/domain/media/retention';
import { listStrings } from '@/domain/sync/mutation';
import * as z from '@/vendor/zod';

import { AUTOSAVE_KEY_PREFIX } from '../autosave';
import type { AccountStorage } from '../sync/accountStorage';
import { MUTATION_KEY_PREFIX } from '../sync/mutationQueue';
import type { MediaFile } from './mediaStore';

export const UPLOAD_KEY_PREFIX = 'upload/';

/** `uploading` includes waiting for a turn or for a connection. */
export type UploadStatus = 'uploading' | 'uploaded' | 'failed';

export interface Upload {
  file: MediaFile;
  status: UploadStatus;
  progress: number;
  url: string | null;
  uploadedAt: number | null;
}

const storedUploadSchema = z.object({ file: z.object({ uri: z.string() }) });

export function buildPendingUpload(file: MediaFile): Upload {
  return { file, status: 'uploading', progress: 0, url: null, uploadedAt: null };
}

/** Replaces a corrupt entry. Without an entry, the replayer would write the local URI to the server. */
function buildFailedUpload(uri: string): Upload {
  const mediaTypes = Object.keys(MEDIA_TYPES) as MediaType[];
  const contentType = mediaTypes.find((type) => uri.endsWith(MEDIA_TYPES[type].extension)) ?? 'image/jpeg';
  return { ...buildPendingUpload({ uri, contentType, sizeBytes: 0 }), status: 'failed' };
}

function resetStaleUpload(upload: Upload): Upload {
  return upload.uploadedAt && isUploadStale(upload.uploadedAt, Date.now()) ? buildPendingUpload(upload.file) : upload;
}

/** Returns null when a value is unreadable, because it could refer to any file. */
async function readUsedUris(storage: AccountStorage): Promise<Set<string> | null> {
  // Autosaves come first, because saving a form moves its URIs from an autosave to a mutation.
  const results = [await storage.readValues(AUTOSAVE_KEY_PREFIX), await storage.readValues(MUTATION_KEY_PREFIX)];
  return results.some(({ corruptKeys }) => corruptKeys.length > 0) ? null : new Set(listStrings(results));
}

/** Call it before any form opens, when only stored values can refer to the files of an earlier run. */
export async function readStoredUploads(
  storage: AccountStorage,
): Promise<{ usedUploads: Upload[]; unusedUris: string[] }> {
  const { values, corruptKeys } = await storage.readValues<Upload>(
    UPLOAD_KEY_PREFIX,
    (value) => storedUploadSchema.safeParse(value).success,
  );
  const corruptUris = corruptKeys.map((key) => key.slice(UPLOAD_KEY_PREFIX.length)).filter(Boolean);
  const uploads = [...values.map(resetStaleUpload), ...corruptUris.map(buildFailedUpload)];
  const usedUris = uploads.length > 0 ? await readUsedUris(storage) : null;
  if (!usedUris) return { usedUploads: uploads, unusedUris: [] };
  return {
    usedUploads: uploads.filter(({ file }) => usedUris.has(file.uri)),
    unusedUris: uploads.map(({ file }) => file.uri).filter((uri) => !usedUris.has(uri)),
  };
}
