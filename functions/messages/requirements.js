import { getPairId } from '../shared/ids.js';
import { isBlockedPair, isExistingAccount } from '../runtime/members.js';
import { createNotFoundError, createRefusal } from '../runtime/requests.js';

/** Refuses a recipient who is missing, deleted, blocked, or closed to messages from `senderId`. */
export async function requireRecipient({ firestore }, senderId, recipientId) {
  const [[account, settings], isBlocked] = await Promise.all([
    firestore.getAll(
      firestore.doc(`accounts/${recipientId}`),
      firestore.doc(`settings/${recipientId}`),
    ),
    isBlockedPair(firestore, senderId, recipientId),
  ]);
  if (recipientId === senderId || isBlocked || !isExistingAccount(account)) {
    const message = `recipientId ${recipientId} is not available`;
    throw createRefusal('permission-denied', 'recipient-unavailable', message);
  }
  if (settings.get('messagePermission') !== 'following') return;

  const follow = await firestore.doc(`follows/${getPairId(recipientId, senderId)}`).get();
  if (!follow.exists) {
    const message = `recipientId ${recipientId} does not follow senderId ${senderId}`;
    throw createRefusal('permission-denied', 'recipient-restricted', message);
  }
}

async function requirePublicList(firestore, senderId, listId) {
  const list = (await firestore.doc(`lists/${listId}`).get()).data();
  const isPublic = list?.visibility === 'public';
  if (list?.ownerId === senderId && !isPublic) {
    throw createRefusal('failed-precondition', 'private-list', `listId ${listId} is private`);
  }
  if (!isPublic || (await isBlockedPair(firestore, senderId, list.ownerId))) {
    throw createNotFoundError('listId', listId);
  }
}

/** Refuses a missing item, and a list that is not public or that `senderId` cannot read. */
export async function requireAttachment({ firestore }, senderId, { itemId, listId }) {
  if (listId) await requirePublicList(firestore, senderId, listId);
  if (itemId && !(await firestore.doc(`items/${itemId}`).get()).exists) {
    throw createNotFoundError('itemId', itemId);
  }
}
