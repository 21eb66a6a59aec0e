// Usage: withEmulators.js <profile> <command...>
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { configureEmulators, EMULATOR_ENVIRONMENT } from '../emulators/configureEmulators';
import { startInbox } from '../emulators/inbox';
import { EMULATOR_PROFILES } from '../emulators/profiles';

async function runWithEmulators([profileName, ...commandWords]) {
  const profile = EMULATOR_PROFILES[profileName];
  const command = commandWords.map((word) => JSON.stringify(word)).join(' ');
  const stopInbox = await startInbox(profile);
  const firebase = spawn(
    'firebase',
    ['emulators:exec', ...configureEmulators(profile), '--log-verbosity', 'QUIET', command],
    { stdio: 'inherit', env: { ...process.env, ...EMULATOR_ENVIRONMENT } },
  );
  const [exitCode] = await once(firebase, 'exit');
  stopInbox();
  process.exitCode = exitCode ?? 1;
}

runWithEmulators(process.argv.slice(2));
