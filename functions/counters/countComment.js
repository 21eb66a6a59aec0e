import { isPublished } from '../posts/published.js';
import { getCountDelta, incrementCounter } from './incrementCounter.js';

export function countComment(context, event) {
  const { postId } = event.after ?? event.before;
  return incrementCounter(context, event.eventId, {
    path: `posts/${postId}`,
    field: 'commentCount',
    delta: getCountDelta(event, isPublished),
  });
}
