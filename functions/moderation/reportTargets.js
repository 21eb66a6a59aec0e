const COLLECTION_NAMES = {
  post: 'posts',
  comment: 'comments',
  user: 'users',
  list: 'lists',
  item: 'items',
};

export function getTargetRef(firestore, { targetType, targetId, conversationId }) {
  const collectionPath =
    targetType === 'message'
      ? `conversations/${conversationId}/messages`
      : COLLECTION_NAMES[targetType];
  return firestore.collection(collectionPath).doc(targetId);
}
