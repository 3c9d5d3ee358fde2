import { buildIndexExemption, type QueryDefinitions } from '../query';

const AGENT_AND_STATUS_FILTERS = [
  ['agentId', '=='],
  ['status', 'in'],
] as const;

export const QUERIES = {
  dailyStatsSince: {
    collection: 'dailyStats',
    filters: [
      ['agentId', '=='],
      ['day', '>='],
    ],
  },
  marketOfCity: {
    collection: 'marketStats',
    filters: [
      ['city', '=='],
      ['kind', 'in'],
    ],
  },
  agentsAfterCity: { collection: 'agents', filters: [['city', '>']], orderBy: [['city', 'asc']] },
  listingsWithStatus: { collection: 'listings', filters: AGENT_AND_STATUS_FILTERS },
  promotionsWithStatus: { collection: 'promotions', filters: AGENT_AND_STATUS_FILTERS },
  alertsOfTypes: {
    collection: 'alerts',
    filters: [
      ['agentId', '=='],
      ['condition.type', 'in'],
    ],
  },
} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES = [
  buildIndexExemption('dailyStats', 'byListing'),
  buildIndexExemption('marketStats', 'months'),
];
