import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';

import { connectToEmulators } from '../../dev/emulators/connectToEmulators';
import { signInAs } from '../../dev/emulators/signInAsTestMember';
import { createAppRuntime } from '../../stores/appRuntime';
import { createMemberRuntime } from '../../stores/memberRuntime';
import { SHORT_BACKOFFS } from './faults';
import { TEST_TIMEOUTS } from './members';
import { createManualNetworkState, createMemoryStorage } from './memoryAdapters';

const runningRuntimes = [];
const openApps = [];

// Firestore logs the lost connections that these tests cause on purpose.
beforeEach(() => setLogLevel('silent'));
afterEach(async () => {
  runningRuntimes.splice(0).forEach((runtime) => runtime.stop());
  await Promise.all(openApps.splice(0).map(deleteApp));
});

/** Returns `member` with a second client, whose traffic passes through `proxy`. */
export async function connectThroughProxy(member, proxy) {
  const { firebase } = connectToEmulators(proxy.profile, { appName: randomUUID() });
  openApps.push(firebase.app);
  await signInAs(firebase.auth, member.userId);
  return { ...member, ...firebase };
}

function createAdapters() {
  return {
    fileStorage: createMemoryStorage(),
    networkState: createManualNetworkState(),
    sharing: { removeFiles: jest.fn() },
    randomUUID,
  };
}

/** Runs the app's stores for `member`, without React. Reusing `adapters` makes it a restart. */
export function startRuntime(member, { adapters = createAdapters(), isAuthReady = true } = {}) {
  const config = { timeouts: { ...TEST_TIMEOUTS, ...SHORT_BACKOFFS } };
  const appRuntime = createAppRuntime({ firebase: member, adapters, config });
  appRuntime.session.setState({ userId: member.userId, isAuthReady });
  const runtime = createMemberRuntime(appRuntime, member.userId);
  runtime.start();
  runningRuntimes.push(runtime);
  return runtime;
}

/** Resolves at the first state of a zustand store for which `predicate` holds. */
export function waitForState(store, predicate) {
  return new Promise((resolve) => {
    const checkState = (state) => {
      if (!predicate(state)) return;
      unsubscribe();
      resolve(state);
    };
    const unsubscribe = store.subscribe(checkState);
    checkState(store.getState());
  });
}

/** Resolves with the outbox's messages once none is pending. */
export async function waitForIdleOutbox({ outbox }) {
  const isIdle = ({ messages }) => messages.every(({ state }) => state !== 'pending');
  return (await waitForState(outbox, isIdle)).messages;
}
