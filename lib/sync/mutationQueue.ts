import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '@/domain/errors';
import type { FieldValues } from '@/domain/record';
import { applyConflictChoice } from '@/domain/sync/conflicts';
import { isCorrection, isReplacement, mergeCorrection, rebaseMutations } from '@/domain/sync/corrections';
import type { MutationFailure, PendingMutation } from '@/domain/sync/mutation';
import { dependsOn } from '@/domain/sync/ordering';
import { isStoredMutation } from '@/domain/sync/storedMutation';

import type { SecureStore } from '../services/types';
import type { AccountStorage } from './accountStorage';

export const MUTATION_KEY_PREFIX = 'mutation/';

export type NewMutation = Omit<PendingMutation, 'mutationId' | 'sequenceNumber' | 'createdAt' | 'failure'>;

interface QueueState {
  /** In the order in which they were made. */
  mutations: PendingMutation[];
  /** Storage keys of drafts that could not be read. They stay until the agent has been told. */
  corruptKeys: string[];
  isLoaded: boolean;
}

function getSecretKey(mutationId: string): string {
  return `mutation.${mutationId}`;
}

function sortMutations(mutations: PendingMutation[]): PendingMutation[] {
  return mutations.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

/** The ordered, persisted list of edits that have not reached the server. `MutationReplayer` sends them. */
export class MutationQueue {
  readonly store: StoreApi<QueueState> = createStore<QueueState>(() => ({
    mutations: [],
    corruptKeys: [],
    isLoaded: false,
  }));
  private lastChange: Promise<unknown>;
  private lastSequenceNumber = 0;

  constructor(
    readonly agentId: string,
    private readonly storage: AccountStorage,
    private readonly secureStore: SecureStore,
    private readonly generateId: () => string,
  ) {
    this.lastChange = this.loadMutations();
  }

  /** Resolves once the mutation is on the device's storage. `secretInput` goes to the secure store instead. */
  addMutation(newMutation: NewMutation, secretInput?: FieldValues): Promise<void> {
    return this.runExclusively(async () => {
      const mutationId = this.generateId();
      const sequenceNumber = ++this.lastSequenceNumber;
      if (secretInput) await this.secureStore.setItem(getSecretKey(mutationId), JSON.stringify(secretInput));
      try {
        await this.storeMutation({ ...newMutation, mutationId, sequenceNumber, createdAt: Date.now(), failure: null });
      } catch (error) {
        if (secretInput) await this.secureStore.removeItem(getSecretKey(mutationId));
        throw error;
      }
      await this.settleFailures(newMutation.path);
    });
  }

  async readSecretInput({ mutationId, call }: PendingMutation): Promise<FieldValues> {
    if (!call?.hasSecretInput) return {};
    const text = await this.secureStore.getItem(getSecretKey(mutationId));
    if (text === null) throw new AppError('secretLost', `The secure store has no input for mutation ${mutationId}`);
    return JSON.parse(text);
  }

  markFailed(mutationId: string, failure: MutationFailure): Promise<void> {
    return this.changeMutation(mutationId, async (mutation) => {
      await this.storeFailure(mutation, failure);
      await this.settleFailures(mutation.path);
    });
  }

  retryMutation(mutationId: string): Promise<void> {
    return this.changeMutation(mutationId, (mutation) => this.storeFailure(mutation, null));
  }

  /** Settles a conflict. Fields in `keptFields` take this phone's value, and the others keep the server's. */
  resolveConflict(mutationId: string, keptFields: string[]): Promise<void> {
    return this.changeMutation(mutationId, (mutation) => {
      const resolvedMutation = applyConflictChoice(mutation, keptFields);
      const hasChanges = Object.keys(resolvedMutation.changes).length > 0;
      return hasChanges ? this.storeMutation(resolvedMutation) : this.deleteMutation(mutation);
    });
  }

  /** Discarding a creation also discards the later mutations that need the record. */
  discardMutation({ mutationId }: PendingMutation): Promise<void> {
    return this.changeMutation(mutationId, (mutation) => this.revertMutation(mutation));
  }

  /** Removes a mutation without touching the later ones, as is right once the server has applied it. */
  removeMutation({ mutationId }: PendingMutation): Promise<void> {
    return this.changeMutation(mutationId, (mutation) => this.deleteMutation(mutation));
  }

  async discardCorruptDrafts(): Promise<void> {
    await Promise.all(this.store.getState().corruptKeys.map((key) => this.storage.removeValue(key)));
    this.store.setState({ corruptKeys: [] });
  }

  /** Runs changes one at a time, so that a slow write cannot let a later mutation overtake an earlier one. */
  private runExclusively(runChange: () => Promise<void>): Promise<void> {
    const result = this.lastChange.then(runChange);
    this.lastChange = result.catch(() => undefined);
    return result;
  }

  private changeMutation(mutationId: string, runChange: (mutation: PendingMutation) => Promise<void>): Promise<void> {
    return this.runExclusively(async () => {
      const mutation = this.store.getState().mutations.find((candidate) => candidate.mutationId === mutationId);
      if (mutation) await runChange(mutation);
    });
  }

  /** Drops each failed mutation of `path` that a later one replaces, and queues again each that a later one corrects. */
  private async settleFailures(path: string): Promise<void> {
    const mutations = this.store.getState().mutations.filter((mutation) => mutation.path === path);
    for (const [index, mutation] of mutations.entries()) {
      if (!mutation.failure) continue;
      const laterMutations = mutations.slice(index + 1);
      if (laterMutations.some((laterMutation) => isReplacement(laterMutation, mutation))) {
        await this.revertMutation(mutation);
        return this.settleFailures(path);
      }
      if (laterMutations.some((laterMutation) => isCorrection(laterMutation, mutation))) {
        const { mergedMutation, absorbedMutations } = mergeCorrection(mutation, laterMutations);
        await this.storeMutation(mergedMutation);
        for (const absorbedMutation of absorbedMutations) await this.deleteMutation(absorbedMutation);
        return this.settleFailures(path);
      }
    }
  }

  private async revertMutation(mutation: PendingMutation): Promise<void> {
    const dependents = this.store
      .getState()
      .mutations.filter(
        (candidate) => candidate.sequenceNumber > mutation.sequenceNumber && dependsOn(candidate, mutation),
      );
    // Dependents change first, because removing `mutation` lets the replayer send them.
    if (mutation.operation === 'create') {
      for (const dependent of dependents.reverse()) await this.revertMutation(dependent);
    } else {
      for (const dependent of rebaseMutations(dependents, mutation)) await this.storeMutation(dependent);
    }
    await this.deleteMutation(mutation);
  }

  /** Works on full storage too: after a restart the mutation is in its earlier state, and nothing is lost. */
  private async storeFailure(mutation: PendingMutation, failure: MutationFailure | null): Promise<void> {
    const updatedMutation = { ...mutation, failure };
    await this.storeMutation(updatedMutation).catch(() => this.publishMutations(mutation, [updatedMutation]));
  }

  private async storeMutation(mutation: PendingMutation): Promise<void> {
    await this.storage.writeValues({ [MUTATION_KEY_PREFIX + mutation.mutationId]: mutation });
    this.publishMutations(mutation, [mutation]);
  }

  private async deleteMutation(mutation: PendingMutation): Promise<void> {
    await this.storage.removeValue(MUTATION_KEY_PREFIX + mutation.mutationId);
    this.publishMutations(mutation, []);
    if (mutation.call?.hasSecretInput) await this.secureStore.removeItem(getSecretKey(mutation.mutationId));
  }

  private publishMutations({ mutationId }: PendingMutation, replacements: PendingMutation[]): void {
    const otherMutations = this.store.getState().mutations.filter((mutation) => mutation.mutationId !== mutationId);
    this.store.setState({ mutations: sortMutations([...otherMutations, ...replacements]) });
  }

  private async loadMutations(): Promise<void> {
    const { values, corruptKeys } = await this.storage.readValues<PendingMutation>(
      MUTATION_KEY_PREFIX,
      isStoredMutation,
    );
    const mutations = sortMutations(values);
    this.lastSequenceNumber = mutations.at(-1)?.sequenceNumber ?? 0;
    this.store.setState({ mutations, corruptKeys, isLoaded: true });
  }
}
