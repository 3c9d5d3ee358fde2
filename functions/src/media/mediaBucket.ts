import type { MediaType } from '@/domain/media/contracts';

export interface UploadRequest {
  contentType: MediaType;
  sizeBytes: number;
}

export interface UploadTarget {
  /** Accepts a PUT of the requested type and size. */
  uploadUrl: string;
  /** Where the file can be read afterwards. */
  url: string;
}

/** The server's access to stored media. Every method is limited to the objects of `agentId`. */
export interface MediaBucket {
  createUploadUrl(agentId: string, request: UploadRequest): Promise<UploadTarget>;
  /** Reads at most the first `maxBytes`. Returns null when `url` is missing or is not the agent's own object. */
  readObject(agentId: string, url: string, maxBytes: number): Promise<Uint8Array | null>;
  /** Ignores a `url` that is missing or is not the agent's own object. */
  removeObject(agentId: string, url: string): Promise<void>;
  removeAllObjects(agentId: string): Promise<void>;
}
