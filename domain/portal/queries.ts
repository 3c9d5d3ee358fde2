import type { QueryDefinitions } from '../query';

const filters = [['portalSync.retryAt', '<=']] as const;

/** Records whose failed portal request is due for a retry, by collection. */
export const QUERIES = {
  agents: { collection: 'agents', filters },
  listings: { collection: 'listings', filters },
  liveSessions: { collection: 'liveSessions', filters },
  messages: { collection: 'messages', isGroup: true, filters },
  promotions: { collection: 'promotions', filters },
  vrTours: { collection: 'vrTours', filters },
} as const satisfies QueryDefinitions;
