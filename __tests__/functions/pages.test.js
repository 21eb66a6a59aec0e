import { EMULATOR_PROFILES, LOOPBACK_HOST } from '../../dev/emulators/profiles';
import { renderPage } from '../../functions/pages/renderPage';
import { LEGAL_PAGES } from '../../functions/shared/legal/pages';

const { ports, projectId } = EMULATOR_PROFILES.test;
const ROOT_URL = `http://${LOOPBACK_HOST}:${ports.functions}/${projectId}/us-central1/handlePageRequest/`;

async function fetchHtml(path) {
  return (await fetch(`${ROOT_URL}${path}`)).text();
}

test.each(Object.keys(LEGAL_PAGES))('/%s has the shared text and the contact', async (path) => {
  const { title, summary, sections } = LEGAL_PAGES[path];
  const points = sections.flatMap((section) => section.points);

  const html = await fetchHtml(path);

  const expectedTexts = [title, summary, ...points, 'mailto:support@foyer.example'];
  expect(expectedTexts.filter((text) => !html.includes(text))).toEqual([]);
});

test.each(['', 'item/a1', 'post/a1', 'list/a1', 'profile/a1'])(
  '/%s opens the app',
  async (path) => {
    expect(await fetchHtml(path)).toContain(`href="foyer://${path}">Open in Foyer</a>`);
  },
);

test.each(['', 'terms', 'rules/', 'item/a1'])('/%s links to the privacy page', async (path) => {
  const [, relativeUrl] = /href="([^"]*)">Privacy policy/.exec(await fetchHtml(path));

  expect(new URL(relativeUrl, `${ROOT_URL}${path}`).href).toBe(`${ROOT_URL}privacy`);
});

test.each(['constructor', 'item', 'item/a1/b', 'user/a1', 'item/%22%3E'])(
  '/%s is not found',
  async (path) => {
    expect((await fetch(`${ROOT_URL}${path}`)).status).toBe(404);
  },
);

test('a page shows markup in the support address as text', () => {
  const html = renderPage(LEGAL_PAGES.terms, { rootUrl: './', supportEmail: '"><b>@example.org' });

  expect(html).not.toContain('<b>');
});
