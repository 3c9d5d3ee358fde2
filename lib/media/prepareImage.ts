import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { AppError } from '@/domain/errors';

import type { DeviceFiles } from '../services/types';
import type { MediaFile } from './mediaStore';

export const PHOTO_MAX_EDGE = 1920;
export const THUMBNAIL_MAX_EDGE = 480;
const JPEG_QUALITY = 0.8;

export interface PreparedImage extends MediaFile {
  width: number;
  height: number;
}

async function encodeJpeg(sourceUri: string, maxEdge: number): Promise<{ uri: string; width: number; height: number }> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const scale = maxEdge / Math.max(original.width, original.height);
  const image =
    scale < 1 ? await context.resize({ width: Math.round(original.width * scale) }).renderAsync() : original;
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Decoded bitmaps live outside the JavaScript heap, and thirty photos would exhaust memory before a collection.
  for (const sharedObject of new Set([context, original, image])) sharedObject.release();
  return result;
}

/** Re-encodes an image as an upright JPEG without metadata, such as GPS tags, and keeps it on the device. */
export async function prepareImage(
  deviceFiles: DeviceFiles,
  sourceUri: string,
  maxEdge: number,
): Promise<PreparedImage> {
  const { uri, width, height } = await encodeJpeg(sourceUri, maxEdge).catch((error: unknown) => {
    throw new AppError('unreadableImage', `sourceUri (${sourceUri}) could not be decoded: ${String(error)}`);
  });
  return { ...(await deviceFiles.keepFile(uri, 'jpg')), contentType: 'image/jpeg', width, height };
}
