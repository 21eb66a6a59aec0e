import { getDistinctIds } from '../shared/arrays.js';
import { getPairId } from '../shared/ids.js';

export function getTimeline(firestore, userId) {
  return firestore.collection(`users/${userId}/timeline`);
}

export function getFollowRef(firestore, followerId, followeeId) {
  return firestore.doc(`follows/${getPairId(followerId, followeeId)}`);
}

export function buildTimelineEntry({ authorId, createdAt }) {
  return { authorId, createdAt };
}

/**
 * Returns the post snapshots of timeline `entries` whose author `userId` still follows.
 * A late fan-out can add an entry after the unfollow.
 */
export async function loadFollowedPosts(firestore, userId, entries) {
  const authorIds = getDistinctIds(entries.map((entry) => entry.get('authorId')));
  const snapshots = await firestore.getAll(
    ...entries.map((entry) => firestore.doc(`posts/${entry.id}`)),
    ...authorIds.map((authorId) => getFollowRef(firestore, userId, authorId)),
  );
  const follows = snapshots.slice(entries.length);
  const followeeIds = authorIds.filter((_, index) => follows[index].exists);
  return snapshots
    .slice(0, entries.length)
    .filter((post) => followeeIds.includes(post.get('authorId')));
}
