// Usage: withEmulators.js <profile> <command...>
import { configureEmulators, EMULATOR_ENVIRONMENT } from '../emulators/configureEmulators';
import { startInbox } from '../emulators/inbox';
import { EMULATOR_PROFILES } from '../emulators/profiles';
import { runCommand } from '../processes';

async function runWithEmulators([profileName, ...commandWords]) {
  const profile = EMULATOR_PROFILES[profileName];
  const command = commandWords.map((word) => JSON.stringify(word)).join(' ');
  const stopInbox = await startInbox(profile);
  const args = ['emulators:exec', ...configureEmulators(profile), command];
  process.exitCode = await runCommand('firebase', args, {
    ...EMULATOR_ENVIRONMENT,
    JAVA_TOOL_OPTIONS: profile.javaOptions,
  });
  stopInbox();
}

runWithEmulators(process.argv.slice(2));
