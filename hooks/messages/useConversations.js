import { useMemo } from 'react';
import { useStore } from 'zustand';

import { fetchConversationPage, listenToConversations } from '../../services/messages';
import { CONVERSATIONS_CACHE_KEY, getOtherUserId, mergeConversations } from '../../utils/messages';
import { useBlockedUserIds } from '../useAccount';
import { useLivePagedQuery } from '../useLivePagedQuery';
import { useRuntime } from '../useRuntime';
import { useUnreadConversationIds } from './useUnreadConversationIds';

/**
 * Returns the conversation list as a paged query, latest activity first, with the outbox included
 * and blocked members left out. Each row also has `otherUserId` and `isUnread`.
 */
export function useConversations() {
  const { userId, outbox } = useRuntime();
  const blockedUserIds = useBlockedUserIds();
  const outboxMessages = useStore(outbox, (state) => state.messages);
  // stores/messageCache.js writes the cached rows under this key.
  const query = useLivePagedQuery({
    key: CONVERSATIONS_CACHE_KEY,
    listen: listenToConversations,
    fetchPage: fetchConversationPage,
    getSortValue: (conversation) => conversation.updatedAt,
  });
  const unreadIds = useUnreadConversationIds(query.rows);

  const rows = useMemo(
    () =>
      mergeConversations(query.rows, outboxMessages)
        .map((conversation) => ({
          ...conversation,
          otherUserId: getOtherUserId(conversation, userId),
          isUnread: unreadIds.includes(conversation.id),
        }))
        .filter(({ otherUserId }) => !blockedUserIds.has(otherUserId)),
    [query.rows, outboxMessages, userId, unreadIds, blockedUserIds],
  );
  return { ...query, rows };
}
