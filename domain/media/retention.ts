import { DAY_MS } from '../time';

/** How long the server keeps a file that no record uses. An autosave or an unsent draft on a phone may still use it. */
export const UNUSED_MEDIA_RETENTION_MS = 30 * DAY_MS;

/** A phone uploads an unsaved file again after half the retention, so that it never saves the URL of a removed file. */
export function isUploadStale(uploadedAt: number, nowMs: number): boolean {
  return nowMs - uploadedAt > UNUSED_MEDIA_RETENTION_MS / 2;
}
