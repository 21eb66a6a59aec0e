import {
  buildAccount,
  buildComment,
  buildItem,
  buildList,
  buildPost,
  buildUser,
} from './documents';

export const ARTIST_IDS = [1, 2, 3, 4, 5, 6].map((number) => `artist-${number}`);

const createdAt = new Date();
const ARTIST = buildItem({ type: 'artist', subtype: null });
const ADDRESSED = { kind: 'suggestion', authorId: 'bob', isPublic: false };

/** What the database holds at the start of each rules test, as a map from path to data. */
export const INITIAL_DOCUMENTS = {
  ...Object.fromEntries(
    ['alice', 'bob', 'carol'].flatMap((userId) => [
      [`accounts/${userId}`, buildAccount()],
      [`users/${userId}`, buildUser({ handle: userId, followerCount: 1 })],
      [`handles/@${userId}`, { userId }],
    ]),
  ),
  'users/deleted-user': { deletedAt: createdAt },
  'users/alice/timeline/bob-post': { authorId: 'bob', createdAt },
  'follows/alice_carol': { followerId: 'alice', followeeId: 'carol', createdAt },

  ...Object.fromEntries(ARTIST_IDS.map((itemId) => [`items/${itemId}`, ARTIST])),
  'items/item': buildItem({ createdBy: 'alice', createdAt, postCount: 1 }),
  'items/place': buildItem({ type: 'place', subtype: 'park' }),

  'posts/alice-post': buildPost({ authorId: 'alice', thankCount: 1 }),
  'posts/alice-request': buildPost({ authorId: 'alice', kind: 'request', topic: 'A topic' }),
  'posts/bob-post': buildPost({ authorId: 'bob' }),
  'posts/bob-request': buildPost({ authorId: 'bob', kind: 'request' }),
  'posts/bob-to-alice': buildPost({ ...ADDRESSED, recipientIds: ['alice'] }),
  'posts/bob-to-carol': buildPost({ ...ADDRESSED, recipientIds: ['carol'] }),
  'posts/carol-post': buildPost({ authorId: 'carol' }),
  'posts/deleted-post': buildPost({
    authorId: 'bob',
    kind: 'request',
    status: 'deleted',
    note: '',
  }),

  'comments/alice-comment': buildComment({ authorId: 'alice', postId: 'bob-post', thankCount: 1 }),
  'comments/bob-comment': buildComment({ authorId: 'bob', postId: 'carol-post' }),
  'comments/carol-comment': buildComment({ authorId: 'carol', postId: 'bob-post' }),
  'comments/on-bob-to-carol': buildComment({ authorId: 'carol', postId: 'bob-to-carol' }),
  'comments/on-deleted-post': buildComment({ authorId: 'carol', postId: 'deleted-post' }),
  'comments/deleted-comment': buildComment({ postId: 'bob-post', status: 'deleted', text: '' }),
  'thanks/alice_carol-post': { userId: 'alice', targetType: 'post', targetId: 'carol-post' },

  'saves/alice_place': { userId: 'alice', itemId: 'place', saveStatus: 'planned', createdAt },
  'lists/alice-list': buildList({ ownerId: 'alice', entryCount: 1, lastChangedItemId: 'place' }),
  'lists/alice-list/entries/place': {
    listId: 'alice-list',
    itemId: 'place',
    position: 0,
    note: null,
  },
  'lists/bob-list': buildList({ ownerId: 'bob' }),
  'lists/bob-private-list': buildList({ ownerId: 'bob', visibility: 'private' }),

  'conversations/alice_bob': { participantIds: ['alice', 'bob'], updatedAt: createdAt },
  'conversations/alice_bob/messages/message': { senderId: 'bob', text: 'Hello' },
  'conversations/bob_carol': { participantIds: ['bob', 'carol'], updatedAt: createdAt },
  'conversations/bob_carol/messages/message': { senderId: 'bob', text: 'Hello' },
  'notifications/notification': { userId: 'alice', type: 'follow', read: false, createdAt },
  'reports/report': { reporterId: 'alice', status: 'open', createdAt },
};
