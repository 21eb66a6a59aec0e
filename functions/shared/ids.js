/** Ids exclude the underscore, which separates the parts of a pair id. */
export const ID_PATTERN = /^[A-Za-z0-9-]{1,64}$/;

/** Returns the id of a follow, block, thank or save. */
export function getPairId(ownerId, targetId) {
  return `${ownerId}_${targetId}`;
}

export function getConversationId(userId, otherUserId) {
  return [userId, otherUserId].sort().join('_');
}

/** The prefix keeps handles such as `__a__` clear of Firestore's reserved ids. */
export function getHandleId(handle) {
  return `@${handle}`;
}
