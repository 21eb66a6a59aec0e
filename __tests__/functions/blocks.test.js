import { notifyFollow } from '../../functions/notifications/notifyFollow';
import { applyBlock } from '../../functions/safety/applyBlock';
import { setUpHandlerContext, writeAndCreateEvent } from '../support/handlerContext';
import { storeMembers, writeFollow } from '../support/triggerEvents';

const context = setUpHandlerContext();

async function writeBlockState(isBlocked) {
  const block = { blockerId: 'ana', blockedId: 'ben', createdAt: new Date(context.clock.now()) };
  const event = await writeAndCreateEvent(context, 'blocks/ana_ben', {}, isBlocked ? block : null);
  context.clock.advance(1);
  return event;
}

async function followAndNotify(followerId, followeeId) {
  await notifyFollow(context, await writeFollow(context, followerId, followeeId));
  context.clock.advance(1);
}

async function readFollowIds() {
  const { docs } = await context.firestore.collection('follows').get();
  return docs.map(({ id }) => id);
}

async function readNotificationPairs() {
  const { docs } = await context.firestore.collection('notifications').get();
  return docs.map((notification) => [notification.get('actorId'), notification.get('userId')]);
}

beforeEach(async () => {
  await storeMembers(context, ['ana', 'ben', 'cy']);
  await followAndNotify('ana', 'ben');
  await followAndNotify('ben', 'ana');
  await followAndNotify('cy', 'ana');
});

test('a block removes the follows between the two members, and no other', async () => {
  await applyBlock(context, await writeBlockState(true));

  expect(await readFollowIds()).toEqual(['cy_ana']);
});

test('a block removes the notifications between the two members, and no other', async () => {
  await applyBlock(context, await writeBlockState(true));

  expect(await readNotificationPairs()).toEqual([['cy', 'ana']]);
});

test('a block removes a follow that committed at the same moment', async () => {
  const blockEvent = await writeBlockState(true);
  await writeFollow(context, 'ben', 'ana');

  await applyBlock(context, blockEvent);

  expect(await readFollowIds()).toEqual(['cy_ana']);
});

test.each(['block', 'unblock'])(
  'follows end when the %s event is the first to arrive after an unblock',
  async (eventName) => {
    const events = { block: await writeBlockState(true), unblock: await writeBlockState(false) };

    await applyBlock(context, events[eventName]);

    expect(await readFollowIds()).toEqual(['cy_ana']);
  },
);

test('late events keep a follow and a notification from after the unblock', async () => {
  const blockEvent = await writeBlockState(true);
  await applyBlock(context, blockEvent);
  const unblockEvent = await writeBlockState(false);
  await followAndNotify('ana', 'ben');

  await applyBlock(context, unblockEvent);
  await applyBlock(context, blockEvent);

  expect(await readFollowIds()).toEqual(['ana_ben', 'cy_ana']);
  expect(await readNotificationPairs()).toContainEqual(['ana', 'ben']);
});
