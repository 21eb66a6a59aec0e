import { launchBrowser } from '../../dev/browser/launchBrowser';
import { fillIn, press } from '../../dev/browser/previewPage';
import { signUpInPreview } from '../support/previewMembers';
import { waitForDocument } from '../support/serverDocuments';

const NOTE = 'A town where everyone is whispering.';

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

async function postNewBook(page) {
  await press(page, 'Explore', 'tab');
  await fillIn(page, 'Search', 'Pedro Páramo');
  await press(page, /^Create new item/);
  await press(page, 'Create item');
  await press(page, 'Post');
  await fillIn(page, 'Note', NOTE);
  await press(page, 'Publish');
  await page.getByLabel('Post options').waitFor();
}

test("a new member signs in, follows someone and reads that member's post", async () => {
  const author = await signUpInPreview(browser, 'Inês Duarte');
  await postNewBook(author.page);
  const { userId } = await waitForDocument(`handles/@${author.handle}`);
  await waitForDocument(`users/${userId}`, (user) => user.searchTerms);

  const { page, consoleErrors } = await signUpInPreview(browser, 'Marta Silva');
  await press(page, 'Find people');
  await fillIn(page, 'Search', author.handle);
  await press(page, 'Follow Inês Duarte');
  await press(page, 'Feed', 'tab');
  await page.getByText(NOTE).waitFor();
  await page.screenshot({ path: 'screenshots/main-job.png' });

  expect([...author.consoleErrors, ...consoleErrors]).toEqual([]);
});
