import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';

import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import {
  buildAddressedWrite,
  buildAnswerWrite,
  buildCommentDeletion,
  buildCommentEdit,
  buildCommentWrite,
  buildPostDeletion,
  buildPostEdit,
  buildPostWrite,
  buildThankWrite,
} from '../support/rulesWrites';

const { getAs, listAs, writeAs } = setUpRulesEnvironment();

test.each(
  Object.entries({
    'a post without a note': buildPostWrite({ note: '' }),
    'a public suggestion': buildPostWrite({ kind: 'suggestion' }),
    'an addressed suggestion': buildAddressedWrite(['bob', 'carol']),
    'a request without an item': buildPostWrite({
      kind: 'request',
      itemId: null,
      topic: 'A topic',
    }),
    'an answer': buildAnswerWrite('bob-request'),
    "a recipient's comment": buildCommentWrite('bob-to-alice'),
    "a recipient's thank": buildThankWrite('post', 'bob-to-alice'),
    'a thank on a comment': buildThankWrite('comment', 'bob-comment'),
  }),
)('accepts %s', async (_, operations) => {
  await assertSucceeds(writeAs('alice', operations));
});

test.each(
  Object.entries({
    'an unknown kind': buildPostWrite({ kind: 'review' }),
    'a post that starts as edited': buildPostWrite({ status: 'edited' }),
    'a post without an item': buildPostWrite({ itemId: null }),
    'a post of a missing item': buildPostWrite({ itemId: 'missing' }),
    'a post with a topic': buildPostWrite({ topic: 'A topic' }),
    'an addressed post': buildAddressedWrite(['bob'], { kind: 'post' }),
    'an addressed request': buildAddressedWrite(['bob'], { kind: 'request' }),
    'a request with a blank note': buildPostWrite({ kind: 'request', note: ' \n' }),
    'a suggestion without an audience': buildAddressedWrite([]),
    'a public suggestion with recipients': buildAddressedWrite(['bob'], { isPublic: true }),
    'a suggestion to its author': buildAddressedWrite(['bob', 'alice']),
    'a repeated recipient': buildAddressedWrite(['bob', 'bob']),
    'a recipient that is a number': buildAddressedWrite(['bob', 7]),
    'a recipient that is a path': buildAddressedWrite(['bob/timeline']),
    'a recipient that is a pair id': buildAddressedWrite(['bob_carol']),
    'an answer to a missing request': buildAnswerWrite('missing'),
    'an answer to a deleted request': buildAnswerWrite('deleted-post'),
    'an answer to a post': buildAnswerWrite('bob-post'),
    'an answer that is not a suggestion': buildAnswerWrite('bob-request', { kind: 'post' }),
    'an addressed answer': buildAddressedWrite(['bob'], { answersRequestId: 'bob-request' }),
    'an edit that is not marked': buildPostEdit('alice-post', { status: 'published' }),
    "an edit that empties a request's note": buildPostEdit('alice-request', { note: '' }),
    'a deletion that keeps the note': buildPostDeletion('alice-post', { note: 'A note' }),
    'a deletion that keeps the topic': buildPostDeletion('alice-request', { topic: 'A topic' }),
    'a blank comment': buildCommentWrite('bob-post', { text: ' ' }),
    'a comment on a missing post': buildCommentWrite('missing'),
    'a comment on a deleted post': buildCommentWrite('deleted-post'),
    'an edit that empties a comment': buildCommentEdit('alice-comment', { text: '' }),
    'a deletion that keeps the comment': buildCommentDeletion('alice-comment', {
      text: 'A comment',
    }),
    "a thank on the caller's own post": buildThankWrite('post', 'alice-post'),
    "a thank on the caller's own comment": buildThankWrite('comment', 'alice-comment'),
    'a second thank': buildThankWrite('post', 'carol-post'),
    'a thank with the wrong target type': buildThankWrite('comment', 'bob-post'),
    'a thank whose id names another target': buildThankWrite('post', 'other', {
      targetId: 'bob-post',
    }),
    'a thank on a deleted post': buildThankWrite('post', 'deleted-post'),
    'a thank on a deleted comment': buildThankWrite('comment', 'deleted-comment'),
    "a thank on a deleted post's comment": buildThankWrite('comment', 'on-deleted-post'),
  }),
)('refuses %s', async (_, operations) => {
  await assertFails(writeAs('alice', operations));
});

describe('an addressed suggestion', () => {
  test.each(['bob', 'carol'])('is readable by %s, who is in its audience', async (userId) => {
    await assertSucceeds(getAs(userId, 'posts/bob-to-carol'));
  });

  test('gives a third member the same error code as a missing post', async () => {
    const expectedError = { code: 'permission-denied' };

    await expect(getAs('alice', 'posts/bob-to-carol')).rejects.toMatchObject(expectedError);
    await expect(getAs('alice', 'posts/missing')).rejects.toMatchObject(expectedError);
  });

  test('cannot be found through a query', async () => {
    await assertFails(listAs('alice', 'posts', where('authorId', '==', 'bob')));
    await assertFails(listAs('alice', 'posts', where('recipientIds', 'array-contains', 'carol')));
    await assertFails(listAs('alice', 'thanks', where('targetId', '==', 'bob-to-carol')));
  });

  test('hides its comments from a third member', async () => {
    await assertFails(getAs('alice', 'comments/on-bob-to-carol'));
    await assertFails(listAs('alice', 'comments', where('postId', '==', 'bob-to-carol')));
  });

  test("refuses a third member's comment and thanks", async () => {
    await assertFails(writeAs('alice', buildCommentWrite('bob-to-carol')));
    await assertFails(writeAs('alice', buildThankWrite('post', 'bob-to-carol')));
    await assertFails(writeAs('alice', buildThankWrite('comment', 'on-bob-to-carol')));
  });
});

describe('a deleted post', () => {
  beforeEach(() => writeAs('alice', buildPostDeletion('alice-request')));

  test('stays readable, without its text', async () => {
    const snapshot = await getAs('bob', 'posts/alice-request');

    expect(snapshot.data()).toMatchObject({ status: 'deleted', note: '', topic: null });
  });

  test('cannot be restored', async () => {
    await assertFails(writeAs('alice', buildPostEdit('alice-request')));
  });

  test("hides other members' comments, from its author too", async () => {
    await assertFails(getAs('bob', 'comments/on-deleted-post'));
    await assertFails(listAs('bob', 'comments', where('postId', '==', 'deleted-post')));
  });
});

test('refuses to restore a deleted comment', async () => {
  await writeAs('alice', buildCommentDeletion('alice-comment'));

  await assertFails(writeAs('alice', buildCommentEdit('alice-comment')));
});
