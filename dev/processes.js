import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

const POLL_INTERVAL_MS = 250;

/** Without these, Expo asks for an account and contacts its servers. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

// The Functions SDK logs this for every call, which would bury sign-in codes and test results.
const CALL_LOG_TEXT = 'Callable request verification passed';

function spawnCommand(command, args, environment, options) {
  const child = spawn(command, args, {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...environment },
    ...options,
  });
  createInterface({ input: child.stdout }).on('line', (line) => {
    if (!line.includes(CALL_LOG_TEXT)) console.log(line);
  });
  return child;
}

/**
 * Starts a command in its own process group, so that it gets one interrupt, from `stop`: a second
 * one would make the Firebase CLI quit before it has saved its data.
 */
export function startProcess(command, args, environment) {
  const child = spawnCommand(command, args, environment, { detached: true });
  let isRunning = true;
  const exit = once(child, 'exit')
    .catch((error) => console.error(`Cannot run ${command}: ${error.message}. See the README.`))
    .finally(() => (isRunning = false));

  return {
    exit,
    async waitForUrl(url) {
      while (isRunning) {
        const response = await fetch(url).catch(() => null);
        if (response?.ok) return response;
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      throw new Error(`${command} exited before ${url} answered`);
    },
    async stop() {
      if (isRunning) child.kill('SIGINT');
      await exit;
    },
  };
}

/** Runs a command in the foreground and returns its exit code. */
export async function runCommand(command, args, environment) {
  const child = spawnCommand(command, args, environment);
  // Ctrl-C reaches the command too, which needs its output pipe until it has shut down.
  process.on('SIGINT', () => {});
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
