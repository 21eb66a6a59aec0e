import { screen } from '@testing-library/react-native';

import Toast from '../../components/overlays/Toast';
import { deleteAccount } from '../../services/profiles';
import { fetchPostPage } from '../../services/posts';
import { setSaved } from '../../services/saves';
import {
  launchAppBehindProxy,
  MESSAGES_BANNER,
  waitForCachedTexts,
  waitForTextToDisappear,
} from '../support/app/connection';
import { fillIn, press } from '../support/app/gestures';
import { closeApp, launchApp } from '../support/app/phone';
import { addSettledFollow } from '../support/exchange';
import { addItem, addPost, createMember } from '../support/members';
import { addMessage, fetchThreadTexts } from '../support/messages';
import { waitUntil } from '../support/waitUntil';

const NOTE = 'An ocean that thinks';

let ana, ben, phone, proxy, setConnected;

beforeEach(async () => {
  [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
  await Promise.all([
    addPost(ben, { note: NOTE }),
    addMessage(ben, ana, { text: 'Are you coming?' }),
  ]);
  await addSettledFollow(ana, ben);
  ({ phone, proxy, setConnected } = await launchAppBehindProxy(ana));
  await waitForCachedTexts(phone, ana, [NOTE, 'thread/']);
});

async function writeToBen(text) {
  await press(/^Messages/, 'tab');
  await press(/^Ben, /);
  await fillIn('Message', text);
  await press('Send message');
  await screen.findByText('Pending');
}

test('the feed, Saved, conversations and threads open after a cold start with no network', async () => {
  const itemId = await addItem(ana, { title: 'Kindred' });
  await setSaved(ana, itemId, true);
  await addMessage(ben, ana, { itemId: await addItem(ben, { title: 'Stalker' }) });
  await press('Saved');
  await waitForCachedTexts(phone, ana, ['Kindred', 'Stalker']);
  await closeApp();
  await setConnected(false);

  await launchApp(phone);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await press('Saved');
  expect(await screen.findByRole('button', { name: /^Kindred/ })).toBeOnTheScreen();
  await press('Back');
  await press(/^Messages/, 'tab');
  await press(/^Ben, unread, Sent Stalker/);
  expect(await screen.findByText('Are you coming?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Stalker/ })).toBeOnTheScreen();
  expect(screen.getByText(MESSAGES_BANNER)).toBeOnTheScreen();
});

test('feed cards render at start-up before the server has answered anything', async () => {
  await closeApp();
  await proxy.setFault('silent');

  await launchApp(phone);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});

test('an unreachable server disables every write but messages, until it is back', async () => {
  await proxy.setFault('refused');

  await screen.findByText('Offline');
  for (const name of ['Compose', 'Save Solaris', /^Thank/]) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
  expect(screen.getByRole('button', { name: 'Send Solaris' })).toBeEnabled();

  await proxy.setFault(null);

  await waitForTextToDisappear('Offline');
  expect(screen.getByRole('button', { name: 'Compose' })).toBeEnabled();
});

test('a pending message survives a restart with a corrupt cache, and is sent from the feed', async () => {
  await setConnected(false);
  await writeToBen('On my way');
  await closeApp();
  phone.adapters.fileStorage.setItem(`cache-${ana.userId}`, '{"state":{"lists":[{"ke');
  await launchApp(phone);

  await setConnected(true);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  await waitUntil(async () => (await fetchThreadTexts(ben, ana)).length > 1);
  expect(await fetchThreadTexts(ben, ana)).toEqual(['Are you coming?', 'On my way']);
});

test('signing out with an unsent message asks first, and leaves the next member nothing', async () => {
  await setConnected(false);
  await writeToBen('On my way');
  await press('Back');
  await press('Your profile');
  await press('Settings');
  await press('Sign out');
  await screen.findByText('Sign out with 1 unsent message?');
  await press('Delete and sign out');
  await screen.findByText('Continue with e-mail');
  await setConnected(true);

  await launchApp(phone, await createMember('Cleo'));

  expect(await screen.findByText('Follow people to fill your feed')).toBeOnTheScreen();
  expect([...phone.adapters.fileStorage.files.keys()].join()).not.toContain(ana.userId);
  expect(await fetchThreadTexts(ben, ana)).toEqual(['Are you coming?']);
});

test('a failed pull-to-refresh says so, and keeps the cards', async () => {
  await proxy.setFault('refused', ['functions']);

  await screen.getByTestId('feed').props.refreshControl.props.onRefresh();

  const toast = await waitUntil(() => screen.UNSAFE_queryByType(Toast));
  expect(toast.props.message).toMatch(/^Foyer can’t be reached/);
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('a cached name gives way to "deleted user" after a restart', async () => {
  await closeApp();
  await deleteAccount(ben);
  await waitUntil(async () => (await fetchPostPage(ana, { source: 'feed' })).rows.length === 0);

  await launchApp(phone);
  await press(/^Messages/, 'tab');

  expect(await screen.findByRole('button', { name: /^deleted user, / })).toBeOnTheScreen();
});
