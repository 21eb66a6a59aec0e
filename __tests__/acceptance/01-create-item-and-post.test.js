import { screen } from '@testing-library/react-native';

import { fillIn, press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { createMember, createUniqueWord } from '../support/members';

const NOTE = 'Read it in one night, then start again.';

test('a post about a new book appears on Item detail and on the profile', async () => {
  const title = `Pedro ${createUniqueWord()}`;
  await launchAppAs(await createMember());
  await screen.findByText('Follow people to fill your feed');

  await press('Explore', 'tab');
  await fillIn('Search', title);
  await press('Create new item');
  await press('Book', 'radio');
  await press('Create item');
  await screen.findByText('No posts yet');
  await press('Post');
  await fillIn('Note', NOTE);
  await press('Publish');
  await press('Back');

  await screen.findByText('Posts about this');
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();

  await press('Back');
  await press('Your profile');

  await screen.findByRole('tab', { name: 'Posts', selected: true });
  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
});
