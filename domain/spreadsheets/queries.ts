import type { QueryDefinitions } from '../query';

const filters = [['agentId', '==']] as const;

export const QUERIES = {
  clients: { collection: 'clients', filters },
  listings: { collection: 'listings', filters },
  phones: { collection: 'phones', filters },
} as const satisfies QueryDefinitions;
