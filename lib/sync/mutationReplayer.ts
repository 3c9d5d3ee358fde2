import { isMirrored } from '@/domain/collections';
import type { OwnedRecord } from '@/domain/record';
import { isAppliedTo, listWrittenStrings, type MutationFailure, type PendingMutation } from '@/domain/sync/mutation';
import { mustWaitFor } from '@/domain/sync/ordering';

import { callFunctionByName } from '../api/callables';
import { isTransportError, toAppError } from '../api/errors';
import type { Firebase } from '../api/firebase';
import { commitMutation, fetchDocumentInTransaction } from '../api/mutations';
import type { UploadQueue } from '../media/uploadQueue';
import type { NetworkStore } from '../services/types';
import type { Connection } from './connection';
import type { MirrorRegistry } from './mirrorRegistry';
import type { MutationQueue } from './mutationQueue';

const FIRST_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 30_000;
const LISTENER_TIMEOUT_MS = 1500;

interface ReplayerDependencies {
  firebase: Firebase;
  network: NetworkStore;
  connection: Connection;
  queue: MutationQueue;
  uploads: UploadQueue;
  mirrors: MirrorRegistry;
}

/** Sends queued mutations one at a time, whenever the phone is online and a mutation waits for nothing. */
export class MutationReplayer {
  private readonly subscriptions: (() => void)[];
  private retryTimer?: ReturnType<typeof setTimeout>;
  private retryDelayMs = FIRST_RETRY_DELAY_MS;
  private isReplaying = false;
  private isClosed = false;

  constructor(private readonly dependencies: ReplayerDependencies) {
    const { connection, queue, uploads } = dependencies;
    this.subscriptions = [connection.store, queue.store, uploads.store].map((store) =>
      store.subscribe(() => void this.replayMutations()),
    );
  }

  async replayMutations(): Promise<void> {
    if (this.isReplaying) return;
    this.isReplaying = true;
    clearTimeout(this.retryTimer);
    try {
      for (let mutation = this.findReadyMutation(); mutation; mutation = this.findReadyMutation()) {
        await this.replayMutation(mutation);
        this.retryDelayMs = FIRST_RETRY_DELAY_MS;
      }
    } catch {
      this.scheduleRetry();
    } finally {
      this.isReplaying = false;
    }
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  private findReadyMutation(): PendingMutation | undefined {
    const { network, queue, uploads } = this.dependencies;
    if (this.isClosed || !network.getState().isOnline) return undefined;
    const { mutations } = queue.store.getState();
    return mutations.find(
      (mutation, index) =>
        !mutation.failure &&
        uploads.getCombinedStatus(listWrittenStrings(mutation)) !== 'uploading' &&
        !mutations.slice(0, index).some((earlierMutation) => mustWaitFor(mutation, earlierMutation)),
    );
  }

  private async replayMutation(mutation: PendingMutation): Promise<void> {
    const { queue } = this.dependencies;
    const failure = await this.sendMutation(mutation);
    if (!failure) await this.refreshRecord(mutation);
    // After a sign-out the request ran without this account's credentials, so its refusal says nothing.
    if (this.isClosed) return;
    await (failure ? queue.markFailed(mutation.mutationId, failure) : queue.removeMutation(mutation));
  }

  /**
   * Waits until the mirror holds the write, so that removing the overlay does not show the old values. The document is
   * read only when the listener is late or another write has replaced the values.
   */
  private async refreshRecord(localMutation: PendingMutation): Promise<void> {
    const { firebase, mirrors, uploads } = this.dependencies;
    const mutation = uploads.replaceLocalUris(localMutation);
    const { collection, recordId, path } = mutation;
    if (this.isClosed || !isMirrored(collection)) return;
    const mirror = mirrors.getMirror(collection);
    const isDelivered = await mirror.waitForRecord(
      recordId,
      (record) => isAppliedTo(mutation, record),
      LISTENER_TIMEOUT_MS,
    );
    if (isDelivered || this.isClosed) return;
    try {
      const record = await fetchDocumentInTransaction<OwnedRecord>(firebase, path);
      if (record && !this.isClosed) await mirror.putRecord(record);
    } catch (error) {
      if (isTransportError(error)) throw error;
    }
  }

  /** Returns the reason for a refusal, and throws when no answer arrived. */
  private async sendMutation(localMutation: PendingMutation): Promise<MutationFailure | null> {
    const { firebase, queue, uploads } = this.dependencies;
    if (uploads.getCombinedStatus(listWrittenStrings(localMutation)) === 'failed') return { code: 'uploadFailed' };
    const mutation = uploads.replaceLocalUris(localMutation);
    try {
      if (!mutation.call) return await commitMutation(firebase, queue.agentId, mutation);
      const secretInput = await queue.readSecretInput(mutation);
      await callFunctionByName(firebase, mutation.call.name, { ...mutation.call.input, ...secretInput });
      return null;
    } catch (error) {
      if (isTransportError(error)) throw error;
      const { code, parameters } = toAppError(error);
      return { code, parameters };
    }
  }

  private scheduleRetry(): void {
    if (this.isClosed) return;
    this.retryTimer = setTimeout(() => void this.replayMutations(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }
}
