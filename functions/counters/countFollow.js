import { FieldValue } from 'firebase-admin/firestore';

import { getCountDelta, incrementCounter } from './incrementCounter.js';

async function incrementUserCounter(context, event, userId, field) {
  const userRef = context.firestore.doc(`users/${userId}`);
  const delta = getCountDelta(event);
  if (delta === 0 || (await userRef.get()).get('deletedAt')) return;
  await incrementCounter(context, event.eventId, { path: userRef.path, field, delta });
  // A deletion can land between the check and the increment. A transaction would prevent that,
  // but would serialize all follows of a popular member.
  if ((await userRef.get()).get('deletedAt')) await userRef.update(field, FieldValue.delete());
}

export async function countFollow(context, event) {
  const { followerId, followeeId } = event.after ?? event.before;
  await Promise.all([
    incrementUserCounter(context, event, followerId, 'followingCount'),
    incrementUserCounter(context, event, followeeId, 'followerCount'),
  ]);
}
