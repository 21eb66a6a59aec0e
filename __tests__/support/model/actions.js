import { applyBlock } from '../../../functions/safety/applyBlock';
import { getPairId } from '../../../functions/shared/ids';
import { handleCommentWrite } from '../../../functions/triggers/handleCommentWrite';
import { handleFollowWrite } from '../../../functions/triggers/handleFollowWrite';
import { handlePostWrite } from '../../../functions/triggers/handlePostWrite';
import { handleThankWrite } from '../../../functions/triggers/handleThankWrite';
import { writeAndCreateEvent } from '../handlerContext';
import * as writes from '../triggerEvents';
import { getVisibleComments, getVisiblePosts, hasPair, isBlocked, omitPair } from './networkModel';

/**
 * Returns what `userId` can do now, as the rules allow it. Each action is
 * `{ weight, targets, perform(target) }`; `perform` changes both the model and Firestore.
 */
function listActions({ context, model, queue, random }, userId) {
  const createdAt = new Date(context.clock.now());
  const reachableIds = model.userIds.filter((id) => id !== userId && !isBlocked(model, userId, id));
  const getTargetIds = (pairs) =>
    pairs.filter((pair) => pair.userId === userId).map((pair) => pair.targetId);
  const isOwn = ({ authorId }) => authorId === userId;
  const posts = getVisiblePosts(model, userId);
  const comments = posts
    .flatMap((post) => getVisibleComments(model, userId, post.id))
    .filter((comment) => !comment.isDeleted);

  async function unfollow(targetId) {
    model.follows = omitPair(model.follows, userId, targetId);
    queue.addEvent(handleFollowWrite, await writes.writeUnfollow(context, userId, targetId));
  }

  async function follow(targetId) {
    // A follow that a block ended is stored until its trigger runs, and cannot be overwritten.
    const path = `follows/${getPairId(userId, targetId)}`;
    if (await writes.readDocument(context, path)) await unfollow(targetId);
    model.follows.push({ userId, targetId });
    queue.addEvent(handleFollowWrite, await writes.writeFollow(context, userId, targetId));
  }

  async function writeBlock(targetId, block) {
    const path = `blocks/${getPairId(userId, targetId)}`;
    queue.addEvent(applyBlock, await writeAndCreateEvent(context, path, {}, block));
  }

  function block(targetId) {
    model.blocks.push({ userId, targetId });
    model.follows = omitPair(omitPair(model.follows, userId, targetId), targetId, userId);
    return writeBlock(targetId, { blockerId: userId, blockedId: targetId, createdAt });
  }

  function unblock(targetId) {
    model.blocks = omitPair(model.blocks, userId, targetId);
    return writeBlock(targetId, null);
  }

  async function publish(fields) {
    const id = `post-${model.posts.length}`;
    const itemId = random.pickValue(model.itemIds);
    const post = { authorId: userId, itemId, recipientIds: [], createdAt, ...fields };
    model.posts.push({ ...post, id, isDeleted: false });
    const isPublic = post.recipientIds.length === 0;
    queue.addEvent(handlePostWrite, await writes.writePost(context, id, { ...post, isPublic }));
  }

  function suggest(recipientId) {
    const recipientIds = [...new Set([recipientId, random.pickValue(reachableIds)])];
    return publish({ kind: 'suggestion', recipientIds });
  }

  const answer = (request) => publish({ kind: 'suggestion', answersRequestId: request.id });

  async function comment(post) {
    const id = `comment-${model.comments.length}`;
    const fields = { postId: post.id, authorId: userId };
    model.comments.push({ ...fields, id, isDeleted: false });
    queue.addEvent(handleCommentWrite, await writes.writeComment(context, id, fields));
  }

  async function thank({ id: targetId, postId }) {
    model.thanks.push({ userId, targetId });
    const targetType = postId ? 'comment' : 'post';
    queue.addEvent(
      handleThankWrite,
      await writes.writeThank(context, userId, targetId, targetType),
    );
  }

  async function removeThank(targetId) {
    model.thanks = omitPair(model.thanks, userId, targetId);
    queue.addEvent(handleThankWrite, await writes.writeThankRemoval(context, userId, targetId));
  }

  async function deletePost(post) {
    post.isDeleted = true;
    queue.addEvent(handlePostWrite, await writes.writePostDeletion(context, post.id));
  }

  async function deleteComment(target) {
    target.isDeleted = true;
    queue.addEvent(handleCommentWrite, await writes.writeCommentDeletion(context, target.id));
  }

  const canFollow = (targetId) => !hasPair(model.follows, userId, targetId);
  const canThank = (target) => !isOwn(target) && !hasPair(model.thanks, userId, target.id);
  // Recent posts attract the responses, so that events on one document overlap.
  const recentPosts = posts.slice(0, 4);
  return [
    [6, reachableIds.filter(canFollow), follow],
    [2, getTargetIds(model.follows), unfollow],
    [1, reachableIds, block],
    [5, getTargetIds(model.blocks), unblock],
    [4, ['post', 'suggestion', 'request'].map((kind) => ({ kind })), publish],
    [2, reachableIds, suggest],
    [1, posts.filter((post) => post.kind === 'request'), answer],
    [4, recentPosts, comment],
    [5, [...recentPosts, ...comments.slice(0, 4)].filter(canThank), thank],
    [2, getTargetIds(model.thanks), removeThank],
    [1, posts.filter(isOwn), deletePost],
    [1, comments.filter(isOwn), deleteComment],
  ].map(([weight, targets, perform]) => ({ weight, targets, perform }));
}

/** Performs one action of a random member, and returns the action's name. */
export async function performRandomAction(simulation) {
  const { context, model, random } = simulation;
  context.clock.advance(1000);
  const actions = listActions(simulation, random.pickValue(model.userIds))
    .filter(({ targets }) => targets.length > 0)
    .flatMap((action) => Array(action.weight).fill(action));
  const { targets, perform } = random.pickValue(actions);
  await perform(random.pickValue(targets));
  return perform.name;
}
