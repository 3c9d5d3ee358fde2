import { randomUUID } from 'node:crypto';

import { MEDIA_TYPES } from '@/domain/media/contracts';
import type { MediaBucket } from '@/functions/src/media/mediaBucket';

import { getSandboxMediaUrl, getServiceUrl, type BackendAddress } from '../settings';

async function sendDeleteRequest(url: string): Promise<void> {
  const response = await fetch(url, { method: 'DELETE' });
  if (!response.ok) throw new Error(`DELETE ${url} returned status ${response.status}`);
}

/** Gives the functions access to the sandbox's copies of uploaded files. */
export function createSandboxBucket(address: BackendAddress): MediaBucket {
  function getOwnCopyUrl(agentId: string, url: string): string {
    return `${getSandboxMediaUrl(address, url)}?agentId=${agentId}`;
  }

  return {
    async createUploadUrl(agentId, { contentType }) {
      const url = getSandboxMediaUrl(address, `${randomUUID()}.${MEDIA_TYPES[contentType].extension}`);
      return { uploadUrl: getOwnCopyUrl(agentId, url), url };
    },
    async readObject(agentId, url, maxBytes) {
      const response = await fetch(getOwnCopyUrl(agentId, url));
      return response.ok ? new Uint8Array(await response.arrayBuffer()).slice(0, maxBytes) : null;
    },
    async removeObject(agentId, url) {
      await sendDeleteRequest(getOwnCopyUrl(agentId, url));
    },
    async removeAllObjects(agentId) {
      await sendDeleteRequest(`${getServiceUrl(address, 'sandbox')}/media?agentId=${agentId}`);
    },
  };
}
