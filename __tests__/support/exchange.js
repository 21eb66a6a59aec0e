import { doc, writeBatch } from 'firebase/firestore';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { getServerFirestore, writeAsServer } from '../../dev/emulators/writeAsServer';
import { createComment } from '../../services/comments';
import { createDocumentId } from '../../services/documents';
import { setFollowed } from '../../services/follows';
import { fetchPostPage } from '../../services/posts';
import { addPost, createMember } from './members';
import { waitForDocument } from './serverDocuments';

/** Returns the new comment's id. */
export async function addComment(member, postId, text = 'A comment') {
  const commentId = createDocumentId(member);
  await createComment(member, commentId, { postId, text });
  return commentId;
}

/** Like `addPost`, and stores the follower's timeline entry without waiting for the trigger. */
export async function addFeedPost(follower, author, fields) {
  const postId = await addPost(author, fields);
  await writeAsServer(EMULATOR_PROFILES.test, `users/${follower.userId}/timeline/${postId}`, {
    authorId: author.userId,
    createdAt: new Date(),
  });
  return postId;
}

/** Follows, and waits for the trigger, whose writes would otherwise reload the feed mid-test. */
export async function addSettledFollow(follower, followee) {
  await setFollowed(follower, followee.userId, true);
  await waitForDocument(`accounts/${follower.userId}`, (account) => account.timelineUpdatedAt);
  await waitForDocument(`users/${follower.userId}`, (user) => user.followingCount > 0);
}

/** Creates Ana, who follows Ben, and one post by Ben that has reached her feed. */
export async function createFollowedPost(fields) {
  const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
  await addSettledFollow(ana, ben);
  return { ana, ben, postId: await addFeedPost(ana, ben, fields) };
}

export async function fetchOwnPosts(member) {
  return (await fetchPostPage(member, { source: 'author', sourceId: member.userId })).posts;
}

/** Stores `count` unread notifications as the server would. */
export function storeNotifications(member, count, fields) {
  const firestore = getServerFirestore(EMULATOR_PROFILES.test);
  const batch = writeBatch(firestore);
  for (let index = 0; index < count; index += 1) {
    batch.set(doc(firestore, 'notifications', createDocumentId(member)), {
      userId: member.userId,
      type: 'follow',
      actorId: 'actor',
      targetId: 'actor',
      postId: null,
      read: false,
      createdAt: new Date(),
      ...fields,
    });
  }
  return batch.commit();
}
