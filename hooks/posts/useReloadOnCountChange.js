import { useEffect, useRef } from 'react';

import { useIsOffline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';

/**
 * Keeps a paged query that is ordered oldest first in step with a live `count` of its rows.
 * Changes during a request share one reload, and rows added past the loaded pages cause none.
 */
export function useReloadOnCountChange(query, queryKey, count = 0) {
  const { hasMore, isFetching, error, loadMore } = query;
  const { queryClient } = useRuntime();
  const isOffline = useIsOffline();
  const loadedCount = useRef(count);
  const hasReachedEnd = useRef(false);

  useEffect(() => {
    if (isFetching || isOffline) return;
    hasReachedEnd.current ||= !hasMore;
    const isStale = hasReachedEnd.current
      ? count !== loadedCount.current
      : count < loadedCount.current;
    loadedCount.current = count;
    if (isStale) queryClient.invalidateQueries({ queryKey });
    // A new row can start another page.
    else if (hasReachedEnd.current && hasMore && !error) loadMore();
  }, [count, error, hasMore, isFetching, isOffline, loadMore, queryClient, queryKey]);
}
