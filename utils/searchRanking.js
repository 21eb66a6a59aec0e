import { buildSearchTerms, normalizeTitle, parseSearchQuery } from '../functions/shared/search';

export const MATCH_RANK = { exact: 0, prefix: 1, terms: 2 };

/** Returns the best MATCH_RANK among `normalizedNames` for `normalizedQuery`. */
export function getMatchRank(normalizedNames, normalizedQuery) {
  if (normalizedNames.includes(normalizedQuery)) return MATCH_RANK.exact;
  const hasPrefix = normalizedNames.some((name) => name.startsWith(normalizedQuery));
  return hasPrefix ? MATCH_RANK.prefix : MATCH_RANK.terms;
}

/** Returns the distinct documents, ordered by the numbers of `getSortKeys` in turn. */
function sortDistinct(documents, getSortKeys) {
  const distinctDocuments = new Map(documents.map((document) => [document.id, document]));
  return [...distinctDocuments.values()]
    .map((document) => ({ document, keys: getSortKeys(document) }))
    .sort(
      (first, second) =>
        first.keys.map((key, index) => key - second.keys[index]).find(Boolean) ?? 0,
    )
    .map(({ document }) => document);
}

/** Orders by match, then by number of posts, then shortest title first. */
export function rankItems(items, text) {
  const normalizedQuery = normalizeTitle(text);
  return sortDistinct(items, (item) => [
    getMatchRank(item.normalizedTitles, normalizedQuery),
    -(item.postCount ?? 0),
    item.title.length,
  ]);
}

/** Orders by match of the handle, then of the name, then by number of followers. */
export function rankPeople(users, text) {
  const normalizedQuery = normalizeTitle(text);
  return sortDistinct(users, (user) => [
    normalizeTitle(user.handle) === normalizedQuery ? 0 : 1,
    getMatchRank([user.displayName, user.handle].map(normalizeTitle), normalizedQuery),
    -(user.followerCount ?? 0),
  ]);
}

/** Keeps the items that the server's term query would find for `text`; all for blank `text`. */
export function filterItemsByText(items, text) {
  const queryTerms = parseSearchQuery(text);
  if (queryTerms.length === 0) return items;
  return items.filter(({ title, alternateTitles, creatorNames = [] }) => {
    const terms = buildSearchTerms([title, ...creatorNames, ...alternateTitles]);
    return queryTerms.every((term) => terms.includes(term));
  });
}
