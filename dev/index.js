import './browser/preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import App from '../App';
import { createPhoneProps } from './createPhoneProps';
import { createPreviewProps } from './createPreviewProps';
import { EMULATOR_PROFILES } from './emulators/profiles';

const profile = EMULATOR_PROFILES[process.env.EXPO_PUBLIC_EMULATOR_PROFILE ?? 'dev'];
const createProps = Platform.OS === 'web' ? createPreviewProps : createPhoneProps;
const { firebase, config, adapters } = createProps(profile);
const devAdapters = { ...adapters, crashReporter: { reportError: console.error } };

registerRootComponent(() => <App firebase={firebase} adapters={devAdapters} config={config} />);
