import { launchImageLibraryAsync } from 'expo-image-picker';

import { AppError } from '@/domain/errors';
import type { MediaType } from '@/domain/media/contracts';
import { assertVideoSize, getVideoContentType, parseVideoDuration } from '@/domain/studio/video';

import type { Services, VideoSample } from '../services/types';

/** Fractions of the duration. The very first frame is often dark. */
const COVER_POSITIONS = [0.05, 0.25, 0.5, 0.75, 0.95];

export interface VideoFile {
  uri: string;
  mimeType?: string;
  fileSize?: number;
}

/** A video on the device that is within the limits. */
export interface VideoClip extends VideoSample {
  uri: string;
  contentType: MediaType;
}

export async function readVideoClip(sampleVideo: Services['sampleVideo'], file: VideoFile): Promise<VideoClip> {
  const { uri, fileSize = 0 } = file;
  const contentType = getVideoContentType(file);
  assertVideoSize(fileSize);
  const { durationSec, frameUris } = await sampleVideo(uri, COVER_POSITIONS).catch((error: unknown) => {
    throw new AppError('unreadableVideo', `uri (${uri}) could not be decoded: ${String(error)}`);
  });
  return { uri, contentType, frameUris, durationSec: parseVideoDuration(durationSec) };
}

/** Opens the system's picker, which needs no permission. Returns undefined when the agent cancels. */
export async function pickVideoClip(sampleVideo: Services['sampleVideo']): Promise<VideoClip | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'videos' });
  return assets?.[0] && readVideoClip(sampleVideo, assets[0]);
}
