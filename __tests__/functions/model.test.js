import { listComments } from '../../functions/comments/listComments';
import { listPosts } from '../../functions/posts/listPosts';
import { buildItem } from '../support/documents';
import { createCallableRequest, setUpHandlerContext } from '../support/handlerContext';
import { performRandomAction } from '../support/model/actions';
import { createEventQueue } from '../support/model/eventQueue';
import {
  createModel,
  getExpectedComments,
  getExpectedCounters,
  getExpectedPosts,
} from '../support/model/networkModel';
import { createRandom } from '../support/model/random';
import { readDocument, storeDocuments, storeMembers } from '../support/triggerEvents';

const SEED = Number(process.env.MODEL_SEED ?? 7);
const ACTION_COUNT = 300;
const ACTION_TYPE_COUNT = 12;
const ACTIONS_PER_CHECK = 100;
const MAX_PENDING_EVENT_COUNT = 24;
const USER_IDS = ['ana', 'ben', 'cleo', 'dev', 'eli'];
const ITEM_IDS = ['novel', 'film'];

const context = setUpHandlerContext();

/** Calls a paged callable until its last page, and returns the rows in `rowField`. */
async function loadAllRows(callable, rowField, viewerId, data) {
  const page = await callable(context, createCallableRequest(viewerId, data));
  if (!page.nextCursor) return page[rowField];
  const nextData = { ...data, cursor: page.nextCursor };
  return [...page[rowField], ...(await loadAllRows(callable, rowField, viewerId, nextData))];
}

async function loadPosts(viewerId, request) {
  const posts = await loadAllRows(listPosts, 'posts', viewerId, request);
  return posts.map(({ id, isThanked, thankCount = 0, commentCount = 0, answerCount = 0 }) => ({
    id,
    isThanked,
    thankCount,
    commentCount,
    answerCount,
  }));
}

async function loadComments(viewerId, { id: postId }) {
  try {
    const comments = await loadAllRows(listComments, 'comments', viewerId, { postId });
    return comments.map(({ id, isThanked, thankCount = 0, status }) => ({
      id,
      isThanked,
      thankCount,
      isDeleted: status === 'deleted',
    }));
  } catch (error) {
    if (error.code !== 'not-found') throw error;
    return error.code;
  }
}

/** Each value is compared beside its subject, so that a failure names the viewer and the request. */
async function expectViewToMatch(model, viewerId) {
  const requests = [
    ...['feed', 'requests', 'received'].map((source) => ({ source })),
    ...USER_IDS.map((sourceId) => ({ source: 'author', sourceId })),
    ...ITEM_IDS.map((sourceId) => ({ source: 'item', sourceId })),
  ];
  for (const request of requests) {
    const posts = await loadPosts(viewerId, request);
    const expectedPosts = getExpectedPosts(model, viewerId, request);
    expect([viewerId, request, posts]).toEqual([viewerId, request, expectedPosts]);
  }
  const hasComments = (post) => model.comments.some(({ postId }) => postId === post.id);
  for (const post of model.posts.filter(hasComments)) {
    const comments = await loadComments(viewerId, post);
    const expectedComments = getExpectedComments(model, viewerId, post);
    expect([viewerId, post.id, comments]).toEqual([viewerId, post.id, expectedComments]);
  }
}

async function expectCountersToMatch(model) {
  for (const [path, counters] of Object.entries(getExpectedCounters(model))) {
    const document = await readDocument(context, path);
    const storedCounters = Object.keys(counters).map((field) => [field, document[field] ?? 0]);
    expect([path, Object.fromEntries(storedCounters)]).toEqual([path, counters]);
  }
}

test('feeds, counts and visibility match the model under duplicate and shuffled events', async () => {
  const random = createRandom(SEED);
  const model = createModel(USER_IDS, ITEM_IDS);
  const queue = createEventQueue(context, random);
  const actionNames = new Set();
  await storeMembers(context, USER_IDS);
  await storeDocuments(
    context,
    Object.fromEntries(ITEM_IDS.map((id) => [`items/${id}`, buildItem()])),
  );

  for (let actionCount = 1; actionCount <= ACTION_COUNT; actionCount += 1) {
    actionNames.add(await performRandomAction({ context, model, queue, random }));
    await queue.deliverEvents(MAX_PENDING_EVENT_COUNT);
    if (actionCount % ACTIONS_PER_CHECK === 0) {
      await queue.deliverEvents(0);
      await expectCountersToMatch(model);
      await Promise.all(USER_IDS.map((viewerId) => expectViewToMatch(model, viewerId)));
    }
  }

  expect(actionNames.size).toBe(ACTION_TYPE_COUNT);
});
