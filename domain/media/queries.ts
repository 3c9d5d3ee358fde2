import type { QueryDefinitions } from '../query';

export const QUERIES = {
  dueMediaChecks: { collection: 'mediaChecks', filters: [['checkAt', '<=']] },
  dueMediaChecksOfAgent: {
    collection: 'mediaChecks',
    filters: [
      ['agentId', '=='],
      ['checkAt', '<='],
    ],
  },
  messagesWrittenSince: {
    collection: 'messages',
    isGroup: true,
    filters: [
      ['agentId', '=='],
      ['updatedAt', '>='],
    ],
  },
} as const satisfies QueryDefinitions;
