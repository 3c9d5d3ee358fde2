import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { RecordTypes } from '@/domain/collections';
import type { PartnerFailure, PortalSync } from '@/domain/portal/portalSync';
import { QUERIES } from '@/domain/portal/queries';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { processQueryResults } from '../core/batches';
import { hashId } from '../core/hash';
import { buildQuery } from '../core/queries';
import { addTimestamp, decodeSnapshot, readDocument, type ReadContext } from '../core/records';
import type { Dependencies } from '../dependencies';
import { PartnerError, type PartnerClient } from '../partners/client';

const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;

type SyncedCollection = keyof typeof QUERIES;

/** Describes how the records of one collection reach the portal. */
export interface PortalTarget<Collection extends SyncedCollection, Payload, Reply> {
  collection: Collection;
  /** Returns the state that the portal should hold, or null while the record is none of its business. */
  buildPayload(record: RecordTypes[Collection]): Payload | null;
  sendPayload(
    portal: PartnerClient,
    request: { recordId: string; payload: Payload; version: number },
    context: ReadContext,
  ): Promise<Reply>;
  /** Returns the fields to write after a success. `currentRecord` can be newer than the one that was sent. */
  getSuccessChanges?(currentRecord: RecordTypes[Collection], reply: Reply): Partial<RecordTypes[Collection]>;
}

/** Sorts object keys first, because Firestore does not keep their order. */
function hashPayload(payload: unknown): string {
  const text = JSON.stringify(payload, (_key, value: unknown) =>
    typeof value === 'object' && value !== null && !Array.isArray(value)
      ? Object.fromEntries(Object.entries(value).sort(([left], [right]) => (left < right ? -1 : 1)))
      : value,
  );
  return hashId(text);
}

export function toMicroseconds({ seconds, nanoseconds }: Timestamp): number {
  return seconds * 1e6 + Math.floor(nanoseconds / 1e3);
}

function buildOutcome(
  failure: PartnerFailure | null,
  previousSync: PortalSync | undefined,
  nowMs: number,
): Omit<PortalSync, 'payloadHash' | 'version'> {
  if (!failure) return { status: 'synced', failure, failureCount: 0, retryAt: null };
  const previousFailureCount = previousSync?.failureCount ?? 0;
  const retryAt = nowMs + Math.min(MINUTE_MS * 2 ** previousFailureCount, MAX_RETRY_DELAY_MS);
  return { status: 'failed', failure, failureCount: previousFailureCount + 1, retryAt };
}

/**
 * Sends the current state of `ref` to the portal and records the outcome in `portalSync`. The version is the
 * document's update time, so the portal can drop a late request. Recording the outcome fires the trigger again, which
 * sends any change made in the meantime. A payload that failed is sent again only when `isRetry` is set.
 */
export async function syncToPortal<Collection extends SyncedCollection, Payload, Reply>(
  { db, partners, getNowMs }: Dependencies,
  target: PortalTarget<Collection, Payload, Reply>,
  ref: DocumentReference,
  { isRetry = false } = {},
): Promise<void> {
  const snapshot = await ref.get();
  const record = decodeSnapshot<RecordTypes[Collection]>(snapshot);
  const payload = record ? target.buildPayload(record) : null;
  if (!record || !snapshot.updateTime || payload === null) return;

  const payloadHash = hashPayload(payload);
  const isRetryOfFailure = isRetry && record.portalSync?.status === 'failed';
  if (record.portalSync?.payloadHash === payloadHash && !isRetryOfFailure) return;

  const version = toMicroseconds(snapshot.updateTime);
  let result: { failure: null; reply: Reply } | { failure: PartnerFailure };
  try {
    result = {
      failure: null,
      reply: await target.sendPayload(partners.portal, { recordId: ref.id, payload, version }, { db }),
    };
  } catch (error) {
    if (!(error instanceof PartnerError)) throw error;
    logger.warn(`Portal request for ${ref.path} failed: ${error.message}`);
    result = { failure: error.failure };
  }

  await db.runTransaction(async (transaction) => {
    const currentRecord = await readDocument<RecordTypes[Collection]>({ db, transaction }, ref.path);
    const storedSync = currentRecord?.portalSync;
    if (!currentRecord || (storedSync?.version ?? 0) > version) return;
    // A callable and the trigger can send the same payload at once, and one success is enough.
    if (result.failure && storedSync?.status === 'synced' && storedSync.version === version) return;
    const portalSync = { payloadHash, version, ...buildOutcome(result.failure, storedSync, getNowMs()) };
    const changes = result.failure === null ? target.getSuccessChanges?.(currentRecord, result.reply) : {};
    transaction.update(ref, addTimestamp({ ...changes, portalSync }));
  });
}

export function retryFailedSyncs<Collection extends SyncedCollection, Payload, Reply>(
  dependencies: Dependencies,
  target: PortalTarget<Collection, Payload, Reply>,
): Promise<void> {
  const dueQuery = buildQuery(dependencies.db, QUERIES[target.collection], [dependencies.getNowMs()]);
  return processQueryResults(dueQuery, (_record, ref) => syncToPortal(dependencies, target, ref, { isRetry: true }));
}
