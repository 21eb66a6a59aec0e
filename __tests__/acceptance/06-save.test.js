import { screen } from '@testing-library/react-native';

import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { addItem, addPost, createMember } from '../support/members';
import { waitForSave, waitForUnsave } from '../support/saves';

test('a saved item appears in Saved, and unsaving it brings back the empty state', async () => {
  const member = await createMember();
  const itemId = await addItem(member);
  await addPost(member, { itemId });
  await launchAppAs(member);
  await press('Saved');
  await screen.findByText('Nothing saved yet');
  await press('Back');

  await press('Your profile');
  await press('Save Solaris');
  await waitForSave(member, itemId);
  await press('Back');
  await press('Saved');
  expect(await screen.findByRole('button', { name: 'Solaris, Book' })).toBeOnTheScreen();

  await press('Unsave Solaris');
  expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  await waitForUnsave(member, itemId);
});
