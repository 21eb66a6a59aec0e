import Constants from 'expo-constants';

import { createAuthPersistence, createDeviceAdapters } from '../adapters/deviceAdapters';
import { connectToEmulators } from './emulators/connectToEmulators';

export function createPhoneProps(profile) {
  // The emulators run on the computer that serves the bundle.
  const [host] = Constants.expoConfig.hostUri.split(':');
  const { firebase, config } = connectToEmulators(profile, {
    host,
    persistence: createAuthPersistence(),
  });
  return { firebase, config, adapters: createDeviceAdapters() };
}
