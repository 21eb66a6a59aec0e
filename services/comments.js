import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { awaitRequest, callFunction } from './requests';

/** Returns a page of comment ids, oldest first, with their entities. */
export async function fetchCommentPage(backend, postId, cursor) {
  const page = await callFunction(
    backend,
    'listComments',
    cursor ? { postId, cursor } : { postId },
  );
  return { ...page, rows: page.comments.map((comment) => comment.id) };
}

/** Returns the stored fields of a new comment, without `createdAt`. */
export function buildNewComment(authorId, { postId, text }) {
  return { postId, authorId, text, status: 'published', editedAt: null };
}

/** `draft` is `{ postId, text }`. */
export function createComment(backend, commentId, draft) {
  const comment = { ...buildNewComment(backend.userId, draft), createdAt: serverTimestamp() };
  return awaitRequest(backend, setDoc(doc(backend.firestore, 'comments', commentId), comment));
}

function updateComment(backend, commentId, fields) {
  return awaitRequest(backend, updateDoc(doc(backend.firestore, 'comments', commentId), fields));
}

export function editComment(backend, commentId, text) {
  return updateComment(backend, commentId, { text, editedAt: serverTimestamp() });
}

export const DELETED_COMMENT_FIELDS = { status: 'deleted', text: '' };

export function deleteComment(backend, commentId) {
  return updateComment(backend, commentId, DELETED_COMMENT_FIELDS);
}
