import { sendMessage } from '../../functions/messages/sendMessage';
import { buildItem, buildList, storeMember } from '../support/documents';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';

const context = setUpHandlerContext();
const MESSAGES_PATH = 'conversations/ana_ben/messages';

const store = (path, fields) => context.firestore.doc(path).set(fields, { merge: true });

async function loadAll(path) {
  return (await context.firestore.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

function sendAs(senderId, fields) {
  const data = { messageId: 'first', recipientId: 'ben', text: 'Hello', ...fields };
  return sendMessage(context, createCallableRequest(senderId, data));
}

async function expectRefusal(request, reason) {
  await expect(request).rejects.toMatchObject({ details: { reason } });
  expect(await loadAll('conversations')).toEqual([]);
}

beforeEach(() => Promise.all([storeMember(context, 'ana'), storeMember(context, 'ben')]));

test('stores the message and makes it the last of its conversation', async () => {
  await store('items/solaris', buildItem());

  const message = await sendAs('ana', { text: ' Read this ', itemId: 'solaris' });

  const content = {
    id: 'first',
    senderId: 'ana',
    text: 'Read this',
    itemId: 'solaris',
    listId: null,
  };
  expect(message).toEqual({
    ...content,
    conversationId: 'ana_ben',
    state: 'sent',
    sentAt: expect.any(Number),
  });
  expect(await loadAll('conversations')).toMatchObject([
    { participantIds: ['ana', 'ben'], lastMessage: content },
  ]);
});

test('concurrent calls with one id store one message and count one write', async () => {
  const [first, second] = await Promise.all([sendAs('ana'), sendAs('ana')]);

  expect(second).toEqual(first);
  expect(await loadAll(MESSAGES_PATH)).toHaveLength(1);
  expect(await loadAll('writeRates')).toMatchObject([{ count: 1 }]);
});

test('a repeated id does not make a read notification unread', async () => {
  await sendAs('ana');
  await store('notifications/message_ben_ana_ben', { read: true });

  await sendAs('ana');

  expect(await loadAll('notifications')).toMatchObject([{ read: true }]);
});

test('a repeated id succeeds after a block has begun', async () => {
  const message = await sendAs('ana');
  await store('blocks/ben_ana', { blockerId: 'ben', blockedId: 'ana' });

  expect(await sendAs('ana')).toEqual(message);
});

test('refuses the id of the other participant’s message', async () => {
  await sendAs('ana');

  await expect(sendAs('ben', { recipientId: 'ana' })).rejects.toMatchObject({
    code: 'already-exists',
  });
});

test('a later message makes the conversation’s one notification unread again', async () => {
  await sendAs('ana');
  await store('notifications/message_ben_ana_ben', { read: true });

  await sendAs('ana', { messageId: 'second' });

  expect(await loadAll('notifications')).toMatchObject([
    { userId: 'ben', type: 'message', actorId: 'ana', targetId: 'ana_ben', read: false },
  ]);
});

test('delivers without a notification when the recipient has turned them off', async () => {
  await store('settings/ben', { notifications: { message: false } });

  await sendAs('ana');

  expect(await loadAll(MESSAGES_PATH)).toHaveLength(1);
  expect(await loadAll('notifications')).toEqual([]);
});

test.each([
  ['the recipient blocks the sender', 'blocks/ben_ana', {}, 'recipient-unavailable'],
  ['the sender blocks the recipient', 'blocks/ana_ben', {}, 'recipient-unavailable'],
  ['the recipient is deleted', 'accounts/ben', { status: 'deleted' }, 'recipient-unavailable'],
  ['the sender is suspended', 'accounts/ana', { status: 'suspended' }, 'suspended'],
  [
    'the sender is rate-limited',
    'accounts/ana',
    { writeBlockedUntil: new Date('2999-01-01') },
    'write-rate',
  ],
])('refuses when %s', async (_, path, fields, reason) => {
  await store(path, fields);

  await expectRefusal(sendAs('ana'), reason);
});

test.each(['ana', 'nobody'])('refuses recipientId %s', async (recipientId) => {
  await expectRefusal(sendAs('ana', { recipientId }), 'recipient-unavailable');
});

test('messagePermission "following" admits only members whom the recipient follows', async () => {
  await store('settings/ben', { messagePermission: 'following' });
  await store('follows/ana_ben', {});
  await expectRefusal(sendAs('ana'), 'recipient-restricted');

  await store('follows/ben_ana', {});

  expect(await sendAs('ana')).toMatchObject({ state: 'sent' });
});

test('sends a public list', async () => {
  await store('lists/films', buildList());

  expect(await sendAs('ana', { text: null, listId: 'films' })).toMatchObject({ listId: 'films' });
});

test.each([
  ['ana', 'private-list'],
  ['ben', 'unavailable'],
])('refuses a private list of %s as %s', async (ownerId, reason) => {
  await store('lists/films', buildList({ ownerId, visibility: 'private' }));

  await expectRefusal(sendAs('ana', { listId: 'films' }), reason);
});

test.each(['itemId', 'listId'])('refuses a missing %s', async (field) => {
  await expectRefusal(sendAs('ana', { [field]: 'missing' }), 'unavailable');
});

test('accepts 2,000 emoji', async () => {
  const text = '😀'.repeat(2000);

  expect(await sendAs('ana', { text })).toMatchObject({ text });
});

test.each([
  ['2,001 characters', { text: 'a'.repeat(2001) }],
  ['blank text', { text: ' \n' }],
  ['no content', { text: null }],
  ['both attachments', { itemId: 'solaris', listId: 'films' }],
  ['a path as messageId', { messageId: 'a/b' }],
])('rejects a request with %s', async (_, fields) => {
  await expect(sendAs('ana', fields)).rejects.toMatchObject({ code: 'invalid-argument' });
});
