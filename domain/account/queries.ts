import { MIRRORED_COLLECTIONS } from '../collections';
import { buildIndexExemption, type QueryDefinitions } from '../query';

const filters = [['agentId', 'in']] as const;

export const QUERIES = {
  followUpsOfAgents: { collection: 'followUps', isGroup: true, filters },
  messagesOfAgents: { collection: 'messages', isGroup: true, filters },
} as const satisfies QueryDefinitions;

// Every query on `updatedAt` also filters by agent. An index on it alone would cap a collection at 500 writes per second.
export const FIELD_OVERRIDES = [...MIRRORED_COLLECTIONS, 'clickCharges', 'dailyStats', 'messages'].map((collection) =>
  buildIndexExemption(collection, 'updatedAt'),
);
