import { randomUUID } from 'node:crypto';

import { render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';

import { createHttpMediaStore } from '../../../adapters/httpMediaStore';
import { createSecureStorage } from '../../../adapters/secureStorage';
import App from '../../../App';
import { connectToEmulators } from '../../../dev/emulators/connectToEmulators';
import { EMULATOR_PROFILES } from '../../../dev/emulators/profiles';
import { signInAs } from '../../../dev/emulators/signInAsTestMember';
import { fetchBytes } from '../../../dev/media/fetchBytes';
import { rejectAfterTimeout } from '../../../services/requests';
import { createRecordingSharing } from '../fileAdapters';
import { TEST_TIMEOUTS } from '../members';
import {
  createManualNetworkState,
  createMemorySecureStore,
  createMemoryStorage,
} from '../memoryAdapters';

const FLUSH_TIMEOUT_MS = 2_000;

let runningApp = null;

/**
 * The emulator keeps the listeners of a closed client and runs their queries on every later write.
 * The rules refuse this read, and that answer follows the removals on the same stream.
 */
function flushListenerRemovals({ firestore }) {
  const request = getDocFromServer(doc(firestore, 'unreadable/document'));
  return rejectAfterTimeout(request, FLUSH_TIMEOUT_MS).catch(() => {});
}

/** Ends the app as the operating system would: only what is in the phone's storage survives. */
export async function closeApp() {
  if (!runningApp) return;
  const { view, firebase } = runningApp;
  runningApp = null;
  view.unmount();
  await flushListenerRemovals(firebase);
  await deleteApp(firebase.app);
}

afterEach(closeApp);

/** A phone's storage and adapters. `profile` can route its traffic through a proxy. */
export function createPhone({ profile = EMULATOR_PROFILES.test, adapters, timeouts } = {}) {
  return {
    profile,
    secureStore: createMemorySecureStore(),
    timeouts: { ...TEST_TIMEOUTS, ...timeouts },
    adapters: {
      fileStorage: createMemoryStorage(),
      networkState: createManualNetworkState(),
      crashReporter: { reportError: jest.fn() },
      randomUUID,
      sharing: createRecordingSharing(),
      ...adapters,
    },
  };
}

/** Starts the real App on `phone`, closing a running one first. With `member`, signs in as them. */
export async function launchApp(phone, member) {
  await closeApp();
  const persistence = getReactNativePersistence(createSecureStorage(phone.secureStore));
  const { firebase, config } = connectToEmulators(phone.profile, { persistence });
  if (member) await signInAs(firebase.auth, member.userId);
  const mediaStore = createHttpMediaStore({
    auth: firebase.auth,
    imageUrlPrefix: config.imageUrlPrefix,
    readBytes: fetchBytes,
  });
  const view = render(
    <App
      firebase={firebase}
      adapters={{ mediaStore, ...phone.adapters }}
      config={{ ...config, timeouts: phone.timeouts }}
    />,
  );
  runningApp = { view, firebase };
}

/** Starts the app for `member` on a new phone, waits for the tabs, and returns the phone. */
export async function launchAppAs(member, phoneOptions) {
  const phone = createPhone(phoneOptions);
  await launchApp(phone, member);
  await screen.findByRole('tab', { name: 'Feed' });
  return phone;
}
