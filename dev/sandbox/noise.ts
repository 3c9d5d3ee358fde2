import { hashId } from '@/functions/src/core/hash';

/** Returns a pseudo-random number in [0, 1) that depends only on `keys`. */
export function getNoise(...keys: string[]): number {
  return Number.parseInt(hashId(...keys).slice(0, 8), 16) / 2 ** 32;
}
