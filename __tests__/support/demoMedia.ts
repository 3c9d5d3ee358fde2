import { readFileSync } from 'node:fs';
import path from 'node:path';

import { imageSize } from 'image-size';

export function getFilePath(uri: string) {
  return uri.replace('file://', '');
}

export function readImageSize(uri: string) {
  const { width, height } = imageSize(new Uint8Array(readFileSync(getFilePath(uri))));
  return { width, height };
}

/** Describes a file of dev/demo-media as the gallery would. */
export function getDemoAsset(fileName: string) {
  const uri = `file://${path.resolve(__dirname, '../../dev/demo-media', fileName)}`;
  const file = { uri, fileName, fileSize: readFileSync(getFilePath(uri)).length };
  return fileName.endsWith('.mp4')
    ? { ...file, type: 'video', mimeType: 'video/mp4', duration: 24_000, width: 720, height: 1280 }
    : { ...file, type: 'image', mimeType: 'image/jpeg', ...readImageSize(uri) };
}
