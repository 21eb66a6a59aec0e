import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import { useUserSelection } from '../../hooks/people/useUserSelection';
import { setFollowed } from '../../services/follows';
import { deletePost } from '../../services/posts';
import { setBlocked } from '../../services/safety';
import { fillIn, press, scrollToEnd } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { openNotification, openPost, pickItem } from '../support/app/postGestures';
import { createFollowedPost, fetchOwnPosts, storeNotifications } from '../support/exchange';
import { addIndexedItem } from '../support/indexedItems';
import { addPost, createMember, createUniqueWord } from '../support/members';

async function openCompose() {
  const member = await createMember();
  await launchAppAs(member);
  await press('Compose');
  return member;
}

describe('Compose', () => {
  test('names each invalid field and publishes nothing', async () => {
    const member = await openCompose();

    await fillIn('Note', 'a'.repeat(1001));
    await press('Publish');

    expect(await screen.findByText('Choose what this is about.')).toBeOnTheScreen();
    expect(screen.getByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
    expect(await fetchOwnPosts(member)).toEqual([]);
  });

  test('asks before it discards a note', async () => {
    await openCompose();
    await fillIn('Note', 'Half a thought');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  test('publishes one request for two taps, and opens it', async () => {
    const member = await openCompose();
    await press('Ask', 'radio');
    await fillIn('Topic', 'Night trains');
    await fillIn('Note', 'What should I read?');

    const publishButton = screen.getByRole('button', { name: 'Publish' });
    fireEvent.press(publishButton);
    fireEvent.press(publishButton);

    expect(await screen.findByText('No suggestions yet.')).toBeOnTheScreen();
    expect(await fetchOwnPosts(member)).toMatchObject([{ kind: 'request', topic: 'Night trains' }]);
  });

  test('keeps the draft when the server refuses it', async () => {
    const { ana, ben, postId } = await createFollowedPost({ kind: 'request' });
    const title = createUniqueWord();
    await addIndexedItem(ana, { title });
    await launchAppAs(ana);
    await openPost();
    await press('Suggest something');
    await pickItem(title);
    await fillIn('Note', 'Too late');
    await deletePost(ben, postId);

    await press('Publish');

    expect(await screen.findByText(/^That isn’t possible any more/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too late');
  });

  test('a new post shows on the Item detail that was already open', async () => {
    const { ana } = await createFollowedPost();
    await launchAppAs(ana);
    await press('Open Solaris');
    await press('Post');
    await fillIn('Note', 'Mine too');

    await press('Publish');
    await screen.findByLabelText('Add a comment');
    await press('Back');

    await screen.findByRole('button', { name: 'Add to list' });
    expect(await screen.findByText('Mine too')).toBeOnTheScreen();
  });

  test('the people picker refuses a choice past its limit', () => {
    const { result } = renderHook(() => useUserSelection(['ana', 'ben'], 2));

    act(() => result.current.toggleUser('cleo'));

    expect(result.current).toMatchObject({ selectedIds: ['ana', 'ben'], isLimitExceeded: true });
  });

  test('an edit shows on Post detail and on the profile', async () => {
    const member = await createMember();
    await addPost(member);
    await launchAppAs(member);
    await press('Your profile');
    await openPost();

    await press('Post options');
    await press('Edit');
    await fillIn('Note', 'A better note');
    await press('Save');
    await screen.findByText(/· edited$/);
    await press('Back');

    await screen.findByRole('button', { name: /^Post about/ });
    expect(screen.getByText('A better note')).toBeOnTheScreen();
  });

  test('removing the last recipient does not make a suggestion public', async () => {
    const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
    await setFollowed(ana, ben.userId, true);
    await launchAppAs(ana);
    await press('Compose');
    await press('Suggest', 'radio');
    await press('Choose people', 'radio');
    await press(/^Ben, /, 'checkbox');
    await press('Done');

    await press('Remove Ben');
    await press('Publish');

    expect(await screen.findByText(/^Choose at least one person/)).toBeOnTheScreen();
  });
});

describe('Notifications', () => {
  test('a live entry raises the badge, and opening it clears the badge', async () => {
    const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
    await launchAppAs(ana);

    await setFollowed(ben, ana.userId, true);
    await screen.findByRole('tab', { name: 'Notifications, 1 unread' });
    await openNotification(/^Ben started following you/);
    await screen.findByText(`@${ben.handle}`);
    await press('Back');

    expect(await screen.findByRole('tab', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('Mark all read reaches entries past the first page', async () => {
    const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
    await storeNotifications(ana, 20);
    await storeNotifications(ana, 1, { actorId: ben.userId, createdAt: new Date(2020, 0, 1) });
    await launchAppAs(ana);
    await press('Notifications, 9+ unread', 'tab');
    await waitFor(() => {
      scrollToEnd(screen.getByTestId('notifications'));
      screen.getByLabelText('Ben started following you, 1 Jan 2020, unread');
    });

    await press('Mark all read');

    expect(await screen.findByLabelText('Ben started following you, 1 Jan 2020')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('a blocked member is in neither the list nor the badge', async () => {
    const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
    await storeNotifications(ana, 1, { actorId: ben.userId });
    await launchAppAs(ana);
    await press('Notifications, 1 unread', 'tab');
    await screen.findByLabelText(/^Ben started/);

    await setBlocked(ana, ben.userId, true);

    expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
    expect(await screen.findByRole('tab', { name: 'Notifications' })).toBeOnTheScreen();
  });

  test('a message entry opens the thread', async () => {
    const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
    await storeNotifications(ana, 1, { type: 'message', actorId: ben.userId });
    await launchAppAs(ana);

    await openNotification(/^Ben sent you a message/);

    expect(await screen.findByRole('button', { name: 'Send message' })).toBeOnTheScreen();
  });
});
