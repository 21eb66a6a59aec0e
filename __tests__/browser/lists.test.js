import { launchBrowser } from '../../dev/browser/launchBrowser';
import { fillIn, openPreview, press, signInByEmail } from '../../dev/browser/previewPage';
import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import { LIST_POSITION_STEP } from '../../functions/shared/lists';
import { buildItem, buildList } from '../support/documents';
import { waitForEntry } from '../support/lists';
import { createUniqueWord } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

const PROFILE = EMULATOR_PROFILES.test;
const ITEM_TITLES = ['Invisible Cities', 'Pedro Páramo', 'Solaris'];
// A finger starts slowly. In a browser, a longer first step would go to the scroll view.
const DRAG_STEP_COUNT = 80;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function storeList(listId, ownerId) {
  const list = buildList({ ownerId, visibility: 'private', entryCount: ITEM_TITLES.length });
  await writeAsServer(PROFILE, `lists/${listId}`, list);
  for (const [index, title] of ITEM_TITLES.entries()) {
    const itemId = `${listId}-${index}`;
    const entry = { listId, itemId, position: index * LIST_POSITION_STEP, note: null };
    await writeAsServer(PROFILE, `items/${itemId}`, buildItem({ title, createdBy: ownerId }));
    await writeAsServer(PROFILE, `lists/${listId}/entries/${itemId}`, entry);
  }
}

function getHandle(page, title) {
  return page.getByRole('button', { name: `Drag to reorder ${title}`, disabled: false });
}

async function openList(page) {
  await press(page, 'Saved');
  await press(page, 'Lists');
  await press(page, /^A list, /);
  await Promise.all(ITEM_TITLES.map((title) => getHandle(page, title).waitFor()));
}

function getEntryTitles(page) {
  return getHandle(page, '').evaluateAll((handles) =>
    handles.map((handle) => handle.ariaLabel.replace('Drag to reorder ', '')),
  );
}

/** Playwright's touchscreen only taps, so the touch points go through the DevTools protocol. */
async function dragByTouch(page, title, targetTitle) {
  const session = await page.context().newCDPSession(page);
  const start = await getHandle(page, title).boundingBox();
  const target = await getHandle(page, targetTitle).boundingBox();
  const getTouchPoint = (progress) => ({
    x: start.x + start.width / 2,
    y: start.y + start.height / 2 + (target.y - start.y) * progress,
  });
  async function sendTouch(type, touchPoints) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.evaluate('new Promise(requestAnimationFrame)');
  }

  await sendTouch('touchStart', [getTouchPoint(0)]);
  await getHandle(page, title).and(page.locator('[aria-busy=true]')).waitFor();
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    await sendTouch('touchMove', [getTouchPoint(step / DRAG_STEP_COUNT)]);
  }
  await sendTouch('touchEnd', []);
}

test('an entry dragged to the top by touch is still there after a reload', async () => {
  const handle = createUniqueWord();
  const listId = createUniqueWord();
  const { page, consoleErrors } = await openPreview(browser, process.env.PREVIEW_URL);
  await signInByEmail(page, PROFILE, `${handle}@example.org`);
  await fillIn(page, 'Name', 'Hana');
  await fillIn(page, 'Handle', handle);
  await press(page, 'Enter Foyer');
  await storeList(listId, (await waitForDocument(`handles/@${handle}`)).userId);
  await openList(page);

  await dragByTouch(page, 'Solaris', 'Invisible Cities');
  await waitForEntry(listId, `${listId}-2`, ({ position }) => position < 0);
  await page.reload();
  await openList(page);

  expect(await getEntryTitles(page)).toEqual(['Solaris', 'Invisible Cities', 'Pedro Páramo']);
  expect(consoleErrors).toEqual([]);
});
