import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { fetchExplore } from '../../services/explore';
import { useBlockedUserIds } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

const QUERY_KEY = ['explore', 'sections'];

/** Without any content, an invitation takes the place of every section but the people. */
async function fetchSectionPage(backend) {
  const { sections, isCatalogEmpty, ...entities } = await fetchExplore(backend);
  const rows = ['popular', 'events', 'lists', 'requests', 'people']
    .map((name) => ({ id: name, entityIds: sections[name] }))
    .filter(({ entityIds }) => entityIds.length > 0);
  if (rows.every(({ id }) => id === 'people')) {
    rows.unshift({ id: isCatalogEmpty ? 'firstItem' : 'firstPost' });
  }
  return { ...entities, rows, nextCursor: null };
}

function isEntityVisible({ posts, lists }, blockedUserIds, sectionId, id) {
  switch (sectionId) {
    case 'requests':
      return posts[id]?.status !== 'deleted' && !blockedUserIds.has(posts[id]?.authorId);
    case 'lists':
      return !blockedUserIds.has(lists[id]?.ownerId);
    default:
      return !blockedUserIds.has(id);
  }
}

/** Lists Explore's sections as rows of `{ id, entityIds? }`. A new block applies at once. */
export function useExplore() {
  const { entities } = useRuntime();
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery({
    queryKey: QUERY_KEY,
    fetchPage: fetchSectionPage,
    cachedPageCount: 1,
  });
  // A string compares by value, so that other changes in the store render nothing.
  const serializedRows = useStore(entities, (state) =>
    JSON.stringify(
      query.rows
        .map(({ id: sectionId, entityIds }) => ({
          id: sectionId,
          entityIds: entityIds?.filter((id) =>
            isEntityVisible(state, blockedUserIds, sectionId, id),
          ),
        }))
        .filter(({ entityIds }) => entityIds?.length !== 0),
    ),
  );
  return { ...query, rows: useMemo(() => JSON.parse(serializedRows), [serializedRows]) };
}

/**
 * The tab stays mounted, so it reloads when the member returns: once its data is stale, or at once
 * while it shows an invitation, which the member may just have followed.
 */
export function useRefreshExploreOnFocus() {
  const { queryClient } = useRuntime();
  useFocusEffect(
    useCallback(() => {
      const predicate = (query) =>
        query.isStaleByTime(query.options.staleTime) ||
        query.state.data.pages[0].rows.some(({ entityIds }) => !entityIds);
      queryClient.refetchQueries({ queryKey: QUERY_KEY, predicate }, { cancelRefetch: false });
    }, [queryClient]),
  );
}

/** Lists every id of one section. */
export function useExploreSection(sectionId) {
  const query = useExplore();
  const rows = useMemo(
    () => query.rows.find(({ id }) => id === sectionId)?.entityIds ?? [],
    [query.rows, sectionId],
  );
  return { ...query, rows };
}
