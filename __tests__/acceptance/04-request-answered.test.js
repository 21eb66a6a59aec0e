import { screen } from '@testing-library/react-native';

import { fillIn, press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { openPost, pickItem } from '../support/app/postGestures';
import { createFollowedPost } from '../support/exchange';
import { addIndexedItem } from '../support/indexedItems';
import { createUniqueWord } from '../support/members';

test('an answer appears under the request, and the asker is notified', async () => {
  const { ana, ben } = await createFollowedPost({ kind: 'request', note: 'Something slow?' });
  const title = createUniqueWord();
  await addIndexedItem(ana, { title });
  await launchAppAs(ana);

  await openPost('Something slow?');
  await press('Suggest something');
  await pickItem(title);
  await fillIn('Note', 'Rain and noodles');
  await press('Publish');

  expect(await screen.findByText(/Ana.* Rain and noodles/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Save ${title}` })).toBeOnTheScreen();
  expect(screen.getByText('Something slow?')).toBeOnTheScreen();

  await launchAppAs(ben);
  await press(/^Notifications/, 'tab');

  expect(await screen.findByRole('button', { name: /^Ana answered your request/ })).toBeEnabled();
});
