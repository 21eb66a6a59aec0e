import { commentTextSchema, postDraftSchema } from '../../functions/shared/schemas/posts';
import { describeNotification, getNotificationRoute } from '../../utils/notificationLabels';
import { describeAudience } from '../../utils/postLabels';

const DRAFT = {
  kind: 'post',
  itemId: 'item',
  note: '',
  topic: '',
  isPublic: true,
  recipientIds: [],
};
const ADDRESSED = { kind: 'suggestion', isPublic: false };

const createIds = (count) => Array.from({ length: count }, (_, index) => `user${index}`);
const parseDraft = (fields) => postDraftSchema.safeParse({ ...DRAFT, ...fields });

test.each([
  ['a note of 1000 code points', { note: '😀'.repeat(1000) }],
  ['a request without an item', { kind: 'request', itemId: null, note: 'Any ideas?' }],
  ['20 recipients', { ...ADDRESSED, recipientIds: createIds(20) }],
])('accepts %s', (_, fields) => {
  expect(parseDraft(fields).success).toBe(true);
});

test.each([
  ['a post without an item', { itemId: null }, 'itemId'],
  ['a note of 1001 code points', { note: '😀'.repeat(1001) }, 'note'],
  ['a request with a blank note', { kind: 'request', note: ' \n' }, 'note'],
  ['a topic of 81 characters', { kind: 'request', note: 'a', topic: 'a'.repeat(81) }, 'topic'],
  ['an addressed suggestion without recipients', ADDRESSED, 'recipientIds'],
  ['21 recipients', { ...ADDRESSED, recipientIds: createIds(21) }, 'recipientIds'],
])('refuses %s', (_, fields, expectedField) => {
  expect(parseDraft(fields).error.issues.map(({ path }) => path[0])).toEqual([expectedField]);
});

test('drops the fields of another kind', () => {
  const { data } = parseDraft({ topic: 'a'.repeat(81), isPublic: false, recipientIds: ['ben'] });

  expect(data).toMatchObject({ topic: null, isPublic: true, recipientIds: [] });
});

test.each([
  [' \n', false],
  ['😀'.repeat(1000), true],
  ['😀'.repeat(1001), false],
])('validates comment text %#', (text, isValid) => {
  expect(commentTextSchema.safeParse(text).success).toBe(isValid);
});

test.each([
  [1, undefined, 'Only you'],
  [2, undefined, 'You and 1 other'],
  [4, undefined, 'You and 3 others'],
  [1, { deletedAt: 1 }, 'Only \u2068deleted user\u2069'],
  [3, { displayName: 'Ben' }, '\u2068Ben\u2069 and 2 others'],
])('describes %i recipients led by %j', (recipientCount, recipient, expected) => {
  expect(describeAudience(recipientCount, recipient)).toBe(expected);
});

test.each([
  ['follow', ['Profile', { userId: 'actor' }]],
  ['message', ['Thread', { userId: 'actor' }]],
  ['comment', ['Post', { postId: 'post', commentId: 'target' }]],
])('routes a %s notification', (type, expectedRoute) => {
  expect(
    getNotificationRoute({ type, actorId: 'actor', targetId: 'target', postId: 'post' }),
  ).toEqual(expectedRoute);
});

test.each([
  [{ type: 'comment', postAuthorId: 'ben' }, 'also commented on a post'],
  [{ type: 'thank', targetId: 'post' }, 'thanked you for your post'],
  [{ type: 'thank', targetId: 'comment' }, 'thanked you for your comment'],
])('describes the notification %j', (fields, expected) => {
  expect(describeNotification({ userId: 'ana', postId: 'post', ...fields })).toBe(expected);
});
