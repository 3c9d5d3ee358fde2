import { AppError } from '../errors';
import type { Listing } from '../listings/listing';
import { MEDIA_TYPES, type MediaType } from '../media/contracts';

export const MAX_VIDEO_BYTES = MEDIA_TYPES['video/mp4'].maxBytes;
export const VIDEO_LIMITS = { minSeconds: 3, maxMinutes: 3, maxMegabytes: MAX_VIDEO_BYTES / 1024 ** 2 };
export const MAX_VIDEO_DURATION_SEC = VIDEO_LIMITS.maxMinutes * 60;

export type VideoErrorCode =
  'videoTooShort' | 'videoTooLong' | 'videoTooLarge' | 'unsupportedVideo' | 'unreadableVideo';
export type ListingVideo = Pick<Listing, 'videoUrl' | 'videoCoverUrl' | 'videoDurationSec'>;

export const EMPTY_VIDEO: ListingVideo = { videoUrl: null, videoCoverUrl: null, videoDurationSec: null };

/** Falls back to the extension of `uri`, because the camera reports no `mimeType`. */
export function getVideoContentType({ uri, mimeType }: { uri: string; mimeType?: string }): MediaType {
  const format = mimeType ?? uri;
  if (/(mp4|m4v)$/i.test(format)) return 'video/mp4';
  if (/(quicktime|mov)$/i.test(format)) return 'video/quicktime';
  throw new AppError('unsupportedVideo', `format (${format}) must be MP4 or QuickTime`);
}

export function assertVideoSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_VIDEO_BYTES) return;
  throw new AppError('videoTooLarge', `sizeBytes (${sizeBytes}) exceeds ${MAX_VIDEO_BYTES}`, VIDEO_LIMITS);
}

/** Drops the fraction of a second, because a recording that stops at the limit runs a few frames over it. */
export function parseVideoDuration(exactDurationSec: number): number {
  const durationSec = Math.floor(exactDurationSec);
  if (durationSec >= VIDEO_LIMITS.minSeconds && durationSec <= MAX_VIDEO_DURATION_SEC) return durationSec;
  const message = `durationSec (${durationSec}) must be from ${VIDEO_LIMITS.minSeconds} to ${MAX_VIDEO_DURATION_SEC}`;
  if (!Number.isFinite(durationSec)) throw new AppError('unreadableVideo', message);
  throw new AppError(durationSec > MAX_VIDEO_DURATION_SEC ? 'videoTooLong' : 'videoTooShort', message, VIDEO_LIMITS);
}

export function listVideoFileUrls({ videoUrl, videoCoverUrl }: ListingVideo): string[] {
  return [videoUrl, videoCoverUrl].filter((url) => url !== null);
}
