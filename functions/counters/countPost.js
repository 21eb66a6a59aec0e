import { isPublished } from '../posts/published.js';
import { getCountDelta, incrementCounter } from './incrementCounter.js';

export async function countPost(context, event) {
  const { itemId, answersRequestId } = event.after ?? event.before;
  // Counting an addressed suggestion would reveal that it exists.
  const delta = getCountDelta(event, (post) => isPublished(post) && post.isPublic);
  const increment = (path, field) =>
    incrementCounter(context, event.eventId, { path, field, delta });
  await Promise.all([
    itemId && increment(`items/${itemId}`, 'postCount'),
    answersRequestId && increment(`posts/${answersRequestId}`, 'answerCount'),
  ]);
}
