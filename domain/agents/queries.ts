import { buildTtlPolicy, type QueryDefinitions } from '../query';

export const QUERIES = {
  storeMembers: { collection: 'agents', filters: [['storeId', '==']] },
  devicesOfAgent: { collection: 'devices', filters: [['agentId', '==']] },
} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES = [buildTtlPolicy('signInCodes'), buildTtlPolicy('rateLimits')];
