import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { buildNewChat, countUnreadMessages, MAX_MESSAGE_LENGTH, type MessageContent } from '@/domain/chats/chat';
import { openChatContract, retryMessageContract } from '@/domain/chats/contracts';
import { listConversations, type Conversation } from '@/domain/chats/conversations';
import { listQueuedEntries, type ThreadEntry } from '@/domain/chats/thread';
import type { Client } from '@/domain/clients/client';
import { AppError } from '@/domain/errors';
import { maskPhonesInText } from '@/domain/phonesInText';

import { useAccount } from './useAccount';
import { useCallable } from './useCallable';
import { usePendingMutations } from './useDrafts';
import { useProfile } from './useProfile';
import { useRecords, type Resource } from './useRecords';

const DEFAULT_QUICK_REPLY_KEYS = ['greeting', 'available', 'viewing', 'budget', 'call'] as const;

/** Counts the conversations that have unread messages. */
export function useUnreadChatCount(): Resource<number> {
  const chats = useRecords('chats');
  return { ...chats, data: chats.data.filter((chat) => countUnreadMessages(chat) > 0).length };
}

export function useConversations(): Resource<Conversation[]> {
  const { agentId } = useAccount();
  const chats = useRecords('chats');
  const clients = useRecords('clients');
  const queuedEntries = listQueuedEntries(usePendingMutations(), agentId);
  return { ...chats, data: listConversations(chats.data, clients.data, queuedEntries) };
}

export function useChatClient(portalUserRef: string | undefined): Client | undefined {
  const clients = useRecords('clients').data;
  return portalUserRef ? clients.find((client) => client.portalUserRef === portalUserRef) : undefined;
}

export function useMessageDraft(chatId: string): string {
  return useStore(useAccount().messageDrafts.store, (textByChatId) => textByChatId[chatId] ?? '');
}

export function useQuickReplies(): string[] {
  const { t } = useTranslation();
  return useProfile().quickReplies ?? DEFAULT_QUICK_REPLY_KEYS.map((key) => t(`chats.quickReplies.defaults.${key}`));
}

function prepareContent(content: MessageContent): MessageContent {
  if (content.type !== 'text') return content;
  const { text } = maskPhonesInText(content.text.trim());
  if (text.length > MAX_MESSAGE_LENGTH) {
    const message = `text (${text.length} characters) exceeds ${MAX_MESSAGE_LENGTH}`;
    throw new AppError('messageTooLong', message, { maxLength: MAX_MESSAGE_LENGTH });
  }
  return { type: 'text', text };
}

/** Returns a function that queues a message, with any number in it masked. A first message opens the chat of `client`. */
export function useSendMessage(): (chatId: string, content: MessageContent, client?: Client) => Promise<void> {
  const { writer, mirrors } = useAccount();
  return async (chatId, rawContent, client) => {
    const content = prepareContent(rawContent);
    if (client?.portalUserRef && !mirrors.getView('chats').store.getState().recordsById.has(chatId)) {
      const changes = buildNewChat(client.portalUserRef, client.name);
      const effect = { collection: 'chats', recordId: chatId, operation: 'create', changes } as const;
      await writer.queueCall(openChatContract, { clientId: client.id }, effect);
    }
    await writer.createRecord('messages', randomUUID(), { chatId, direction: 'outbound', content });
  };
}

/** Returns a function that repeats the step that failed: the write to the server, or the delivery to the portal. */
export function useRetryMessage(): (entry: ThreadEntry) => Promise<unknown> {
  const account = useAccount();
  const retryDelivery = useCallable(retryMessageContract);
  return ({ message, mutation }) =>
    mutation
      ? account.retryMutation(mutation)
      : retryDelivery.mutateAsync({ chatId: message.chatId, messageId: message.id });
}
