import { createStore } from 'zustand/vanilla';

import { listenToStreamState, probeServer, restartStreams } from '../services/connection';

/**
 * The app is offline when the phone has no network or a probe of the server fails. A failed
 * request only prompts a probe, and probes repeat until the server answers and the streams are up.
 */
export function createConnectivityStore({ backend, networkState, onReconnect }) {
  const store = createStore(() => ({ isOffline: false }));
  const backoff = backend.timeouts.reconnectBackoff;
  let isStarted = false;
  let hasNetwork = true;
  let isStreamLost = false;
  let needsStreamRestart = false;
  let runningProbe = null;
  let retryCount = 0;
  let retryTimer;

  async function probeAndRestartStreams() {
    const isReachable = await probeServer(backend);
    if (isStarted && isReachable && (needsStreamRestart || store.getState().isOffline)) {
      needsStreamRestart = false;
      await restartStreams(backend);
    }
    return isReachable;
  }

  function handleProbeResult(isReachable) {
    runningProbe = null;
    if (!isStarted || !hasNetwork) return;
    // A lost stream reports nothing more, so only a probe can notice that the server has gone too.
    if (!isReachable || isStreamLost) {
      retryTimer = setTimeout(checkConnection, backoff[retryCount] ?? backoff.at(-1));
      retryCount += 1;
    }
    if (isReachable && store.getState().isOffline) onReconnect();
    store.setState({ isOffline: !isReachable });
  }

  /** Resolves once `isOffline` is current. Concurrent calls share one probe. */
  async function checkConnection({ shouldRestartStreams = false } = {}) {
    if (!isStarted || !hasNetwork) return;
    clearTimeout(retryTimer);
    needsStreamRestart ||= shouldRestartStreams;
    runningProbe ??= probeAndRestartStreams().then(handleProbeResult);
    await runningProbe;
  }

  function handleNetworkChange(isConnected) {
    hasNetwork = isConnected;
    retryCount = 0;
    if (!isConnected) store.setState({ isOffline: true });
    else if (store.getState().isOffline) checkConnection();
  }

  function handleStreamState(isLost) {
    isStreamLost = isLost;
    if (!isLost) retryCount = 0;
    if (isLost || store.getState().isOffline) checkConnection();
    else clearTimeout(retryTimer);
  }

  function start() {
    isStarted = true;
    const unsubscribers = [
      networkState.subscribe(handleNetworkChange),
      listenToStreamState(backend, handleStreamState),
    ];
    return function stop() {
      isStarted = false;
      clearTimeout(retryTimer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { ...store, checkConnection, start };
}
