import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { startCrashReporter } from './adapters/crashReporter';
import { createAuthPersistence, createDeviceAdapters } from './adapters/deviceAdapters';
import App from './App';
import { createFirebase } from './services/firebase';
import { readSettings } from './utils/settings';

const { firebaseOptions, functionsUrl, supportEmail, sentryDsn } = readSettings(
  Constants.expoConfig.extra,
);
const crashReporter = startCrashReporter(sentryDsn);
const firebase = createFirebase({ options: firebaseOptions, persistence: createAuthPersistence() });
const adapters = { ...createDeviceAdapters(), crashReporter };
const config = {
  functionsUrl,
  supportEmail,
  imageUrlPrefix: `${functionsUrl}/handleMediaRequest/`,
};

registerRootComponent(() => <App firebase={firebase} adapters={adapters} config={config} />);
