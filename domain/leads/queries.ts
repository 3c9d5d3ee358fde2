import { buildTtlPolicy, type QueryDefinitions } from '../query';

const LISTING_FILTERS = [
  ['status', '=='],
  ['kind', '=='],
  ['district', '=='],
  ['price', '>='],
  ['price', '<='],
] as const;

export const QUERIES = {
  listingsByPrice: { collection: 'listings', filters: LISTING_FILTERS },
  listingsByPriceAndRooms: { collection: 'listings', filters: [...LISTING_FILTERS, ['rooms', '==']] },
  listingsByPriceAndAgent: { collection: 'listings', filters: [...LISTING_FILTERS, ['agentId', '==']] },
  agentsOfDistrict: {
    collection: 'agents',
    filters: [
      ['contactVisible', '=='],
      ['districts', 'array-contains'],
    ],
    orderBy: [['lastLeadOfferedAt', 'asc']],
  },
  leadsPushedUntil: {
    collection: 'leads',
    filters: [
      ['status', '=='],
      ['pushedAt', '<='],
    ],
  },
  leadsToRemind: {
    collection: 'leads',
    filters: [
      ['status', '=='],
      ['remindAt', '<='],
    ],
  },
} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES = [buildTtlPolicy('leadClaims')];
