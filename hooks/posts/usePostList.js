import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { fetchPostPage } from '../../services/posts';
import { useBlockedUserIds } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

/** Invalidating `['posts', source, sourceId]` reloads every list of that source. */
export function usePostList(request, options) {
  const { entities } = useRuntime();
  const blockedUserIds = useBlockedUserIds();
  const query = usePagedQuery({
    queryKey: ['posts', request.source, request.sourceId ?? null, request.kinds ?? null],
    fetchPage: (backend, cursor) => fetchPostPage(backend, request, cursor),
    ...options,
  });
  const selectVisibleIds = useMemo(
    () =>
      ({ posts }) =>
        query.rows.filter(
          (id) => posts[id].status !== 'deleted' && !blockedUserIds.has(posts[id].authorId),
        ),
    [query.rows, blockedUserIds],
  );
  return { ...query, rows: useStore(entities, useShallow(selectVisibleIds)) };
}
