import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { listenToUserId } from '../services/auth';
import { createAppRuntime } from '../stores/appRuntime';
import { createMemberRuntime } from '../stores/memberRuntime';

function runMemberRuntime(runtime) {
  runtime.start();
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      wasInBackground = true;
      runtime.cache.flush();
    } else if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      runtime.connectivity.checkConnection({ shouldRestartStreams: true });
    }
  });
  return () => {
    subscription.remove();
    runtime.stop();
  };
}

/** Builds the runtime from the entry point's arguments, and replaces it when the member changes. */
export function useSessionRuntime(appProps) {
  const [appRuntime] = useState(() => createAppRuntime(appProps));
  const { backend, session, overlays } = appRuntime;
  const userId = useStore(session, (state) => state.userId);
  const [memberRuntime, setMemberRuntime] = useState(null);
  // State, not a memo: React may discard a memo, and with it the entities that screens show.
  if ((memberRuntime?.userId ?? null) !== userId) {
    setMemberRuntime(userId && createMemberRuntime(appRuntime, userId));
  }

  useEffect(
    () =>
      listenToUserId(backend, (signedInUserId) => {
        if (signedInUserId !== session.getState().userId) overlays.closeAll();
        session.setState({ userId: signedInUserId, isAuthReady: true });
      }),
    [backend, session, overlays],
  );
  useEffect(() => (memberRuntime ? runMemberRuntime(memberRuntime) : undefined), [memberRuntime]);

  return memberRuntime ?? appRuntime;
}
