import { getPairId } from '../shared/ids.js';

/** Tells whether an `accounts` snapshot belongs to an active or suspended member. */
export function isExistingAccount(snapshot) {
  return snapshot.exists && snapshot.get('status') !== 'deleted';
}

/** Tells whether either member blocks the other. */
export async function isBlockedPair(firestore, userId, otherUserId) {
  const blocks = await firestore.getAll(
    firestore.doc(`blocks/${getPairId(userId, otherUserId)}`),
    firestore.doc(`blocks/${getPairId(otherUserId, userId)}`),
  );
  return blocks.some((block) => block.exists);
}
