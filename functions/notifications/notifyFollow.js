import { getFollowRef } from '../feed/timeline.js';
import { syncRevocableNotification } from './notificationStore.js';

export async function notifyFollow(context, { before, after }) {
  const { followerId, followeeId, createdAt } = after ?? before;
  const followRef = getFollowRef(context.firestore, followerId, followeeId);
  await syncRevocableNotification(context, followRef, {
    userId: followeeId,
    type: 'follow',
    actorId: followerId,
    targetId: followerId,
    postId: null,
    createdAt,
  });
}
