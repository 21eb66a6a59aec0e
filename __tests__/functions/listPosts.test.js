import { Timestamp } from 'firebase-admin/firestore';

import { fanOutPost } from '../../functions/feed/fanOutPost';
import { listPosts } from '../../functions/posts/listPosts';
import { buildItem, buildPost, buildUser } from '../support/documents';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';
import {
  storeBlock,
  storeDocuments,
  storeMembers,
  writeFollow,
  writePost,
  writePostDeletion,
  writeSuggestion,
  writeThank,
  writeUnfollow,
} from '../support/triggerEvents';

const FEED = { source: 'feed' };
const AUTHOR = { source: 'author', sourceId: 'author' };
const ITEM = { source: 'item', sourceId: 'item' };
const context = setUpHandlerContext();

const loadPage = (data, userId = 'reader') =>
  listPosts(context, createCallableRequest(userId, data));
const loadIds = async (data, userId) => (await loadPage(data, userId)).posts.map(({ id }) => id);

async function loadAllPages(data) {
  const pages = [];
  let cursor = null;
  do {
    const { posts, nextCursor } = await loadPage({ ...data, cursor });
    pages.push(posts.map(({ id }) => id));
    cursor = nextCursor;
  } while (cursor);
  return pages;
}

/** Stores posts with their entries in the reader's timeline, and returns their ids, last first. */
async function storeFeedPosts(count, getFields = () => ({})) {
  const ids = Array.from({ length: count }, (_, index) => `post-${100 + index}`);
  const documents = ids.flatMap((id, index) => {
    const post = buildPost(getFields(index));
    const entry = { authorId: post.authorId, createdAt: post.createdAt };
    return [
      [`posts/${id}`, post],
      [`users/reader/timeline/${id}`, entry],
    ];
  });
  await storeDocuments(context, Object.fromEntries(documents));
  return ids.reverse();
}

beforeEach(async () => {
  await storeMembers(context, ['reader', 'author', 'recipient']);
  await writeFollow(context, 'reader', 'author');
});

test.each([FEED, AUTHOR, ITEM])('$source pages 45 posts with one createdAt', async (data) => {
  const ids = await storeFeedPosts(45);

  expect(await loadAllPages(data)).toEqual([ids.slice(0, 20), ids.slice(20, 40), ids.slice(40)]);
});

test('pages posts that are microseconds apart', async () => {
  const ids = await storeFeedPosts(40, (index) => ({
    createdAt: new Timestamp(1_800_000_000, (500 - index) * 1000),
  }));
  ids.reverse();

  expect(await loadAllPages(FEED)).toEqual([ids.slice(0, 20), ids.slice(20)]);
});

test('a new post between pages repeats and skips nothing', async () => {
  const ids = await storeFeedPosts(25);
  const { nextCursor } = await loadPage(FEED);

  await fanOutPost(context, await writePost(context, 'new', { createdAt: new Date() }));

  expect(await loadIds({ ...FEED, cursor: nextCursor })).toEqual(ids.slice(20));
});

test('refills a page that deleted posts shorten', async () => {
  const ids = await storeFeedPosts(36, (index) => (index % 3 ? {} : { status: 'deleted' }));
  const visibleIds = ids.filter((_, index) => index % 3 !== 2);

  expect(await loadAllPages(FEED)).toEqual([visibleIds.slice(0, 20), visibleIds.slice(20)]);
});

test('returns a cursor after three refills', async () => {
  await storeFeedPosts(81, (index) => (index === 0 ? {} : { status: 'deleted' }));

  expect(await loadAllPages(FEED)).toEqual([[], ['post-100']]);
});

test('the feed drops entries that outlived the follow', async () => {
  await storeFeedPosts(1);
  await writeUnfollow(context, 'reader', 'author');

  expect(await loadIds(FEED)).toEqual([]);
});

test.each([
  ['reader', 'author'],
  ['author', 'reader'],
])('no source lists the author when %s blocks %s', async (blockerId, blockedId) => {
  await storeFeedPosts(1, () => ({ kind: 'request' }));
  await writeSuggestion(context, 'suggestion', ['reader']);
  await storeBlock(context, blockerId, blockedId);

  const sources = [FEED, AUTHOR, ITEM, { source: 'requests' }, { source: 'received' }];
  expect((await Promise.all(sources.map((data) => loadIds(data)))).flat()).toEqual([]);
});

test('returns authors and items with the thanks and saves of the caller', async () => {
  await storeFeedPosts(2, (index) => ({ itemId: `item-${index}` }));
  await writeThank(context, 'reader', 'post-100');
  await writeThank(context, 'recipient', 'post-101');
  await storeDocuments(context, {
    'items/item-0': buildItem(),
    'items/item-1': buildItem(),
    'saves/reader_item-1': { userId: 'reader', itemId: 'item-1' },
  });

  expect(await loadPage(FEED)).toMatchObject({
    posts: [
      { id: 'post-101', isThanked: false },
      { id: 'post-100', isThanked: true },
    ],
    users: [{ id: 'author', handle: 'author' }],
    items: [
      { id: 'item-1', isSaved: true },
      { id: 'item-0', isSaved: false },
    ],
  });
});

test('a page with 20 distinct authors and items is at most 30 KB', async () => {
  const getId = (index) => `${index}`.padStart(20, 'x');
  const note = 'n'.repeat(140);
  await storeFeedPosts(20, (index) => ({ authorId: getId(index), itemId: getId(index), note }));
  const indexFields = { searchTerms: { term: true }, normalizedTitles: ['t'.repeat(600)] };
  const documents = Array.from({ length: 20 }, (_, index) => [
    [`users/${getId(index)}`, buildUser({ bio: 'b'.repeat(100) })],
    [`items/${getId(index)}`, buildItem({ creatorNames: ['Stanisław Lem'], ...indexFields })],
    [`follows/reader_${getId(index)}`, {}],
  ]);
  await storeDocuments(context, Object.fromEntries(documents.flat()));

  const page = await loadPage(FEED);

  expect(page.items).toHaveLength(20);
  expect(Buffer.byteLength(JSON.stringify(page))).toBeLessThanOrEqual(30_000);
});

test('returns a deleted author as id and deletedAt', async () => {
  await writePost(context, 'post');
  await storeDocuments(context, { 'users/author': { deletedAt: new Date(5000) } });

  expect((await loadPage(ITEM)).users).toEqual([{ id: 'author', deletedAt: 5000 }]);
});

test.each([
  [{ ...AUTHOR, kinds: ['post', 'request'] }, ['request', 'post']],
  [{ ...AUTHOR, kinds: ['suggestion'] }, ['public', 'addressed']],
  [{ source: 'requests' }, ['request']],
  [{ source: 'received' }, ['addressed']],
])('%j lists %j', async (data, expectedIds) => {
  await writePost(context, 'post');
  await writePost(context, 'request', { kind: 'request', itemId: null });
  await writePost(context, 'public', { kind: 'suggestion' });
  await writeSuggestion(context, 'addressed', ['reader']);

  expect(await loadIds(data)).toEqual(expectedIds);
});

test('lists answers oldest first, until the request is deleted', async () => {
  const answers = { source: 'answers', sourceId: 'request' };
  const answer = { kind: 'suggestion', answersRequestId: 'request' };
  await writePost(context, 'request', { kind: 'request' });
  await writePost(context, 'newer', { ...answer, createdAt: new Date(2000) });
  await writePost(context, 'older', { ...answer, createdAt: new Date(1000) });
  expect(await loadIds(answers)).toEqual(['older', 'newer']);

  await writePostDeletion(context, 'request');

  expect(await loadIds(answers)).toEqual([]);
});

test.each([AUTHOR, ITEM])('$source shows an addressed suggestion to its audience', async (data) => {
  await writeSuggestion(context, 'suggestion', ['recipient']);
  const expectedPosts = [{ id: 'suggestion', recipientIds: ['recipient'] }];

  expect((await loadPage(data, 'recipient')).posts).toMatchObject(expectedPosts);
  expect((await loadPage(data, 'author')).posts).toMatchObject(expectedPosts);
});

test('an addressed suggestion changes no page or cursor of a third member', async () => {
  await storeFeedPosts(20);
  const sources = [FEED, AUTHOR, ITEM, { source: 'requests' }, { source: 'received' }];
  const loadSources = () => Promise.all(sources.map((data) => loadPage(data)));
  const expectedPages = await loadSources();

  await fanOutPost(context, await writeSuggestion(context, 'addressed', ['recipient']));

  expect(await loadSources()).toEqual(expectedPages);
});

test.each([
  { source: 'everything' },
  { source: 'author' },
  { source: 'item', sourceId: 'items/item' },
  { ...FEED, cursor: 'not-a-cursor' },
  { ...FEED, limit: 1000 },
])('refuses the request %j', async (data) => {
  await expect(loadPage(data)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('refuses a visitor', async () => {
  await expect(listPosts(context, { data: FEED })).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
