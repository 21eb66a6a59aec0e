import { createSecureStorage } from '../../adapters/secureStorage';
import { createMemorySecureStore } from '../support/memoryAdapters';

const FIREBASE_KEY = 'firebase:authUser:key:[DEFAULT]';
const LONG_VALUE = '語'.repeat(3000);

let secureStore;
let storage;

beforeEach(async () => {
  secureStore = createMemorySecureStore();
  storage = createSecureStorage(secureStore);
  await storage.setItem(FIREBASE_KEY, LONG_VALUE);
});

test("stores a long value under Firebase's key", async () => {
  expect(await storage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('an interrupted write leaves the previous value whole', async () => {
  jest.spyOn(secureStore, 'setItemAsync').mockRejectedValueOnce(new Error('interrupted'));

  await expect(storage.setItem(FIREBASE_KEY, 'x'.repeat(3000))).rejects.toThrow('interrupted');

  expect(await storage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('removing a replaced value leaves nothing behind', async () => {
  await storage.setItem(FIREBASE_KEY, 'short');

  await storage.removeItem(FIREBASE_KEY);

  expect(secureStore.values.size).toBe(0);
});
