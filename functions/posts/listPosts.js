import { getTimeline, loadFollowedPosts } from '../feed/timeline.js';
import { parseRequest } from '../runtime/requests.js';
import { POST_KINDS } from '../shared/postKinds.js';
import { listPostsSchema } from '../shared/schemas/postsRequests.js';
import { attachPostDetails } from './attachments.js';
import { EMPTY_PAGE, loadPage } from './loadPage.js';
import { buildAuthorQuery, buildItemQuery } from './postQueries.js';
import { isPostVisible, requirePost, requireViewer } from './viewer.js';

/** Answers are listed oldest first, like comments; every other source newest first. */
async function loadSourcePage(context, viewer, { source, sourceId, kinds, cursor }) {
  const { firestore } = context;
  const posts = firestore.collection('posts');
  const selectVisible = (snapshots) =>
    snapshots.filter(
      (post) => isPostVisible(viewer, post.data()) && kinds.includes(post.get('kind')),
    );
  const loadQueryPage = (query, options) =>
    loadPage({ query, direction: 'desc', cursor, selectVisible, ...options });

  switch (source) {
    case 'feed':
      return loadQueryPage(getTimeline(firestore, viewer.id), {
        selectVisible: async (entries) =>
          selectVisible(await loadFollowedPosts(firestore, viewer.id, entries)),
      });
    case 'author':
      if (viewer.blockedUserIds.has(sourceId)) return EMPTY_PAGE;
      return loadQueryPage(buildAuthorQuery(firestore, viewer.id, sourceId, kinds));
    case 'item':
      return loadQueryPage(buildItemQuery(firestore, viewer.id, sourceId));
    case 'answers': {
      const { status } = await requirePost(context, viewer, 'sourceId', sourceId);
      if (status === 'deleted') return EMPTY_PAGE;
      return loadQueryPage(posts.where('answersRequestId', '==', sourceId), { direction: 'asc' });
    }
    case 'requests':
      return loadQueryPage(posts.where('kind', '==', 'request'));
    case 'received':
      return loadQueryPage(posts.where('recipientIds', 'array-contains', viewer.id));
  }
}

export async function listPosts(context, request) {
  const viewer = await requireViewer(context, request);
  const parameters = parseRequest(listPostsSchema, request.data);
  const { documents, nextCursor } = await loadSourcePage(context, viewer, {
    ...parameters,
    kinds: parameters.kinds ?? POST_KINDS,
  });
  return { ...(await attachPostDetails(context, viewer.id, documents)), nextCursor };
}
