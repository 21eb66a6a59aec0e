import { browserLocalPersistence } from 'firebase/auth';

import { createDeviceAdapters } from '../adapters/deviceAdapters';
import { connectToEmulators } from './emulators/connectToEmulators';

// NetInfo misses the browser's online and offline events where `navigator.connection` exists.
const networkState = {
  subscribe(onChange) {
    const reportState = () => onChange(navigator.onLine);
    const eventNames = ['online', 'offline'];
    eventNames.forEach((name) => window.addEventListener(name, reportState));
    reportState();
    return () => eventNames.forEach((name) => window.removeEventListener(name, reportState));
  },
};

/** The browser has no secure store and no document directory. */
export function createPreviewProps(profile) {
  const { firebase, config } = connectToEmulators(profile, {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
  });
  return {
    firebase,
    config,
    adapters: { ...createDeviceAdapters(), fileStorage: window.localStorage, networkState },
  };
}
