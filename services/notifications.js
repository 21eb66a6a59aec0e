import { doc, orderBy, where, writeBatch } from 'firebase/firestore';

import { fetchPage, listenToPage } from './documents';
import { awaitRequest } from './requests';

const MARK_READ_BATCH_SIZE = 200;

function selectNewest({ userId }) {
  return [where('userId', '==', userId), orderBy('createdAt', 'desc')];
}

function selectUnread(backend) {
  return [where('read', '==', false), ...selectNewest(backend)];
}

/** Listens to the newest page. `listener` is `{ onPage, onError }`. */
export function listenToNotifications(backend, listener) {
  return listenToPage(backend, 'notifications', selectNewest(backend), listener);
}

/** Listens to one page of unread notifications, which is more than the badge displays. */
export function listenToUnreadNotifications(backend, listener) {
  return listenToPage(backend, 'notifications', selectUnread(backend), listener);
}

export function fetchNotificationPage(backend, cursor) {
  return fetchPage(backend, 'notifications', selectNewest(backend), { cursor });
}

export function markNotificationsRead(backend, notifications) {
  const batch = writeBatch(backend.firestore);
  for (const { id } of notifications) {
    batch.update(doc(backend.firestore, 'notifications', id), { read: true });
  }
  return awaitRequest(backend, batch.commit());
}

/** Pages from newest to oldest, so a notification that arrives meanwhile stays unread. */
export async function markAllNotificationsRead(backend) {
  let cursor = null;
  do {
    const page = await fetchPage(backend, 'notifications', selectUnread(backend), {
      cursor,
      pageSize: MARK_READ_BATCH_SIZE,
    });
    await markNotificationsRead(backend, page.rows);
    cursor = page.nextCursor;
  } while (cursor);
}
