import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getConversationId } from '../../functions/shared/ids';
import { fetchMessagePage, listenToMessages, MESSAGE_PAGE_SIZE } from '../../services/messages';
import { getAttachmentIds, getThreadCacheKey, mergeThread } from '../../utils/messages';
import { useLivePagedQuery } from '../useLivePagedQuery';
import { useRuntime } from '../useRuntime';
import { useMarkAsRead } from './useMarkAsRead';

/** Returns the messages exchanged with a member as a paged query, newest first, outbox included. */
export function useThread(otherUserId) {
  const { userId, outbox } = useRuntime();
  const conversationId = getConversationId(userId, otherUserId);
  const query = useLivePagedQuery({
    key: getThreadCacheKey(conversationId),
    listen: (backend, handlers) => listenToMessages(backend, conversationId, handlers),
    fetchPage: (backend, cursor) => fetchMessagePage(backend, conversationId, cursor),
    getSortValue: (message) => message.sentAt,
    cachedRowCount: MESSAGE_PAGE_SIZE,
    getRowEntityIds: getAttachmentIds,
  });
  const storedMessages = query.rows;
  const outboxMessages = useStore(
    outbox,
    useShallow(({ messages }) => messages.filter(({ recipientId }) => recipientId === otherUserId)),
  );

  useEffect(() => outbox.confirmMessages(storedMessages), [outbox, storedMessages]);
  useMarkAsRead(conversationId, storedMessages.find(({ senderId }) => senderId !== userId)?.sentAt);

  const rows = useMemo(
    () => mergeThread(storedMessages, outboxMessages),
    [storedMessages, outboxMessages],
  );
  return { ...query, rows, hasMore: query.hasMore && storedMessages.length >= MESSAGE_PAGE_SIZE };
}
