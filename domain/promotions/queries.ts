import type { QueryDefinitions } from '../query';

export const QUERIES = {
  promotionsOfListing: {
    collection: 'promotions',
    filters: [
      ['listingId', '=='],
      ['status', 'in'],
    ],
  },
} as const satisfies QueryDefinitions;
