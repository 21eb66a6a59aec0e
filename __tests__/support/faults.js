import { startFaultProxy } from '../../dev/emulators/faultProxy';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';

export const SHORT_BACKOFFS = { reconnectBackoff: [100], outboxBackoff: [5, 5] };

const openProxies = [];

afterEach(() => Promise.all(openProxies.splice(0).map((proxy) => proxy.close())));

/** Starts a fault proxy in front of the test emulators. It closes after the test. */
export async function startTestProxy() {
  const proxy = await startFaultProxy(EMULATOR_PROFILES.test);
  openProxies.push(proxy);
  return proxy;
}
