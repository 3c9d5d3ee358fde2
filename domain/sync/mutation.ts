import isEqual from 'fast-deep-equal';

import type { CollectionName } from '../collections';
import type { ErrorCode, ErrorParameters } from '../errors';
import type { FieldValues, OwnedRecord } from '../record';

export interface MutationFailure {
  code: ErrorCode;
  parameters?: ErrorParameters;
  /** For a conflict: the server's value of each field that changed on both sides. */
  serverValues?: FieldValues;
}

export interface QueuedCall {
  name: string;
  input: FieldValues;
  /** True when more input fields wait in the secure store. */
  hasSecretInput: boolean;
}

/** An edit that has not reached the server. The app calls it a draft. */
export interface PendingMutation {
  mutationId: string;
  /** Position in the queue. It does not depend on the phone's clock. */
  sequenceNumber: number;
  createdAt: number;
  collection: CollectionName;
  recordId: string;
  path: string;
  operation: 'create' | 'update' | 'delete';
  changes: FieldValues;
  /** The values that the agent saw when making `changes`. */
  baseValues: FieldValues;
  /** When set, this callable makes the write, and `operation` and `changes` only predict its effect. */
  call: QueuedCall | null;
  failure: MutationFailure | null;
}

export function pickFields(record: object, fields: string[]): FieldValues {
  const values: FieldValues = { ...record };
  return Object.fromEntries(fields.map((field) => [field, values[field] ?? null]));
}

/** Lists the fields of `values` that differ from `record`. An absent field equals null. */
export function listChangedFields(record: object, values: FieldValues): string[] {
  const recordValues = pickFields(record, Object.keys(values));
  return Object.keys(values).filter((field) => !isEqual(recordValues[field], values[field] ?? null));
}

/** Lists the fields that the server holds with neither the base value nor the new value. */
export function listConflictingFields(mutation: PendingMutation, serverRecord: object): string[] {
  const changedOnServer = listChangedFields(serverRecord, mutation.baseValues);
  return listChangedFields(serverRecord, mutation.changes).filter((field) => changedOnServer.includes(field));
}

/** Applies `mutations` to `recordsById` in place. Untouched records keep their identity. */
export function overlayMutations<Item extends OwnedRecord>(
  recordsById: Map<string, Item>,
  mutations: PendingMutation[],
  agentId: string,
): void {
  for (const { operation, recordId, changes, createdAt, call, failure } of mutations) {
    // A refused edit stays visible so that the agent can correct it. A refused action did not happen.
    if (failure && operation !== 'create' && (call || operation === 'delete')) continue;
    const record = recordsById.get(recordId);
    if (operation === 'delete') {
      recordsById.delete(recordId);
    } else if (operation === 'update' && record) {
      recordsById.set(recordId, { ...record, ...changes, updatedAt: Math.max(record.updatedAt, createdAt) });
    } else if (operation === 'create' && !record) {
      recordsById.set(recordId, { ...changes, id: recordId, agentId, updatedAt: createdAt } as Item);
    }
  }
}

/** Lists every string inside `value`, at any depth. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value !== null ? Object.values(value).flatMap(listStrings) : [];
}

export function listWrittenStrings(mutation: PendingMutation): string[] {
  return listStrings([mutation.changes, mutation.call?.input]);
}

/** A mutation depends on earlier mutations of its record, and on the creation of any record that it refers to. */
export function dependsOn(mutation: PendingMutation, earlierMutation: PendingMutation): boolean {
  if (mutation.path === earlierMutation.path) return true;
  return earlierMutation.operation === 'create' && listWrittenStrings(mutation).includes(earlierMutation.recordId);
}
