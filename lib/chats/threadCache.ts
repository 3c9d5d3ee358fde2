import type { Chat, Message } from '@/domain/chats/chat';

import type { AccountStorage } from '../sync/accountStorage';

const KEY_PREFIX = 'thread/';
const MAX_CACHED_THREAD_COUNT = 100;

interface CachedThread {
  chatId: string;
  messages: Message[];
}

export async function readCachedMessages(storage: AccountStorage, chatId: string): Promise<Message[]> {
  const thread = await storage.readValue<CachedThread>(KEY_PREFIX + chatId);
  return Array.isArray(thread?.messages) ? thread.messages : [];
}

/** A failed write is ignored, because the server holds the same messages. */
export function writeCachedMessages(storage: AccountStorage, chatId: string, messages: Message[]): Promise<void> {
  const thread: CachedThread = { chatId, messages };
  return storage.writeValues({ [KEY_PREFIX + chatId]: thread }).catch(() => undefined);
}

/** Removes the stored messages of deleted chats, and of all but the most recent of `chats`. */
export async function pruneThreadCache(storage: AccountStorage, chats: Chat[]): Promise<void> {
  const recentChats = [...chats]
    .sort((left, right) => (right.lastMessage?.sentAt ?? 0) - (left.lastMessage?.sentAt ?? 0))
    .slice(0, MAX_CACHED_THREAD_COUNT);
  const keptIds = new Set(recentChats.map(({ id }) => id));
  const { values: threads } = await storage.readValues<CachedThread>(KEY_PREFIX);
  const obsoleteThreads = threads.filter(({ chatId }) => !keptIds.has(chatId));
  await Promise.all(obsoleteThreads.map(({ chatId }) => storage.removeValue(KEY_PREFIX + chatId)));
}
