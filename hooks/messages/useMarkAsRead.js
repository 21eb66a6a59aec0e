import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { markConversationRead } from '../../services/messages';
import { useIsOffline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const getIsInForeground = () => AppState.currentState !== 'background';

/** While the thread is in view, marks it as read up to `receivedAt`, its newest incoming message. */
export function useMarkAsRead(conversationId, receivedAt) {
  const { backend, readMarkers } = useRuntime();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, getIsInForeground);

  useEffect(() => {
    if (!isFocused || !isInForeground || receivedAt === undefined) return;
    readMarkers.advanceMarker(conversationId, receivedAt);
    // After a failure this phone still shows the thread as read, and the next visit writes again.
    if (!isOffline) markConversationRead(backend, conversationId).catch(() => {});
  }, [backend, readMarkers, conversationId, receivedAt, isFocused, isInForeground, isOffline]);
}
