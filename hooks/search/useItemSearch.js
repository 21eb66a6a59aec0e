import { searchItems } from '../../services/search';
import { useSearchQuery } from './useSearchQuery';

/** Lists item ids. `category` is an item type, a work's subtype, or null for every item. */
export function useItemSearch(text, category = null) {
  return useSearchQuery({
    scope: ['items', category],
    text,
    fetchPage: (backend, cursor) => searchItems(backend, { text, category }, cursor),
  });
}
