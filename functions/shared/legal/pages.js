import { ACCOUNT_DELETION } from './accountDeletion.js';
import { PRIVACY } from './privacy.js';
import { RULES } from './rules.js';
import { TERMS } from './terms.js';

/** Each page is `{ title, summary, sections: [{ heading, points }] }`; its key is its URL path. */
export const LEGAL_PAGES = {
  terms: TERMS,
  privacy: PRIVACY,
  rules: RULES,
  'delete-account': ACCOUNT_DELETION,
};

/** Ends every page, followed by the configured support address. */
export const CONTACT_SECTION = {
  heading: 'Contact',
  points: ['Write to us with any question, complaint or request about your data.'],
};
