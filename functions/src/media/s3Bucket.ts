import { randomUUID } from 'node:crypto';

import { AwsClient } from 'aws4fetch';

import { MEDIA_TYPES } from '@/domain/media/contracts';

import type { MediaBucket } from './mediaBucket';

const UPLOAD_URL_TTL_SECONDS = 900;
const REQUEST_TIMEOUT_MS = 10_000;
const OBJECT_NAME = '[0-9a-f-]{36}\\.\\w{3}';

interface BucketSettings {
  /** The full address of the bucket, in path or virtual-host style. Its objects must be publicly readable. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Bucket({ bucketUrl, ...credentials }: BucketSettings): MediaBucket {
  const client = new AwsClient({ ...credentials, service: 's3', retries: 2 });
  const baseUrl = bucketUrl.replace(/\/$/, '');

  function getObjectUrl(agentId: string, objectName: string): string {
    return `${baseUrl}/agents/${agentId}/${objectName}`;
  }

  function isOwnObject(agentId: string, url: string): boolean {
    const objectName = new RegExp(`${OBJECT_NAME}$`).exec(url)?.[0];
    return objectName !== undefined && url === getObjectUrl(agentId, objectName);
  }

  async function sendRequest(method: string, url: string, headers?: Record<string, string>): Promise<Response> {
    const response = await client.fetch(url, { method, headers, signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
    if (!response.ok && response.status !== 404) throw new Error(`${method} ${url} returned status ${response.status}`);
    return response;
  }

  async function listObjectNames(agentId: string): Promise<string[]> {
    const response = await sendRequest('GET', `${baseUrl}?list-type=2&max-keys=100&prefix=agents/${agentId}/`);
    return (await response.text()).match(new RegExp(`${OBJECT_NAME}(?=</Key>)`, 'g')) ?? [];
  }

  return {
    async createUploadUrl(agentId, { contentType, sizeBytes }) {
      const url = getObjectUrl(agentId, `${randomUUID()}.${MEDIA_TYPES[contentType].extension}`);
      const request = await client.sign(`${url}?X-Amz-Expires=${UPLOAD_URL_TTL_SECONDS}`, {
        method: 'PUT',
        headers: { 'content-type': contentType, 'content-length': String(sizeBytes) },
        // Without allHeaders the signature covers neither the type nor the size.
        aws: { signQuery: true, allHeaders: true },
      });
      return { uploadUrl: request.url, url };
    },
    async readObject(agentId, url, maxBytes) {
      if (!isOwnObject(agentId, url)) return null;
      const response = await sendRequest('GET', url, { range: `bytes=0-${maxBytes - 1}` });
      return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
    },
    async removeObject(agentId, url) {
      if (isOwnObject(agentId, url)) await sendRequest('DELETE', url);
    },
    async removeAllObjects(agentId) {
      let objectNames = await listObjectNames(agentId);
      while (objectNames.length > 0) {
        await Promise.all(objectNames.map((objectName) => sendRequest('DELETE', getObjectUrl(agentId, objectName))));
        objectNames = await listObjectNames(agentId);
      }
    },
  };
}
