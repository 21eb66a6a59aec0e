import { writeFileSync } from 'node:fs';

import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST } from './profiles';

export const EMULATOR_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  // The emulator starts a process per concurrent invocation; the default of 50 starves 2 cores.
  FUNCTIONS_EMULATOR_PARALLEL: '6',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

function writeDotenvFile(path, variables) {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(path, lines.join(''));
}

/** Writes the git-ignored files that the Firebase CLI needs, and returns its arguments. */
export function configureEmulators({ projectId, host, ports }) {
  writeDotenvFile(`functions/.env.${projectId}`, {
    SMTP_URL: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    MAIL_FROM: 'sign-in@foyer.example',
    SMS_GATEWAY_TEMPLATE: '{number}@sms.foyer.example',
    SMS_COUNTRIES: 'BR,CA,DE,ES,FR,GB,JP,PT,US',
    SMS_DAILY_LIMIT: 10_000,
    CODES_PER_IP_HOURLY_LIMIT: 10_000,
    SUPPORT_EMAIL: 'support@foyer.example',
    LIST_POSTS_MIN_INSTANCES: 0,
  });
  writeDotenvFile('functions/.secret.local', {
    SMTP_PASSWORD: 'unused',
    SIGN_IN_HMAC_KEY: 'emulator-only-key',
  });

  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestore + 70 },
    functions: { host, port: ports.functions },
    hub: { host: LOOPBACK_HOST, port: ports.hub },
    logging: { host: LOOPBACK_HOST, port: ports.hub + 100 },
    eventarc: { host: LOOPBACK_HOST, port: ports.hub + 200 },
    tasks: { host: LOOPBACK_HOST, port: ports.hub + 300 },
    ui: { enabled: false },
    // Rules and handler tests each use a project of their own, in which no trigger fires.
    singleProjectMode: false,
  };
  const configPath = `firebase.${projectId}.json`;
  writeFileSync(configPath, JSON.stringify({ ...firebaseConfig, emulators }));
  return [
    '--log-verbosity',
    'QUIET',
    '--config',
    configPath,
    '--project',
    projectId,
    '--only',
    'auth,firestore,functions',
  ];
}
