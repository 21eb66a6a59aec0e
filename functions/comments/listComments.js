import { attachThanks, loadUsers } from '../posts/attachments.js';
import { loadPage } from '../posts/loadPage.js';
import { requirePost, requireViewer } from '../posts/viewer.js';
import { parseRequest } from '../runtime/requests.js';
import { listCommentsSchema } from '../shared/schemas/commentsRequests.js';

export async function listComments(context, request) {
  const viewer = await requireViewer(context, request);
  const { postId, cursor } = parseRequest(listCommentsSchema, request.data);
  const post = await requirePost(context, viewer, 'postId', postId);
  if (post.status === 'deleted') return { comments: [], users: [], nextCursor: null };

  // Deleting a comment clears its text, so a deleted one is returned as the placeholder.
  const { documents, nextCursor } = await loadPage({
    query: context.firestore.collection('comments').where('postId', '==', postId),
    direction: 'asc',
    cursor,
    selectVisible: (snapshots) =>
      snapshots.filter((comment) => !viewer.blockedUserIds.has(comment.get('authorId'))),
  });
  const authorIds = documents.map((comment) => comment.authorId);
  const [comments, users] = await Promise.all([
    attachThanks(context, viewer.id, documents),
    loadUsers(context, authorIds),
  ]);
  return { comments, users, nextCursor };
}
