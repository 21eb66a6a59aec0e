import { screen } from '@testing-library/react-native';

// First, so that after a test the app closes before its proxy does.
import { launchAppAs } from './phone';
import { SHORT_BACKOFFS, startTestProxy } from '../faults';
import { waitUntil } from '../waitUntil';

export const MESSAGES_BANNER = 'Offline — messages will send when reconnected';

/** Starts the app behind a fault proxy. `setConnected` cuts its sockets and reports it as NetInfo does. */
export async function launchAppBehindProxy(member) {
  const proxy = await startTestProxy();
  const phone = await launchAppAs(member, { profile: proxy.profile, timeouts: SHORT_BACKOFFS });

  async function setConnected(isConnected) {
    await proxy.setFault(isConnected ? null : 'refused');
    phone.adapters.networkState.setConnected(isConnected);
  }

  return { phone, proxy, setConnected };
}

/** Waits until the member's cache file holds each of `texts`. */
export function waitForCachedTexts({ adapters }, { userId }, texts) {
  const isCached = (text) => adapters.fileStorage.getItem(`cache-${userId}`)?.includes(text);
  return waitUntil(() => texts.every(isCached));
}

export function waitForTextToDisappear(text) {
  return waitUntil(() => screen.queryByText(text) === null);
}
