import { loadPublished } from '../posts/published.js';
import { createNotification } from './notificationStore.js';

/** Notifies the recipients of a new suggestion, and the author of the request that it answers. */
export async function notifyPost(context, { params: { postId }, before, after }) {
  if (before || after.kind !== 'suggestion') return;
  const { firestore } = context;
  const post = await loadPublished(firestore, `posts/${postId}`);
  if (!post) return;

  const { authorId: actorId, recipientIds, answersRequestId, itemId, createdAt } = post;
  const notification = { actorId, targetId: postId, postId, itemId, createdAt };
  const notifyUser = (userId, type) =>
    createNotification(context, { ...notification, userId, type });
  const request = answersRequestId && (await loadPublished(firestore, `posts/${answersRequestId}`));
  await Promise.all([
    ...recipientIds.map((recipientId) => notifyUser(recipientId, 'suggestion')),
    request && notifyUser(request.authorId, 'answer'),
  ]);
}
