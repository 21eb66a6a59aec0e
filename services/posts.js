import { doc, orderBy, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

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

/** Returns the stored fields of a new post, without `createdAt`. */
export function buildNewPost(authorId, draft) {
  const {
    kind,
    note,
    itemId = null,
    topic = null,
    recipientIds = [],
    answersRequestId = null,
  } = draft;
  return {
    kind,
    authorId,
    itemId,
    note,
    topic,
    recipientIds,
    isPublic: recipientIds.length === 0,
    answersRequestId,
    status: 'published',
    editedAt: null,
  };
}

export function createPost(backend, postId, draft) {
  const post = { ...buildNewPost(backend.userId, draft), createdAt: serverTimestamp() };
  return awaitRequest(backend, setDoc(doc(backend.firestore, 'posts', postId), post));
}

function updatePost(backend, postId, fields) {
  return awaitRequest(backend, updateDoc(doc(backend.firestore, 'posts', postId), fields));
}

export function editPost(backend, postId, { note, topic = null }) {
  return updatePost(backend, postId, {
    note,
    topic,
    status: 'edited',
    editedAt: serverTimestamp(),
  });
}

export const DELETED_POST_FIELDS = { status: 'deleted', note: '', topic: null };

export function deletePost(backend, postId) {
  return updatePost(backend, postId, DELETED_POST_FIELDS);
}
