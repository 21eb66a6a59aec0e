import { doc, orderBy, serverTimestamp, where, writeBatch } from 'firebase/firestore';

import { fetchPage, listenToDocument, listenToPage } from './documents';
import { awaitRequest, callFunction } from './requests';

export const MESSAGE_PAGE_SIZE = 30;
const OFFLINE_FOLLOWEE_COUNT = 100;

const NEWEST_MESSAGE_FIRST = [orderBy('sentAt', 'desc')];
const getMessagesPath = (conversationId) => `conversations/${conversationId}/messages`;
const getReadMarkerPath = ({ userId }, conversationId) =>
  `conversations/${conversationId}/readMarkers/${userId}`;

/** Returns the stored message. Repeating a `messageId` stores nothing new. */
export function sendMessage(backend, { messageId, recipientId, text, itemId, listId }) {
  return callFunction(backend, 'sendMessage', { messageId, recipientId, text, itemId, listId });
}

function getConversationConstraints({ userId }) {
  return [where('participantIds', 'array-contains', userId), orderBy('updatedAt', 'desc')];
}

export function listenToConversations(backend, handlers) {
  return listenToPage(backend, 'conversations', getConversationConstraints(backend), handlers);
}

export function fetchConversationPage(backend, cursor) {
  return fetchPage(backend, 'conversations', getConversationConstraints(backend), { cursor });
}

export function listenToMessages(backend, conversationId, handlers) {
  const options = { ...handlers, pageSize: MESSAGE_PAGE_SIZE };
  return listenToPage(backend, getMessagesPath(conversationId), NEWEST_MESSAGE_FIRST, options);
}

export function fetchMessagePage(backend, conversationId, cursor) {
  const options = { cursor, pageSize: MESSAGE_PAGE_SIZE };
  return fetchPage(backend, getMessagesPath(conversationId), NEWEST_MESSAGE_FIRST, options);
}

/** Returns at most one page of the newest messages that were sent at `time` or later. */
export async function fetchMessagesSince(backend, conversationId, time) {
  const constraints = [where('sentAt', '>=', new Date(time)), ...NEWEST_MESSAGE_FIRST];
  const options = { pageSize: MESSAGE_PAGE_SIZE };
  return (await fetchPage(backend, getMessagesPath(conversationId), constraints, options)).rows;
}

/** Returns the members followed most recently, whom the people picker offers while offline. */
export async function fetchRecentFolloweeIds(backend) {
  const constraints = [where('followerId', '==', backend.userId), orderBy('createdAt', 'desc')];
  const page = await fetchPage(backend, 'follows', constraints, {
    pageSize: OFFLINE_FOLLOWEE_COUNT,
  });
  return page.rows.map(({ followeeId }) => followeeId);
}

/** `onReadAt` gets 0 for a conversation that the member has never opened. */
export function listenToReadMarker(backend, conversationId, onReadAt, onError) {
  const handleMarker = (marker) => onReadAt(marker?.readAt ?? 0);
  return listenToDocument(
    backend,
    getReadMarkerPath(backend, conversationId),
    handleMarker,
    onError,
  );
}

/** Moves the member's read marker to now, and marks the conversation's notification as read. */
export async function markConversationRead(backend, conversationId) {
  const { firestore, userId } = backend;
  const isUnreadNotification = [
    where('userId', '==', userId),
    where('targetId', '==', conversationId),
    where('read', '==', false),
  ];
  const { rows } = await fetchPage(backend, 'notifications', isUnreadNotification, { pageSize: 1 });
  const batch = writeBatch(firestore);
  batch.set(doc(firestore, getReadMarkerPath(backend, conversationId)), {
    readAt: serverTimestamp(),
  });
  rows.forEach(({ id }) => batch.update(doc(firestore, 'notifications', id), { read: true }));
  await awaitRequest(backend, batch.commit());
}
