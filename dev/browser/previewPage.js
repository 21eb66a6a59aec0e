import { readInbox } from '../emulators/readInbox';

/** Opens the preview at a phone's size. `consoleErrors` collects what the page logs or throws. */
export async function openPreview(
  browser,
  url,
  { width = 390, height = 844, colorScheme = 'light', storageState } = {},
) {
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    colorScheme,
    storageState,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(60_000);
  const consoleErrors = [];
  page.on('console', (message) => message.type() === 'error' && consoleErrors.push(message.text()));
  page.on('pageerror', (error) => consoleErrors.push(error.stack));
  await page.goto(url);
  return { page, consoleErrors };
}

/** `name` is the whole accessible name, or a pattern. */
export function press(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function fillIn(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
}

export async function signInByEmail(page, profile, address) {
  await press(page, 'Continue with e-mail');
  await fillIn(page, 'E-mail address', address);
  await press(page, 'Send code');
  await page.getByText('Enter your code').waitFor();
  await fillIn(page, 'Code', (await readInbox(profile, address)).at(-1).code);
}
