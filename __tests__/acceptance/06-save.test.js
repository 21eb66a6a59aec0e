import { screen } from '@testing-library/react-native';

import { fetchSavePage } from '../../services/saves';
import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addPost, createMember } from '../support/members';
import { waitUntil } from '../support/waitUntil';

async function countSaves(member) {
  return (await fetchSavePage(member, {})).rows.length;
}

test('a saved item appears in Saved, and unsaving it brings back the empty state', async () => {
  const member = await createMember();
  await addPost(member);
  await launchAppAs(member);
  await press('Saved');
  await screen.findByText('Nothing saved yet');
  await press('Back');

  await press('Your profile');
  await press('Save Solaris');
  await waitUntil(async () => (await countSaves(member)) === 1);
  await press('Back');
  await press('Saved');
  expect(await screen.findByRole('button', { name: 'Solaris, Book' })).toBeOnTheScreen();

  await press('Unsave Solaris');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  await waitUntil(async () => (await countSaves(member)) === 0);
});
