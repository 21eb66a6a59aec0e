import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import { searchItemsAndPeople } from '../../services/search';
import { openItem, pressItemRow, searchFor } from '../support/app/catalogGestures';
import { fillIn, press } from '../support/app/gestures';
import { launchApp, launchAppAs } from '../support/app/phone';
import { addArtist, addEvent, addIndexedItem, addPlace } from '../support/indexedItems';
import { addItem, createMember, createUniqueWord } from '../support/members';
import { waitForDocument } from '../support/serverDocuments';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
// The real search, wrapped so that a test can hold back one response.
jest.mock('../../services/search', () => {
  const search = jest.requireActual('../../services/search');
  return { ...search, searchItemsAndPeople: jest.fn(search.searchItemsAndPeople) };
});

let member;
let word;

beforeEach(async () => {
  member = await createMember('Ana');
  word = createUniqueWord();
});

test('a slow response for an earlier text does not replace the results', async () => {
  await Promise.all(
    ['solaris', 'sonata'].map((name) => addIndexedItem(member, { title: `${word} ${name}` })),
  );
  const slowPage = await searchItemsAndPeople(member, `${word} so`);
  await launchAppAs(member);
  let deliverResponse;
  searchItemsAndPeople.mockImplementationOnce(
    () => new Promise((resolve) => (deliverResponse = () => resolve(slowPage))),
  );
  await searchFor(`${word} so`);
  await waitFor(() => expect(deliverResponse).toBeDefined());
  await fillIn('Search', `${word} solaris`);
  await screen.findByText(`${word} solaris`);

  deliverResponse();
  await press(`Save ${word} solaris`);
  await screen.findByRole('button', { name: `Unsave ${word} solaris` });

  expect(slowPage.rows).toHaveLength(2);
  expect(screen.queryByText(`${word} sonata`)).toBeNull();
});

test('a filter narrows the results, and presets a new item', async () => {
  await Promise.all(
    ['book', 'movie'].map((subtype) =>
      addIndexedItem(member, { subtype, title: `${word} ${subtype}` }),
    ),
  );
  await launchAppAs(member);
  await searchFor(word);
  await screen.findByText(`${word} book`);

  await press('Movies', 'radio');
  await waitFor(() => expect(screen.queryByText(`${word} book`)).toBeNull());
  await screen.findByText(`${word} movie`);
  await press('Create new item');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(word);
  expect(screen.getByRole('radio', { name: 'Movie' })).toBeChecked();
});

test('a recent search survives a restart, and is erased at sign-out', async () => {
  await addIndexedItem(member, { title: word });
  const phone = await launchAppAs(member);
  await openItem(word);

  await launchApp(phone);
  await press('Explore', 'tab');
  await press(`Search for ${word}`);
  await screen.findByLabelText(`Save ${word}`);
  await press('Your profile');
  await press('Settings');
  await press('Sign out');
  await screen.findByRole('button', { name: 'Continue with e-mail' });

  await waitFor(() =>
    expect([...phone.adapters.fileStorage.files.values()].join()).not.toContain(word),
  );
});

test('a work leads to its link, and to its creator’s works and the member who claims the name', async () => {
  const artistId = await addArtist(member, 'Juan Rulfo');
  const externalUrl = 'https://www.example.org/pedro';
  await Promise.all([
    addIndexedItem(member, { title: word, creatorIds: [artistId], externalUrl }),
    writeAsServer(EMULATOR_PROFILES.test, `users/${member.userId}`, {
      featuredArtistIds: [artistId],
    }),
  ]);
  await launchAppAs(member);
  await openItem(word);

  await press('Open example.org', 'link');
  await press('Juan Rulfo', 'link');

  expect(openBrowserAsync).toHaveBeenCalledWith(externalUrl);
  expect(
    await screen.findByRole('button', { name: `${word}, Book, Juan Rulfo` }),
  ).toBeOnTheScreen();
  await screen.findByText('Members who say this is them');
  expect(screen.getByRole('button', { name: `Ana, @${member.handle}` })).toBeOnTheScreen();
});

test('a place leads to its upcoming event, shown with the time at the venue', async () => {
  const venueId = await addPlace(member, {
    title: word,
    addressText: 'Ueno Park',
    lat: 35.7,
    lng: 139.8,
  });
  const startsAt = Date.parse('2099-07-10T08:00:00+09:00');
  await addEvent(member, { title: 'Late Quartets', venueId, startsAt, timeZone: 'Asia/Tokyo' });
  await launchAppAs(member);
  await openItem(word);
  expect(screen.getByText('35.7, 139.8')).toBeOnTheScreen();

  await pressItemRow('Late Quartets');

  expect(await screen.findByText('Fri 10 Jul 2099, 08:00')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: `Venue: ${word}` })).toBeOnTheScreen();
});

test('the creator can edit an item for 24 hours, and then only report an error', async () => {
  const itemId = await addIndexedItem(member, { title: word });
  await launchAppAs(member);
  await openItem(word);

  await press('More');
  await press('Edit');
  await fillIn('Year (optional)', '-441');
  await press('Save changes');
  await screen.findByText('Book · 441 BCE');
  await waitForDocument(`items/${itemId}`, (item) => item.year === -441);
  await writeAsServer(EMULATOR_PROFILES.test, `items/${itemId}`, {
    createdAt: new Date(0),
    year: 8,
  });
  await screen.findByText('Book · 8');
  await press('More');

  expect(await screen.findByRole('button', { name: 'Report an error' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('offline, the picker searches the items that the phone holds', async () => {
  await Promise.all(
    ['Páramo', 'Solaris'].map((name) => addItem(member, { title: `${name} ${word}` })),
  );
  const phone = await launchAppAs(member);
  await press('Compose');
  await press(/^Choose an item/);
  await screen.findByText(`Solaris ${word}`);

  phone.adapters.networkState.setConnected(false);
  await screen.findByText('Available offline');
  await fillIn('Search items', 'paramo');
  await waitFor(() => expect(screen.queryByText(`Solaris ${word}`)).toBeNull());
  await pressItemRow(`Páramo ${word}`);

  expect(
    await screen.findByRole('button', { name: `Change item: Páramo ${word}` }),
  ).toBeOnTheScreen();
});

describe('a new item', () => {
  async function openEditor(title) {
    await launchAppAs(member);
    await searchFor(title);
    await press('Create new item');
  }

  async function typeDate(buttonName, date) {
    await press(buttonName);
    await press('Type in date');
    // The library's input has no accessible name.
    fireEvent.changeText(await screen.findByTestId('text-input-outlined'), date);
    await press('Done');
  }

  test('gets a creator who is created without losing the form', async () => {
    const name = `Juan ${createUniqueWord()}`;
    await openEditor(word);
    await fillIn('Year (optional)', '1955');

    await press('Add creator');
    await fillIn('Search items', name);
    await press('Create new item');
    await screen.findByText('New artist');
    await press('Create item');
    await screen.findByRole('button', { name: `Remove ${name}` });
    await press('Create item');

    expect(await screen.findByRole('link', { name })).toBeOnTheScreen();
    expect(screen.getByText('Book · 1955')).toBeOnTheScreen();
  });

  test('is flagged as a possible duplicate, and the existing item is offered', async () => {
    const creatorIds = [await addArtist(member, 'Juan Rulfo')];
    await addIndexedItem(member, { title: `Páramo ${word}`, creatorIds, year: 1955 });
    await openEditor(word);

    await fillIn('Title', `paramo ${word}`);
    await screen.findByText('Possible duplicate');
    expect(screen.getByRole('button', { name: 'Create item' })).toBeEnabled();
    await press(`Use Páramo ${word}, Book · 1955, Juan Rulfo`);

    expect(await screen.findByRole('heading', { name: `Páramo ${word}` })).toBeOnTheScreen();
  });

  test('is refused while its end is before its start', async () => {
    await openEditor(word);
    await press('Event', 'radio');
    await press('All day', 'switch');
    await typeDate('Start date', '10/07/2099');
    await typeDate('End date', '09/07/2099');

    await press('Create item');
    await screen.findByText('The end can’t be before the start.');
    await press('Remove end');
    await press('Create item');

    expect(await screen.findByText('Fri 10 Jul 2099, all day')).toBeOnTheScreen();
  });
});
