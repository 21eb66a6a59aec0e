import { ID_PATTERN } from '../functions/shared/ids';

const LINK_TARGETS = {
  item: { name: 'Item', parameterName: 'itemId' },
  post: { name: 'Post', parameterName: 'postId' },
  list: { name: 'List', parameterName: 'listId' },
  profile: { name: 'Profile', parameterName: 'userId' },
};
const APP_LINK_PATTERN = /^foyer:\/+(item|post|list|profile)\/([^/?#]+)\/?(?:[?#].*)?$/i;

/** Returns the HTTPS link to a target; `type` is `item`, `post`, `list` or `profile`. */
export function getShareUrl({ functionsUrl }, { type, id }) {
  return `${functionsUrl}/handlePageRequest/${type}/${id}`;
}

/** Returns the route `{ name, params }` of a `foyer://` link, or null for any other `url`. */
export function parseAppLink(url) {
  const [, type, id] = APP_LINK_PATTERN.exec(url) ?? [];
  if (!type || !ID_PATTERN.test(id)) return null;
  const { name, parameterName } = LINK_TARGETS[type.toLowerCase()];
  return { name, params: { [parameterName]: id } };
}
