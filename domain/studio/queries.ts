import type { QueryDefinitions } from '../query';

export const QUERIES = {
  sessionsOfAgentByStatus: {
    collection: 'liveSessions',
    filters: [
      ['agentId', '=='],
      ['status', '=='],
    ],
  },
  sessionsByHeartbeat: {
    collection: 'liveSessions',
    filters: [
      ['status', '=='],
      ['heartbeatAt', '<='],
    ],
  },
} as const satisfies QueryDefinitions;
