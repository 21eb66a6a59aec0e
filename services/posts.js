import { doc, orderBy, serverTimestamp, setDoc } from 'firebase/firestore';

import { listenToPage } from './documents';
import { awaitRequest, callFunction } from './requests';

/** `request` is `{ source, sourceId?, kinds? }`. Returns a page of post ids with their entities. */
export async function fetchPostPage(backend, request, cursor) {
  const page = await callFunction(backend, 'listPosts', cursor ? { ...request, cursor } : request);
  return { ...page, rows: page.posts.map((post) => post.id) };
}

export function listenToNewestFeedEntry(backend, onEntry, onError) {
  return listenToPage(backend, `users/${backend.userId}/timeline`, [orderBy('createdAt', 'desc')], {
    pageSize: 1,
    onPage: ({ rows }) => onEntry(rows[0] ?? null),
    onError,
  });
}

export function createPost(backend, postId, draft) {
  const {
    kind,
    note,
    itemId = null,
    topic = null,
    recipientIds = [],
    answersRequestId = null,
  } = draft;
  const post = {
    kind,
    authorId: backend.userId,
    itemId,
    note,
    topic,
    recipientIds,
    isPublic: recipientIds.length === 0,
    answersRequestId,
    status: 'published',
    createdAt: serverTimestamp(),
    editedAt: null,
  };
  return awaitRequest(backend, setDoc(doc(backend.firestore, 'posts', postId), post));
}
