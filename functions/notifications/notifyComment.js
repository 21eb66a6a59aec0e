import { isPublished, loadPublished } from '../posts/published.js';
import { isBlockedPair } from '../runtime/members.js';
import { getDistinctIds } from '../shared/arrays.js';
import { isInAudience } from '../shared/audience.js';
import { createNotification } from './notificationStore.js';

// Bounds the reads and notifications that one comment causes in a long thread.
const EARLIER_COMMENT_LIMIT = 200;

async function loadEarlierCommenterIds(firestore, { postId, createdAt }) {
  const { docs } = await firestore
    .collection('comments')
    .where('postId', '==', postId)
    .where('createdAt', '<', createdAt)
    .orderBy('createdAt', 'desc')
    .limit(EARLIER_COMMENT_LIMIT)
    .select('authorId', 'status')
    .get();
  return docs
    .map((snapshot) => snapshot.data())
    .filter(isPublished)
    .map((comment) => comment.authorId);
}

async function canOpenPost(firestore, userId, post) {
  if (userId === post.authorId) return true;
  return isInAudience(post, userId) && !(await isBlockedPair(firestore, userId, post.authorId));
}

/** Notifies the post's author and its earlier commenters of a new comment. */
export async function notifyComment(context, { params: { commentId }, before, after }) {
  if (before) return;
  const { firestore } = context;
  const { postId, authorId: actorId, createdAt } = after;
  const [comment, post, commenterIds] = await Promise.all([
    loadPublished(firestore, `comments/${commentId}`),
    loadPublished(firestore, `posts/${postId}`),
    loadEarlierCommenterIds(firestore, after),
  ]);
  if (!comment || !post) return;

  const notification = {
    type: 'comment',
    actorId,
    targetId: commentId,
    postId,
    postAuthorId: post.authorId,
    itemId: post.itemId,
    createdAt,
  };
  await Promise.all(
    getDistinctIds([post.authorId, ...commenterIds]).map(async (userId) => {
      if (!(await canOpenPost(firestore, userId, post))) return;
      await createNotification(context, { ...notification, userId });
    }),
  );
}
