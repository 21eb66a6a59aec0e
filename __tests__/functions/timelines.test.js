import { fanOutPost } from '../../functions/feed/fanOutPost';
import { syncFollowTimeline } from '../../functions/feed/syncFollowTimeline';
import { iterateQueryPages } from '../../functions/runtime/queryPages';
import { syncState } from '../../functions/runtime/writes';
import { buildAccount, buildPost } from '../support/documents';
import { setUpHandlerContext } from '../support/handlerContext';
import {
  readDocument,
  storeBlock,
  storeDocuments,
  storeMembers,
  writeFollow,
  writePost,
  writePostDeletion,
  writeSuggestion,
  writeUnfollow,
} from '../support/triggerEvents';

const context = setUpHandlerContext();

async function readTimeline(userId = 'reader') {
  const { docs } = await context.firestore.collection(`users/${userId}/timeline`).get();
  return docs.map(({ id }) => id);
}

const markReaderDeleted = () =>
  storeDocuments(context, { 'accounts/reader': buildAccount({ status: 'deleted' }) });

beforeEach(() => storeMembers(context, ['reader', 'author', 'recipient']));

describe('fanOutPost', () => {
  beforeEach(() => writeFollow(context, 'reader', 'author'));

  test('reaches every follower across batches', async () => {
    const documents = Array.from({ length: 300 }, (_, index) => [
      [`accounts/user-${index}`, buildAccount()],
      [`follows/user-${index}_author`, { followerId: `user-${index}`, followeeId: 'author' }],
    ]);
    await storeDocuments(context, Object.fromEntries(documents.flat()));

    await fanOutPost(context, await writePost(context, 'post'));

    expect((await context.firestore.collectionGroup('timeline').get()).size).toBe(301);
  });

  test('adds an addressed suggestion only for recipients who follow', async () => {
    await storeMembers(context, ['stranger']);
    await writeFollow(context, 'recipient', 'author');

    await fanOutPost(context, await writeSuggestion(context, 'post', ['recipient', 'stranger']));

    const timelines = await Promise.all(['recipient', 'stranger', 'reader'].map(readTimeline));
    expect(timelines).toEqual([['post'], [], []]);
  });

  test.each([
    ['blocked', () => storeBlock(context, 'author', 'reader')],
    ['deleted', markReaderDeleted],
  ])('skips a %s follower', async (_, changeFollower) => {
    await changeFollower();

    await fanOutPost(context, await writePost(context, 'post'));

    expect(await readTimeline()).toEqual([]);
  });

  test('removes a deleted post, even when its creation is redelivered', async () => {
    const creation = await writePost(context, 'post');
    await fanOutPost(context, creation);

    await fanOutPost(context, await writePostDeletion(context, 'post'));
    expect(await readTimeline()).toEqual([]);
    await fanOutPost(context, creation);
    expect(await readTimeline()).toEqual([]);
  });
});

describe('syncFollowTimeline', () => {
  const followAuthor = async () =>
    syncFollowTimeline(context, await writeFollow(context, 'reader', 'author'));

  test('backfills the newest 200 posts', async () => {
    const ids = Array.from({ length: 205 }, (_, index) => `post-${100 + index}`);
    const posts = ids.map((id, index) => [
      `posts/${id}`,
      buildPost({ createdAt: new Date(index) }),
    ]);
    await storeDocuments(context, Object.fromEntries(posts));

    await followAuthor();

    expect(await readTimeline()).toEqual(ids.slice(5));
  });

  test('backfills only what the follower may see', async () => {
    await writeSuggestion(context, 'to-reader', ['reader']);
    await writeSuggestion(context, 'to-recipient', ['recipient']);
    await writePost(context, 'deleted', { status: 'deleted' });

    await followAuthor();

    expect(await readTimeline()).toEqual(['to-reader']);
  });

  test('stamps timelineUpdatedAt when the followee has no posts', async () => {
    await followAuthor();

    expect((await readDocument(context, 'accounts/reader')).timelineUpdatedAt).not.toBeNull();
  });

  test('writes nothing for a deleted account', async () => {
    await writePost(context, 'post');
    await markReaderDeleted();

    await followAuthor();

    expect(await readTimeline()).toEqual([]);
    expect((await readDocument(context, 'accounts/reader')).timelineUpdatedAt).toBeNull();
  });

  test('an unfollow removes only the posts of that followee', async () => {
    await writePost(context, 'post');
    await writePost(context, 'other', { authorId: 'recipient' });
    await syncFollowTimeline(context, await writeFollow(context, 'reader', 'recipient'));
    await followAuthor();

    await syncFollowTimeline(context, await writeUnfollow(context, 'reader', 'author'));

    expect(await readTimeline()).toEqual(['other']);
  });

  test('a late unfollow event leaves a renewed follow intact', async () => {
    await writePost(context, 'post');
    await followAuthor();
    const unfollow = await writeUnfollow(context, 'reader', 'author');
    await followAuthor();

    await syncFollowTimeline(context, unfollow);

    expect(await readTimeline()).toEqual(['post']);
  });

  test('concurrent posts and a new follow lose nothing', async () => {
    const ids = ['a', 'b', 'c', 'd'];
    const publishPost = async (id) => fanOutPost(context, await writePost(context, id));

    await Promise.all([followAuthor(), ...ids.map(publishPost)]);

    expect(await readTimeline()).toEqual(ids);
  });
});

test('syncState applies a state that changed during the previous write', async () => {
  const states = ['removed', 'present', 'present'];
  const applyState = jest.fn();

  await syncState(() => states.shift(), applyState);

  expect(applyState.mock.calls).toEqual([['removed'], ['present']]);
});

test('iterateQueryPages yields every document once', async () => {
  const pages = [];

  for await (const page of iterateQueryPages(context.firestore.collection('users'), 2)) {
    pages.push(page.map(({ id }) => id));
  }

  expect(pages).toEqual([['author', 'reader'], ['recipient']]);
});
