import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MirroredCollection } from '@/domain/collections';
import { buildMirrorQuery } from '@/domain/query';
import type { OwnedRecord } from '@/domain/record';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { getTokenIssueTimeMs } from '../api/auth';
import type { Firebase } from '../api/firebase';
import { watchDocuments, type QueryUpdate } from '../api/queries';
import type { MirrorContent, MirrorStorage } from './mirrorStorage';

/** `updatedAt` is the time of the request, so a write can commit after one with a newer timestamp. */
const CURSOR_OVERLAP_MS = 5 * MINUTE_MS;
/** Firestore reconnects a listener by itself, but never reopens one that the server ended with an error. */
export const RESTART_DELAY_MS = 30 * SECOND_MS;

interface MirrorState<Item> extends MirrorContent<Item> {
  /** True once the stored records have been read. */
  isLoaded: boolean;
  /** True while the listener is up to date with the server. */
  isLive: boolean;
  hasFailed: boolean;
}

/** The phone's copy of one agent's records in one collection. Without `storage` it lives in memory only. */
export class Mirror<Item extends OwnedRecord> {
  readonly store: StoreApi<MirrorState<Item>> = createStore<MirrorState<Item>>(() => ({
    recordsById: new Map(),
    cursor: null,
    isLoaded: false,
    isLive: false,
    hasFailed: false,
  }));
  private readonly loading: Promise<void>;
  private stopListener?: () => void;
  /** A server time from before the listener started, up to which its first answer is complete. */
  private listenerStartMs = 0;
  private isClosed = false;

  constructor(
    private readonly firebase: Firebase,
    private readonly collection: MirroredCollection,
    readonly agentId: string,
    private readonly storage?: MirrorStorage<Item>,
  ) {
    this.loading = this.loadRecords();
  }

  restartListener(): void {
    this.stopListener?.();
    const { cursor, isLoaded } = this.store.getState();
    if (this.isClosed || !isLoaded) return;
    this.store.setState({ isLive: false, hasFailed: false });
    void getTokenIssueTimeMs(this.firebase).then((timeMs) => (this.listenerStartMs = timeMs));
    const since = new Date(Math.max(0, (cursor ?? 0) - CURSOR_OVERLAP_MS));
    this.stopListener = watchDocuments<Item>(
      this.firebase,
      { definition: buildMirrorQuery(this.collection), values: [this.agentId, since] },
      (update) => this.applyUpdate(update),
      () => this.scheduleRestart(),
    );
  }

  /** Resolves to true once `isExpected` accepts the record, and to false after `timeoutMs`. */
  waitForRecord(
    recordId: string,
    isExpected: (record: Item | undefined) => boolean,
    timeoutMs: number,
  ): Promise<boolean> {
    if (isExpected(this.store.getState().recordsById.get(recordId))) return Promise.resolve(true);
    return new Promise((resolve) => {
      const timer = setTimeout(() => finishWaiting(false), timeoutMs);
      const unsubscribe = this.store.subscribe(({ recordsById }) => {
        if (isExpected(recordsById.get(recordId))) finishWaiting(true);
      });

      function finishWaiting(isDelivered: boolean): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(isDelivered);
      }
    });
  }

  /** Stores a record that was read outside the listener, unless the listener has delivered a newer version. */
  async putRecord(record: Item): Promise<void> {
    await this.loading;
    const { recordsById, cursor, isLive } = this.store.getState();
    if (record.updatedAt > (recordsById.get(record.id)?.updatedAt ?? 0))
      await this.storeRecords([record], cursor, isLive);
  }

  close(): void {
    this.isClosed = true;
    this.stopListener?.();
  }

  private async loadRecords(): Promise<void> {
    this.store.setState({ ...(await this.storage?.loadContent()), isLoaded: true });
    this.restartListener();
  }

  private scheduleRestart(): void {
    const timer = setTimeout(() => this.restartListener(), RESTART_DELAY_MS);
    this.stopListener = () => clearTimeout(timer);
    this.store.setState({ isLive: false, hasFailed: true });
  }

  /** Ignores `removedIds`: only a tombstone deletes a record. */
  private applyUpdate({ changedItems, isFromServer }: QueryUpdate<Item>): void {
    const { cursor } = this.store.getState();
    const minimumCursor = Math.max(cursor ?? 0, this.listenerStartMs);
    const nextCursor = changedItems.reduce((newest, { updatedAt }) => Math.max(newest, updatedAt), minimumCursor);
    void this.storeRecords(changedItems, isFromServer ? nextCursor : cursor, isFromServer);
  }

  private async storeRecords(records: Item[], cursor: number | null, isLive: boolean): Promise<void> {
    const previous = this.store.getState();
    const changedRecords = records.filter((record) =>
      record.isDeleted ? previous.recordsById.has(record.id) : !isEqual(record, previous.recordsById.get(record.id)),
    );
    const recordsById =
      changedRecords.length > 0 ? mergeRecords(previous.recordsById, changedRecords) : previous.recordsById;
    this.store.setState({ recordsById, cursor, isLive });
    if (changedRecords.length === 0 && cursor === previous.cursor) return;
    await this.storage?.saveContent(
      { recordsById, cursor },
      changedRecords.map(({ id }) => id),
    );
  }
}

function mergeRecords<Item extends OwnedRecord>(
  recordsById: ReadonlyMap<string, Item>,
  records: Item[],
): Map<string, Item> {
  const mergedRecords = new Map(recordsById);
  for (const record of records) {
    if (record.isDeleted) mergedRecords.delete(record.id);
    else mergedRecords.set(record.id, record);
  }
  return mergedRecords;
}
