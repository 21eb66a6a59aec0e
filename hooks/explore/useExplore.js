import { useMemo } from 'react';
import { useStore } from 'zustand';

import { fetchExplore } from '../../services/explore';
import { useBlockedUserIds } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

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
    queryKey: ['explore', 'sections'],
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

/** Lists every id of one section. */
export function useExploreSection(sectionId) {
  const query = useExplore();
  const rows = useMemo(
    () => query.rows.find(({ id }) => id === sectionId)?.entityIds ?? [],
    [query.rows, sectionId],
  );
  return { ...query, rows };
}
