import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import type { FieldValues } from '@/domain/record';
import { dependsOn, type MutationFailure, type PendingMutation } from '@/domain/sync/mutation';

import type { SecureStore } from '../services/types';
import type { AccountStorage } from './accountStorage';

const KEY_PREFIX = 'mutation/';

export type NewMutation = Omit<PendingMutation, 'mutationId' | 'sequenceNumber' | 'createdAt' | 'failure'>;

export interface QueueState {
  /** In the order in which they were made. */
  mutations: PendingMutation[];
  /** Storage keys of drafts that could not be read. They stay until the agent has been told. */
  corruptKeys: string[];
  isLoaded: boolean;
}

function getSecretKey(mutationId: string): string {
  return `mutation.${mutationId}`;
}

/** The ordered, persisted list of edits that have not reached the server. `MutationReplayer` sends them. */
export class MutationQueue {
  readonly store: StoreApi<QueueState> = createStore<QueueState>(() => ({
    mutations: [],
    corruptKeys: [],
    isLoaded: false,
  }));
  private readonly loading: Promise<void>;
  private lastSequenceNumber = 0;

  constructor(
    readonly agentId: string,
    private readonly storage: AccountStorage,
    private readonly secureStore: SecureStore,
    private readonly generateId: () => string,
  ) {
    this.loading = this.loadMutations();
  }

  /** Resolves once the mutation is on the device's storage. `secretInput` goes to the secure store instead. */
  async addMutation(newMutation: NewMutation, secretInput?: FieldValues): Promise<void> {
    await this.loading;
    const mutationId = this.generateId();
    const sequenceNumber = ++this.lastSequenceNumber;
    const mutation = { ...newMutation, mutationId, sequenceNumber, createdAt: Date.now(), failure: null };
    if (secretInput) await this.secureStore.setItem(getSecretKey(mutationId), JSON.stringify(secretInput));
    await this.storage.writeValues({ [KEY_PREFIX + mutationId]: mutation });
    this.setMutations([...this.store.getState().mutations, mutation]);
  }

  async readSecretInput({ mutationId, call }: PendingMutation): Promise<FieldValues> {
    if (!call?.hasSecretInput) return {};
    const text = await this.secureStore.getItem(getSecretKey(mutationId));
    if (text === null) throw new AppError('secretLost', `The secure store has no input for mutation ${mutationId}`);
    return JSON.parse(text);
  }

  markFailed(mutationId: string, failure: MutationFailure): Promise<void> {
    return this.updateMutation(mutationId, () => ({ failure }));
  }

  retryMutation(mutationId: string): Promise<void> {
    return this.updateMutation(mutationId, () => ({ failure: null }));
  }

  /** Settles a conflict. Fields in `keptFields` take this phone's value, and the others keep the server's. */
  resolveConflict(mutationId: string, keptFields: string[]): Promise<void> {
    return this.updateMutation(mutationId, ({ changes, baseValues, failure }) => {
      const serverValues = failure?.serverValues ?? {};
      const acceptedValues = Object.entries(serverValues).filter(([field]) => !keptFields.includes(field));
      return {
        changes: { ...changes, ...Object.fromEntries(acceptedValues) },
        baseValues: { ...baseValues, ...serverValues },
        failure: null,
      };
    });
  }

  /** Discarding a creation also discards the later mutations that need the record. */
  async discardMutation(mutation: PendingMutation): Promise<void> {
    await this.removeMutation(mutation);
    if (mutation.operation !== 'create') return;
    for (const laterMutation of this.store.getState().mutations) {
      if (dependsOn(laterMutation, mutation)) await this.discardMutation(laterMutation);
    }
  }

  async removeMutation({ mutationId, call }: PendingMutation): Promise<void> {
    await this.storage.removeValue(KEY_PREFIX + mutationId);
    this.setMutations(this.store.getState().mutations.filter((mutation) => mutation.mutationId !== mutationId));
    if (call?.hasSecretInput) await this.secureStore.removeItem(getSecretKey(mutationId));
  }

  async discardCorruptDrafts(): Promise<void> {
    await Promise.all(this.store.getState().corruptKeys.map((key) => this.storage.removeValue(key)));
    this.store.setState({ corruptKeys: [] });
  }

  private async updateMutation(
    mutationId: string,
    getChanges: (mutation: PendingMutation) => Partial<PendingMutation>,
  ): Promise<void> {
    const { mutations } = this.store.getState();
    const mutation = mutations.find((candidate) => candidate.mutationId === mutationId);
    if (!mutation) return;
    const updatedMutation = { ...mutation, ...getChanges(mutation) };
    this.setMutations(mutations.map((candidate) => (candidate === mutation ? updatedMutation : candidate)));
    await this.storage.writeValues({ [KEY_PREFIX + mutationId]: updatedMutation });
  }

  private setMutations(mutations: PendingMutation[]): void {
    this.store.setState({ mutations: mutations.sort((left, right) => left.sequenceNumber - right.sequenceNumber) });
  }

  private async loadMutations(): Promise<void> {
    const { values, corruptKeys } = await this.storage
      .readValues<PendingMutation>(KEY_PREFIX)
      .catch(() => ({ values: [], corruptKeys: [KEY_PREFIX] }));
    this.lastSequenceNumber = Math.max(0, ...values.map(({ sequenceNumber }) => sequenceNumber));
    this.setMutations(values);
    this.store.setState({ corruptKeys, isLoaded: true });
  }
}
