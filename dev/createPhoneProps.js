import Constants from 'expo-constants';

import { createAuthPersistence, createDeviceAdapters } from '../adapters/deviceAdapters';
import { connectToEmulators } from './emulators/connectToEmulators';
import { createFakeMediaStore } from './media/fakeMediaStore';

export function createPhoneProps(profile) {
  // The emulators run on the computer that serves the bundle.
  const [host] = Constants.expoConfig.hostUri.split(':');
  const { firebase, config } = connectToEmulators(profile, {
    host,
    persistence: createAuthPersistence(),
  });
  const adapters = createDeviceAdapters();
  const mediaStore = createFakeMediaStore({ auth: firebase.auth, randomUUID: adapters.randomUUID });
  return {
    firebase,
    config: { ...config, imageUrlPrefix: mediaStore.imageUrlPrefix },
    adapters: { ...adapters, mediaStore },
  };
}
