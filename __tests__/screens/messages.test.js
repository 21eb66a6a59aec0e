import { fireEvent, screen } from '@testing-library/react-native';
import { where } from 'firebase/firestore';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import { getConversationId } from '../../functions/shared/ids';
import { createDocumentId, fetchPage } from '../../services/documents';
import { setFollowed } from '../../services/follows';
import { createList, updateList } from '../../services/lists';
import { launchAppBehindProxy, waitForTextToDisappear } from '../support/app/connection';
import { fillIn, press, scrollToEnd } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { createMember } from '../support/members';
import { addMessage, fetchThreadTexts } from '../support/messages';
import { waitUntil } from '../support/waitUntil';

let ana, ben;

beforeEach(async () => {
  [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
});

async function openThreadWithBen() {
  await press(/^Messages/, 'tab');
  await press(/^Ben, /);
  await screen.findByTestId('thread');
}

async function sendText(text) {
  await fillIn('Message', text);
  await press('Send message');
}

test('a member starts a conversation and sees the reply arrive', async () => {
  await setFollowed(ana, ben.userId, true);
  await launchAppAs(ana);
  await press('Messages', 'tab');
  await press('Start a conversation');
  await press(`Ben, @${ben.handle}`);
  await screen.findByText('Say hello');

  await sendText('What do I read next?');
  await screen.findByText('Sent');
  await addMessage(ben, ana, { text: 'Calvino' });

  expect(await screen.findByText('Calvino')).toBeOnTheScreen();
  expect(await fetchThreadTexts(ben, ana)).toEqual(['What do I read next?', 'Calvino']);
});

test('reading a thread clears its badge and its notification, on another phone too', async () => {
  await addMessage(ben, ana, { text: 'Hello' });
  await launchAppAs(ana);
  await screen.findByRole('tab', { name: 'Messages, 1 unread' });

  await openThreadWithBen();
  await press('Back');

  expect(await screen.findByRole('tab', { name: 'Messages' })).toBeOnTheScreen();
  const byAna = [where('userId', '==', ana.userId)];
  await waitUntil(async () => (await fetchPage(ana, 'notifications', byAna)).rows[0].read);
  const { adapters } = await launchAppAs(ana);
  await waitUntil(() => adapters.fileStorage.getItem(`read-markers-${ana.userId}`));
  await press('Messages', 'tab');
  expect(await screen.findByRole('button', { name: /^Ben, Hello/ })).toBeOnTheScreen();
});

test('failed messages offer a retry and can be discarded', async () => {
  await addMessage(ben, ana, { text: 'Hello' });
  const { proxy } = await launchAppBehindProxy(ana);
  await openThreadWithBen();
  await proxy.setFault('refused', ['functions']);
  await sendText('Never mind');
  await press('Discard');
  await press('Discard message');
  await waitForTextToDisappear('Never mind');
  await sendText('At seven');
  await screen.findByText('Tap to retry');
  await proxy.setFault(null);

  await press('Tap to retry');

  await screen.findByText('Sent');
  expect(await fetchThreadTexts(ben, ana)).toEqual(['Hello', 'At seven']);
});

test('a list card opens its list, and is unavailable once the list is private', async () => {
  const listId = createDocumentId(ben);
  await createList(ben, listId, {
    title: 'Grey days',
    description: 'Slow films',
    visibility: 'public',
  });
  await addMessage(ben, ana, { listId });
  await launchAppAs(ana);
  await openThreadWithBen();
  await press(/^Grey days, list/);
  await screen.findByText('Slow films');
  await press('Back');

  await updateList(ben, listId, { visibility: 'private' });

  expect(await screen.findByText('This list is no longer available.')).toBeOnTheScreen();
  expect(screen.queryByText('Grey days')).toBeNull();
});

test('older messages load on scroll', async () => {
  const path = `conversations/${getConversationId(ana.userId, ben.userId)}/messages`;
  const storeOldMessage = (_, index) =>
    writeAsServer(EMULATOR_PROFILES.test, `${path}/old-${index}`, {
      senderId: ben.userId,
      text: `Old ${index}`,
      state: 'sent',
      sentAt: new Date(2026, 0, 1, 12, 0, index),
    });
  await Promise.all(Array.from({ length: 40 }, storeOldMessage));
  await addMessage(ben, ana, { text: 'Hello' });
  await launchAppAs(ana);
  await openThreadWithBen();
  const getLoadedCount = () =>
    screen.getByTestId('thread').props.data.filter(({ type }) => type === 'custom').length;
  expect(getLoadedCount()).toBe(30);

  await waitUntil(() => {
    scrollToEnd(screen.getByTestId('thread'));
    return getLoadedCount() > 30;
  });

  expect(getLoadedCount()).toBe(41);
});

test('typing renders no row, and more than 2,000 characters cannot be sent', async () => {
  await addMessage(ben, ana, { text: 'Hello' });
  await launchAppAs(ana);
  await openThreadWithBen();
  const getRowProps = () => screen.getByText('Hello').props;
  const propsBeforeTyping = getRowProps();

  await fillIn('Message', 'a'.repeat(2001));

  expect(await screen.findByText('Use 2000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send message' })).toBeDisabled();
  expect(getRowProps()).toBe(propsBeforeTyping);
});

test('a long press on the other member’s message offers Report', async () => {
  await addMessage(ben, ana, { text: 'Buy followers' });
  await launchAppAs(ana);
  await openThreadWithBen();

  fireEvent(screen.getByText('Buy followers'), 'longPress');

  expect(await screen.findByRole('button', { name: 'Report message' })).toBeEnabled();
});

test('blocking from the header hides the conversation', async () => {
  await addMessage(ben, ana, { text: 'Buy followers' });
  await launchAppAs(ana);
  await openThreadWithBen();

  await press('Conversation options');
  await press(`Block @${ben.handle}`);
  await press('Block');
  await screen.findByText('Conversation unavailable');
  await press('Back');

  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});
