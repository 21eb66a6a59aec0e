import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { strToU8 } from 'fflate';

import * as exploreService from '../../services/explore';
import { press } from '../support/app/gestures';
import { launchAppAs } from '../support/app/phone';
import { createQueuedDocumentPicker } from '../support/fileAdapters';
import { buildArchive, buildLetterboxdListCsv, WATCHED_HEADER } from '../support/libraryExports';
import { addPost, createMember, createUniqueWord } from '../support/members';

const createFile = (name, text) => ({ name, bytes: strToU8(text) });

async function openImport(...files) {
  const documentPicker = createQueuedDocumentPicker(...files);
  await launchAppAs(await createMember(), { adapters: { documentPicker } });
  await press('Saved');
  await press('Import a library');
  await press('Choose a file');
}

test('Explore shows items, requests and people to a member who follows nobody', async () => {
  const author = await createMember();
  await Promise.all([addPost(author), addPost(author, { kind: 'request' })]);
  await launchAppAs(await createMember());

  await press('Explore', 'tab');

  for (const name of ['Popular this week', 'Open requests', 'People to follow']) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('Explore invites the first item on an empty network, and reloads on return', async () => {
  // The project that the test files share is never empty.
  const sections = { popular: [], events: [], requests: [], lists: [], people: [] };
  jest
    .spyOn(exploreService, 'fetchExplore')
    .mockResolvedValueOnce({ sections, isCatalogEmpty: true })
    .mockResolvedValueOnce({ sections, isCatalogEmpty: false });
  await launchAppAs(await createMember());

  await press('Explore', 'tab');
  await press('Add the first item');
  await screen.findByRole('button', { name: 'Create item' });
  await press('Close');

  expect(await screen.findByRole('button', { name: 'Post something' })).toBeOnTheScreen();
  expect(screen.queryByText('Popular this week')).toBeNull();
});

test('a file of another kind is refused with a message, and the next one is previewed', async () => {
  await openImport(
    createFile('contacts.csv', 'Name,Phone\nAna,123'),
    createFile('slow.csv', buildLetterboxdListCsv([{}, {}])),
  );

  await screen.findByText(/^This isn’t a Goodreads or Letterboxd export/);
  await press('Choose a file');

  expect(await screen.findByText('2 films')).toBeOnTheScreen();
  expect(screen.getByText('1 private list')).toBeOnTheScreen();
});

test('a cancelled import keeps its first batch and continues with the rest', async () => {
  // A file's saves and each list are separate batches.
  const title = createUniqueWord();
  const bytes = buildArchive({
    'watched.csv': `${WATCHED_HEADER}\n2021-03-01,${title},1979,https://boxd.it/${title}`,
    'lists/slow.csv': buildLetterboxdListCsv([{ Name: title, URL: `https://boxd.it/${title}` }]),
  });
  await openImport({ name: 'letterboxd.zip', bytes });
  const startButton = await screen.findByRole('button', { name: 'Start import' });

  // Both presses precede the server's first response.
  fireEvent.press(startButton);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel import' }));

  await screen.findByText('Import stopped');
  expect(screen.getByText('1 item added to Saved')).toBeOnTheScreen();
  expect(screen.queryByText('1 item added to 1 list')).toBeNull();
  await press('Continue import');
  expect(await screen.findByText('1 item added to 1 list')).toBeOnTheScreen();
});

test('the export shares one JSON file with the member’s data', async () => {
  const member = await createMember();
  await addPost(member, { note: 'Exported note' });
  const { sharing } = (await launchAppAs(member)).adapters;

  await press('Your profile');
  await press('Settings');
  await press(/^Export/);

  await waitFor(() => expect(sharing.files).toHaveLength(1));
  expect(JSON.parse(sharing.files[0].text)).toMatchObject({
    profile: { handle: member.handle },
    posts: [{ note: 'Exported note', item: { title: 'Solaris' } }],
  });
});
