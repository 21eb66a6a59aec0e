import { useConversations } from './useConversations';

/** Counts the unread conversations among the most recent page. */
export function useUnreadConversationCount() {
  return useConversations().rows.filter(({ isUnread }) => isUnread).length;
}
