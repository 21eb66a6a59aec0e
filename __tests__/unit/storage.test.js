import { randomUUID } from 'node:crypto';

import { createCache } from '../../stores/cache';
import { createEntityStore } from '../../stores/entities';
import { createOutbox } from '../../stores/outbox';
import { createMemoryStorage } from '../support/memoryAdapters';

let fileStorage;

function openCache(userId = 'ana') {
  const entities = createEntityStore();
  return { entities, cache: createCache({ fileStorage, userId, entities, writeDelayMs: 1000 }) };
}

const openOutbox = (userId = 'ana') => createOutbox({ fileStorage, userId, randomUUID });

function storePosts({ cache, entities }, key, { count = 1, note = 'A note', isPinned } = {}) {
  const rows = Array.from({ length: count }, (_, index) => `${key}-${index}`);
  entities.mergeEntities({ posts: rows.map((id) => ({ id, note })) });
  cache.setList({ key, rows, entityIds: rows.map((id) => ['posts', id]), isPinned });
  cache.flush();
}

function fillDisk() {
  fileStorage.setItem = () => {
    throw new Error('ENOSPC');
  };
}

beforeEach(() => {
  fileStorage = createMemoryStorage();
});

test('a cached list and its entities are there after a restart', () => {
  storePosts(openCache(), 'feed');

  const { cache, entities } = openCache();

  expect(cache.getRows('feed')).toEqual(['feed-0']);
  expect(entities.getEntity('posts', 'feed-0').note).toBe('A note');
});

test('another member gets neither the cache nor the outbox', () => {
  storePosts(openCache(), 'feed');
  openOutbox().enqueueMessage({ recipientId: 'cleo', text: 'Hello' });

  expect(openCache('ben').cache.getRows('feed')).toBeUndefined();
  expect(openOutbox('ben').getState().messages).toEqual([]);
});

test.each([
  ['half-written', (text) => text.slice(0, text.length / 2)],
  ['empty', () => ''],
  ['zero-filled', (text) => '\0'.repeat(text.length)],
  ['null', () => 'null'],
  ['wrongly shaped', () => '{"state":{"lists":[{"key":1}]},"version":1}'],
])('a %s cache file is ignored and leaves the outbox intact', (_, corruptText) => {
  storePosts(openCache(), 'feed');
  openOutbox().enqueueMessage({ recipientId: 'ben', text: 'Hello' });
  fileStorage.setItem('cache-ana', corruptText(fileStorage.getItem('cache-ana')));

  expect(openCache().cache.getRows('feed')).toBeUndefined();
  expect(openOutbox().getState().messages).toMatchObject([{ text: 'Hello', state: 'pending' }]);
});

test('the cache file stays under 1 MB, and keeps pinned and recent lists', () => {
  const stores = openCache();
  const largeList = { count: 60, note: '鉄'.repeat(1000) };
  storePosts(stores, 'feed', { ...largeList, isPinned: true });
  for (let index = 0; index < 30; index += 1) storePosts(stores, `list${index}`, largeList);

  const { cache } = openCache();

  expect(Buffer.byteLength(fileStorage.getItem('cache-ana'))).toBeLessThan(1_000_000);
  expect(cache.getRows('feed')).toHaveLength(60);
  expect(cache.getRows('list29')).toHaveLength(60);
  expect(cache.getRows('list0')).toBeUndefined();
});

test('the cache keeps working in memory when the disk is full', () => {
  const stores = openCache();
  fillDisk();

  storePosts(stores, 'feed');

  expect(stores.cache.getRows('feed')).toEqual(['feed-0']);
});

test('a message that cannot be written to the file is not shown as pending', () => {
  const outbox = openOutbox();
  fillDisk();

  expect(() => outbox.enqueueMessage({ recipientId: 'ben', text: 'Hello' })).toThrow('ENOSPC');
  expect(outbox.getState().messages).toEqual([]);
});

test('only unsent messages are there after a restart', () => {
  const outbox = openOutbox();
  const [sentId, discardedId, failedId] = ['sent', 'discarded', 'failed'].map((text) =>
    outbox.enqueueMessage({ recipientId: 'ben', text }),
  );

  outbox.confirmMessages([{ id: sentId, sentAt: 1 }]);
  outbox.discardMessage(discardedId);
  outbox.updateUnsentMessage(failedId, { state: 'failed' });

  expect(openOutbox().getState().messages).toMatchObject([{ text: 'failed', state: 'failed' }]);
});
