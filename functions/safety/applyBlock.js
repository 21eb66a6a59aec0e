import { getFollowRef } from '../feed/timeline.js';
import { isBlockedPair } from '../runtime/members.js';
import { iterateQueryPages } from '../runtime/queryPages.js';
import { tryWrite } from '../runtime/writes.js';

const NOTIFICATION_PAGE_SIZE = 200;

/**
 * Deletes the `snapshots` that the block ends: all of them while the pair is blocked, and otherwise
 * those that predate it. The block is read after them, so one created after an unblock is kept.
 */
async function deleteEndedDocuments(firestore, block, snapshots) {
  if (snapshots.length === 0) return;
  const isBlocked = await isBlockedPair(firestore, block.blockerId, block.blockedId);
  const predatesBlock = (snapshot) =>
    snapshot.get('createdAt').toMillis() <= block.createdAt.toMillis();
  await Promise.all(
    snapshots
      .filter((snapshot) => isBlocked || predatesBlock(snapshot))
      .map(({ ref, updateTime }) => tryWrite(ref.delete({ lastUpdateTime: updateTime }))),
  );
}

async function removeFollow(firestore, block, followerId, followeeId) {
  const follow = await getFollowRef(firestore, followerId, followeeId).get();
  if (follow.exists) await deleteEndedDocuments(firestore, block, [follow]);
}

async function removeNotifications(firestore, block, userId, actorId) {
  const query = firestore
    .collection('notifications')
    .where('userId', '==', userId)
    .where('actorId', '==', actorId);
  for await (const notifications of iterateQueryPages(query, NOTIFICATION_PAGE_SIZE)) {
    await deleteEndedDocuments(firestore, block, notifications);
  }
}

/**
 * Removes the follows and notifications between the two members. A block and its unblock do the
 * same work, so the order of their events does not matter.
 */
export async function applyBlock({ firestore }, { before, after }) {
  const block = after ?? before;
  const { blockerId, blockedId } = block;
  await Promise.all([
    removeFollow(firestore, block, blockerId, blockedId),
    removeFollow(firestore, block, blockedId, blockerId),
    removeNotifications(firestore, block, blockerId, blockedId),
    removeNotifications(firestore, block, blockedId, blockerId),
  ]);
}
