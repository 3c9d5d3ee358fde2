import type { QueryDefinitions } from '../query';

const CLIENT_FILTERS = [
  ['agentId', '=='],
  ['clientId', '=='],
] as const;
const CONTACTS_OF_CLIENT = {
  collection: 'followUps',
  isGroup: true,
  filters: [
    ['clientId', '=='],
    ['type', 'in'],
  ],
} as const;

export const QUERIES = {
  clientsByPortalUser: {
    collection: 'clients',
    filters: [
      ['agentId', '=='],
      ['portalUserRef', '=='],
    ],
  },
  followUpsOfClient: { collection: 'followUps', isGroup: true, filters: CLIENT_FILTERS },
  viewingsOfClient: { collection: 'viewings', filters: CLIENT_FILTERS },
  dealsOfClient: { collection: 'deals', filters: CLIENT_FILTERS },
  oldestContacts: { ...CONTACTS_OF_CLIENT, orderBy: [['at', 'asc']] },
  newestContacts: { ...CONTACTS_OF_CLIENT, orderBy: [['at', 'desc']] },
} as const satisfies QueryDefinitions;
