import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';

import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { createImagePicker } from './imagePicker';
import { createNetworkState } from './networkState';
import { readFileBytes } from './readFileBytes';
import { createSecureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createAuthPersistence() {
  return getReactNativePersistence(createSecureStorage(SecureStore));
}

/** The adapters that are the same on a phone in production and in development. */
export function createDeviceAdapters() {
  return {
    documentPicker,
    fileStorage,
    imagePicker: createImagePicker(readFileBytes),
    networkState: createNetworkState(),
    randomUUID,
    sharing,
  };
}
