import { useMemo, useState } from 'react';

import { fetchCommentPage } from '../../services/comments';
import { useReloadOnCountChange } from '../posts/useReloadOnCountChange';
import { useBlockedUserIds } from '../useAccount';
import { usePagedQuery } from '../usePagedQuery';
import { useRuntime } from '../useRuntime';

/**
 * Lists the ids of a post's comments, oldest first, and follows its live `commentCount`.
 * `addOwnComment(id)` lists a new comment before the server does: last, or first while later
 * pages remain, where it would otherwise be out of reach.
 */
export function useComments({ id: postId, commentCount }) {
  const { entities } = useRuntime();
  const blockedUserIds = useBlockedUserIds();
  const [ownComments, setOwnComments] = useState([]);
  const queryKey = useMemo(() => ['comments', postId], [postId]);
  const query = usePagedQuery({
    queryKey,
    fetchPage: (backend, cursor) => fetchCommentPage(backend, postId, cursor),
    gcTime: 0,
  });
  useReloadOnCountChange(query, queryKey, commentCount);

  const rows = useMemo(() => {
    const unlisted = ownComments.filter(({ id }) => !query.rows.includes(id));
    const selectIds = (isFirst) =>
      unlisted.filter((comment) => comment.isFirst === isFirst).map(({ id }) => id);
    return [...selectIds(true), ...query.rows, ...selectIds(false)].filter(
      (id) => !blockedUserIds.has(entities.getEntity('comments', id).authorId),
    );
  }, [blockedUserIds, entities, ownComments, query.rows]);

  function addOwnComment(id) {
    setOwnComments((current) => [...current, { id, isFirst: query.hasMore }]);
  }

  return { ...query, rows, addOwnComment };
}
