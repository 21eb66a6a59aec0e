import { useMemo } from 'react';

import { fetchRecentItems } from '../../services/itemLists';
import { filterItemsByText } from '../../utils/searchRanking';
import { useItemSearch } from '../search/useItemSearch';
import { useIsOffline } from '../useConnectivity';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';
import { useNewestItems } from './useNewestItems';

function hasType(item, type) {
  return type === null || item.type === type;
}

function useRecentItems(type) {
  const { entities } = useRuntime();
  const query = usePagedQuery({
    queryKey: ['items', 'recent'],
    fetchPage: fetchRecentItems,
    staleTime: 0,
    cachedPageCount: 1,
  });
  const rows = useMemo(
    () => query.rows.filter((id) => hasType(entities.getEntity('items', id), type)),
    [query.rows, entities, type],
  );
  return { ...query, rows };
}

/** Searches the items that the phone already holds, so that one can be sent while offline. */
function useLocalItems(text, type, isEnabled) {
  const { entities } = useRuntime();
  return useMemo(() => {
    const items = isEnabled ? Object.values(entities.getState().items) : [];
    const rows = filterItemsByText(items, text)
      .filter((item) => hasType(item, type))
      .map(({ id }) => id);
    return { rows, status: rows.length > 0 ? 'ready' : 'offline', hasMore: false };
  }, [entities, text, type, isEnabled]);
}

/**
 * Returns the `query` of item ids that a picker lists, and its `source`. Before anything is typed,
 * that is the member's recent items of `type` (any when null), or else the catalog's newest.
 */
export function usePickerItems(text, type) {
  const isOffline = useIsOffline();
  const localItems = useLocalItems(text, type, isOffline);
  const results = useItemSearch(text, type);
  const recentItems = useRecentItems(type);
  const hasNoRecentItems = recentItems.status === 'ready' && recentItems.rows.length === 0;
  const newestItems = useNewestItems(type, { isEnabled: hasNoRecentItems });

  if (isOffline) return { source: 'local', query: localItems };
  if (text !== '') return { source: 'search', query: results };
  if (hasNoRecentItems) return { source: 'newest', query: newestItems };
  return { source: 'recent', query: recentItems };
}
