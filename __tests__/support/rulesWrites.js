// Builders of writes that are valid for the member alice. Each returns an array of operations for
// commitWrites(), and its `fields` override those of the first operation.
import { doc, serverTimestamp, writeBatch } from 'firebase/firestore';

import { buildComment, buildItem, buildList, buildPost, buildUser } from './documents';

export const buildSet = (path, data) => [{ method: 'set', path, data }];
export const buildUpdate = (path, data) => [{ method: 'update', path, data }];
export const buildDelete = (path) => [{ method: 'delete', path }];

export function commitWrites(client, operations) {
  const batch = writeBatch(client);
  operations.forEach(({ method, path, data }) => batch[method](doc(client, path), data));
  return batch.commit();
}

function buildCreate(path, data, fields) {
  return buildSet(path, { ...data, createdAt: serverTimestamp(), ...fields });
}

export function buildProfileWrite(fields, userId = 'alice') {
  const { handle } = buildUser(fields);
  return [
    ...buildCreate(`users/${userId}`, buildUser(), fields),
    ...buildSet(`handles/@${handle}`, { userId }),
  ];
}

export function buildSettingsWrite(fields) {
  const types = ['follow', 'comment', 'thank', 'suggestion', 'answer', 'message'];
  const notifications = Object.fromEntries(types.map((type) => [type, type !== 'thank']));
  return buildSet('settings/alice', { notifications, messagePermission: 'following', ...fields });
}

export function buildFollowWrite(followeeId, fields) {
  return buildCreate(`follows/alice_${followeeId}`, { followerId: 'alice', followeeId }, fields);
}

export function buildBlockWrite(blockedId, fields) {
  return buildCreate(`blocks/alice_${blockedId}`, { blockerId: 'alice', blockedId }, fields);
}

export function buildItemWrite(fields) {
  return buildCreate('items/new-item', buildItem({ createdBy: 'alice' }), fields);
}

export function buildEventWrite(fields) {
  const startsAt = new Date('2026-07-10T19:00:00Z');
  const event = { type: 'event', subtype: 'concert', startsAt, timeZone: 'Europe/Lisbon' };
  return buildItemWrite({ ...event, ...fields });
}

export function buildPlaceWrite(fields) {
  return buildItemWrite({ type: 'place', subtype: 'park', ...fields });
}

export function buildPostWrite(fields) {
  return buildCreate('posts/new-post', buildPost({ authorId: 'alice' }), fields);
}

export function buildAddressedWrite(recipientIds, fields) {
  return buildPostWrite({ kind: 'suggestion', isPublic: false, recipientIds, ...fields });
}

export function buildAnswerWrite(answersRequestId, fields) {
  return buildPostWrite({ kind: 'suggestion', answersRequestId, ...fields });
}

export function buildPostEdit(postId, fields) {
  const edit = { note: 'An edit', status: 'edited', editedAt: serverTimestamp() };
  return buildUpdate(`posts/${postId}`, { ...edit, ...fields });
}

export function buildPostDeletion(postId, fields) {
  return buildUpdate(`posts/${postId}`, { status: 'deleted', note: '', topic: null, ...fields });
}

export function buildCommentWrite(postId, fields) {
  return buildCreate('comments/new-comment', buildComment({ postId, authorId: 'alice' }), fields);
}

export function buildCommentEdit(commentId, fields) {
  const edit = { text: 'An edit', editedAt: serverTimestamp() };
  return buildUpdate(`comments/${commentId}`, { ...edit, ...fields });
}

export function buildCommentDeletion(commentId, fields) {
  return buildUpdate(`comments/${commentId}`, { status: 'deleted', text: '', ...fields });
}

export function buildThankWrite(targetType, targetId, fields) {
  return buildCreate(`thanks/alice_${targetId}`, { userId: 'alice', targetType, targetId }, fields);
}

export function buildSaveWrite(itemId, fields) {
  const save = { userId: 'alice', itemId, saveStatus: 'planned' };
  return buildCreate(`saves/alice_${itemId}`, save, fields);
}

export function buildListWrite(fields) {
  return buildCreate('lists/new-list', buildList({ ownerId: 'alice' }), fields);
}

export function buildEntryWrite(listId, itemId, fields) {
  const entry = { listId, itemId, position: 1024, note: null, ...fields };
  return buildSet(`lists/${listId}/entries/${itemId}`, entry);
}

export function buildCountWrite(listId, lastChangedItemId, entryCount) {
  return buildUpdate(`lists/${listId}`, { entryCount, lastChangedItemId });
}

export function buildEntryAddition(listId, itemId, entryCount, fields) {
  return [
    ...buildEntryWrite(listId, itemId, fields),
    ...buildCountWrite(listId, itemId, entryCount),
  ];
}

export function buildEntryRemoval(listId, itemId, entryCount) {
  return [
    ...buildDelete(`lists/${listId}/entries/${itemId}`),
    ...buildCountWrite(listId, itemId, entryCount),
  ];
}

export function buildReadMarkerWrite(conversationId, fields) {
  const path = `conversations/${conversationId}/readMarkers/alice`;
  return buildSet(path, { readAt: serverTimestamp(), ...fields });
}

export function buildReportWrite(targetType, targetId, fields) {
  const report = { reporterId: 'alice', conversationId: null, reason: 'spam', details: '' };
  return buildCreate('reports/new-report', { ...report, targetType, targetId }, fields);
}
