import { exportData } from '../../functions/export/exportData';
import { buildComment, buildItem, buildList, buildPost } from '../support/documents';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';
import { storeBlock, storeDocuments, storeMembers } from '../support/triggerEvents';

const context = setUpHandlerContext();

const loadPage = (data = {}) => exportData(context, createCallableRequest('ana', data));

/** Returns one document of each kind for `userId`, whose texts all start with `marker`. */
function buildMemberDocuments(userId, otherUserId, marker) {
  const itemId = 'solaris';
  return {
    [`settings/${userId}`]: { messagePermission: `${marker} setting` },
    [`posts/${userId}`]: buildPost({
      authorId: userId,
      itemId,
      note: `${marker} suggestion`,
      isPublic: false,
      recipientIds: [otherUserId],
    }),
    [`comments/${userId}`]: buildComment({ authorId: userId, text: `${marker} comment` }),
    [`follows/${userId}_${otherUserId}`]: { followerId: userId, followeeId: otherUserId },
    [`saves/${userId}_${itemId}`]: { userId, itemId, saveStatus: `${marker} status` },
    [`lists/${userId}`]: buildList({ ownerId: userId, title: marker, visibility: 'private' }),
    [`lists/${userId}/entries/${itemId}`]: { itemId, position: 0, note: `${marker} note` },
    [`conversations/ana_ben/messages/${userId}`]: { senderId: userId, text: `${marker} message` },
    [`thanks/${userId}_post`]: { userId, targetId: `${marker} target` },
    [`reports/${userId}`]: {
      reporterId: userId,
      details: `${marker} report`,
      contentSnapshot: { text: 'foreign message' },
    },
  };
}

beforeEach(async () => {
  await storeMembers(context, ['ana', 'ben']);
  await storeDocuments(context, {
    'items/solaris': buildItem({ createdBy: 'ana' }),
    ...buildMemberDocuments('ana', 'ben', 'own'),
    ...buildMemberDocuments('ben', 'ana', 'foreign'),
  });
  await storeBlock(context, 'ana', 'cleo');
  await storeBlock(context, 'foreign-blocker', 'ana');
});

test('holds all of the member’s data, with titles, handles and readable times', async () => {
  const item = { title: 'Solaris' };

  expect(await loadPage()).toMatchObject({
    nextCursor: null,
    data: {
      profile: { handle: 'ana', createdAt: '2026-01-01T12:00:00.000Z' },
      settings: { messagePermission: 'own setting' },
      posts: [{ note: 'own suggestion', item }],
      comments: [{ text: 'own comment' }],
      follows: [{ followeeHandle: 'ben' }],
      saves: [{ saveStatus: 'own status', item }],
      lists: [{ title: 'own', entries: [{ note: 'own note', item }] }],
      messages: [{ text: 'own message' }],
      items: [item],
      thanks: [{ targetId: 'own target' }],
      blocks: [{ blockedId: 'cleo' }],
      reports: [{ details: 'own report' }],
    },
  });
});

test('holds none of another member’s data', async () => {
  expect(JSON.stringify(await loadPage())).not.toContain('foreign');
});

test('continues a large export without repeating or losing a row', async () => {
  const message = { senderId: 'ana', text: 'a'.repeat(2000) };
  const paths = Array.from({ length: 510 }, (_, id) => `conversations/ana_ben/messages/${id}`);
  await storeDocuments(context, Object.fromEntries(paths.map((path) => [path, message])));

  const firstPage = await loadPage();
  const lastPage = await loadPage({ cursor: firstPage.nextCursor });

  const messageIds = [...firstPage.data.messages, ...lastPage.data.messages].map(({ id }) => id);
  expect(new Set(messageIds).size).toBe(511);
  expect(messageIds).toHaveLength(511);
  expect(lastPage).toMatchObject({ nextCursor: null, data: { blocks: [{ blockedId: 'cleo' }] } });
});

test('refuses a cursor outside the exported collections', async () => {
  await expect(loadPage({ cursor: 'accounts/ben' })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
