import type { QueryDefinitions } from '../query';

export const QUERIES = {
  dealsOfListingAtStage: {
    collection: 'deals',
    filters: [
      ['listingId', '=='],
      ['stage', '=='],
    ],
  },
} as const satisfies QueryDefinitions;
