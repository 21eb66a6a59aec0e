/**
 * The spec's rules over plain arrays, sharing no code with the functions. Posts and comments are in
 * creation order; follows, blocks and thanks are `{ userId, targetId }`.
 */
export function createModel(userIds, itemIds) {
  return { userIds, itemIds, posts: [], comments: [], follows: [], blocks: [], thanks: [] };
}

export function hasPair(pairs, userId, targetId) {
  return pairs.some((pair) => pair.userId === userId && pair.targetId === targetId);
}

export function omitPair(pairs, userId, targetId) {
  return pairs.filter((pair) => pair.userId !== userId || pair.targetId !== targetId);
}

export function isBlocked({ blocks }, userId, otherUserId) {
  return hasPair(blocks, userId, otherUserId) || hasPair(blocks, otherUserId, userId);
}

function canOpenPost(model, viewerId, { authorId, recipientIds }) {
  const isAddressee = recipientIds.length === 0 || [authorId, ...recipientIds].includes(viewerId);
  return isAddressee && !isBlocked(model, viewerId, authorId);
}

/** Returns the posts that `viewerId` sees, newest first. */
export function getVisiblePosts(model, viewerId) {
  return model.posts
    .filter((post) => !post.isDeleted && canOpenPost(model, viewerId, post))
    .reverse();
}

export function getVisibleComments(model, viewerId, postId) {
  return model.comments.filter(
    (comment) => comment.postId === postId && !isBlocked(model, viewerId, comment.authorId),
  );
}

function countMatches(rows, field, value) {
  return rows.filter((row) => row[field] === value && !row.isDeleted).length;
}

function describeThanks({ thanks }, viewerId, id) {
  return {
    id,
    thankCount: countMatches(thanks, 'targetId', id),
    isThanked: hasPair(thanks, viewerId, id),
  };
}

/** Returns the posts that `listPosts` should list for a request. */
export function getExpectedPosts(model, viewerId, { source, sourceId }) {
  const isListed = {
    feed: (post) => hasPair(model.follows, viewerId, post.authorId),
    author: (post) => post.authorId === sourceId,
    item: (post) => post.itemId === sourceId,
    requests: (post) => post.kind === 'request',
    received: (post) => post.recipientIds.includes(viewerId),
  }[source];
  return getVisiblePosts(model, viewerId)
    .filter(isListed)
    .map(({ id }) => ({
      ...describeThanks(model, viewerId, id),
      commentCount: countMatches(model.comments, 'postId', id),
      answerCount: countMatches(model.posts, 'answersRequestId', id),
    }));
}

/** Returns the comments that `listComments` should list, or `not-found`. */
export function getExpectedComments(model, viewerId, post) {
  if (!canOpenPost(model, viewerId, post)) return 'not-found';
  if (post.isDeleted) return [];
  return getVisibleComments(model, viewerId, post.id).map(({ id, isDeleted }) => ({
    ...describeThanks(model, viewerId, id),
    isDeleted,
  }));
}

/** Returns the counters of members and items, by document path. */
export function getExpectedCounters({ userIds, itemIds, follows, posts }) {
  const publicPosts = posts.filter((post) => post.recipientIds.length === 0);
  return Object.fromEntries([
    ...userIds.map((id) => [
      `users/${id}`,
      {
        followerCount: countMatches(follows, 'targetId', id),
        followingCount: countMatches(follows, 'userId', id),
      },
    ]),
    ...itemIds.map((id) => [`items/${id}`, { postCount: countMatches(publicPosts, 'itemId', id) }]),
  ]);
}
