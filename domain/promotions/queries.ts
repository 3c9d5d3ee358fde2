import type { QueryDefinitions } from '../query';

export const QUERIES = {
  promotionsOfListing: {
    collection: 'promotions',
    filters: [
      ['listingId', '=='],
      ['status', 'in'],
    ],
  },
  promotionsOfAgent: {
    collection: 'promotions',
    filters: [
      ['agentId', '=='],
      ['status', 'in'],
    ],
  },
  promotionsByStatus: { collection: 'promotions', filters: [['status', 'in']] },
} as const satisfies QueryDefinitions;
