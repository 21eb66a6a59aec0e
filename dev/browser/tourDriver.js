import { fillIn, press } from './previewPage';

const SETTLE_INTERVAL_MS = 400;
const MAX_CAPTURE_COUNT = 10;

/** Captures until two pictures in a row are equal, since rows and images load one by one. */
async function captureWhenSettled(page, path) {
  let previousImage = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot({ path, animations: 'disabled' });
    if (image.equals(previousImage)) return;
    previousImage = image;
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
  }
}

/** Runs a tour of dev/tours/ in the browser, and saves a screenshot at each `inspect`. */
export function createTourDriver(page, directoryName, { shouldAwaitContent = true } = {}) {
  // Inactive tabs stay in the page, behind the active one.
  const exposedElements = page.locator(':not([aria-hidden="true"] *):visible');

  async function inspect(screenName, text) {
    await page.getByText(text, { exact: true }).and(exposedElements).first().waitFor();
    if (shouldAwaitContent)
      await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });
    await captureWhenSettled(page, `screenshots/${directoryName}/${screenName}.png`);
  }

  return {
    press: (name, role) => press(page, name, role),
    fillIn: (label, text) => fillIn(page, label, text),
    inspect,
  };
}
