import { launchBrowser } from '../../dev/browser/launchBrowser';
import { fillIn, openPreview, press, signInByEmail } from '../../dev/browser/previewPage';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { fetchBytes } from '../../dev/media/fetchBytes';
import { detectImageFormat } from '../../functions/shared/images';
import { createUniqueWord } from '../support/members';
import { addExif, drawImage, inspectImage } from '../support/photoFixtures';
import { waitForDocument } from '../support/serverDocuments';

let browser;
let page;
let userId;

beforeAll(async () => {
  const handle = createUniqueWord();
  browser = await launchBrowser();
  ({ page } = await openPreview(browser, process.env.PREVIEW_URL));
  await signInByEmail(page, EMULATOR_PROFILES.test, `${handle}@example.org`);
  await fillIn(page, 'Name', 'Hana');
  await fillIn(page, 'Handle', handle);
  await press(page, 'Enter Foyer');
  ({ userId } = await waitForDocument(`handles/@${handle}`));
  await press(page, 'Your profile');
});

afterAll(() => browser.close());

async function pickPhoto(buffer) {
  await press(page, 'Edit');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    press(page, /^(Add|Change) photo$/),
  ]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Saves `buffer`, labelled as JPEG, as the profile photo. Returns the user document. */
async function savePhoto(buffer) {
  const { photoUrl: previousUrl } = await waitForDocument(`users/${userId}`);
  await pickPhoto(buffer);
  await page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
  await press(page, 'Save');
  return waitForDocument(`users/${userId}`, (user) => user.photoUrl !== previousUrl);
}

test('a 4000×3000 JPEG with orientation 6 and GPS becomes an upright 1200×1600 without EXIF', async () => {
  const photo = await drawImage(page, { width: 4000, height: 3000, mimeType: 'image/jpeg' });

  const { photoUrl } = await savePhoto(addExif(photo));

  const expectedImage = { width: 1200, height: 1600, isTopRightRed: true };
  expect(await inspectImage(page, photoUrl)).toEqual(expectedImage);
  expect(Buffer.from(await fetchBytes(photoUrl)).includes('Exif')).toBe(false);
});

test('an 800 px PNG labelled as JPEG becomes a real JPEG of the same size', async () => {
  const photo = await drawImage(page, { width: 800, height: 600, mimeType: 'image/png' });

  const { photoUrl } = await savePhoto(photo);

  expect(detectImageFormat(await fetchBytes(photoUrl))).toBe('jpeg');
  expect(await inspectImage(page, photoUrl)).toMatchObject({ width: 800, height: 600 });
});

test('random noise, the hardest image to compress, fits 900 KB and its thumbnail 60 KB', async () => {
  const size = { width: 1600, height: 1600 };
  const photo = await drawImage(page, { ...size, mimeType: 'image/jpeg', isNoise: true });

  const { photoUrl, thumbnailUrl } = await savePhoto(photo);

  expect((await fetchBytes(photoUrl)).length).toBeLessThanOrEqual(900_000);
  expect((await fetchBytes(thumbnailUrl)).length).toBeLessThanOrEqual(60_000);
});

test('a file that cannot be decoded is refused with the cause', async () => {
  await pickPhoto(Buffer.from('\xff\xd8\xff\xe0 truncated', 'latin1'));

  const message = await page.getByRole('alert').textContent();
  await press(page, 'Close');

  expect(message).toContain('That image couldn’t be opened');
});
