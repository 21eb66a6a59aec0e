import { useEffect, useState } from 'react';

import { listenToSettings, saveSettings } from '../../services/settings';
import { describeError } from '../../utils/errors';
import { useIsOffline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';
import { getQueryStatus } from '../useServerQuery';

/**
 * Keeps the member's settings current. `updateSettings(fields)` shows a change at once, and falls
 * back to the stored settings with a toast when the write fails.
 */
export function useSettings() {
  const { backend, overlays } = useRuntime();
  const isOffline = useIsOffline();
  const [storedSettings, setStoredSettings] = useState(null);
  const [pendingSettings, setPendingSettings] = useState(null);
  const [error, setError] = useState(null);
  const isListening = error === null;
  const settings = pendingSettings ?? storedSettings;

  useEffect(
    () => (isListening ? listenToSettings(backend, setStoredSettings, setError) : undefined),
    [backend, isListening],
  );

  async function updateSettings(fields) {
    const nextSettings = { ...settings, ...fields };
    setPendingSettings(nextSettings);
    try {
      await saveSettings(backend, nextSettings);
      setStoredSettings(nextSettings);
    } catch (writeError) {
      overlays.showToast(describeError(writeError));
    }
    setPendingSettings((current) => (current === nextSettings ? null : current));
  }

  return {
    settings,
    status: getQueryStatus({ hasData: settings !== null, error, isOffline }),
    error,
    retry: () => setError(null),
    updateSettings,
  };
}
