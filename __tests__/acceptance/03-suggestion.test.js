import { screen } from '@testing-library/react-native';

import { fillIn, press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { openNotification, pickItem } from '../support/app/postGestures';
import { addIndexedItem } from '../support/indexedItems';
import { createMember, createUniqueWord } from '../support/members';

test('a suggestion notifies its recipient, and the notification opens the post', async () => {
  const [ana, ben] = await Promise.all([createMember('Ana'), createMember('Ben')]);
  const title = createUniqueWord();
  await addIndexedItem(ana, { title });
  await launchAppAs(ana);

  await press('Compose');
  await press('Suggest', 'radio');
  await press('Choose an item');
  await pickItem(title);
  await fillIn('Note', 'You will love this');
  await press('Choose people', 'radio');
  await fillIn('Search people', ben.handle);
  await press(`Ben, @${ben.handle}`, 'checkbox');
  await press('Done');
  await screen.findByRole('button', { name: 'Remove Ben' });
  await press('Publish');
  await screen.findByLabelText('Add a comment');
  await launchAppAs(ben);
  await screen.findByRole('tab', { name: 'Notifications, 1 unread' });
  await openNotification(/^Ana suggested something to you/);

  expect(await screen.findByText('You will love this')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: `Open ${title}` })).toBeOnTheScreen();
  expect(screen.getByText('Only you')).toBeOnTheScreen();
});
