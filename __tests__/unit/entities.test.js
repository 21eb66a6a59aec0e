import { createEntityStore } from '../../stores/entities';
import { createOptimisticWriter } from '../../stores/optimisticWrites';
import { TimeoutError } from '../../utils/errors';

const POST = { id: 'p', note: 'A note', isThanked: false, thankCount: 5 };
const THANKED = { isThanked: true, thankCount: 6 };

let entities;
let writeOptimistically;
const getPost = () => entities.getEntity('posts', 'p');
const changePost = (fields, write) =>
  writeOptimistically({ kind: 'posts', id: 'p', fields, write });
const refuseWrite = () => Promise.reject(new Error('refused'));

beforeEach(() => {
  entities = createEntityStore();
  entities.mergeEntities({ posts: [POST] });
  writeOptimistically = createOptimisticWriter(entities);
});

afterEach(() => jest.useRealTimers());

test('merging equal data keeps the state, so nothing re-renders', () => {
  const state = entities.getState();

  entities.mergeEntities({ posts: [{ ...POST }] });

  expect(entities.getState()).toBe(state);
});

test('a deleted user keeps none of the earlier fields', () => {
  entities.mergeEntities({ users: [{ id: 'u', displayName: 'Ana' }] });

  entities.mergeEntities({ users: [{ id: 'u', deletedAt: 1 }] });

  expect(entities.getEntity('users', 'u')).toEqual({ id: 'u', deletedAt: 1 });
});

test('a response that predates a local change does not undo it', () => {
  entities.patchEntity('posts', 'p', THANKED);

  entities.mergeEntities({ posts: [POST] });

  expect(getPost()).toMatchObject(THANKED);
});

test('a newer count from the server replaces a local one', () => {
  entities.patchEntity('posts', 'p', THANKED);

  entities.mergeEntities({ posts: [{ id: 'p', thankCount: 9 }] });

  expect(getPost().thankCount).toBe(9);
});

test('the server wins once a local change is no longer recent', () => {
  jest.useFakeTimers();
  entities.patchEntity('posts', 'p', THANKED);
  jest.advanceTimersByTime(60_000);

  entities.mergeEntities({ posts: [POST] });

  expect(getPost()).toEqual(POST);
});

test('an optimistic write shows before it is committed', () => {
  changePost(THANKED, () => new Promise(() => {}));

  expect(getPost()).toMatchObject(THANKED);
});

test('two overlapping refused writes restore the original values', async () => {
  await Promise.allSettled([
    changePost(THANKED, refuseWrite),
    changePost({ isThanked: false, thankCount: 5 }, refuseWrite),
  ]);

  expect(getPost()).toEqual(POST);
});

test('a write that commits after its timeout is shown again', async () => {
  let commit;
  const pendingRequest = new Promise((resolve) => (commit = resolve));
  await expect(
    changePost(THANKED, () => Promise.reject(new TimeoutError(1, pendingRequest))),
  ).rejects.toThrow();
  expect(getPost()).toEqual(POST);

  commit();
  await pendingRequest;

  expect(getPost()).toMatchObject(THANKED);
});
