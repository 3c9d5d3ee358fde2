import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import type { DeviceFiles } from './types';

/** Finds a kept file by name, because iOS moves the app's container on every update. */
export function getKeptFile(uri: string): File {
  return new File(Paths.document, Paths.basename(uri));
}

function resolveUri(uri: string): string {
  const isKeptFile = uri.startsWith('file:') && uri.split('/').at(-2) === Paths.document.name;
  return isKeptFile ? getKeptFile(uri).uri : uri;
}

export const deviceFiles: DeviceFiles = {
  async keepFile(temporaryUri, extension) {
    const file = new File(Paths.document, `${randomUUID()}.${extension}`);
    await new File(temporaryUri).move(file);
    return { uri: file.uri, sizeBytes: file.size };
  },
  resolveUri,
  async removeFile(uri) {
    const file = getKeptFile(uri);
    if (file.exists) file.delete();
  },
  async readBase64(uri) {
    if (!uri.startsWith('http')) return new File(resolveUri(uri)).base64();
    // A stored file never changes. It gets its cache name only once it is complete.
    const cachedFile = new File(Paths.cache, Paths.basename(uri));
    if (!cachedFile.exists) {
      const download = await File.downloadFileAsync(uri, new File(Paths.cache, randomUUID()));
      await download.move(cachedFile, { overwrite: true });
    }
    return cachedFile.base64();
  },
  async writeTemporaryFile(fileName, content) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await file.write(content);
    return file.uri;
  },
};
