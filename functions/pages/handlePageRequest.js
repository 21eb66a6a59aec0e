import { findPage } from './findPage.js';
import { renderPage } from './renderPage.js';

const NOT_FOUND_PAGE = {
  title: 'Page not found',
  summary: 'This link may be incomplete. Ask the sender to share it again.',
  sections: [],
};

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'public, max-age=3600',
  'Content-Security-Policy':
    "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
};

/** Serves the legal texts and the pages behind shared links. It reads no member data. */
export function handlePageRequest({ supportEmail }, { method, path }, response) {
  if (!['GET', 'HEAD'].includes(method)) {
    response.status(405).set('Allow', 'GET, HEAD').end();
    return;
  }
  const segments = path.split('/').slice(1);
  const page = findPage(segments.filter(Boolean));
  const rootUrl = '../'.repeat(Math.max(segments.length - 1, 0)) || './';
  response
    .status(page ? 200 : 404)
    .set(PAGE_HEADERS)
    .send(renderPage(page ?? NOT_FOUND_PAGE, { rootUrl, supportEmail }));
}
