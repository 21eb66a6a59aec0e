import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../../dev/emulators/profiles';

const { ports } = EMULATOR_PROFILES.test;

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';
