import { buildTtlPolicy, type FieldOverride, type QueryDefinitions } from '../query';

export const QUERIES = {} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES: FieldOverride[] = [
  buildTtlPolicy('viewTotals'),
  { collectionGroup: 'viewTotals', fieldPath: 'totals', indexes: [] },
];
