import type { QueryDefinitions } from '../query';

export const QUERIES = {
  contactsByPhone: {
    collection: 'phones',
    filters: [
      ['agentId', '=='],
      ['collection', '=='],
      ['phone', '=='],
    ],
  },
} as const satisfies QueryDefinitions;
