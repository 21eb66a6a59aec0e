import { useState } from 'react';

import { createDocumentId } from '../../services/documents';
import { buildNewPost, createPost, editPost } from '../../services/posts';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

function getListQueryKeys({ kind, authorId, itemId, answersRequestId }) {
  return [
    ['posts', 'author', authorId],
    itemId && ['posts', 'item', itemId],
    answersRequestId && ['posts', 'answers', answersRequestId],
    kind === 'request' && ['posts', 'requests'],
    kind === 'request' && ['explore'],
  ].filter(Boolean);
}

/** Creates a post from a draft, or edits `editedPostId`. Calls `onPublished(postId)`. */
export function usePublishPost({ editedPostId, onPublished }) {
  const { backend, entities, queryClient, userId } = useRuntime();
  const [postId] = useState(() => editedPostId ?? createDocumentId(backend));

  function storeNewPost(draft) {
    const post = buildNewPost(userId, draft);
    entities.mergeEntities({
      posts: [{ ...post, id: postId, createdAt: Date.now(), isThanked: false }],
    });
    getListQueryKeys(post).forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  }

  function storeEdit({ note, topic }) {
    entities.patchEntity('posts', postId, { note, topic, status: 'edited' });
  }

  const writePost = editedPostId ? editPost : createPost;
  return useWrite((_, draft) => writePost(backend, postId, draft), {
    onCommit: editedPostId ? storeEdit : storeNewPost,
    onSuccess: () => onPublished(postId),
  });
}
