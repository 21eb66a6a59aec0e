import { screen } from '@testing-library/react-native';

import { fetchDocument } from '../../services/documents';
import { fetchListPage } from '../../services/lists';
import { setSaved } from '../../services/saves';
import { fillIn, press } from '../support/app/gestures';
import { dragEntry, expectEntryTitles, openOwnList } from '../support/app/listGestures';
import { launchApp, launchAppAs } from '../support/app/phone';
import { fetchEntryIds, waitForEntry } from '../support/lists';
import { addItem, createMember } from '../support/members';

const LIST_TITLE = 'Short and strange';
const ITEM_TITLES = ['Invisible Cities', 'Pedro Páramo', 'Solaris'];
const REORDERED_TITLES = ['Solaris', 'Invisible Cities', 'Pedro Páramo'];

async function addSavedItemToList(title, expectedSummary) {
  await press(`${title}, Book`);
  await press('Add to list');
  await press(LIST_TITLE, 'checkbox');
  await screen.findByText(expectedSummary);
  await screen.findByRole('checkbox', { name: LIST_TITLE, checked: true, busy: false });
  await press('Close');
  await press('Back');
}

test('a private list keeps its dragged order after a restart, and is hidden from others', async () => {
  const [owner, otherMember] = await Promise.all([createMember(), createMember()]);
  const itemIds = await Promise.all(ITEM_TITLES.map((title) => addItem(owner, { title })));
  await Promise.all(itemIds.map((itemId) => setSaved(owner, itemId, true)));
  const phone = await launchAppAs(owner);

  await press('Saved');
  await press('Lists');
  await press('Create a list');
  await fillIn('Title', LIST_TITLE);
  await press('Private', 'radio');
  await press('Create list');
  await screen.findByText('Nothing in this list yet');
  const [listId] = (await fetchListPage(owner, owner.userId)).rows;
  await press('Back');
  await press('Back');
  await addSavedItemToList(ITEM_TITLES[0], '1 item · Private');
  await addSavedItemToList(ITEM_TITLES[1], '2 items · Private');
  await addSavedItemToList(ITEM_TITLES[2], '3 items · Private');
  await press('Back');
  await openOwnList(LIST_TITLE);
  await expectEntryTitles(ITEM_TITLES);

  await dragEntry('Solaris', 0);
  await expectEntryTitles(REORDERED_TITLES);
  await waitForEntry(listId, itemIds[2], ({ position }) => position < 0);

  await launchApp(phone);
  await openOwnList(LIST_TITLE);
  await screen.findByRole('button', { name: 'Add an item', disabled: false });
  await expectEntryTitles(REORDERED_TITLES);

  const denial = { code: 'permission-denied' };
  expect((await fetchListPage(otherMember, owner.userId)).rows).toEqual([]);
  await expect(fetchDocument(otherMember, `lists/${listId}`)).rejects.toMatchObject(denial);
  await expect(fetchEntryIds(otherMember, listId)).rejects.toMatchObject(denial);
});
