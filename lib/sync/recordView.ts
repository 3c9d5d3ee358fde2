import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { MirroredCollection } from '@/domain/collections';
import type { OwnedRecord } from '@/domain/record';
import { overlayMutations } from '@/domain/sync/mutation';

import type { Mirror } from './mirror';
import type { MutationQueue } from './mutationQueue';

export interface RecordViewState<Item> {
  records: Item[];
  recordsById: ReadonlyMap<string, Item>;
  isLoaded: boolean;
  /** True once the server has answered at least once, now or in an earlier run. Until then, empty means unknown. */
  isConfirmed: boolean;
  isLive: boolean;
  hasFailed: boolean;
}

export interface RecordView<Item> {
  store: StoreApi<RecordViewState<Item>>;
  restartListeners: () => void;
  close: () => void;
}

/** Combines the mirrors of one collection and overlays the pending mutations. Screens read only views. */
export function createRecordView<Item extends OwnedRecord>(
  collection: MirroredCollection,
  mirrors: Mirror<Item>[],
  queue: MutationQueue,
): RecordView<Item> {
  const includesOwnRecords = mirrors.some(({ agentId }) => agentId === queue.agentId);
  let lastInputs: unknown[] = [];
  let content = { records: new Array<Item>(), recordsById: new Map<string, Item>() };

  function buildState(): RecordViewState<Item> {
    const states = mirrors.map(({ store }) => store.getState());
    const queueState = queue.store.getState();
    const mutations = queueState.mutations.filter(
      (mutation) => includesOwnRecords && mutation.collection === collection,
    );
    const inputs = [...states.map(({ recordsById }) => recordsById), ...mutations];
    if (!shallow(inputs, lastInputs)) {
      const recordsById = new Map(states.flatMap((state) => [...state.recordsById]));
      overlayMutations(recordsById, mutations, queue.agentId);
      // The overlay copies each edited record. Keeping an equal earlier copy spares its row a render.
      for (const { recordId } of mutations) {
        const previousRecord = content.recordsById.get(recordId);
        if (previousRecord && isEqual(previousRecord, recordsById.get(recordId)))
          recordsById.set(recordId, previousRecord);
      }
      content = { records: [...recordsById.values()], recordsById };
      lastInputs = inputs;
    }
    return {
      ...content,
      isLoaded: queueState.isLoaded && states.every(({ isLoaded }) => isLoaded),
      isConfirmed: states.every(({ cursor }) => cursor !== null),
      isLive: states.every(({ isLive }) => isLive),
      hasFailed: states.some(({ hasFailed }) => hasFailed),
    };
  }

  const store = createStore(buildState);
  const sources = [queue.store, ...mirrors.map((mirror) => mirror.store)];
  const subscriptions = sources.map((source) => source.subscribe(() => store.setState(buildState())));

  return {
    store,
    restartListeners: () => mirrors.forEach((mirror) => mirror.restartListener()),
    close: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
