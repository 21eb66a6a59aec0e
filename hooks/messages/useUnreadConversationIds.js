import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { listenToReadMarker } from '../../services/messages';
import { useRuntime } from '../useRuntime';

/** Selects the conversations whose last message came after the marker, or after `defaultReadAt`. */
function useIdsPastMarker(conversations, defaultReadAt) {
  const { userId, readMarkers } = useRuntime();
  const selectIds = ({ readAtById }) =>
    conversations
      .filter(({ lastMessage }) => lastMessage.senderId !== userId)
      .filter(({ id, lastMessage }) => lastMessage.sentAt > (readAtById[id] ?? defaultReadAt))
      .map(({ id }) => id);
  return useStore(readMarkers, useShallow(selectIds));
}

/**
 * Returns the ids of the unread conversations. Only markers that may be behind are listened to,
 * and a conversation counts as read until its marker is known, so that no badge flashes.
 */
export function useUnreadConversationIds(conversations) {
  const { backend, readMarkers } = useRuntime();
  const candidateIds = useIdsPastMarker(conversations, 0);

  useEffect(() => {
    const unsubscribers = candidateIds.map((id) => {
      const advanceMarker = (readAt) => readMarkers.advanceMarker(id, readAt);
      return listenToReadMarker(backend, id, advanceMarker, () => advanceMarker(0));
    });
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [backend, readMarkers, candidateIds]);

  return useIdsPastMarker(conversations, Infinity);
}
