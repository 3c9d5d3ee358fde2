import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { countUnreadMessages, type Chat } from '@/domain/chats/chat';
import type { ThreadRow } from '@/domain/chats/thread';
import { ChatThread, type ChatThreadState } from '@/lib/chats/chatThread';
import { pruneThreadCache } from '@/lib/chats/threadCache';
import { useServices } from '@/lib/services/context';

import { useAccount } from './useAccount';
import { useIsOnline } from './useConnection';
import type { Resource, ResourceStatus } from './useRecords';

export interface ThreadResource extends Resource<ThreadRow[]>, Omit<ChatThreadState, 'rows'> {
  loadOlderPage: () => Promise<void>;
}

/** Opens the thread while the component is mounted. Give the component `chatId` as its key. */
export function useChatThread(chatId: string, chat: Chat | undefined): ThreadResource {
  const { firebase } = useServices();
  const account = useAccount();
  const isOnline = useIsOnline();
  const isServerLive = useStore(account.mirrors.getView('chats').store, ({ isLive }) => isLive);
  const [thread] = useState(() => new ChatThread(firebase, account, chatId));
  const { rows, ...state } = useStore(thread.store);

  useEffect(() => {
    void thread.open();
    return () => thread.close();
  }, [thread]);

  useEffect(() => {
    if (isServerLive) void thread.connect();
  }, [thread, isServerLive]);

  function getStatus(): ResourceStatus {
    if (rows.length > 0 || state.isConfirmed || !chat?.lastMessage) return 'ready';
    if (!isOnline) return 'offline';
    return state.hasFailed ? 'error' : 'loading';
  }

  return {
    ...state,
    data: rows,
    status: getStatus(),
    refresh: () => thread.connect(),
    loadOlderPage: () => thread.loadOlderPage(),
  };
}

/** Moves the read marker while the agent has the chat's newest message on screen. */
export function useMarkChatRead(chat: Chat | undefined, rows: ThreadRow[]): void {
  const { writer } = useAccount();
  const isFocused = useIsFocused();
  const [isInBackground, setIsInBackground] = useState(AppState.currentState === 'background');
  const isVisible =
    isFocused && !isInBackground && rows.some(({ message }) => message.id === chat?.lastMessage?.messageId);
  const unreadChat = chat && isVisible && countUnreadMessages(chat) > 0 ? chat : null;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsInBackground(state === 'background'));
    return () => subscription.remove();
  }, []);

  const markRead = useEffectEvent(() => {
    // On a full device the chat only stays unread.
    if (unreadChat)
      writer.updateRecord('chats', unreadChat, { readCount: unreadChat.inboundCount }).catch(() => undefined);
  });
  useEffect(() => markRead(), [unreadChat?.id, unreadChat?.inboundCount]);
}

/** Removes stored messages from the phone when their chat is deleted or is no longer recent. */
export function useThreadCacheCleanup(): void {
  const { mirrors, storage } = useAccount();
  const { store } = mirrors.getView('chats');
  const chatCount = useStore(store, ({ isConfirmed, records }) => (isConfirmed ? records.length : null));

  useEffect(() => {
    // The next start repeats a cleanup that fails.
    if (chatCount !== null) pruneThreadCache(storage, store.getState().records).catch(() => undefined);
  }, [storage, store, chatCount]);
}
