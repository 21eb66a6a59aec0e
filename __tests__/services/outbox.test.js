import { where } from 'firebase/firestore';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import { fetchPage } from '../../services/documents';
import { startTestProxy } from '../support/faults';
import {
  connectThroughProxy,
  startRuntime,
  waitForIdleOutbox,
  waitForState,
} from '../support/memberRuntime';
import { createMember } from '../support/members';
import { fetchThreadTexts } from '../support/messages';
import { waitUntil } from '../support/waitUntil';

let proxy, sender, recipient, runtime;

const enqueueText = (text) =>
  runtime.outbox.enqueueMessage({ recipientId: recipient.userId, text });
const waitForOffline = (expected) =>
  waitForState(runtime.connectivity, ({ isOffline }) => isOffline === expected);
const waitForDelivery = () =>
  waitUntil(async () => (await fetchThreadTexts(recipient, sender)).length > 0);

beforeEach(async () => {
  proxy = await startTestProxy();
  sender = await connectThroughProxy(await createMember('Ana'), proxy);
  recipient = await createMember('Ben');
  runtime = startRuntime(sender);
});

test('makes no attempt without a network, then sends in order', async () => {
  runtime.adapters.networkState.setConnected(false);
  ['one', 'two', 'three'].forEach(enqueueText);

  runtime.adapters.networkState.setConnected(true);

  expect(await waitForIdleOutbox(runtime)).toMatchObject(
    Array(3).fill({ state: 'sent', attemptCount: 0 }),
  );
  expect(await fetchThreadTexts(recipient, sender)).toEqual(['one', 'two', 'three']);
});

test('a refused connection means offline, and the message is sent when it ends', async () => {
  await proxy.setFault('refused');
  enqueueText('one');
  await waitForOffline(true);

  await proxy.setFault(null);

  expect(await waitForIdleOutbox(runtime)).toMatchObject([{ state: 'sent' }]);
  expect(await fetchThreadTexts(recipient, sender)).toEqual(['one']);
});

test('a server that never answers means offline, and costs one attempt', async () => {
  const { timeouts } = runtime.backend;
  await proxy.setFault('silent');
  Object.assign(timeouts, { request: 200, probe: 200 });
  enqueueText('one');
  await waitForOffline(true);

  Object.assign(timeouts, sender.timeouts, { reconnectBackoff: [100] });
  await proxy.setFault(null);

  expect(await waitForIdleOutbox(runtime)).toMatchObject([{ state: 'sent', attemptCount: 1 }]);
  expect(await fetchThreadTexts(recipient, sender)).toEqual(['one']);
});

test('a lost connection is noticed, and recovered from, without any request', async () => {
  await waitForState(runtime.account, ({ account }) => account !== null);

  await proxy.setFault('refused');
  await waitForOffline(true);
  await proxy.setFault(null);
  await writeAsServer(EMULATOR_PROFILES.test, `accounts/${sender.userId}`, { role: 'moderator' });

  await waitForState(runtime.account, ({ account }) => account.role === 'moderator');
  expect(await waitForOffline(false)).toEqual({ isOffline: false });
});

test('lost responses give one message, one notification and the state sent', async () => {
  await proxy.setFault('lost-response', ['functions']);

  enqueueText('one');

  await waitForState(runtime.outbox, ({ messages }) => messages[0].state === 'sent');
  const notifications = await fetchPage(recipient, 'notifications', [
    where('userId', '==', recipient.userId),
  ]);
  expect(await fetchThreadTexts(recipient, sender)).toEqual(['one']);
  expect(notifications.rows).toHaveLength(1);
});

test('a stalled call does not hold up the queue once its message is confirmed', async () => {
  const { timeouts } = runtime.backend;
  await proxy.setFault('silent', ['functions']);
  timeouts.request = timeouts.longRequest;
  const [firstId] = ['one', 'two'].map(enqueueText);
  timeouts.request = 50;

  runtime.outbox.confirmMessages([{ id: firstId, sentAt: 1 }]);

  expect(await waitForIdleOutbox(runtime)).toMatchObject([{ state: 'sent' }, { state: 'failed' }]);
});

test('a restart in the middle of a send neither loses nor repeats a message', async () => {
  ['one', 'two'].forEach(enqueueText);
  runtime.stop();
  await waitForDelivery();

  runtime = startRuntime(sender, runtime);

  expect(await waitForIdleOutbox(runtime)).toMatchObject([{ state: 'sent' }, { state: 'sent' }]);
  expect(await fetchThreadTexts(recipient, sender)).toEqual(['one', 'two']);
});

test('a message fails after 3 attempts, the next proceeds, and a retry sends it', async () => {
  await proxy.setFault('refused', ['functions']);
  const failedId = enqueueText('one');
  expect(await waitForIdleOutbox(runtime)).toMatchObject([{ state: 'failed', attemptCount: 3 }]);
  await proxy.setFault(null);
  enqueueText('two');
  await waitForIdleOutbox(runtime);

  runtime.outbox.retryMessage(failedId);

  await waitForIdleOutbox(runtime);
  expect(await fetchThreadTexts(recipient, sender)).toEqual(['two', 'one']);
});

test('a refusal fails at once, with its reason', async () => {
  const settings = { messagePermission: 'following' };
  await writeAsServer(EMULATOR_PROFILES.test, `settings/${recipient.userId}`, settings);

  enqueueText('one');

  expect(await waitForIdleOutbox(runtime)).toMatchObject([
    {
      state: 'failed',
      attemptCount: 1,
      refusalText: 'They only accept messages from people they follow.',
    },
  ]);
});

test('nothing is sent before Auth has confirmed the stored session', async () => {
  runtime.stop();
  runtime = startRuntime(sender, { isAuthReady: false });
  await proxy.setFault('refused', ['functions']);
  enqueueText('one');
  await waitForState(runtime.account, ({ account }) => account !== null);
  await proxy.setFault(null);

  runtime.session.setState({ isAuthReady: true });

  expect(await waitForIdleOutbox(runtime)).toMatchObject([{ state: 'sent', attemptCount: 0 }]);
});

test('signing out erases the member’s files, and a late change does not bring them back', async () => {
  runtime.adapters.networkState.setConnected(false);
  const messageId = enqueueText('one');
  runtime.cache.flush();

  await runtime.signOut();
  runtime.outbox.retryMessage(messageId);
  runtime.cache.flush();

  expect([...runtime.adapters.fileStorage.files.keys()]).toEqual(['session']);
});
