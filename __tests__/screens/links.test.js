import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createDocumentId } from '../../services/documents';
import { deletePost } from '../../services/posts';
import { fillIn, press } from '../support/app/gestures';
import { createPhone, launchApp, launchAppAs } from '../support/app/phone';
import { requestCodeByEmail } from '../support/app/signInGestures';
import { addItem, addPost, createMember, createUniqueWord } from '../support/members';

/** Delivers `url` to the running app, as the operating system does. */
function openLink(url) {
  const [, handleLink] = Linking.addEventListener.mock.calls.at(-1);
  handleLink({ url });
}

test('a link that starts the app opens after sign-in and profile setup, above the tabs', async () => {
  const title = createUniqueWord();
  const itemId = await addItem(await createMember(), { title });
  Linking.getInitialURL.mockResolvedValueOnce(`foyer://item/${itemId}`);
  await launchApp(createPhone());

  await fillIn('Code', await requestCodeByEmail(`${title}@example.org`));
  await fillIn('Name', 'Inês');
  await fillIn('Handle', title);
  await screen.findByText(/^Available/);
  await press('Enter Foyer');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeOnTheScreen();
});

test('links to removed, private and unknown posts explain themselves', async () => {
  const [author, recipient] = await Promise.all([createMember(), createMember()]);
  const deletedPostId = await addPost(author);
  await deletePost(author, deletedPostId);
  const recipientIds = [recipient.userId];
  const privatePostId = await addPost(author, { kind: 'suggestion', recipientIds });
  await launchAppAs(await createMember());

  for (const [postId, expectedTitle] of [
    [deletedPostId, 'Post removed'],
    [privatePostId, 'Not available'],
    [createDocumentId(author), 'Not available'],
  ]) {
    openLink(`foyer://post/${postId}`);
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    await press('Back');
    await screen.findByRole('tab', { name: 'Feed' });
  }
});

test('a member invites friends, shares an event and adds it to the calendar', async () => {
  const member = await createMember();
  const itemId = await addItem(member, {
    type: 'event',
    subtype: 'concert',
    title: 'Late Quartets',
    startsAt: Date.parse('2020-07-10T20:00Z'),
    timeZone: 'UTC',
  });
  const { sharing } = (await launchAppAs(member)).adapters;

  await press('Invite friends');
  openLink(`foyer://item/${itemId}`);
  await press('More');
  await press('Share');
  await press('More');
  await press('Add to calendar');

  await waitFor(() => expect(sharing.files).toHaveLength(1));
  expect(sharing.texts).toEqual([
    expect.stringMatching(`/handlePageRequest/profile/${member.userId}$`),
    expect.stringMatching(`^Late Quartets\n.+/handlePageRequest/item/${itemId}$`),
  ]);
  expect(sharing.files[0].text).toContain('DTSTART:20200710T200000Z');
});
