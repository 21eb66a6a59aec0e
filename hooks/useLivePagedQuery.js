import { useEffect, useEffectEvent, useState } from 'react';

import { appendOlderPage, mergeNewestPage } from '../utils/liveRows';
import { useIsOffline } from './useConnectivity';
import { useRuntime } from './useRuntime';
import { getQueryStatus } from './useServerQuery';

const NO_ROWS = [];

/**
 * Like `usePagedQuery`, for a list of documents whose newest page is live. `key` identifies the
 * list for the life of the component.
 * - `listen(backend, { onPage, onError })` listens to the newest page.
 * - `fetchPage(backend, cursor)` loads an older one.
 * - `getSortValue(row)` is the number that orders rows, highest first.
 * - With `cachedRowCount`, that many rows are kept offline, along with the `[kind, id]` pairs
 *   that `getRowEntityIds(row)` returns.
 */
export function useLivePagedQuery({
  key,
  listen,
  fetchPage,
  getSortValue,
  cachedRowCount = 0,
  getRowEntityIds,
  isPinned,
}) {
  const { backend, cache } = useRuntime();
  const isOffline = useIsOffline();
  const [loaded, setLoaded] = useState(null);
  const [failure, setFailure] = useState(null);
  const [isFetching, setIsFetching] = useState(false);
  const [listenCount, setListenCount] = useState(0);

  const startListener = useEffectEvent(() =>
    listen(backend, {
      onPage: (page) => setLoaded((current) => mergeNewestPage(current, page, getSortValue)),
      onError: (error) => setFailure({ error, isListenerError: true }),
    }),
  );
  useEffect(() => startListener(), [key, listenCount]);

  const storeRows = useEffectEvent((allRows) => {
    const rows = allRows.slice(0, cachedRowCount);
    cache.setList({ key, rows, entityIds: rows.flatMap(getRowEntityIds), isPinned });
  });
  useEffect(() => {
    if (loaded && cachedRowCount > 0) storeRows(loaded.rows);
  }, [loaded, cachedRowCount]);

  async function loadMore() {
    const cursor = loaded?.nextCursor;
    if (!cursor || isFetching || isOffline) return;
    setIsFetching(true);
    setFailure(null);
    try {
      const page = await fetchPage(backend, cursor);
      // The listener may have replaced the rows that `cursor` continued.
      setLoaded((current) =>
        current.nextCursor?.id === cursor.id ? appendOlderPage(current, page) : current,
      );
    } catch (error) {
      setFailure({ error, isListenerError: false });
    }
    setIsFetching(false);
  }

  function restartListener() {
    setFailure(null);
    setListenCount((count) => count + 1);
  }

  const rows = loaded?.rows ?? cache.getRows(key);
  const error = failure?.error ?? null;
  return {
    rows: rows ?? NO_ROWS,
    status: getQueryStatus({ hasData: rows !== undefined, error, isOffline }),
    error,
    hasMore: loaded === null || loaded.nextCursor !== null,
    isFetching,
    loadMore,
    retry: failure?.isListenerError ? restartListener : loadMore,
    /** Applies a committed change to rows that are older than the live page. */
    updateRows: (update) =>
      setLoaded((current) => current && { ...current, rows: update(current.rows) }),
  };
}
