import { useMemo } from 'react';

import { fetchRecentItems } from '../../services/itemLists';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';
import { useNewestItems } from './useNewestItems';

/**
 * What a picker offers before anything is typed: the member's recent items of `type` (any when
 * null), or the catalog's newest when they have none.
 */
export function useSuggestedItems(type) {
  const { entities } = useRuntime();
  const recentItems = usePagedQuery({
    queryKey: ['items', 'recent'],
    fetchPage: fetchRecentItems,
    staleTime: 0,
    cachedPageCount: 1,
  });
  const rows = useMemo(
    () => recentItems.rows.filter((id) => !type || entities.getEntity('items', id).type === type),
    [recentItems.rows, entities, type],
  );
  const isRecent = recentItems.status !== 'ready' || rows.length > 0;
  const newestItems = useNewestItems(type, { isEnabled: !isRecent });
  return { isRecent, query: isRecent ? { ...recentItems, rows } : newestItems };
}
