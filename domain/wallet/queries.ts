import { buildIndexExemption, type QueryDefinitions } from '../query';

export const QUERIES = {
  chargesOfAgent: { collection: 'clickCharges', filters: [['agentId', '==']], orderBy: [['at', 'desc']] },
} as const satisfies QueryDefinitions;

// A single-field index on a sequential value caps a collection near 500 writes per second.
export const FIELD_OVERRIDES = ['at', 'portalClickId'].map((field) => buildIndexExemption('clickCharges', field));
