import { isSubcollection, type MirroredCollection } from './collections';

type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';

/** The shape of a Firestore query. The caller supplies one value per filter, in order. */
export interface QueryDefinition<Collection extends string = string> {
  collection: Collection;
  /** Searches every subcollection with this name. */
  isGroup?: boolean;
  filters: readonly (readonly [field: string, operator: FilterOperator])[];
  orderBy?: readonly (readonly [field: string, direction: 'asc' | 'desc'])[];
}

export type QueryDefinitions = Record<string, QueryDefinition>;

/** An entry of `fieldOverrides` in firestore.indexes.json: an index exemption or a TTL policy. */
export interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  ttl?: boolean;
  indexes: object[];
}

/** Turns off the automatic single-field indexes. A composite index on the field is not affected. */
export function buildIndexExemption(collection: string, fieldPath: string): FieldOverride {
  return { collectionGroup: collection, fieldPath, indexes: [] };
}

export function buildTtlPolicy(collection: string): FieldOverride {
  return { ...buildIndexExemption(collection, 'deleteAt'), ttl: true };
}

export function buildMirrorQuery<Collection extends MirroredCollection>(
  collection: Collection,
): QueryDefinition<Collection> {
  return {
    collection,
    isGroup: isSubcollection(collection),
    filters: [
      ['agentId', '=='],
      ['updatedAt', '>='],
    ],
  };
}
