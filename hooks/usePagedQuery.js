import { hashKey, useInfiniteQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo } from 'react';

import { getEntityIds } from '../stores/entities';
import { useIsOffline } from './useConnectivity';
import { useRuntime } from './useRuntime';
import { getQueryStatus } from './useServerQuery';

const NO_ROWS = [];

function keepFirstPage(data) {
  return data && { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/**
 * Loads a list for `PagedList`. `fetchPage(backend, cursor)` returns `{ rows, nextCursor }` with
 * any entities beside them; rows are ids, or objects with an `id`. With `cachedPageCount`, that
 * many pages are shown offline and at start-up, until the server answers.
 */
export function usePagedQuery({
  queryKey,
  fetchPage,
  isEnabled = true,
  cachedPageCount = 0,
  isPinned,
  ...queryOptions
}) {
  const { backend, cache, entities, queryClient } = useRuntime();
  const isOffline = useIsOffline();
  const key = hashKey(queryKey);
  const { data, error, fetchNextPage, hasNextPage, isFetching, isFetchNextPageError, refetch } =
    useInfiniteQuery({
      queryKey,
      enabled: isEnabled && !isOffline,
      initialPageParam: null,
      getNextPageParam: (page) => page.nextCursor,
      async queryFn({ pageParam }) {
        const page = await fetchPage(backend, pageParam);
        entities.mergeEntities(page);
        return { rows: page.rows, nextCursor: page.nextCursor, entityIds: getEntityIds(page) };
      },
      ...queryOptions,
    });

  useEffect(() => {
    if (!data || cachedPageCount === 0) return;
    const pages = data.pages.slice(0, cachedPageCount);
    const entityIds = pages.flatMap((page) => page.entityIds);
    cache.setList({ key, rows: pages.flatMap((page) => page.rows), entityIds, isPinned });
  }, [cache, key, data, cachedPageCount, isPinned]);

  const rows = useMemo(() => {
    if (!data) return cache.getRows(key);
    const allRows = data.pages.flatMap((page) => page.rows);
    return [...new Map(allRows.map((row) => [row.id ?? row, row])).values()];
  }, [cache, key, data]);

  const refresh = useCallback(async () => {
    const filter = { queryKey: JSON.parse(key), exact: true };
    // A request in flight may predate the change that prompted this refresh.
    await queryClient.cancelQueries(filter);
    queryClient.setQueriesData(filter, keepFirstPage);
    return refetch();
  }, [queryClient, key, refetch]);

  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching && !isOffline) fetchNextPage();
  }, [hasNextPage, isFetching, isOffline, fetchNextPage]);

  const visibleError = isFetching ? null : error;
  return {
    rows: rows ?? NO_ROWS,
    status: getQueryStatus({ hasData: rows !== undefined, error: visibleError, isOffline }),
    error: visibleError,
    hasMore: hasNextPage || data === undefined,
    isFetching,
    loadMore,
    refresh,
    retry: isFetchNextPageError ? loadMore : refresh,
  };
}
