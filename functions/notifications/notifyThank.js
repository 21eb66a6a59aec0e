import { getThankTargetPath } from '../posts/getThankTargetPath.js';
import { getPairId } from '../shared/ids.js';
import { syncRevocableNotification } from './notificationStore.js';

export async function notifyThank(context, { before, after }) {
  const { firestore } = context;
  const { userId: actorId, targetType, targetId, createdAt } = after ?? before;
  const target = (await firestore.doc(getThankTargetPath({ targetType, targetId })).get()).data();
  if (!target) return;

  const thankRef = firestore.doc(`thanks/${getPairId(actorId, targetId)}`);
  await syncRevocableNotification(context, thankRef, {
    userId: target.authorId,
    type: 'thank',
    actorId,
    targetId,
    postId: targetType === 'post' ? targetId : target.postId,
    itemId: targetType === 'post' ? target.itemId : null,
    createdAt,
  });
}
