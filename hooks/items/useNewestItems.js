import { fetchNewestItems } from '../../services/itemLists';
import { usePagedQuery } from '../usePagedQuery';

/** Lists the ids of the items most recently added to `category`, or to any when it is null. */
export function useNewestItems(category, options) {
  return usePagedQuery({
    queryKey: ['items', 'newest', category],
    fetchPage: (backend, cursor) => fetchNewestItems(backend, category, cursor),
    ...options,
  });
}
