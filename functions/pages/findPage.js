import { ID_PATTERN } from '../shared/ids.js';
import { LEGAL_PAGES } from '../shared/legal/pages.js';

const LINK_TITLES = {
  item: 'Something worth passing on',
  post: 'A post was shared with you',
  list: 'A list was shared with you',
  profile: 'Someone to follow on Foyer',
};

const INSTALL_SECTION = {
  heading: 'New to Foyer?',
  points: [
    'Install Foyer from your phone’s app store.',
    'Sign in with your e-mail address or phone number.',
    'Come back to this page on your phone and choose “Open in Foyer”.',
  ],
};

/** A link page is the same for every id, so it reveals nothing, not even that the target exists. */
function buildLinkPage(title, appPath) {
  return {
    title,
    summary: 'Books, films, music, shows and places, passed on by people you trust.',
    appUrl: `foyer://${appPath}`,
    sections: [INSTALL_SECTION],
  };
}

/** Returns the page at the URL path's `segments`, or null. */
export function findPage(segments) {
  const [name, id] = segments;
  if (segments.length === 0) return buildLinkPage('Come on in', '');
  if (segments.length === 1 && Object.hasOwn(LEGAL_PAGES, name)) return LEGAL_PAGES[name];
  const isLink = segments.length === 2 && Object.hasOwn(LINK_TITLES, name) && ID_PATTERN.test(id);
  return isLink ? buildLinkPage(LINK_TITLES[name], `${name}/${id}`) : null;
}
