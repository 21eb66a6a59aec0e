import { buildSearchTermMap, normalizeTitle } from '../shared/search.js';

/** Returns the server fields of `item`. `creatorNames` is in the order of `item.creatorIds`. */
export function buildItemIndex(item, { creatorNames = [], venueName = null } = {}) {
  const { title, alternateTitles } = item;
  return {
    normalizedTitle: normalizeTitle(title),
    normalizedTitles: [...new Set([title, ...alternateTitles].map(normalizeTitle))],
    searchTerms: buildSearchTermMap([title, ...creatorNames, ...alternateTitles]),
    creatorNames,
    venueName,
  };
}
