import { mkdirSync } from 'node:fs';

import { renderUnicodeCompact } from 'uqr';

import { configureEmulators, EMULATOR_ENVIRONMENT } from '../emulators/configureEmulators';
import { startInbox } from '../emulators/inbox';
import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../emulators/profiles';
import { EXPO_ENVIRONMENT, startProcess } from '../processes';

const profile = EMULATOR_PROFILES.dev;
const DATA_DIRECTORY = 'dev/.data/emulators';
const EXPO_PORT = 8081;
const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;

async function printAddresses(emulators, expo) {
  const functionsUrl = `http://${LOOPBACK_HOST}:${profile.ports.functions}/${profile.projectId}/us-central1`;
  await emulators.waitForUrl(`${functionsUrl}/handlePageRequest/terms`);
  // Expo redirects this path to the address that it gives to phones.
  await expo.waitForUrl(`${PREVIEW_URL}/status`);
  const link = await fetch(`${PREVIEW_URL}/_expo/link?platform=ios&choice=expo-go`, {
    redirect: 'manual',
  });
  const phoneUrl = link.headers.get('location');
  console.log(`
${renderUnicodeCompact(phoneUrl)}

Foyer is running.
  Phone (Expo Go, same Wi-Fi)  ${phoneUrl}
  Browser preview              ${PREVIEW_URL}
Sign-in codes appear here. "npm run seed" adds a demo community. Ctrl-C stops everything.
`);
}

async function start() {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const stopInbox = await startInbox({
    ...profile,
    onMail: ({ to, code }) => console.log(`\nSign-in code for ${to}: ${code}\n`),
  });
  const emulators = startProcess(
    'firebase',
    [
      'emulators:start',
      ...configureEmulators(profile),
      '--import',
      DATA_DIRECTORY,
      '--export-on-exit',
    ],
    EMULATOR_ENVIRONMENT,
  );
  const expo = startProcess(
    'expo',
    ['start', 'dev', '--go', '--port', String(EXPO_PORT)],
    EXPO_ENVIRONMENT,
  );
  // The listeners stay, so that a repeated signal cannot end this process before its children.
  const interrupt = new Promise((resolve) =>
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, resolve)),
  );

  printAddresses(emulators, expo).catch((error) => console.error(error.message));
  const signal = await Promise.race([
    interrupt,
    emulators.exit.then(() => null),
    expo.exit.then(() => null),
  ]);
  await Promise.all([emulators.stop(), expo.stop()]);
  stopInbox();
  process.exit(signal ? 0 : 1);
}

start();
