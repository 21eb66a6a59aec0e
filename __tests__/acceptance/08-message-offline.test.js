import { screen } from '@testing-library/react-native';

import {
  launchAppBehindProxy,
  MESSAGES_BANNER,
  waitForCachedTexts,
} from '../support/app/connection';
import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addSettledFollow } from '../support/exchange';
import { addPost, createMember } from '../support/members';
import { fetchThread } from '../support/messages';

test('an item sent offline is pending, is sent on reconnect, and reaches B as a card', async () => {
  const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
  await addPost(ben);
  await addSettledFollow(ana, ben);
  const { phone, setConnected } = await launchAppBehindProxy(ana);
  await waitForCachedTexts(phone, ana, ['Solaris', 'followees']);
  await setConnected(false);
  await screen.findByText('Offline');

  await press('Send Solaris');
  await press(`Ben, @${ben.handle}`);

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(screen.getByText(MESSAGES_BANNER)).toBeOnTheScreen();
  expect(await fetchThread(ben, ana)).toEqual([]);

  await setConnected(true);

  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();

  await launchAppAs(ben);
  await press(/^Messages/, 'tab');
  await press(/^Ana, unread, Sent Solaris/);

  expect(await screen.findByRole('button', { name: /^Solaris, Book/ })).toBeOnTheScreen();
  expect(await fetchThread(ben, ana)).toHaveLength(1);
});
