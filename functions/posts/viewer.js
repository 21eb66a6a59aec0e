import { loadBlockedUserIds } from '../runtime/documents.js';
import { createNotFoundError, requireMember } from '../runtime/requests.js';
import { isInAudience } from '../shared/audience.js';
import { isPublished } from './published.js';

/** Like `requireMember`, and returns the caller as `{ id, blockedUserIds }`. */
export async function requireViewer(context, request) {
  const [account, blockedUserIds] = await Promise.all([
    requireMember(context, request),
    request.auth && loadBlockedUserIds(context.firestore, request.auth.uid),
  ]);
  return { id: account.id, blockedUserIds };
}

function canOpenPost(viewer, post) {
  return post != null && isInAudience(post, viewer.id) && !viewer.blockedUserIds.has(post.authorId);
}

/** Tells whether a post, which may be undefined, belongs in the viewer's lists. */
export function isPostVisible(viewer, post) {
  return canOpenPost(viewer, post) && isPublished(post);
}

/** Returns a post that the viewer may open, even a deleted one, or throws not-found. */
export async function requirePost({ firestore }, viewer, parameterName, postId) {
  const post = (await firestore.doc(`posts/${postId}`).get()).data();
  if (!canOpenPost(viewer, post)) throw createNotFoundError(parameterName, postId);
  return post;
}
