import { fireEvent, screen } from '@testing-library/react-native';

import { setFollowed } from '../../services/follows';
import { searchFor } from '../support/app/catalogGestures';
import { launchAppBehindProxy } from '../support/app/connection';
import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { recordRenders } from '../support/app/renders';
import { addFeedPost, createFollowedPost } from '../support/exchange';
import { addIndexedItem } from '../support/indexedItems';
import { addItem, createMember, createUniqueWord } from '../support/members';

afterEach(() => jest.restoreAllMocks());

const findEnabledButton = (name) => screen.findByRole('button', { name, disabled: false });

test('Save shows in the next render, and renders no other card', async () => {
  const { ana, ben } = await createFollowedPost();
  const itemId = await addItem(ben, { title: 'Kindred' });
  const postId = await addFeedPost(ana, ben, { itemId });
  await launchAppAs(ana);
  const saveButton = await findEnabledButton('Save Kindred');
  const getRenderedIds = recordRenders('posts');

  fireEvent.press(saveButton);

  expect(screen.getByRole('button', { name: 'Unsave Kindred' })).toBeOnTheScreen();
  expect(getRenderedIds()).toEqual([postId]);
});

test('Follow shows in the next render, and renders no other row', async () => {
  const [ana, ben, cleo] = await Promise.all(
    ['Ana', 'Ben', 'Cleo'].map((name) => createMember(name)),
  );
  await Promise.all([ben, cleo].map((follower) => setFollowed(follower, ana.userId, true)));
  await launchAppAs(ana);
  await press('Your profile');
  await press('2 followers');
  const followButton = await findEnabledButton('Follow Ben');
  const getRenderedIds = recordRenders('users');

  fireEvent.press(followButton);

  expect(screen.getByRole('button', { name: 'Unfollow Ben' })).toBeOnTheScreen();
  expect(getRenderedIds()).toEqual([ben.userId]);
});

test('a keystroke in Search renders no result row', async () => {
  const [ana, title] = [await createMember('Ana'), createUniqueWord()];
  await addIndexedItem(ana, { title });
  await launchAppAs(ana);
  await searchFor(title);
  await findEnabledButton(`Save ${title}`);
  const getRenderedIds = recordRenders('items');

  fireEvent.changeText(screen.getByLabelText('Search'), `${title} a`);

  expect(getRenderedIds()).toEqual([]);
});

test.each([
  ['an item', 'Open Solaris', 'Add to list'],
  ['a post', /^Post about Solaris/, 'Post options'],
  ['a profile', /^Ben, @/, 'Message'],
])('%s opens from its card while the server is silent', async (_, cardControl, headerControl) => {
  const { ana } = await createFollowedPost();
  const { proxy } = await launchAppBehindProxy(ana);
  const control = await findEnabledButton(cardControl);
  await proxy.setFault('silent');

  fireEvent.press(control);

  expect(screen.getByRole('button', { name: headerControl })).toBeOnTheScreen();
});
