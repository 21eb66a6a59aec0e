import { createStore } from 'zustand/vanilla';

import { listenToStreamLoss, probeServer, restartStreams } from '../services/connection';

/**
 * The app is offline when the phone has no network or a probe of the server fails. A failed
 * request only prompts a probe, and probes repeat until the server answers.
 */
export function createConnectivityStore({ backend, networkState, onReconnect }) {
  const store = createStore(() => ({ isOffline: false }));
  const backoff = backend.timeouts.reconnectBackoff;
  let isStarted = false;
  let hasNetwork = true;
  let isProbing = false;
  let failedProbeCount = 0;
  let retryTimer;

  async function checkConnection({ shouldRestartStreams = false } = {}) {
    if (!isStarted || !hasNetwork || isProbing) return;
    clearTimeout(retryTimer);
    isProbing = true;
    const isReachable = await probeServer(backend);
    if (isStarted && isReachable && (shouldRestartStreams || store.getState().isOffline)) {
      await restartStreams(backend);
    }
    isProbing = false;
    if (!isStarted || !hasNetwork) return;

    if (isReachable) {
      failedProbeCount = 0;
      if (store.getState().isOffline) onReconnect();
    } else {
      retryTimer = setTimeout(checkConnection, backoff[failedProbeCount] ?? backoff.at(-1));
      failedProbeCount += 1;
    }
    store.setState({ isOffline: !isReachable });
  }

  function handleNetworkChange(isConnected) {
    hasNetwork = isConnected;
    failedProbeCount = 0;
    if (!isConnected) store.setState({ isOffline: true });
    else if (store.getState().isOffline) checkConnection();
  }

  function start() {
    isStarted = true;
    const unsubscribers = [
      networkState.subscribe(handleNetworkChange),
      listenToStreamLoss(backend, () => checkConnection()),
    ];
    return function stop() {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { ...store, checkConnection, start };
}
