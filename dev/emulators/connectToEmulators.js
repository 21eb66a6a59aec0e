import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebase } from '../../services/firebase';
import { LOOPBACK_HOST } from './profiles';

/** Returns App's `firebase` and `config` arguments for an emulator profile. */
export function connectToEmulators(
  { projectId, ports },
  { host = LOOPBACK_HOST, persistence = inMemoryPersistence, appName } = {},
) {
  const firebase = createFirebase({
    options: { projectId, apiKey: 'emulator' },
    persistence,
    appName,
  });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  const functionsUrl = `http://${host}:${ports.functions}/${projectId}/us-central1`;
  const imageUrlPrefix = `${functionsUrl}/handleMediaRequest/`;
  return {
    firebase,
    config: { functionsUrl, imageUrlPrefix, supportEmail: 'support@foyer.example' },
  };
}
