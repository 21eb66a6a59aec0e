import { normalizeTitle } from './search.js';

/**
 * Returns what an import recognizes an item by: a book's title and first creator, a film's title
 * and year, or an artist's name. Other items have no key, since no import holds them.
 */
export function getMatchKey({ type, subtype, title, year, creatorNames = [] }) {
  const normalizedTitle = normalizeTitle(title);
  if (type === 'artist') return `artist|${normalizedTitle}`;
  if (subtype === 'movie') return `movie|${normalizedTitle}|${year}`;
  if (subtype !== 'book') return null;
  return `book|${normalizedTitle}|${normalizeTitle(creatorNames[0] ?? '')}`;
}
