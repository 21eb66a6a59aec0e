import { isPublished, loadPublished } from '../posts/published.js';
import { loadBlockedUserIds } from '../runtime/documents.js';
import { isExistingAccount } from '../runtime/members.js';
import { iterateQueryPages } from '../runtime/queryPages.js';
import { syncState } from '../runtime/writes.js';
import { splitIntoChunks } from '../shared/arrays.js';
import { buildTimelineEntry, getFollowRef, getTimeline } from './timeline.js';

const FOLLOWER_PAGE_SIZE = 2000;
const BATCH_SIZE = 250;

/** Yields pages of the follows whose follower is in the post's audience. */
async function* iterateFollowPages(firestore, { authorId, isPublic, recipientIds }) {
  if (isPublic) {
    const query = firestore.collection('follows').where('followeeId', '==', authorId);
    yield* iterateQueryPages(query.select('followerId'), FOLLOWER_PAGE_SIZE);
  } else {
    const refs = recipientIds.map((recipientId) => getFollowRef(firestore, recipientId, authorId));
    yield (await firestore.getAll(...refs)).filter((follow) => follow.exists);
  }
}

async function forEachFollowerBatch(firestore, post, handleBatch) {
  for await (const follows of iterateFollowPages(firestore, post)) {
    const followerIds = follows.map((follow) => follow.get('followerId'));
    await Promise.all(splitIntoChunks(followerIds, BATCH_SIZE).map(handleBatch));
  }
}

async function addToTimelines(firestore, postId, post) {
  const blockedUserIds = await loadBlockedUserIds(firestore, post.authorId);
  await forEachFollowerBatch(firestore, post, async (followerIds) => {
    const accountRefs = followerIds.map((followerId) => firestore.doc(`accounts/${followerId}`));
    const accounts = await firestore.getAll(...accountRefs, { fieldMask: ['status'] });
    const batch = firestore.batch();
    for (const account of accounts) {
      if (!isExistingAccount(account) || blockedUserIds.has(account.id)) continue;
      batch.set(getTimeline(firestore, account.id).doc(postId), buildTimelineEntry(post));
    }
    await batch.commit();
  });
}

function removeFromTimelines(firestore, postId, post) {
  return forEachFollowerBatch(firestore, post, (followerIds) => {
    const batch = firestore.batch();
    followerIds.forEach((userId) => batch.delete(getTimeline(firestore, userId).doc(postId)));
    return batch.commit();
  });
}

export async function fanOutPost({ firestore }, { params: { postId }, before, after }) {
  if (isPublished(before) === isPublished(after)) return;
  // The author, audience and createdAt of a post never change.
  const post = after ?? before;
  await syncState(
    async () => (await loadPublished(firestore, `posts/${postId}`)) !== null,
    (isListed) => (isListed ? addToTimelines : removeFromTimelines)(firestore, postId, post),
  );
}
