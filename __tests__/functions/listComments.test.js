import { listComments } from '../../functions/comments/listComments';
import { listPosts } from '../../functions/posts/listPosts';
import { buildComment } from '../support/documents';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';
import {
  storeBlock,
  storeDocuments,
  storeMembers,
  writeComment,
  writeCommentDeletion,
  writePost,
  writePostDeletion,
  writeSuggestion,
  writeThank,
} from '../support/triggerEvents';

const context = setUpHandlerContext();

const loadComments = (data, userId = 'reader') =>
  listComments(context, createCallableRequest(userId, { postId: 'post', ...data }));

beforeEach(async () => {
  await storeMembers(context, ['reader', 'author', 'commenter']);
  await writePost(context, 'post');
});

test('pages comments oldest first', async () => {
  const ids = Array.from({ length: 25 }, (_, index) => `comment-${index}`);
  const comments = ids.map((id, index) => [
    `comments/${id}`,
    buildComment({ createdAt: new Date(index) }),
  ]);
  await storeDocuments(context, Object.fromEntries(comments));

  const firstPage = await loadComments();
  const lastPage = await loadComments({ cursor: firstPage.nextCursor });

  expect(firstPage.comments.map(({ id }) => id)).toEqual(ids.slice(0, 20));
  expect(lastPage.comments.map(({ id }) => id)).toEqual(ids.slice(20));
  expect(lastPage.nextCursor).toBeNull();
});

test('returns authors and the thanks of the caller', async () => {
  await writeComment(context, 'first');
  await writeComment(context, 'second');
  await writeThank(context, 'reader', 'second', 'comment');

  expect(await loadComments()).toMatchObject({
    comments: [{ isThanked: false }, { isThanked: true }],
    users: [{ id: 'commenter' }],
  });
});

test('returns a deleted comment as a placeholder', async () => {
  await writeComment(context, 'comment');
  await writeCommentDeletion(context, 'comment');

  expect((await loadComments()).comments).toMatchObject([{ status: 'deleted', text: '' }]);
});

test('returns no comments of a deleted post', async () => {
  await writeComment(context, 'comment');
  await writePostDeletion(context, 'post');

  expect(await loadComments()).toEqual({ comments: [], users: [], nextCursor: null });
});

test.each([
  ['reader', 'commenter'],
  ['commenter', 'reader'],
])('drops the commenter when %s blocks %s', async (blockerId, blockedId) => {
  await writeComment(context, 'own', { authorId: 'reader' });
  await writeComment(context, 'blocked');
  await storeBlock(context, blockerId, blockedId);

  expect(await loadComments()).toMatchObject({
    comments: [{ id: 'own' }],
    users: [{ id: 'reader' }],
  });
});

test('refuses the post of a blocked author', async () => {
  await storeBlock(context, 'author', 'reader');

  await expect(loadComments()).rejects.toMatchObject({ code: 'not-found' });
});

test('a recipient reads the comments of an addressed suggestion', async () => {
  await writeSuggestion(context, 'post', ['reader']);
  await writeComment(context, 'comment', { authorId: 'author' });

  expect((await loadComments()).comments).toHaveLength(1);
});

test.each([
  ['listComments', listComments, { postId: 'addressed' }],
  ['listPosts', listPosts, { source: 'answers', sourceId: 'addressed' }],
])('%s treats a suggestion to another member as missing', async (_, callable, data) => {
  const getError = () =>
    callable(context, createCallableRequest('reader', data)).catch((error) => error.toJSON());
  const missingPostError = await getError();

  await writeSuggestion(context, 'addressed', ['commenter']);

  expect(missingPostError.status).toBe('NOT_FOUND');
  expect(await getError()).toEqual(missingPostError);
});
