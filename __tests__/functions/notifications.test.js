import { notifyComment } from '../../functions/notifications/notifyComment';
import { notifyFollow } from '../../functions/notifications/notifyFollow';
import { notifyPost } from '../../functions/notifications/notifyPost';
import { notifyThank } from '../../functions/notifications/notifyThank';
import { buildAccount } from '../support/documents';
import { setUpHandlerContext } from '../support/handlerContext';
import {
  storeBlock,
  storeDocuments,
  storeMembers,
  writeComment,
  writeFollow,
  writePost,
  writePostDeletion,
  writeSuggestion,
  writeThank,
  writeThankRemoval,
  writeUnfollow,
} from '../support/triggerEvents';

const context = setUpHandlerContext();

// In each action, `actor` does something that concerns `author`.
const ACTIONS = [
  {
    expected: { type: 'follow', targetId: 'actor', postId: null },
    handleEvent: notifyFollow,
    writeAction: () => writeFollow(context, 'actor', 'author'),
    writeRemoval: () => writeUnfollow(context, 'actor', 'author'),
  },
  {
    expected: { type: 'thank', targetId: 'post', postId: 'post', itemId: 'item' },
    handleEvent: notifyThank,
    writeAction: () => writeThank(context, 'actor', 'post'),
    writeRemoval: () => writeThankRemoval(context, 'actor', 'post'),
  },
  {
    expected: {
      type: 'comment',
      targetId: 'new',
      postId: 'post',
      postAuthorId: 'author',
      itemId: 'item',
    },
    handleEvent: notifyComment,
    writeAction: () => writeComment(context, 'new', { authorId: 'actor' }),
  },
  {
    expected: { type: 'suggestion', targetId: 'new', postId: 'new', itemId: 'item' },
    handleEvent: notifyPost,
    writeAction: () => writeSuggestion(context, 'new', ['author'], { authorId: 'actor' }),
  },
  {
    expected: { type: 'answer', targetId: 'new', postId: 'new', itemId: 'item' },
    handleEvent: notifyPost,
    writeAction: () =>
      writePost(context, 'new', {
        kind: 'suggestion',
        authorId: 'actor',
        answersRequestId: 'post',
      }),
  },
];

async function readNotifications() {
  const { docs } = await context.firestore.collection('notifications').get();
  return docs.map((notification) => notification.data());
}

async function markAllRead() {
  const refs = await context.firestore.collection('notifications').listDocuments();
  await Promise.all(refs.map((ref) => ref.update({ read: true })));
}

const readRecipientIds = async () => (await readNotifications()).map(({ userId }) => userId);

beforeEach(async () => {
  await storeMembers(context, ['author', 'actor', 'commenter']);
  await writePost(context, 'post', { kind: 'request' });
});

describe.each(ACTIONS)('$expected.type', ({ expected, handleEvent, writeAction }) => {
  test('notifies once, however often it is delivered', async () => {
    const event = await writeAction();
    const { createdAt } = event.after;
    const notification = { ...expected, userId: 'author', actorId: 'actor', createdAt };

    await handleEvent(context, event);
    expect(await readNotifications()).toEqual([{ ...notification, read: false }]);
    await markAllRead();
    await handleEvent(context, event);
    expect(await readNotifications()).toEqual([{ ...notification, read: true }]);
  });

  test('honours its toggle', async () => {
    const settings = { notifications: { [expected.type]: false } };
    await storeDocuments(context, { 'settings/author': settings });

    await handleEvent(context, await writeAction());

    expect(await readNotifications()).toEqual([]);
  });
});

describe.each(ACTIONS.filter((action) => action.writeRemoval))(
  'removed $expected.type',
  (action) => {
    const { handleEvent, writeAction, writeRemoval } = action;

    test('has no notification, even when its creation is redelivered', async () => {
      const creation = await writeAction();
      await handleEvent(context, creation);

      await handleEvent(context, await writeRemoval());
      await handleEvent(context, creation);

      expect(await readNotifications()).toEqual([]);
    });

    test.each([false, true])('has one notification with read=%s when repeated', async (read) => {
      await handleEvent(context, await writeAction());
      if (read) await markAllRead();

      await handleEvent(context, await writeRemoval());
      await handleEvent(context, await writeAction());

      expect(await readNotifications()).toMatchObject([{ read }]);
    });
  },
);

const markDeleted = (userId) =>
  storeDocuments(context, { [`accounts/${userId}`]: buildAccount({ status: 'deleted' }) });

test.each([
  ['the recipient blocks the actor', () => storeBlock(context, 'author', 'actor')],
  ['the actor blocks the recipient', () => storeBlock(context, 'actor', 'author')],
  ['the recipient is deleted', () => markDeleted('author')],
  ['the actor is deleted', () => markDeleted('actor')],
])('no action notifies when %s', async (_, changeMembers) => {
  await changeMembers();

  for (const { handleEvent, writeAction } of ACTIONS) {
    await handleEvent(context, await writeAction());
    await context.firestore.doc('posts/new').delete();
  }

  expect(await readNotifications()).toEqual([]);
});

test('a thank on a comment notifies its author and opens the post', async () => {
  await writeComment(context, 'comment');

  await notifyThank(context, await writeThank(context, 'actor', 'comment', 'comment'));

  expect(await readNotifications()).toMatchObject([
    { userId: 'commenter', targetId: 'comment', postId: 'post' },
  ]);
});

test('a comment notifies the author and earlier commenters once each, but not the actor', async () => {
  for (const [index, authorId] of ['commenter', 'author', 'actor', 'commenter'].entries()) {
    await writeComment(context, `earlier-${index}`, { authorId });
  }

  await notifyComment(context, await writeComment(context, 'new', { authorId: 'actor' }));

  expect(await readRecipientIds()).toEqual(['author', 'commenter']);
});

test('a late comment event does not notify a later commenter', async () => {
  const event = await writeComment(context, 'new', { authorId: 'actor' });
  await writeComment(context, 'later');

  await notifyComment(context, event);

  expect(await readRecipientIds()).toEqual(['author']);
});

test.each(['actor', 'author'])('a commenter who blocks the %s is not notified', async (userId) => {
  await writeComment(context, 'earlier');
  await storeBlock(context, 'commenter', userId);

  await notifyComment(context, await writeComment(context, 'new', { authorId: 'actor' }));

  expect(await readRecipientIds()).toEqual(['author']);
});

test('the notification of a removed suggestion stays', async () => {
  await notifyPost(context, await writeSuggestion(context, 'new', ['actor', 'commenter']));

  await notifyPost(context, await writePostDeletion(context, 'new'));

  expect(await readRecipientIds()).toEqual(['actor', 'commenter']);
});

test('a suggestion that was deleted before its event notifies nobody', async () => {
  const creation = await writeSuggestion(context, 'new', ['actor']);
  await writePostDeletion(context, 'new');

  await notifyPost(context, creation);

  expect(await readNotifications()).toEqual([]);
});
