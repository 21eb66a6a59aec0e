import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import * as writes from '../support/rulesWrites';

const { getClient, setAccountState, storeDocuments, writeAs } = setUpRulesEnvironment();

const { buildDelete, buildSet, buildUpdate, commitWrites } = writes;
const PAST_DATE = new Date('2026-02-01T12:00:00Z');

// Every write that an owner may make. `fields` lists fields that the same write must not set, and
// `isAlwaysOpen` marks the writes that a suspended or rate-limited member keeps.
const OWNER_WRITES = Object.entries({
  'create a profile': {
    operations: writes.buildProfileWrite(),
    documents: { 'users/alice': null },
    fields: { followerCount: 5, searchTerms: {}, deletedAt: null, role: 'moderator' },
  },
  'edit a profile': {
    operations: buildUpdate('users/alice', { displayName: 'Alice', bio: 'A bio' }),
    fields: { followerCount: 5, followingCount: 5, deletedAt: PAST_DATE, handle: 'other' },
  },
  'save settings': { operations: writes.buildSettingsWrite(), isAlwaysOpen: true },
  follow: { operations: writes.buildFollowWrite('bob'), fields: { followerId: 'carol' } },
  unfollow: { operations: buildDelete('follows/alice_carol') },
  'create an item': {
    operations: writes.buildItemWrite(),
    fields: { normalizedTitle: 'a', searchTerms: {}, postCount: 5, createdBy: 'import' },
  },
  'edit an item': {
    operations: buildUpdate('items/item', { title: 'Eden', year: 1959 }),
    fields: { creatorNames: [], venueName: 'A', postCount: 5, createdBy: 'bob' },
  },
  'create a post': {
    operations: writes.buildPostWrite(),
    fields: { thankCount: 0, commentCount: 0, answerCount: 0, editedAt: PAST_DATE },
  },
  'edit a post': {
    operations: writes.buildPostEdit('alice-request', { topic: 'Another topic' }),
    fields: { thankCount: 5, isPublic: false, itemId: 'place', kind: 'post', editedAt: PAST_DATE },
  },
  'delete a post': {
    operations: writes.buildPostDeletion('alice-post'),
    fields: { thankCount: 5, authorId: 'bob' },
  },
  comment: { operations: writes.buildCommentWrite('bob-post'), fields: { thankCount: 0 } },
  'edit a comment': {
    operations: writes.buildCommentEdit('alice-comment'),
    fields: { thankCount: 5, postId: 'carol-post', editedAt: PAST_DATE },
  },
  'delete a comment': {
    operations: writes.buildCommentDeletion('alice-comment'),
    fields: { thankCount: 5 },
  },
  thank: { operations: writes.buildThankWrite('post', 'bob-post') },
  'remove a thank': { operations: buildDelete('thanks/alice_carol-post') },
  'save an item': {
    operations: writes.buildSaveWrite('item'),
    fields: { category: 'book', searchTerms: {}, createdAt: new Date('2999-01-01T00:00:00Z') },
  },
  'restore a save with its original createdAt': {
    operations: writes.buildSaveWrite('item', { createdAt: PAST_DATE }),
    fields: { createdAt: null },
  },
  'mark a save as done': {
    operations: buildUpdate('saves/alice_place', { saveStatus: 'done' }),
    fields: { category: 'book', itemId: 'item' },
  },
  unsave: { operations: buildDelete('saves/alice_place') },
  'create a list': { operations: writes.buildListWrite(), fields: { previewItemIds: [] } },
  'edit a list': {
    operations: buildUpdate('lists/alice-list', { title: 'Another', visibility: 'private' }),
    fields: { previewItemIds: [], ownerId: 'bob' },
  },
  'delete a list': { operations: buildDelete('lists/alice-list') },
  'add an entry': { operations: writes.buildEntryAddition('alice-list', 'item', 2) },
  'edit an entry': {
    operations: buildUpdate('lists/alice-list/entries/place', { position: -1024, note: 'A note' }),
    fields: { itemId: 'item', listId: 'bob-list' },
  },
  'remove an entry': { operations: writes.buildEntryRemoval('alice-list', 'place', 0) },
  'mark a conversation as read': {
    operations: writes.buildReadMarkerWrite('alice_bob'),
    fields: { readAt: PAST_DATE },
    isAlwaysOpen: true,
  },
  'mark a notification as read': {
    operations: buildUpdate('notifications/notification', { read: true }),
    fields: { userId: 'bob', type: 'thank' },
    isAlwaysOpen: true,
  },
  block: { operations: writes.buildBlockWrite('bob'), isAlwaysOpen: true },
  unblock: {
    operations: buildDelete('blocks/alice_bob'),
    documents: { 'blocks/alice_bob': { blockerId: 'alice', blockedId: 'bob' } },
    isAlwaysOpen: true,
  },
  report: {
    operations: writes.buildReportWrite('user', 'bob'),
    fields: { status: 'resolved', contentSnapshot: {} },
    isAlwaysOpen: true,
  },
});

describe.each(OWNER_WRITES)('%s', (_, { operations, documents = {}, fields, isAlwaysOpen }) => {
  const [firstOperation, ...otherOperations] = operations;

  beforeEach(() => storeDocuments(documents));

  test('accepts the owner', async () => {
    await assertSucceeds(writeAs('alice', operations));
  });

  test('refuses a visitor, a password-provider user, another member and a moderator', async () => {
    await setAccountState('carol', 'moderator');

    await assertFails(writeAs(null, operations));
    await assertFails(commitWrites(getClient('alice', 'password'), operations));
    await assertFails(writeAs('bob', operations));
    await assertFails(writeAs('carol', operations));
  });

  test.each([
    ['refuses', 'deleted'],
    [isAlwaysOpen ? 'accepts' : 'refuses', 'suspended'],
    [isAlwaysOpen ? 'accepts' : 'refuses', 'rate-limited'],
  ])('%s a %s owner', async (outcome, state) => {
    await setAccountState('alice', state);

    await (outcome === 'accepts' ? assertSucceeds : assertFails)(writeAs('alice', operations));
  });

  if (firstOperation.data) {
    test('refuses an extra field, a chosen createdAt and each protected field', async () => {
      for (const [name, value] of Object.entries({ extra: 1, createdAt: PAST_DATE, ...fields })) {
        const data = { ...firstOperation.data, [name]: value };
        await assertFails(writeAs('alice', [{ ...firstOperation, data }, ...otherOperations]));
      }
    });
  }
});

test('accepts a write once writeBlockedUntil has passed', async () => {
  await storeDocuments({ 'accounts/alice': { status: 'active', writeBlockedUntil: PAST_DATE } });

  await assertSucceeds(writeAs('alice', writes.buildPostWrite()));
});

test.each([
  'accounts/alice',
  'users/alice/timeline/bob-post',
  'conversations/alice_bob',
  'conversations/alice_bob/messages/message',
  'notifications/notification',
  'reports/report',
  'handles/@alice',
  'processedEvents/event',
])('refuses to replace or delete %s, even for a moderator', async (path) => {
  await setAccountState('alice', 'moderator');

  await assertFails(writeAs('alice', buildSet(path, { userId: 'alice' })));
  await assertFails(writeAs('alice', buildDelete(path)));
});

test.each(['users/alice', 'items/item', 'posts/alice-post', 'comments/alice-comment'])(
  'refuses to delete the document %s, even for its owner',
  async (path) => {
    await assertFails(writeAs('alice', buildDelete(path)));
  },
);

test('refuses public content from an account without a profile', async () => {
  await storeDocuments({ 'users/alice': null });

  await assertFails(writeAs('alice', writes.buildPostWrite()));
  await assertFails(writeAs('alice', writes.buildCommentWrite('bob-post')));
  await assertFails(writeAs('alice', writes.buildThankWrite('post', 'bob-post')));
  await assertFails(writeAs('alice', writes.buildFollowWrite('bob')));
  await assertFails(writeAs('alice', writes.buildItemWrite()));
  await assertFails(writeAs('alice', writes.buildListWrite()));
});
