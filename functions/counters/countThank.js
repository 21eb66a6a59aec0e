import { getThankTargetPath } from '../posts/getThankTargetPath.js';
import { getCountDelta, incrementCounter } from './incrementCounter.js';

export function countThank(context, event) {
  return incrementCounter(context, event.eventId, {
    path: getThankTargetPath(event.after ?? event.before),
    field: 'thankCount',
    delta: getCountDelta(event),
  });
}
