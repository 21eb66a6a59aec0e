import fc from 'fast-check';

import { countComment } from '../../functions/counters/countComment';
import { countFollow } from '../../functions/counters/countFollow';
import { countPost } from '../../functions/counters/countPost';
import { countThank } from '../../functions/counters/countThank';
import { HOUR_MS } from '../../functions/runtime/durations';
import { countWrite, recordWrite } from '../../functions/safety/countWrite';
import { buildAccount, buildItem, buildPost } from '../support/documents';
import { setUpHandlerContext } from '../support/handlerContext';
import {
  readDocument,
  storeDocuments,
  storeMembers,
  writeComment,
  writeCommentDeletion,
  writeFollow,
  writePost,
  writePostDeletion,
  writeSuggestion,
  writeThank,
  writeThankRemoval,
  writeUnfollow,
  writeUpdate,
} from '../support/triggerEvents';

const context = setUpHandlerContext();

const readCount = async (path, field) => (await readDocument(context, path))[field] ?? 0;

async function deliverTwice(handleEvent, event) {
  await handleEvent(context, event);
  await handleEvent(context, event);
}

beforeEach(async () => {
  await storeMembers(context, ['reader', 'author']);
  await storeDocuments(context, { 'items/item': buildItem(), 'posts/post': buildPost() });
});

test('three thanks and one removal delivered twice count 2', async () => {
  for (const userId of ['a', 'b', 'c']) {
    await countThank(context, await writeThank(context, userId, 'post'));
  }

  await deliverTwice(countThank, await writeThankRemoval(context, 'a', 'post'));

  expect(await readCount('posts/post', 'thankCount')).toBe(2);
});

test('200 concurrent, shuffled thanks and removals with 30% duplicates match the rows', async () => {
  const userIds = Array.from({ length: 150 }, (_, index) => `user-${index}`);
  const thanks = await Promise.all(userIds.map((id) => writeThank(context, id, 'post')));
  const removals = await Promise.all(
    userIds.slice(0, 50).map((id) => writeThankRemoval(context, id, 'post')),
  );
  const events = [...thanks, ...removals];
  const deliveries = [...events, ...events.filter((_, index) => index % 10 < 3)];
  const shuffle = fc.shuffledSubarray(deliveries, { minLength: deliveries.length });
  const [shuffledDeliveries] = fc.sample(shuffle, { seed: 20270111, numRuns: 1 });

  await Promise.all(shuffledDeliveries.map((event) => countThank(context, event)));

  const { size: rowCount } = await context.firestore.collection('thanks').get();
  expect([await readCount('posts/post', 'thankCount'), rowCount]).toEqual([100, 100]);
});

test('counts a thank on a comment', async () => {
  await writeComment(context, 'comment');

  await deliverTwice(countThank, await writeThank(context, 'reader', 'comment', 'comment'));

  expect(await readCount('comments/comment', 'thankCount')).toBe(1);
});

test('counts a follow and an unfollow on both members', async () => {
  const readCounts = async () => [
    await readCount('users/reader', 'followingCount'),
    await readCount('users/author', 'followerCount'),
  ];

  await deliverTwice(countFollow, await writeFollow(context, 'reader', 'author'));
  expect(await readCounts()).toEqual([1, 1]);
  await deliverTwice(countFollow, await writeUnfollow(context, 'reader', 'author'));
  expect(await readCounts()).toEqual([0, 0]);
});

test('a deleted follower lowers the count of the followee and gets no count', async () => {
  await countFollow(context, await writeFollow(context, 'reader', 'author'));
  await storeDocuments(context, { 'users/reader': { deletedAt: new Date() } });

  await countFollow(context, await writeUnfollow(context, 'reader', 'author'));

  expect(await readCount('users/author', 'followerCount')).toBe(0);
  expect(Object.keys(await readDocument(context, 'users/reader'))).toEqual(['deletedAt']);
});

test('an answer counts on its item and request until it is deleted', async () => {
  const readCounts = async () => [
    await readCount('items/item', 'postCount'),
    await readCount('posts/post', 'answerCount'),
  ];
  const edit = { status: 'edited' };

  await deliverTwice(countPost, await writePost(context, 'answer', { answersRequestId: 'post' }));
  await countPost(context, await writeUpdate(context, 'posts/answer', { postId: 'answer' }, edit));
  expect(await readCounts()).toEqual([1, 1]);
  await deliverTwice(countPost, await writePostDeletion(context, 'answer'));
  expect(await readCounts()).toEqual([0, 0]);
});

test('a missing target does not cancel the other count', async () => {
  await countPost(context, await writePost(context, 'answer', { answersRequestId: 'missing' }));

  expect(await readCount('items/item', 'postCount')).toBe(1);
  expect(await readDocument(context, 'posts/missing')).toBeUndefined();
});

test('an addressed suggestion is not counted', async () => {
  await countPost(context, await writeSuggestion(context, 'suggestion', ['reader']));

  expect(await readCount('items/item', 'postCount')).toBe(0);
});

test('commentCount excludes deleted comments, in any delivery order', async () => {
  const events = [
    await writeComment(context, 'kept'),
    await writeComment(context, 'deleted'),
    await writeCommentDeletion(context, 'deleted'),
  ];

  for (const event of events.reverse()) await deliverTwice(countComment, event);

  expect(await readCount('posts/post', 'commentCount')).toBe(1);
});

describe('write rate', () => {
  const readBlockedUntil = async () =>
    (await readDocument(context, 'accounts/author')).writeBlockedUntil?.toMillis();

  async function recordWrites(count) {
    await recordWrite(context, 'author');
    await context.firestore.doc('writeRates/author').update({ count });
  }

  test('the 600th write blocks the rest of the hour', async () => {
    await recordWrites(598);

    await countWrite(context, await writePost(context, 'new'));
    expect(await readBlockedUntil()).toBeUndefined();
    await countWrite(context, await writeFollow(context, 'author', 'reader'));
    expect(await readBlockedUntil()).toBe(context.clock.now() + HOUR_MS);
  });

  test('the count restarts after an hour', async () => {
    await recordWrites(599);
    context.clock.advance(HOUR_MS);

    await countWrite(context, { before: null, after: buildItem({ createdBy: 'author' }) });

    expect(await readCount('writeRates/author', 'count')).toBe(1);
  });

  test('updates, imports and deleted accounts are not counted', async () => {
    await storeDocuments(context, { 'accounts/reader': buildAccount({ status: 'deleted' }) });

    await countWrite(context, await writePostDeletion(context, 'post'));
    await countWrite(context, { before: null, after: buildItem({ createdBy: 'import' }) });
    await recordWrite(context, 'reader');

    expect(await context.firestore.collection('writeRates').listDocuments()).toEqual([]);
  });
});
