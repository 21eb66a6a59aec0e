import { isBlockedPair, isExistingAccount } from '../runtime/members.js';

/** Tells whether `userId` may be notified of an action of `type` by `actorId`. */
export async function acceptsNotification({ firestore }, { userId, actorId, type }) {
  if (userId === actorId) return false;
  const [[account, actorAccount, settings], isBlocked] = await Promise.all([
    firestore.getAll(
      firestore.doc(`accounts/${userId}`),
      firestore.doc(`accounts/${actorId}`),
      firestore.doc(`settings/${userId}`),
    ),
    isBlockedPair(firestore, userId, actorId),
  ]);
  const isEnabled = settings.get(`notifications.${type}`) !== false;
  return isEnabled && !isBlocked && [account, actorAccount].every(isExistingAccount);
}
