import { useState } from 'react';

import {
  buildNewComment,
  createComment,
  DELETED_COMMENT_FIELDS,
  deleteComment,
  editComment,
} from '../../services/comments';
import { createDocumentId } from '../../services/documents';
import { useRuntime } from '../useRuntime';
import { useOptimisticWrite } from '../useToggles';
import { useWrite } from '../useWrite';

/**
 * Awaits `request`, then applies `delta` to the post's `commentCount` unless the server's counter
 * has moved meanwhile. The member may leave the post, and its listener, before that counter runs.
 */
async function countAfterRequest(entities, postId, delta, request) {
  const getCount = () => entities.getEntity('posts', postId).commentCount ?? 0;
  const previousCount = getCount();
  await request;
  if (getCount() === previousCount)
    entities.patchEntity('posts', postId, { commentCount: previousCount + delta });
}

/**
 * `submit({ text, editedCommentId })` edits that comment, or creates one without it.
 * `onSuccess(input, commentId)` follows either.
 */
export function useSaveComment(postId, onSuccess) {
  const { backend, entities, userId } = useRuntime();
  const [newCommentId, setNewCommentId] = useState(() => createDocumentId(backend));

  function writeComment(_, { text, editedCommentId }) {
    if (editedCommentId) return editComment(backend, editedCommentId, text);
    const request = createComment(backend, newCommentId, { postId, text });
    return countAfterRequest(entities, postId, 1, request);
  }

  function storeComment({ text, editedCommentId }) {
    if (editedCommentId) {
      entities.patchEntity('comments', editedCommentId, { text, editedAt: Date.now() });
      return;
    }
    const comment = buildNewComment(userId, { postId, text });
    entities.mergeEntities({
      comments: [{ ...comment, id: newCommentId, createdAt: Date.now(), isThanked: false }],
    });
    setNewCommentId(createDocumentId(backend));
  }

  return useWrite(writeComment, {
    onCommit: storeComment,
    onSuccess: (input) => onSuccess(input, input.editedCommentId ?? newCommentId),
  });
}

export function useDeleteComment() {
  const { backend, entities } = useRuntime();
  const writeOptimistically = useOptimisticWrite();
  return ({ id, postId }) =>
    writeOptimistically({
      kind: 'comments',
      id,
      fields: DELETED_COMMENT_FIELDS,
      write: () => countAfterRequest(entities, postId, -1, deleteComment(backend, id)),
    });
}
