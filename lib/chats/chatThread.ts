import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Message } from '@/domain/chats/chat';
import { QUERIES } from '@/domain/chats/queries';
import {
  buildThreadRows,
  listQueuedEntries,
  sortMessages,
  type ThreadEntry,
  type ThreadRow,
} from '@/domain/chats/thread';
import { SECOND_MS } from '@/domain/time';

import type { Firebase } from '../api/firebase';
import { fetchDocuments, watchDocuments } from '../api/queries';
import type { Account } from '../sync/account';
import { readCachedMessages, writeCachedMessages } from './threadCache';

export const MESSAGE_PAGE_SIZE = 30;
/** Covers a write that was committing while the first page was read. */
const LISTENER_OVERLAP_MS = 2 * SECOND_MS;

export interface ChatThreadState {
  /** Oldest first. */
  rows: ThreadRow[];
  /** True once the server has sent the newest page. */
  isConfirmed: boolean;
  hasFailed: boolean;
  olderPages: 'none' | 'available' | 'loading' | 'failed';
}

/**
 * The messages of one open chat. It shows the stored page at once, reads the newest page, and then listens only for
 * messages that change, so that its cost does not depend on the length of the thread.
 */
export class ChatThread {
  readonly store: StoreApi<ChatThreadState> = createStore<ChatThreadState>(() => ({
    rows: [],
    isConfirmed: false,
    hasFailed: false,
    olderPages: 'none',
  }));
  private readonly parentPath: string;
  private messages: Message[] = [];
  private readonly queuedEntries = new Map<string, Required<ThreadEntry>>();
  /** The oldest message of the pages read so far. */
  private pageCursor?: Message;
  private stopListener?: () => void;
  private stopWatchingQueue?: () => void;
  /** Increases with each reload and on closing, so that the answer to an earlier request is dropped. */
  private generation = 0;

  constructor(
    private readonly firebase: Firebase,
    private readonly account: Pick<Account, 'agentId' | 'storage' | 'queue' | 'connection'>,
    private readonly chatId: string,
  ) {
    this.parentPath = `chats/${chatId}`;
  }

  async open(): Promise<void> {
    this.stopWatchingQueue = this.account.queue.store.subscribe(() => this.applyQueue());
    this.applyQueue();
    const cachedMessages = await readCachedMessages(this.account.storage, this.chatId);
    if (this.store.getState().isConfirmed) return;
    this.messages = cachedMessages;
    this.publishRows();
  }

  /** Reads the newest page and starts listening, unless the thread is already live. */
  async connect(): Promise<void> {
    if (!this.stopListener) await this.reloadMessages();
  }

  async loadOlderPage(): Promise<void> {
    const { olderPages } = this.store.getState();
    if (olderPages === 'none' || olderPages === 'loading') return;
    const { generation } = this;
    this.store.setState({ olderPages: 'loading' });
    const page = await this.fetchPage(this.pageCursor);
    if (generation !== this.generation) return;
    if (page) this.applyPage(page);
    else this.store.setState({ olderPages: 'failed' });
  }

  close(): void {
    this.disconnect();
    this.stopWatchingQueue?.();
  }

  private disconnect(): void {
    this.generation++;
    this.stopListener?.();
    this.stopListener = undefined;
  }

  private async reloadMessages(): Promise<void> {
    this.disconnect();
    const { generation } = this;
    this.store.setState({ hasFailed: false, olderPages: 'none' });
    const page = await this.fetchPage();
    if (generation !== this.generation) return;
    if (!page) return this.store.setState({ hasFailed: true });

    this.messages = [];
    this.applyPage(page);
    this.store.setState({ isConfirmed: true });
    this.watchChanges(Math.max(LISTENER_OVERLAP_MS, ...page.map(({ updatedAt }) => updatedAt)) - LISTENER_OVERLAP_MS);
  }

  /** Returns the messages before `cursor`, newest first, or undefined when the request fails. */
  private fetchPage(cursor?: Message): Promise<Message[] | undefined> {
    return fetchDocuments<Message>(this.firebase, {
      definition: QUERIES.messagePage,
      values: [this.account.agentId],
      parentPath: this.parentPath,
      limit: MESSAGE_PAGE_SIZE,
      startAfter: cursor && [cursor.sentAt, cursor.id],
    }).catch(() => undefined);
  }

  private applyPage(page: Message[]): void {
    this.pageCursor = page.at(-1);
    this.mergeMessages(page);
    this.store.setState({ olderPages: page.length < MESSAGE_PAGE_SIZE ? 'none' : 'available' });
  }

  private watchChanges(sinceMs: number): void {
    let isFirstUpdate = true;
    this.stopListener = watchDocuments<Message>(
      this.firebase,
      {
        definition: QUERIES.changedMessages,
        values: [this.account.agentId, new Date(sinceMs)],
        parentPath: this.parentPath,
        limit: MESSAGE_PAGE_SIZE,
      },
      ({ changedItems, isFromServer }) => {
        // After a long disconnection the limit can hide changes, which would leave a gap in the thread.
        if (changedItems.length >= MESSAGE_PAGE_SIZE && !isFirstUpdate) void this.reloadMessages();
        else if (changedItems.length > 0) this.mergeMessages(changedItems);
        if (isFromServer) isFirstUpdate = false;
      },
      () => {
        this.disconnect();
        this.store.setState({ hasFailed: true });
      },
    );
  }

  private mergeMessages(newMessages: Message[]): void {
    const messagesById = new Map(this.messages.map((message) => [message.id, message]));
    for (const message of newMessages) {
      if (message.updatedAt > (messagesById.get(message.id)?.updatedAt ?? 0)) messagesById.set(message.id, message);
    }
    this.messages = sortMessages(messagesById.values());
    this.publishRows();
    void writeCachedMessages(this.account.storage, this.chatId, this.messages.slice(-MESSAGE_PAGE_SIZE));
  }

  /**
   * A sent message can leave the queue before the listener delivers it, so its entry stays. One that leaves after a
   * failure or without a connection was discarded.
   */
  private applyQueue(): void {
    const { agentId, queue, connection } = this.account;
    const { mutations } = queue.store.getState();
    for (const entry of listQueuedEntries(mutations, agentId)) {
      if (entry.message.chatId === this.chatId) this.queuedEntries.set(entry.message.id, entry);
    }
    for (const [messageId, { mutation }] of this.queuedEntries) {
      const canBeSent = !mutation.failure && connection.store.getState().status === 'online';
      if (!canBeSent && !mutations.includes(mutation)) this.queuedEntries.delete(messageId);
    }
    this.publishRows();
  }

  private publishRows(): void {
    for (const { id } of this.messages) this.queuedEntries.delete(id);
    this.store.setState({ rows: buildThreadRows(this.messages, [...this.queuedEntries.values()]) });
  }
}
