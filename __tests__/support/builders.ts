import { randomInt, randomUUID } from 'node:crypto';

import { readBackendAddress } from '@/dev/backend/address';
import { getSandboxMediaUrl } from '@/dev/settings';
import { EMPTY_CLIENT_CONTENT, type Client } from '@/domain/clients/client';
import { buildEmptyListingContent, type Listing } from '@/domain/listings/listing';
import { SHANGHAI } from '@/domain/regions';

/** 09:00 on 9 January 2027 in Shanghai. */
export const NOW_MS = Date.parse('2027-01-09T01:00:00Z');
export const PUDONG = '310115';

export function generatePhone() {
  return `139${randomInt(10_000_000, 100_000_000)}`;
}

export function buildRecordFields() {
  return { id: randomUUID(), agentId: 'agent-1', updatedAt: NOW_MS };
}

export function buildPhotoUrls(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) =>
    getSandboxMediaUrl(readBackendAddress(), `living-room-${(index % 4) + 1}.jpg?index=${index}`),
  );
}

/** A published three-room apartment for sale in Pudong. */
export function buildListing(overrides: Partial<Listing> = {}): Listing {
  const photoUrls = overrides.photoUrls ?? buildPhotoUrls(3);
  return {
    ...buildRecordFields(),
    ...buildEmptyListingContent(SHANGHAI),
    status: 'published',
    district: PUDONG,
    community: 'Riverside Garden',
    address: '258 Puming Road',
    description: 'Bright and quiet.',
    price: 9_280_000,
    areaM2: 118,
    rooms: 3,
    halls: 2,
    floor: 12,
    totalFloors: 18,
    photoUrls,
    thumbnailUrls: photoUrls,
    createdAt: NOW_MS,
    ...overrides,
  };
}

/** A buyer whom the default listing fits. */
export function buildClient(overrides: Partial<Client> = {}): Client {
  return {
    ...buildRecordFields(),
    ...EMPTY_CLIENT_CONTENT,
    name: 'Mr Zhou',
    source: 'manual',
    districts: [PUDONG],
    budgetMin: 8_000_000,
    budgetMax: 10_000_000,
    rooms: 3,
    createdAt: NOW_MS,
    ...overrides,
  };
}

export function omitRecordFields({ id, agentId, updatedAt, ...content }) {
  return content;
}
