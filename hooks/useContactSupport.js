import { Linking } from 'react-native';

import { useRuntime } from './useRuntime';

/** Returns a function that opens a mail to the support address, or shows that address. */
export function useContactSupport() {
  const { config, overlays } = useRuntime();
  return () =>
    Linking.openURL(`mailto:${config.supportEmail}`).catch(() =>
      overlays.showToast(`No mail app opened. Write to ${config.supportEmail}.`),
    );
}
