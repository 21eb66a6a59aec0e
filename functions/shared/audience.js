/** Tells whether a post's audience includes `userId`. Blocks and deletion are checked separately. */
export function isInAudience(post, userId) {
  return post.isPublic || post.authorId === userId || post.recipientIds.includes(userId);
}
