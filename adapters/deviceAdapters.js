import { randomUUID } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { getReactNativePersistence } from 'firebase/auth';

import { fileStorage } from './fileStorage';
import { createNetworkState } from './networkState';
import { createSecureStorage } from './secureStorage';

export function createAuthPersistence() {
  return getReactNativePersistence(createSecureStorage(SecureStore));
}

/** The adapters that are the same on a phone in production and in development. */
export function createDeviceAdapters() {
  return { fileStorage, networkState: createNetworkState(), randomUUID };
}
