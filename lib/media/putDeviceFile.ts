import { getKeptFile } from '../services/deviceFiles';
import type { PutFile } from './bucketMediaStore';

export const putDeviceFile: PutFile = async (uploadUrl, file, onProgress) => {
  const { status } = await getKeptFile(file.uri).upload(uploadUrl, {
    httpMethod: 'PUT',
    headers: { 'content-type': file.contentType },
    onProgress: ({ bytesSent }) => onProgress?.(bytesSent / file.sizeBytes),
  });
  return status;
};
