import type { Client } from '../clients/client';
import { createSearch } from '../text';
import { buildPreview, countUnreadMessages, getChatId, type Chat, type MessagePreview } from './chat';
import type { ThreadEntry } from './thread';

/** A portal user whom the agent can write to. `id` is the id of their chat, which may not exist yet. */
export interface Recipient {
  id: string;
  name: string;
  client: Client | undefined;
}

/** A row of the conversation list. */
export interface Conversation extends Recipient {
  preview: MessagePreview;
  isQueued: boolean;
  unreadCount: number;
}

function getPreview(chat: Chat, queuedEntries: ThreadEntry[]): MessagePreview | null {
  const lastEntry = queuedEntries.at(-1);
  if (!lastEntry) return chat.lastMessage;
  const preview = buildPreview(lastEntry.message);
  return {
    ...preview,
    sentAt: Math.max(preview.sentAt, chat.lastMessage?.sentAt ?? 0),
    hasFailed: queuedEntries.some(({ mutation }) => mutation?.failure),
  };
}

/** Lists the chats that have a message, the most recent first. */
export function listConversations(chats: Chat[], clients: Client[], queuedEntries: ThreadEntry[]): Conversation[] {
  const clientsByRef = new Map(clients.map((client) => [client.portalUserRef, client]));
  return chats
    .flatMap((chat) => {
      const chatEntries = queuedEntries.filter(({ message }) => message.chatId === chat.id);
      const preview = getPreview(chat, chatEntries);
      if (!preview) return [];
      const client = clientsByRef.get(chat.portalUserRef);
      const name = client?.name ?? chat.displayName;
      const unreadCount = countUnreadMessages(chat);
      return { id: chat.id, name, client, preview, isQueued: chatEntries.length > 0, unreadCount };
    })
    .sort((left, right) => right.preview.sentAt - left.preview.sentAt);
}

export const searchConversations = createSearch<Conversation>(({ name, client, preview }) => [
  name,
  client?.phoneMasked,
  preview.text,
]);

/** Lists the conversations, and then the portal clients who have none, the newest first. */
export function listRecipients(conversations: Conversation[], clients: Client[]): Recipient[] {
  const listedClients = new Set(conversations.map(({ client }) => client?.id));
  const otherRecipients = clients
    .filter(({ id }) => !listedClients.has(id))
    .sort((left, right) => right.createdAt - left.createdAt)
    .flatMap((client) =>
      client.portalUserRef ? { id: getChatId(client.agentId, client.portalUserRef), name: client.name, client } : [],
    );
  return [...conversations, ...otherRecipients];
}

export const searchRecipients = createSearch<Recipient>(({ name, client }) => [name, client?.phoneMasked]);
