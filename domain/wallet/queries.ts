import type { FieldOverride, QueryDefinitions } from '../query';

export const QUERIES = {
  chargesOfAgent: { collection: 'clickCharges', filters: [['agentId', '==']], orderBy: [['at', 'desc']] },
} as const satisfies QueryDefinitions;

// A single-field index on a sequential value caps a collection near 500 writes per second.
export const FIELD_OVERRIDES: FieldOverride[] = ['at', 'updatedAt', 'portalClickId'].map((fieldPath) => ({
  collectionGroup: 'clickCharges',
  fieldPath,
  indexes: [],
}));
