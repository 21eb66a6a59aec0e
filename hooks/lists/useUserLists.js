import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { fetchListPage } from '../../services/lists';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

/** Lists the ids of the lists of `ownerId` that the member may see. Their own are kept offline. */
export function useUserLists(ownerId, options) {
  const { entities, userId } = useRuntime();
  const query = usePagedQuery({
    queryKey: ['lists', 'owner', ownerId],
    fetchPage: (backend, cursor) => fetchListPage(backend, ownerId, cursor),
    cachedPageCount: ownerId === userId ? 1 : 0,
    staleTime: 0,
    ...options,
  });
  const rows = useStore(
    entities,
    useShallow(({ lists }) => query.rows.filter((id) => !lists[id].isDeleted)),
  );
  return { ...query, rows };
}
