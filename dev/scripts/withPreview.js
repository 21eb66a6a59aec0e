// Usage: withPreview.js <command...>
// Serves the browser preview against the test emulators; the command finds it in PREVIEW_URL.
import { EXPO_ENVIRONMENT, runCommand, startProcess } from '../processes';

const PORT = 18081;
const PREVIEW_URL = `http://localhost:${PORT}`;

async function runWithPreview([command, ...args]) {
  const expo = startProcess('expo', ['start', 'dev', '--localhost', '--port', String(PORT)], {
    ...EXPO_ENVIRONMENT,
    CI: '1',
    EXPO_PUBLIC_EMULATOR_PROFILE: 'test',
  });
  process.on('SIGINT', expo.stop);
  try {
    const html = await (await expo.waitForUrl(PREVIEW_URL)).text();
    // The first build can take longer than a page is given to load.
    await fetch(new URL(html.match(/src="([^"]+\.bundle[^"]*)"/)[1], PREVIEW_URL));
    process.exitCode = await runCommand(command, args, { PREVIEW_URL });
  } finally {
    await expo.stop();
  }
}

runWithPreview(process.argv.slice(2));
