import { screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import { fillIn, press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { createQueuedDocumentPicker } from '../support/fileAdapters';
import { buildGoodreadsCsv } from '../support/libraryExports';
import { createMember, createUniqueWord } from '../support/members';

const NOTE = 'The ocean is the best character.';

test('a member with nothing imports a library and posts one of its books', async () => {
  const title = `Solaris ${createUniqueWord()}`;
  const csv = buildGoodreadsCsv([
    { Title: `${title} (Classics, #3)`, Author: createUniqueWord() },
    { Title: '' },
  ]);
  const file = { name: 'goodreads_library_export.csv', bytes: strToU8(csv) };
  const documentPicker = createQueuedDocumentPicker(file);
  await launchAppAs(await createMember(), { adapters: { documentPicker } });
  await screen.findByText('Follow people to fill your feed');

  await press('Saved');
  await press('Import a library');
  await press('Choose a file');
  await screen.findByText('Ratings and reviews stay behind');
  await press('Start import');

  await screen.findByText('1 item added to Saved');
  expect(await screen.findByText('Skipped: it has no title.')).toBeOnTheScreen();

  await press('Open Saved');
  await press(new RegExp(`^${title}, Book · 1961`));
  await screen.findByText('No posts yet');
  await press('Post');
  await fillIn('Note', NOTE);
  await press('Publish');
  await screen.findByRole('button', { name: 'Post options' });

  expect(screen.getByText(NOTE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: `Open ${title}` })).toBeOnTheScreen();
});
