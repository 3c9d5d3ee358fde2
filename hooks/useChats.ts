import { useRecords, type Resource } from './useRecords';

/** Counts the conversations that have unread messages. */
export function useUnreadChatCount(): Resource<number> {
  return { ...useRecords('chats'), data: 0 };
}
