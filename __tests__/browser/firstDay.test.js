import { launchBrowser } from '../../dev/browser/launchBrowser';
import { fillIn, press } from '../../dev/browser/previewPage';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { clearProject } from '../support/clearProject';
import { buildGoodreadsCsv } from '../support/libraryExports';
import { signUpInPreview } from '../support/previewMembers';

const NOTE = 'The ocean is the best character.';

let browser;

beforeAll(async () => {
  // Browser test files run one at a time, so this one can have the project to itself.
  await clearProject(EMULATOR_PROFILES.test.projectId);
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function importFile(page, text) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name: 'library.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  await press(page, 'Start import');
}

test('the first member of an empty network imports a library and posts one of its books', async () => {
  const { page, consoleErrors } = await signUpInPreview(browser, 'Marta Silva');
  await press(page, 'Explore', 'tab');
  await page.getByText('Be the first').waitFor();

  await press(page, 'Import your library');
  await importFile(page, buildGoodreadsCsv([{ Title: 'Solaris' }]));
  await press(page, 'Open Saved');
  await press(page, /^Solaris, Book · 1961/);
  await press(page, 'Post');
  await fillIn(page, 'Note', NOTE);
  await press(page, 'Publish');
  await page.getByLabel('Post options').waitFor();

  expect(await page.getByText(NOTE).filter({ visible: true }).count()).toBe(1);
  expect(consoleErrors).toEqual([]);
});
