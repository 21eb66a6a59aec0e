import { getExplore } from '../../functions/explore/getExplore';
import { DAY_MS } from '../../functions/runtime/durations';
import { buildItem, buildList, buildPost, storeMember } from '../support/documents';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';
import { storeBlock, storeDocuments, storeMembers, writeFollow } from '../support/triggerEvents';

const NO_SECTIONS = { popular: [], events: [], requests: [], lists: [], people: [] };
const context = setUpHandlerContext();

const loadExplore = () => getExplore(context, createCallableRequest('reader', {}));
const loadSections = async () => (await loadExplore()).sections;
const getDateIn = (dayCount) => new Date(context.clock.now() + dayCount * DAY_MS);
const buildRecentPost = (fields) => buildPost({ createdAt: getDateIn(-1), ...fields });
const buildRequest = (fields) => buildRecentPost({ kind: 'request', itemId: null, ...fields });
const buildEvent = (dayCount) => buildItem({ type: 'event', startsAt: getDateIn(dayCount) });

beforeEach(() => storeMember(context, 'reader'));

test('an empty network has no sections and an empty catalog', async () => {
  expect(await loadExplore()).toMatchObject({ sections: NO_SECTIONS, isCatalogEmpty: true });
});

test('an item that nobody posted is in no section, but ends the empty catalog', async () => {
  await storeDocuments(context, { 'items/imported': buildItem({ createdBy: 'import' }) });

  expect(await loadExplore()).toMatchObject({ sections: NO_SECTIONS, isCatalogEmpty: false });
});

test('ranks items by distinct authors, then by thanks', async () => {
  await storeDocuments(context, {
    'posts/1': buildRecentPost({ itemId: 'repeated', authorId: 'ana' }),
    'posts/2': buildRecentPost({ itemId: 'repeated', authorId: 'ana' }),
    'posts/3': buildRecentPost({ itemId: 'repeated', authorId: 'ana' }),
    'posts/4': buildRecentPost({ itemId: 'thanked', authorId: 'ana', thankCount: 9 }),
    'posts/5': buildRecentPost({ itemId: 'shared', authorId: 'ana' }),
    'posts/6': buildRecentPost({ itemId: 'shared', authorId: 'ben' }),
  });

  expect((await loadSections()).popular).toEqual(['shared', 'thanked', 'repeated']);
});

test('leaves out old, deleted and addressed posts, and private and empty lists', async () => {
  await storeDocuments(context, {
    'posts/old': buildPost({ createdAt: getDateIn(-8) }),
    'posts/deleted': buildRequest({ itemId: 'item', status: 'deleted' }),
    'posts/addressed': buildRecentPost({ isPublic: false, recipientIds: ['reader'] }),
    'lists/private': buildList({ visibility: 'private', entryCount: 1 }),
    'lists/empty': buildList(),
  });

  expect(await loadExplore()).toMatchObject({ sections: NO_SECTIONS, posts: [], lists: [] });
});

test.each([
  ['reader', 'ana'],
  ['ana', 'reader'],
])('shows nothing of the other member when %s blocks %s', async (blockerId, blockedId) => {
  await storeMember(context, 'ana');
  await storeDocuments(context, {
    'posts/request': buildRequest({ authorId: 'ana', itemId: 'item' }),
    'lists/list': buildList({ ownerId: 'ana', entryCount: 1 }),
  });
  await storeBlock(context, blockerId, blockedId);

  expect(await loadExplore()).toMatchObject({ sections: NO_SECTIONS, users: [] });
});

test('lists events that have not started, soonest first', async () => {
  await storeDocuments(context, {
    'items/past': buildEvent(-1),
    'items/later': buildEvent(9),
    'items/soon': buildEvent(1),
  });

  expect((await loadSections()).events).toEqual(['soon', 'later']);
});

test('lists other members’ requests, unanswered first', async () => {
  await storeDocuments(context, {
    'posts/own': buildRequest({ authorId: 'reader' }),
    'posts/answered': buildRequest({ answerCount: 1 }),
    'posts/unanswered': buildRequest({ createdAt: getDateIn(-2) }),
  });

  expect((await loadSections()).requests).toEqual(['unanswered', 'answered']);
});

test('suggests active members whom the viewer does not follow, recent authors first', async () => {
  await storeMembers(context, ['newcomer', 'author', 'followed']);
  await storeMember(context, 'suspended', { account: { status: 'suspended' } });
  await writeFollow(context, 'reader', 'followed');
  await storeDocuments(context, { 'posts/post': buildRecentPost() });

  expect((await loadSections()).people).toEqual(['author', 'newcomer']);
});

test('returns the owner and the covers of a list beside it', async () => {
  await storeMember(context, 'owner');
  await storeDocuments(context, {
    'items/cover': buildItem(),
    'lists/list': buildList({ entryCount: 1, previewItemIds: ['cover'] }),
  });

  expect(await loadExplore()).toMatchObject({
    sections: { lists: ['list'] },
    lists: [{ id: 'list' }],
    items: [{ id: 'cover', isSaved: false }],
    users: [{ id: 'owner' }],
  });
});
