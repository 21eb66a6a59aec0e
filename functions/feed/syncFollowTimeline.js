import { FieldValue } from 'firebase-admin/firestore';

import { isPublished } from '../posts/published.js';
import { buildAuthorQuery } from '../posts/postQueries.js';
import { deleteMatches } from '../runtime/deleteMatches.js';
import { isBlockedPair, isExistingAccount } from '../runtime/members.js';
import { syncState, tryWrite } from '../runtime/writes.js';
import { buildTimelineEntry, getFollowRef, getTimeline } from './timeline.js';

const BACKFILL_POST_COUNT = 200;

async function loadFollowState(firestore, { followerId, followeeId }) {
  const [follow, account, isBlocked] = await Promise.all([
    getFollowRef(firestore, followerId, followeeId).get(),
    firestore.doc(`accounts/${followerId}`).get(),
    isBlockedPair(firestore, followerId, followeeId),
  ]);
  const hasAccount = isExistingAccount(account);
  return { hasAccount, isFollowing: hasAccount && follow.exists && !isBlocked };
}

// A post and a follow each commit before their trigger reads the other, so at least one of this
// backfill and fanOutPost adds the entry.
async function backfillEntries(firestore, { followerId, followeeId }) {
  const { docs } = await buildAuthorQuery(firestore, followerId, followeeId)
    .orderBy('createdAt', 'desc')
    .limit(BACKFILL_POST_COUNT)
    .select('authorId', 'createdAt', 'status')
    .get();
  const batch = firestore.batch();
  for (const post of docs.filter((snapshot) => isPublished(snapshot.data()))) {
    batch.set(getTimeline(firestore, followerId).doc(post.id), buildTimelineEntry(post.data()));
  }
  await batch.commit();
}

function removeEntries(firestore, { followerId, followeeId }) {
  return deleteMatches(getTimeline(firestore, followerId).where('authorId', '==', followeeId));
}

export async function syncFollowTimeline({ firestore }, { before, after }) {
  const follow = after ?? before;
  const { hasAccount } = await syncState(
    () => loadFollowState(firestore, follow),
    ({ isFollowing }) => (isFollowing ? backfillEntries : removeEntries)(firestore, follow),
  );
  if (!hasAccount) return;
  // The app reloads the feed when this field changes.
  const accountRef = firestore.doc(`accounts/${follow.followerId}`);
  await tryWrite(accountRef.update({ timelineUpdatedAt: FieldValue.serverTimestamp() }));
}
