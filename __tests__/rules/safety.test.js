import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';

import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import {
  buildAnswerWrite,
  buildBlockWrite,
  buildCommentWrite,
  buildDelete,
  buildFollowWrite,
  buildReadMarkerWrite,
  buildReportWrite,
  buildSet,
  buildThankWrite,
  buildUpdate,
} from '../support/rulesWrites';

const { getAs, listAs, setAccountState, storeBlock, writeAs } = setUpRulesEnvironment();

const PUBLIC_LIST_FILTERS = [where('ownerId', '==', 'bob'), where('visibility', '==', 'public')];

const ACTIONS_ON_BOB = Object.entries({
  'a follow': () => writeAs('alice', buildFollowWrite('bob')),
  'a comment': () => writeAs('alice', buildCommentWrite('bob-post')),
  'an answer': () => writeAs('alice', buildAnswerWrite('bob-request')),
  'a thank on a post': () => writeAs('alice', buildThankWrite('post', 'bob-post')),
  'a thank on a comment': () => writeAs('alice', buildThankWrite('comment', 'bob-comment')),
  "a thank under the other's post": () =>
    writeAs('alice', buildThankWrite('comment', 'carol-comment')),
  'reading a post': () => getAs('alice', 'posts/bob-post'),
  'reading an addressed suggestion': () => getAs('alice', 'posts/bob-to-alice'),
  'reading a list': () => getAs('alice', 'lists/bob-list'),
  'listing lists': () => listAs('alice', 'lists', ...PUBLIC_LIST_FILTERS),
  'listing entries': () => listAs('alice', 'lists/bob-list/entries'),
  'reading a message': () => getAs('alice', 'conversations/alice_bob/messages/message'),
  'listing messages': () => listAs('alice', 'conversations/alice_bob/messages'),
});

describe.each([
  ['alice', 'bob'],
  ['bob', 'alice'],
])('when %s blocks %s', (blockerId, blockedId) => {
  beforeEach(() => storeBlock(blockerId, blockedId));

  test.each(ACTIONS_ON_BOB)('refuses %s until the block is removed', async (_, runAction) => {
    await assertFails(runAction());

    await writeAs(blockerId, buildDelete(`blocks/${blockerId}_${blockedId}`));

    await assertSucceeds(runAction());
  });

  test("accepts a comment on a third member's post", async () => {
    await assertSucceeds(writeAs('alice', buildCommentWrite('carol-post')));
  });

  test.each([
    ['user', 'bob', null],
    ['post', 'bob-to-alice', null],
    ['comment', 'bob-comment', null],
    ['list', 'bob-list', null],
    ['item', 'item', null],
    ['message', 'message', 'alice_bob'],
  ])('accepts a report of the %s %s', async (targetType, targetId, conversationId) => {
    await assertSucceeds(
      writeAs('alice', buildReportWrite(targetType, targetId, { conversationId })),
    );
  });
});

test.each(['alice', 'missing'])('refuses alice blocking %s', async (userId) => {
  await assertFails(writeAs('alice', buildBlockWrite(userId)));
});

test.each([
  ['user', 'missing', {}],
  ['item', 'missing', {}],
  ['post', 'missing', {}],
  ['post', 'bob-to-carol', {}],
  ['comment', 'on-bob-to-carol', {}],
  ['list', 'bob-private-list', {}],
  ['message', 'message', { conversationId: 'bob_carol' }],
  ['message', 'message', { conversationId: null }],
  ['message', 'missing', { conversationId: 'alice_bob' }],
  ['user', 'bob', { conversationId: 'bob_carol' }],
  ['user', 'bob', { reason: 'unknown' }],
  ['account', 'bob', {}],
])('refuses a report of the %s %s with %j', async (targetType, targetId, fields) => {
  await assertFails(writeAs('alice', buildReportWrite(targetType, targetId, fields)));
});

describe('a conversation of two other members', () => {
  test.each(['active', 'moderator'])('cannot be read by an account that is: %s', async (state) => {
    await setAccountState('alice', state);

    await assertFails(getAs('alice', 'conversations/bob_carol'));
    await assertFails(getAs('alice', 'conversations/bob_carol/messages/message'));
    await assertFails(listAs('alice', 'conversations/bob_carol/messages'));
  });

  test('cannot be joined', async () => {
    const participantIds = ['alice', 'bob', 'carol'];
    const message = { senderId: 'alice', text: 'Hello' };

    await assertFails(writeAs('alice', buildUpdate('conversations/bob_carol', { participantIds })));
    await assertFails(writeAs('alice', buildSet('conversations/bob_carol/messages/new', message)));
    await assertFails(writeAs('alice', buildReadMarkerWrite('bob_carol')));
  });
});

test("hides a member's read marker from the other participant", async () => {
  await assertFails(getAs('bob', 'conversations/alice_bob/readMarkers/alice'));
});
