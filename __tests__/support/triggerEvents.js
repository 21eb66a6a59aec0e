import { getPairId } from '../../functions/shared/ids';
import { buildComment, buildPost, storeMember } from './documents';
import { writeAndCreateEvent } from './handlerContext';

export function storeMembers(context, userIds) {
  return Promise.all(userIds.map((userId) => storeMember(context, userId)));
}

/** Stores `{ path: data }` in one batch. */
export async function storeDocuments({ firestore }, documentsByPath) {
  const batch = firestore.batch();
  Object.entries(documentsByPath).forEach(([path, data]) => batch.set(firestore.doc(path), data));
  await batch.commit();
}

export async function readDocument({ firestore }, path) {
  return (await firestore.doc(path).get()).data();
}

export function storeBlock({ firestore }, blockerId, blockedId) {
  return firestore.doc(`blocks/${getPairId(blockerId, blockedId)}`).set({ blockerId, blockedId });
}

// Each function below makes a member's write and returns the event of its trigger.

export async function writeUpdate(context, path, params, fields) {
  const after = { ...(await readDocument(context, path)), ...fields };
  return writeAndCreateEvent(context, path, params, after);
}

export function writePost(context, postId, fields) {
  return writeAndCreateEvent(context, `posts/${postId}`, { postId }, buildPost(fields));
}

export function writeSuggestion(context, postId, recipientIds, fields) {
  const suggestion = { kind: 'suggestion', isPublic: false, recipientIds, ...fields };
  return writePost(context, postId, suggestion);
}

export function writePostDeletion(context, postId) {
  return writeUpdate(context, `posts/${postId}`, { postId }, { status: 'deleted', note: '' });
}

export function writeComment(context, commentId, fields) {
  const comment = buildComment({ createdAt: new Date(context.clock.now()), ...fields });
  context.clock.advance(1);
  return writeAndCreateEvent(context, `comments/${commentId}`, { commentId }, comment);
}

export function writeCommentDeletion(context, commentId) {
  const fields = { status: 'deleted', text: '' };
  return writeUpdate(context, `comments/${commentId}`, { commentId }, fields);
}

export function writeFollow(context, followerId, followeeId) {
  const follow = { followerId, followeeId, createdAt: new Date(context.clock.now()) };
  return writeAndCreateEvent(context, `follows/${getPairId(followerId, followeeId)}`, {}, follow);
}

export function writeUnfollow(context, followerId, followeeId) {
  return writeAndCreateEvent(context, `follows/${getPairId(followerId, followeeId)}`, {}, null);
}

export function writeThank(context, userId, targetId, targetType = 'post') {
  const thank = { userId, targetType, targetId, createdAt: new Date(context.clock.now()) };
  return writeAndCreateEvent(context, `thanks/${getPairId(userId, targetId)}`, {}, thank);
}

export function writeThankRemoval(context, userId, targetId) {
  return writeAndCreateEvent(context, `thanks/${getPairId(userId, targetId)}`, {}, null);
}
