// Usage: npm run screenshots [-- variant...]. Writes screenshots/<variant>/<screen>.png.
import { launchBrowser } from '../browser/launchBrowser';
import { createTourDriver } from '../browser/tourDriver';
import { fillIn, openPreview, press, signInByEmail } from '../browser/previewPage';
import { DEMO_MEMBERS, getDemoAddress } from '../demo/members';
import { seedCommunity } from '../demo/seedCommunity';
import { EMULATOR_PROFILES } from '../emulators/profiles';
import { MEMBER_TOURS } from '../tours/memberTours';
import { tourMainLists, tourSignIn } from '../tours/stateTours';

const profile = EMULATOR_PROFILES.test;
const PREVIEW_URL = process.env.PREVIEW_URL;
const SERVER_URL_PATTERN = new RegExp(`:(${profile.ports.functions}|${profile.ports.firestore})/`);
const CALLABLE_URL_PATTERN = new RegExp(`:${profile.ports.functions}/`);
const SERVER_FAULT = {
  status: 500,
  headers: { 'access-control-allow-origin': '*' },
  json: { error: { status: 'UNKNOWN' } },
};

const ALL_TOURS = Object.values(MEMBER_TOURS);
const VARIANTS = {
  light: { tours: ALL_TOURS, hasVisitorTour: true },
  dark: { tours: ALL_TOURS, hasVisitorTour: true, colorScheme: 'dark' },
  narrow: { tours: ALL_TOURS, hasVisitorTour: true, width: 320, height: 640 },
  empty: { tours: [tourMainLists], isNewMember: true },
  loading: {
    tours: [tourMainLists],
    breakConnection: (page) => page.route(SERVER_URL_PATTERN, () => {}),
  },
  error: {
    tours: [tourMainLists],
    breakConnection: (page) =>
      page.route(CALLABLE_URL_PATTERN, (route) => route.fulfill(SERVER_FAULT)),
  },
  offline: { tours: [tourMainLists], breakConnection: (page) => page.context().setOffline(true) },
};

/** Signs in once, and returns the browser storage from which each tour starts. */
async function createSession(browser, { isNewMember }) {
  const { page } = await openPreview(browser, PREVIEW_URL);
  const handle = isNewMember ? `mia_${Date.now()}` : DEMO_MEMBERS[0].handle;
  await signInByEmail(page, profile, getDemoAddress(handle));
  if (isNewMember) {
    await fillIn(page, 'Name', 'Mia Costa');
    await fillIn(page, 'Handle', handle);
    await createTourDriver(page, 'empty').inspect('profile-setup', /^Available/);
    await press(page, 'Enter Foyer');
  }
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
  const storageState = await page.context().storageState();
  await page.context().close();
  return storageState;
}

async function runTour(browser, variantName, tour, storageState) {
  const { breakConnection, ...variant } = VARIANTS[variantName];
  const { page } = await openPreview(browser, PREVIEW_URL, { ...variant, storageState });
  if (breakConnection) {
    await page.getByText(/^A town where/).waitFor();
    await breakConnection(page);
  }
  const driver = createTourDriver(page, variantName, {
    shouldAwaitContent: variantName !== 'loading',
  });
  try {
    await tour(driver, getDemoAddress(`visitor_${variantName}`));
  } catch (error) {
    console.error(`${variantName}/${tour.name} failed: ${error.message}`);
    process.exitCode = 1;
  }
  await page.context().close();
}

async function captureScreenshots(variantNames) {
  await seedCommunity(profile);
  const browser = await launchBrowser();
  const demoSession = await createSession(browser, { isNewMember: false });
  for (const variantName of variantNames) {
    const variant = VARIANTS[variantName];
    const session = variant.isNewMember ? await createSession(browser, variant) : demoSession;
    if (variant.hasVisitorTour) await runTour(browser, variantName, tourSignIn);
    for (const tour of variant.tours) await runTour(browser, variantName, tour, session);
    console.log(`Wrote screenshots/${variantName}/`);
  }
  await browser.close();
  // Firestore's open streams would keep the process alive.
  process.exit();
}

captureScreenshots(process.argv.length > 2 ? process.argv.slice(2) : Object.keys(VARIANTS));
