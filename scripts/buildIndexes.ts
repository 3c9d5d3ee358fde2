import { existsSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { MIRRORED_COLLECTIONS } from '@/domain/collections';
import { buildMirrorQuery, type FieldOverride, type QueryDefinition } from '@/domain/query';

interface CompositeIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
  fields: object[];
}

interface QueriesModule {
  QUERIES: Record<string, QueryDefinition>;
  FIELD_OVERRIDES?: FieldOverride[];
}

const DOMAIN_DIRECTORY = path.resolve(__dirname, '../domain');

function loadQueriesModules(): QueriesModule[] {
  return readdirSync(DOMAIN_DIRECTORY)
    .map((moduleName) => path.join(DOMAIN_DIRECTORY, moduleName, 'queries.ts'))
    .filter(existsSync)
    .map((modulePath) => createRequire(__filename)(modulePath));
}

/** Orders index fields as Firestore requires: equality filters, then sort fields, then remaining range filters. */
function buildIndex({ collection, isGroup, filters, orderBy = [] }: QueryDefinition): CompositeIndex {
  const fields = new Map<string, object>();
  for (const [fieldPath, operator] of filters) {
    if (operator === 'array-contains') fields.set(fieldPath, { fieldPath, arrayConfig: 'CONTAINS' });
    if (operator === '==' || operator === 'in') fields.set(fieldPath, { fieldPath, order: 'ASCENDING' });
  }
  for (const [fieldPath, direction] of orderBy) {
    fields.set(fieldPath, { fieldPath, order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING' });
  }
  for (const [fieldPath] of filters) {
    if (!fields.has(fieldPath)) fields.set(fieldPath, { fieldPath, order: 'ASCENDING' });
  }
  const queryScope = isGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  return { collectionGroup: collection, queryScope, fields: [...fields.values()] };
}

/** Firestore indexes single fields automatically, except for collection group queries. */
function buildGroupOverrides({ collection, filters }: QueryDefinition): FieldOverride[] {
  const indexes = ['COLLECTION', 'COLLECTION_GROUP'].map((queryScope) => ({ order: 'ASCENDING', queryScope }));
  return filters.map(([fieldPath]) => ({ collectionGroup: collection, fieldPath, indexes }));
}

/** Derives the content of firestore.indexes.json from every declared query. */
export function buildIndexes(): { indexes: CompositeIndex[]; fieldOverrides: FieldOverride[] } {
  const modules = loadQueriesModules();
  const queries = [
    ...MIRRORED_COLLECTIONS.map(buildMirrorQuery),
    ...modules.flatMap((module) => Object.values(module.QUERIES)),
  ];
  const compositeIndexes = queries.map(buildIndex).filter((index) => index.fields.length > 1);
  const singleFieldGroupQueries = queries.filter((query) => query.isGroup && buildIndex(query).fields.length === 1);
  return {
    indexes: [...new Map(compositeIndexes.map((index) => [JSON.stringify(index), index])).values()],
    fieldOverrides: [
      ...singleFieldGroupQueries.flatMap(buildGroupOverrides),
      ...modules.flatMap((module) => module.FIELD_OVERRIDES ?? []),
    ],
  };
}
