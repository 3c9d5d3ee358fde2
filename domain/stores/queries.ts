import { buildTtlPolicy, type QueryDefinitions } from '../query';

const OF_AGENT = ['agentId', '=='] as const;

export const QUERIES = {
  invitationsOfStore: { collection: 'invitations', filters: [['storeId', '==']] },
  listingsPublishedSince: { collection: 'listings', filters: [OF_AGENT, ['status', 'in'], ['publishedAt', '>=']] },
  clientsCreatedSince: { collection: 'clients', filters: [OF_AGENT, ['createdAt', '>=']] },
  leadsPushedSince: { collection: 'leads', filters: [OF_AGENT, ['pushedAt', '>=']] },
  leadsWithStatusSince: { collection: 'leads', filters: [OF_AGENT, ['status', 'in'], ['pushedAt', '>=']] },
  viewingsWithStatusSince: { collection: 'viewings', filters: [OF_AGENT, ['status', '=='], ['startAt', '>=']] },
  dealsWithStageSince: {
    collection: 'deals',
    filters: [OF_AGENT, ['stage', '=='], ['completedAt', '>=']],
    // A sum reads its field from the index, so the index must hold `commission`.
    orderBy: [
      ['completedAt', 'asc'],
      ['commission', 'asc'],
    ],
  },
} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES = [buildTtlPolicy('invitations')];
