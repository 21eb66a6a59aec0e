import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  documentId,
  getCountFromServer,
  getDocsFromServer,
  limit,
  or,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { getDocument, listDocuments, setUpRulesEnvironment } from '../support/rulesEnvironment';

const { getAs, getClient, listAs, setAccountState } = setUpRulesEnvironment();

const NEWEST_FIRST = orderBy('createdAt', 'desc');
const matchAlice = (field) => where(field, '==', 'alice');

const SHARED_PATHS = [
  'users/alice',
  'handles/@alice',
  'handles/@missing',
  'follows/alice_carol',
  'follows/alice_missing',
  'items/item',
  'posts/alice-post',
  'lists/alice-list',
  'lists/alice-list/entries/place',
  'lists/alice-list/entries/missing',
];

const PRIVATE_PATHS = [
  'accounts/alice',
  'settings/alice',
  'users/alice/timeline/bob-post',
  'posts/bob-to-alice',
  'comments/alice-comment',
  'thanks/alice_carol-post',
  'thanks/alice_missing',
  'saves/alice_place',
  'saves/alice_missing',
  'blocks/alice_missing',
  'blocks/missing_alice',
  'conversations/alice_bob',
  'conversations/alice_missing',
  'conversations/alice_bob/messages/message',
  'conversations/alice_bob/readMarkers/alice',
  'notifications/notification',
];

// Each query is a collection path followed by its constraints.
const SHARED_QUERIES = Object.entries({
  'users by term': ['users', where('searchTerms.al', '==', true)],
  'users by handle prefix': ['users', where('handle', '>=', 'a'), where('handle', '<', 'b')],
  'users by artist': ['users', where('featuredArtistIds', 'array-contains', 'artist-1')],
  'users by id': ['users', where(documentId(), 'in', ['alice', 'missing'])],
  followers: ['follows', matchAlice('followeeId'), NEWEST_FIRST],
  followees: ['follows', matchAlice('followerId'), NEWEST_FIRST],
  'follows by followee': ['follows', matchAlice('followerId'), where('followeeId', 'in', ['bob'])],
  'items by id': ['items', where(documentId(), 'in', ['item', 'missing'])],
  'items by term': ['items', where('searchTerms.so', '==', true), where('type', '==', 'work')],
  'items by title': ['items', where('subtype', '==', 'book'), orderBy('normalizedTitle')],
  'items by creator': [
    'items',
    where('creatorIds', 'array-contains', 'artist-1'),
    where('type', '==', 'work'),
    orderBy('year'),
  ],
  'events by venue': ['items', where('venueId', '==', 'place'), orderBy('startsAt')],
  'public lists': [
    'lists',
    matchAlice('ownerId'),
    where('visibility', '==', 'public'),
    NEWEST_FIRST,
  ],
  'entries of a public list': ['lists/alice-list/entries', orderBy('position')],
});

const PRIVATE_QUERIES = Object.entries({
  timeline: ['users/alice/timeline', NEWEST_FIRST],
  comments: ['comments', matchAlice('authorId')],
  thanks: ['thanks', matchAlice('userId'), where('targetId', 'in', ['carol-post'])],
  saves: ['saves', matchAlice('userId'), where('category', '==', 'book'), NEWEST_FIRST],
  'saves by item': ['saves', matchAlice('userId'), where('itemId', 'in', ['item', 'place'])],
  'saves by term': ['saves', matchAlice('userId'), where('searchTerms.so', '==', true)],
  lists: ['lists', matchAlice('ownerId'), NEWEST_FIRST],
  conversations: [
    'conversations',
    where('participantIds', 'array-contains', 'alice'),
    orderBy('updatedAt', 'desc'),
  ],
  messages: ['conversations/alice_bob/messages', orderBy('sentAt', 'desc')],
  'messages of a missing conversation': ['conversations/alice_missing/messages'],
  notifications: ['notifications', matchAlice('userId'), where('read', '==', false), NEWEST_FIRST],
  'blocks by blocker': ['blocks', matchAlice('blockerId')],
  'blocks by blocked member': ['blocks', matchAlice('blockedId')],
  'blocks in both directions': ['blocks', or(matchAlice('blockerId'), matchAlice('blockedId'))],
});

test.each(SHARED_PATHS)('lets any member get %s', async (path) => {
  await assertSucceeds(getAs('carol', path));
});

test.each(PRIVATE_PATHS)('lets alice get %s, but not a third member', async (path) => {
  await assertSucceeds(getAs('alice', path));
  await assertFails(getAs('carol', path));
});

test.each(SHARED_QUERIES)('lets any member list %s', async (_, queryArguments) => {
  await assertSucceeds(listAs('carol', ...queryArguments));
});

test.each(PRIVATE_QUERIES)(
  "lets alice list alice's %s, but not a third member",
  async (_, queryArguments) => {
    await assertSucceeds(listAs('alice', ...queryArguments));
    await assertFails(listAs('carol', ...queryArguments));
  },
);

test.each([
  ['a visitor', [null]],
  ['a password-provider user', ['alice', 'password']],
])('refuses every read by %s', async (_, caller) => {
  const client = getClient(...caller);

  for (const path of [...SHARED_PATHS, ...PRIVATE_PATHS]) {
    await assertFails(getDocument(client, path));
  }
  for (const [, queryArguments] of [...SHARED_QUERIES, ...PRIVATE_QUERIES]) {
    await assertFails(listDocuments(client, ...queryArguments));
  }
});

test('lets a suspended member read', async () => {
  await setAccountState('alice', 'suspended');

  for (const path of [...SHARED_PATHS, ...PRIVATE_PATHS]) {
    await assertSucceeds(getAs('alice', path));
  }
});

test('hides messages and addressed suggestions from a deleted account', async () => {
  await setAccountState('alice', 'deleted');

  await assertFails(getAs('alice', 'posts/bob-to-alice'));
  await assertFails(getAs('alice', 'conversations/alice_bob'));
  await assertFails(listAs('alice', 'conversations/alice_bob/messages'));
});

test.each([...SHARED_QUERIES, ...PRIVATE_QUERIES])(
  'requires a limit of at most 500 on %s',
  async (_, [path, ...constraints]) => {
    const unlimitedQuery = query(collection(getClient('alice'), path), ...constraints);

    await assertSucceeds(getDocsFromServer(query(unlimitedQuery, limit(500))));
    await assertFails(getDocsFromServer(query(unlimitedQuery, limit(501))));
    await assertFails(getDocsFromServer(unlimitedQuery));
  },
);

test('lets a member count their own notifications, up to a limit', async () => {
  const notifications = collection(getClient('alice'), 'notifications');

  const snapshot = await getCountFromServer(query(notifications, matchAlice('userId'), limit(100)));

  expect(snapshot.data().count).toBe(1);
});

test.each(['handles', 'settings', 'posts', 'comments', 'processedEvents', 'conversations'])(
  'refuses to list all %s, even for a moderator',
  async (path) => {
    await setAccountState('alice', 'moderator');

    await assertFails(listAs('alice', path));
  },
);

describe.each([
  ['reports', 'report', [where('status', '==', 'open'), orderBy('createdAt')]],
  ['accounts', 'bob', [where('status', '==', 'suspended')]],
])('%s', (path, id, constraints) => {
  test('are readable by a moderator', async () => {
    await setAccountState('alice', 'moderator');

    await assertSucceeds(getAs('alice', `${path}/${id}`));
    await assertSucceeds(listAs('alice', path, ...constraints));
  });

  test.each(['active', 'suspended moderator'])(
    'are hidden from an account that is: %s',
    async (state) => {
      await setAccountState('alice', state);

      await assertFails(getAs('alice', `${path}/${id}`));
      await assertFails(listAs('alice', path, ...constraints));
    },
  );
});
