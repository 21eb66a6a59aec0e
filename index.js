import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { startCrashReporter } from './adapters/crashReporter';
import { createAuthPersistence, createDeviceAdapters } from './adapters/deviceAdapters';
import { createHttpMediaStore } from './adapters/httpMediaStore';
import { readFileBytes } from './adapters/readFileBytes';
import App from './App';
import { createFirebase } from './services/firebase';
import { readSettings } from './utils/settings';

const { firebaseOptions, functionsUrl, supportEmail, sentryDsn } = readSettings(
  Constants.expoConfig.extra,
);
const crashReporter = startCrashReporter(sentryDsn);
const firebase = createFirebase({ options: firebaseOptions, persistence: createAuthPersistence() });
const imageUrlPrefix = `${functionsUrl}/handleMediaRequest/`;
const mediaStore = createHttpMediaStore({
  auth: firebase.auth,
  imageUrlPrefix,
  readBytes: readFileBytes,
});
const adapters = { ...createDeviceAdapters(), crashReporter, mediaStore };
const config = { functionsUrl, imageUrlPrefix, supportEmail };

registerRootComponent(() => <App firebase={firebase} adapters={adapters} config={config} />);
