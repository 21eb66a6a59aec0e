import { fillIn, openPreview, press, signInByEmail } from '../../dev/browser/previewPage';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { createUniqueWord } from './members';

/** Signs up a new member in the preview, through the inbox and Profile setup. */
export async function signUpInPreview(browser, displayName) {
  const handle = createUniqueWord();
  const { page, consoleErrors } = await openPreview(browser, process.env.PREVIEW_URL);
  await signInByEmail(page, EMULATOR_PROFILES.test, `${handle}@example.org`);
  await fillIn(page, 'Name', displayName);
  await fillIn(page, 'Handle', handle);
  await press(page, 'Enter Foyer');
  await page.getByText('Follow people to fill your feed').waitFor();
  return { page, consoleErrors, handle };
}
