import type { MirroredCollection, RecordTypes } from '@/domain/collections';
import type { OwnedRecord } from '@/domain/record';

import type { Firebase } from '../api/firebase';
import type { AccountStorage } from './accountStorage';
import { Mirror } from './mirror';
import { MirrorStorage } from './mirrorStorage';
import type { MutationQueue } from './mutationQueue';
import { createRecordView, type RecordView } from './recordView';

/** Opens each mirror and view on first use and shares it. Only the agent's own mirrors are stored on the device. */
export class MirrorRegistry {
  private readonly mirrors = new Map<string, Mirror<OwnedRecord>>();
  private readonly views = new Map<string, { agentIds: string[]; view: RecordView<OwnedRecord> }>();
  private isClosed = false;

  constructor(
    private readonly firebase: Firebase,
    private readonly storage: AccountStorage,
    private readonly queue: MutationQueue,
  ) {}

  /** After `close`, work still in flight gets a closed mirror, which starts no listener. */
  getMirror(collection: MirroredCollection, agentId = this.queue.agentId): Mirror<OwnedRecord> {
    const key = `${collection}/${agentId}`;
    let mirror = this.mirrors.get(key);
    if (!mirror) {
      const isStored = agentId === this.queue.agentId && !this.isClosed;
      const storage = isStored ? new MirrorStorage(this.storage, collection) : undefined;
      mirror = new Mirror(this.firebase, collection, agentId, storage);
      if (this.isClosed) mirror.close();
      this.mirrors.set(key, mirror);
    }
    return mirror;
  }

  getView<Collection extends MirroredCollection>(
    collection: Collection,
    agentIds?: string[],
  ): RecordView<RecordTypes[Collection]>;
  getView(collection: MirroredCollection, agentIds = [this.queue.agentId]): RecordView<OwnedRecord> {
    const key = `${collection}/${agentIds.join()}`;
    let entry = this.views.get(key);
    if (!entry) {
      const mirrors = agentIds.map((agentId) => this.getMirror(collection, agentId));
      entry = { agentIds, view: createRecordView(collection, mirrors, this.queue) };
      this.views.set(key, entry);
    }
    return entry.view;
  }

  close(): void {
    this.isClosed = true;
    this.retainAgents([]);
  }

  /** Closes and drops everything that holds records of an agent outside `keptAgentIds`. */
  retainAgents(keptAgentIds: string[]): void {
    for (const [key, { agentIds, view }] of this.views) {
      if (agentIds.every((agentId) => keptAgentIds.includes(agentId))) continue;
      view.close();
      this.views.delete(key);
    }
    for (const [key, mirror] of this.mirrors) {
      if (keptAgentIds.includes(mirror.agentId)) continue;
      mirror.close();
      this.mirrors.delete(key);
    }
  }
}
