import isEqual from 'fast-deep-equal';

import type { CollectionName } from '../collections';
import type { ErrorCode, ErrorParameters } from '../errors';
import type { FieldValues, OwnedRecord } from '../record';

const FINAL_FAILURE_CODES: ErrorCode[] = ['notFound', 'listingTraded', 'listingRemoved', 'dealClosed', 'secretLost'];

export interface MutationFailure {
  code: ErrorCode;
  parameters?: ErrorParameters;
  /** For a conflict: the server's value of each field that changed on both sides. */
  serverValues?: FieldValues;
}

interface QueuedCall {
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

export function isAppliedTo({ operation, changes }: PendingMutation, record: object | undefined): boolean {
  if (!record) return operation === 'delete';
  return operation === 'create' || (operation === 'update' && listChangedFields(record, changes).length === 0);
}

/** True when the server can never accept the mutation, so that Discard is the only choice. */
export function isFailureFinal({ code }: MutationFailure): boolean {
  return FINAL_FAILURE_CODES.includes(code);
}

/** A refused edit stays visible so that the agent can correct it. A refused action did not happen. */
function isOverlaid({ operation, call, failure }: PendingMutation): boolean {
  if (!failure || operation === 'create') return true;
  return operation === 'update' && !call && !isFailureFinal(failure);
}

/** Applies `mutations` to `recordsById` in place. Untouched records keep their identity. */
export function overlayMutations<Item extends OwnedRecord>(
  recordsById: Map<string, Item>,
  mutations: PendingMutation[],
  agentId: string,
): void {
  for (const { operation, recordId, changes, createdAt } of mutations.filter(isOverlaid)) {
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

/** The state of a record's pending mutations, or null when it has none. */
export type DraftStatus = 'queued' | 'failed' | null;
