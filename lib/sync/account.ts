import { MIRRORED_COLLECTIONS } from '@/domain/collections';
import { listWrittenStrings, type PendingMutation } from '@/domain/sync/mutation';

import { removeAutosaveSecrets } from '../autosave';
import { MessageDrafts } from '../chats/messageDrafts';
import { UploadQueue } from '../media/uploadQueue';
import type { Services } from '../services/types';
import { AccountStorage, type KeyValueStorage } from './accountStorage';
import { watchConnection, type Connection } from './connection';
import { MirrorRegistry } from './mirrorRegistry';
import { MutationQueue } from './mutationQueue';
import { MutationReplayer } from './mutationReplayer';
import { RecordWriter } from './recordWriter';
import { StoreMembers } from './storeMembers';

interface AccountDependencies extends Pick<
  Services,
  'firebase' | 'network' | 'mediaStore' | 'secureStore' | 'deviceFiles'
> {
  keyValueStorage: KeyValueStorage;
  generateId: () => string;
}

/** Everything that the phone holds and runs for one signed-in user. */
export class Account {
  readonly storage: AccountStorage;
  readonly queue: MutationQueue;
  readonly writer: RecordWriter;
  readonly uploads: UploadQueue;
  readonly messageDrafts: MessageDrafts;
  readonly mirrors: MirrorRegistry;
  readonly members: StoreMembers;
  readonly connection: Connection;
  private readonly replayer: MutationReplayer;

  constructor(
    readonly agentId: string,
    private readonly dependencies: AccountDependencies,
  ) {
    const { firebase, network, secureStore, keyValueStorage, generateId } = dependencies;
    this.storage = new AccountStorage(keyValueStorage, agentId);
    this.queue = new MutationQueue(agentId, this.storage, secureStore, generateId);
    this.writer = new RecordWriter(this.queue);
    this.uploads = new UploadQueue(this.storage, dependencies);
    this.messageDrafts = new MessageDrafts(this.storage);
    this.mirrors = new MirrorRegistry(firebase, this.storage, this.queue);
    this.members = new StoreMembers(firebase, this.mirrors, agentId);
    this.connection = watchConnection(firebase, network, this.mirrors.getMirror('agents'));
    const { connection, queue, uploads, mirrors } = this;
    this.replayer = new MutationReplayer({ firebase, network, connection, queue, uploads, mirrors });

    queue.store.subscribe(({ mutations }, previous) => {
      if (mutations.length > previous.mutations.length) this.members.includeOwnRecords();
    });
    mirrors.getView('agents').store.subscribe(({ recordsById }) => {
      const agent = recordsById.get(agentId);
      this.members.setManagedStore(agent?.role === 'manager' ? agent.storeId : null);
      // Rules deny these collections until the profile exists. Opening all of them makes every list readable offline.
      if (agent) MIRRORED_COLLECTIONS.forEach((collection) => mirrors.getMirror(collection));
    });
  }

  async retryMutation(mutation: PendingMutation): Promise<void> {
    this.uploads.retryUploads(listWrittenStrings(mutation));
    await this.queue.retryMutation(mutation.mutationId);
  }

  /** Sends the queued mutations now, without waiting for the retry delay. */
  replayMutations(): Promise<void> {
    return this.replayer.replayMutations();
  }

  close(): void {
    this.replayer.close();
    this.uploads.close();
    this.connection.close();
    this.members.setManagedStore(null);
    this.mirrors.close();
  }

  /** Removes the account's records, drafts, secrets and files from the device. */
  async eraseDeviceData(): Promise<void> {
    this.replayer.close();
    this.uploads.close();
    await Promise.all(this.queue.store.getState().mutations.map((mutation) => this.queue.removeMutation(mutation)));
    await this.uploads.removeAllFiles();
    await removeAutosaveSecrets(this.storage, this.dependencies.secureStore);
    await this.storage.clearValues();
  }
}
