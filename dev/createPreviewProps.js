import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';

import { createHttpMediaStore } from '../adapters/httpMediaStore';
import { createImagePicker } from '../adapters/imagePicker';
import { browserDocumentPicker, browserSharing } from './browser/fileAdapters';
import { connectToEmulators } from './emulators/connectToEmulators';
import { fetchBytes } from './media/fetchBytes';

// NetInfo misses the browser's online and offline events where `navigator.connection` exists.
// Only changes are reported, since a computer without a network still reaches its emulators.
const networkState = {
  subscribe(onChange) {
    const reportState = () => onChange(navigator.onLine);
    const eventNames = ['online', 'offline'];
    eventNames.forEach((name) => window.addEventListener(name, reportState));
    return () => eventNames.forEach((name) => window.removeEventListener(name, reportState));
  },
};

/** The browser has no secure store and no document directory. */
export function createPreviewProps(profile) {
  const { firebase, config } = connectToEmulators(profile, {
    host: window.location.hostname,
    persistence: browserLocalPersistence,
  });
  const { imageUrlPrefix } = config;
  const adapters = {
    documentPicker: browserDocumentPicker,
    fileStorage: window.localStorage,
    imagePicker: createImagePicker(fetchBytes),
    mediaStore: createHttpMediaStore({
      auth: firebase.auth,
      imageUrlPrefix,
      readBytes: fetchBytes,
    }),
    networkState,
    randomUUID,
    sharing: browserSharing,
  };
  return { firebase, config, adapters };
}
