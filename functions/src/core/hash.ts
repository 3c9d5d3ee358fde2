import { createHmac, hash } from 'node:crypto';

/** Derives a document id from external ids, which can hold any character. */
export function hashId(...parts: string[]): string {
  return hash('sha256', JSON.stringify(parts)).slice(0, 40);
}

/** Hashes values that are few enough to enumerate, such as phone numbers and codes. */
export function hashWithSecret(secret: string, ...parts: string[]): string {
  return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');
}
