import { act, screen, waitFor } from '@testing-library/react-native';

import { EMULATOR_PROFILES } from '../../dev/emulators/profiles';
import { writeAsServer } from '../../dev/emulators/writeAsServer';
import { LIMITS } from '../../functions/shared/limits';
import { setFollowed } from '../../services/follows';
import { updateList } from '../../services/lists';
import { setSaved } from '../../services/saves';
import { fillIn, press } from '../support/app/gestures';
import { expectEntryTitles, openOwnList } from '../support/app/listGestures';
import { launchApp, launchAppAs } from '../support/app/phone';
import { addList, waitForEntry, waitForEntryCount } from '../support/lists';
import { addItem, createMember } from '../support/members';
import { waitForSave, waitForUnsave } from '../support/saves';
import { readDocument, waitForDocument } from '../support/serverDocuments';

const LIST_TITLE = 'Short and strange';
// Undo must stay on screen while the test waits for the server.
const LONG_TOAST = { timeouts: { toast: 90_000 } };

let member;

beforeEach(async () => {
  member = await createMember();
});

async function addSavedItem(fields) {
  const itemId = await addItem(member, fields);
  await setSaved(member, itemId, true);
  await waitForSave(member, itemId);
  return itemId;
}

function expectSavedTitles(expectedTitles) {
  const getLabels = () =>
    screen
      .queryAllByRole('button', { name: /^Unsave / })
      .map(({ props }) => props.accessibilityLabel);
  return waitFor(() =>
    expect(getLabels()).toEqual(expectedTitles.map((title) => `Unsave ${title}`)),
  );
}

async function openAddToList(title) {
  await press('Saved');
  await press(`${title}, Book`);
  await press('Add to list');
}

async function selectEntryAction(title, actionTitle) {
  await press(`Options for ${title}`);
  await press(actionTitle);
}

describe('Saved', () => {
  test('Undo brings back an unsaved item with its mark', async () => {
    const itemId = await addSavedItem({ title: 'Roma', subtype: 'movie' });
    await launchAppAs(member, LONG_TOAST);
    await press('Saved');
    await screen.findByText('Want to watch');
    await press('Watched: Roma', 'checkbox');
    await press('Unsave Roma');
    await waitForUnsave(member, itemId);

    await press('Undo');

    expect(await waitForSave(member, itemId)).toMatchObject({ saveStatus: 'done' });
    expect(await screen.findByRole('checkbox', { name: 'Watched: Roma' })).toBeChecked();
  });

  test('a search narrows the grid', async () => {
    await Promise.all([addSavedItem({ title: 'Pedro Páramo' }), addSavedItem()]);
    await launchAppAs(member);
    await press('Saved');
    await press('Search');

    await fillIn('Search Saved', 'paramo');

    await expectSavedTitles(['Pedro Páramo']);
  });

  test('saved items are shown, read-only, after a restart without a connection', async () => {
    await addSavedItem();
    const phone = await launchAppAs(member);
    await press('Saved');
    await expectSavedTitles(['Solaris']);
    act(() => phone.adapters.networkState.setConnected(false));

    await launchApp(phone);
    await press('Saved');

    expect(await screen.findByRole('button', { name: 'Unsave Solaris' })).toBeDisabled();
  });
});

describe('lists', () => {
  test('A, B, C, D; move D first; remove B; add E; restart: D, A, C, E', async () => {
    const { listId } = await addList(member, { itemTitles: [...'ABCD'] });
    await addSavedItem({ title: 'E' });
    const phone = await launchAppAs(member);
    await openOwnList(LIST_TITLE);

    await selectEntryAction('D', 'Move to top');
    await selectEntryAction('B', 'Remove from list');
    await waitForEntryCount(listId, 3);
    await press('Back');
    await press('Back');
    await press('E, Book');
    await press('Add to list');
    await press(LIST_TITLE, 'checkbox');
    await waitForEntryCount(listId, 4);
    await launchApp(phone);
    await openOwnList(LIST_TITLE);

    await expectEntryTitles([...'DACE']);
  });

  test('Move up and Move down shift an entry by one', async () => {
    const { listId, itemIds } = await addList(member, { itemTitles: [...'ABC'] });
    await launchAppAs(member);
    await openOwnList(LIST_TITLE);

    await selectEntryAction('A', 'Move down');
    await selectEntryAction('C', 'Move up');

    await expectEntryTitles([...'BCA']);
    const expectedIds = [itemIds[1], itemIds[2], itemIds[0]];
    await waitForDocument(
      `lists/${listId}`,
      (list) => list.previewItemIds?.join() === expectedIds.join(),
    );
  });

  test('Undo brings back a removed entry with its note and its index', async () => {
    const { listId, itemIds } = await addList(member, { itemTitles: [...'AB'] });
    await launchAppAs(member, LONG_TOAST);
    await openOwnList(LIST_TITLE);
    await selectEntryAction('A', 'Add a note');
    await fillIn('Note', ' Start here ');
    await press('Save note');
    await screen.findByText('Start here');
    await selectEntryAction('A', 'Remove from list');
    await expectEntryTitles(['B']);
    await waitForEntryCount(listId, 1);

    await press('Undo');

    await expectEntryTitles([...'AB']);
    expect(await waitForEntry(listId, itemIds[0])).toMatchObject({
      position: 0,
      note: 'Start here',
    });
  });

  test('a list created from "Add to list" holds the item', async () => {
    await addSavedItem();
    await launchAppAs(member);
    await openAddToList('Solaris');
    await press('New list');
    await fillIn('Title', LIST_TITLE);
    await press('Create list');
    await screen.findByText('Added to your new list');

    await press('Add to list');

    expect(
      await screen.findByRole('checkbox', { name: LIST_TITLE, checked: true }),
    ).toBeOnTheScreen();
  });

  test('the 501st entry is refused with a notice', async () => {
    const { listId } = await addList(member);
    await writeAsServer(EMULATOR_PROFILES.test, `lists/${listId}`, {
      entryCount: LIMITS.listEntries,
    });
    await addSavedItem();
    await launchAppAs(member);
    await openAddToList('Solaris');

    await press(LIST_TITLE, 'checkbox');

    expect(await screen.findByText(/^This list is full/)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: LIST_TITLE })).not.toBeChecked();
  });

  test('a deleted list leaves Lists', async () => {
    const { listId } = await addList(member, { itemTitles: ['A'] });
    await launchAppAs(member);
    await openOwnList(LIST_TITLE);

    await press('List options');
    await press('Delete list');
    await press('Delete');

    await screen.findByText('List deleted');
    expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
    expect(await readDocument(`lists/${listId}`)).toBeUndefined();
  });

  test('another member reads a public list until its owner makes it private', async () => {
    const owner = await createMember('Hana Sato');
    const { listId } = await addList(owner, { itemTitles: ['Wild Geese'] });
    await setFollowed(member, owner.userId, true);
    await launchAppAs(member);
    await press('Your profile');
    await press(/following$/);
    await press(/^Hana Sato/);
    await press('Lists', 'tab');
    await press(`${LIST_TITLE}, 1 item`);
    await screen.findByRole('button', { name: 'Save Wild Geese' });
    expect(screen.queryByRole('button', { name: /^(Options for|Drag to|Add an item)/ })).toBeNull();

    await updateList(owner, listId, { visibility: 'private' });

    expect(await screen.findByText('Not available')).toBeOnTheScreen();
    expect(screen.queryByText('Wild Geese')).toBeNull();
  });
});
