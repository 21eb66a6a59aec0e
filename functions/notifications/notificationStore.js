import { createHash } from 'node:crypto';

import { DAY_MS } from '../runtime/durations.js';
import { syncState, tryWrite } from '../runtime/writes.js';
import { acceptsNotification } from './acceptsNotification.js';

const READ_MARKER_LIFETIME_MS = 30 * DAY_MS;

function getNotificationRef(firestore, { type, userId, actorId, targetId }) {
  return firestore.doc(`notifications/${type}_${userId}_${actorId}_${targetId}`);
}

/**
 * Stores `{ userId, type, actorId, targetId, postId, createdAt }` once, if the recipient accepts it,
 * with `itemId` for a post's item and `postAuthorId` for a comment. A repeated call leaves `read` as it is.
 */
export async function createNotification(context, notification) {
  if (!(await acceptsNotification(context, notification))) return;
  const ref = getNotificationRef(context.firestore, notification);
  await tryWrite(ref.create({ read: false, ...notification }));
}

/**
 * Keeps the notification of a follow or thank for as long as `sourceRef` exists. One that was read
 * before its removal returns as read, so that repeating the action does not notify twice.
 */
export function syncRevocableNotification(context, sourceRef, notification) {
  const { firestore, clock } = context;
  const ref = getNotificationRef(firestore, notification);
  const readMarkerRef = firestore.doc(`readNotifications/${hashId(ref.id)}`);

  async function restoreNotification() {
    const { exists: read } = await readMarkerRef.get();
    await createNotification(context, { ...notification, read });
  }

  async function removeNotification() {
    const snapshot = await ref.get();
    if (snapshot.get('read')) {
      await readMarkerRef.set({ expiresAt: new Date(clock.now() + READ_MARKER_LIFETIME_MS) });
    }
    if (snapshot.exists) await ref.delete();
  }

  return syncState(
    async () => (await sourceRef.get()).exists,
    (hasSource) => (hasSource ? restoreNotification() : removeNotification()),
  );
}

/** Markers outlive a deleted account, so their ids name no member. */
function hashId(id) {
  return createHash('sha256').update(id).digest('hex');
}
