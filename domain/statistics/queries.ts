import type { FieldOverride, QueryDefinitions } from '../query';

export const QUERIES = {
  dailyStatsSince: {
    collection: 'dailyStats',
    filters: [
      ['agentId', '=='],
      ['day', '>='],
    ],
  },
} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES: FieldOverride[] = [
  { collectionGroup: 'dailyStats', fieldPath: 'byListing', indexes: [] },
];
