import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from '../../adapters/crashReporter';
import { waitUntil } from '../support/waitUntil';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

// The real SDK posts its envelopes to this server.
const envelopes = [];
let isServerReachable;
const server = createServer(async (request, response) => {
  if (!isServerReachable) return request.destroy();
  envelopes.push(await text(request));
  return response.end('{}');
});

function startReporter() {
  return startCrashReporter(`http://key@127.0.0.1:${server.address().port}/1`);
}

async function waitForEvent() {
  const envelope = await waitUntil(() => envelopes[0]);
  return JSON.parse(envelope.split('\n')[2]);
}

beforeAll(async () => {
  // In development the SDK asks Metro to symbolicate, and rethrows to the red box.
  globalThis.__DEV__ = false;
  let globalHandler = jest.fn();
  Object.assign(globalThis.ErrorUtils, {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
});

beforeEach(() => {
  envelopes.length = 0;
  isServerReachable = true;
  Sentry.getCurrentScope().setClient(undefined);
});

afterAll(() => server.close());

test('stays off without a DSN', () => {
  startCrashReporter(null).reportError(new Error('failure'));

  expect(Sentry.getClient()).toBeUndefined();
});

test('reports an unhandled error with its type, code, stack and release', async () => {
  startReporter();

  const error = Object.assign(new TypeError('failure'), { code: 'auth/internal-error' });
  globalThis.ErrorUtils.getGlobalHandler()(error, false);

  const { exception, tags, release } = await waitForEvent();
  expect(exception.values[0].type).toBe('TypeError');
  expect(exception.values[0].stacktrace.frames.length).toBeGreaterThan(0);
  expect({ tags, release }).toEqual({ tags: { errorCode: error.code }, release: 'foyer@1.2.3' });
});

test('a report carries no address, code, note or message text', async () => {
  const privateTexts = ['reader@example.org', '+351912345678', 'code 481516', 'a private note'];
  const privateText = privateTexts.join('\n');
  const { reportError } = startReporter();
  Sentry.addBreadcrumb({ message: privateText });

  reportError(Object.assign(new Error(`failed on\n${privateText}`), { code: privateText }));
  reportError({ details: privateText });
  reportError(privateText);

  await waitUntil(() => envelopes.length === 3);
  expect(privateTexts.filter((value) => envelopes.join().includes(value))).toEqual([]);
});

test('a report that cannot be sent is dropped silently', async () => {
  const { reportError } = startReporter();
  isServerReachable = false;
  reportError(new RangeError('offline'));
  await Sentry.flush();

  isServerReachable = true;
  reportError(new SyntaxError('online'));
  await Sentry.flush();

  expect(envelopes).toEqual([expect.stringContaining('SyntaxError')]);
});
