import { buildIndexExemption, buildTtlPolicy, type QueryDefinitions } from '../query';

export const QUERIES = {} as const satisfies QueryDefinitions;

export const FIELD_OVERRIDES = [buildTtlPolicy('viewTotals'), buildIndexExemption('viewTotals', 'totals')];
