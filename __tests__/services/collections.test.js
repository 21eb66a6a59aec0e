import { setListPositions } from '../../services/listEntries';
import { fetchSavePage, restoreSave, setSaved, setSaveStatus } from '../../services/saves';
import { planMove } from '../../utils/listOrder';
import { addList, fetchEntries, fetchEntryIds } from '../support/lists';
import { addItem, createMember } from '../support/members';
import { waitForSave } from '../support/saves';

const DAY_MS = 24 * 60 * 60 * 1000;

let member;

beforeEach(async () => {
  member = await createMember();
});

/** Saves a new item for each of `itemFields`, in order, and returns their ids once indexed. */
async function saveItems(itemFields) {
  const itemIds = await Promise.all(itemFields.map((fields) => addItem(member, fields)));
  for (const itemId of itemIds) await setSaved(member, itemId, true);
  for (const itemId of itemIds) await waitForSave(member, itemId);
  return itemIds;
}

async function fetchSavedIds(filter = {}) {
  return (await fetchSavePage(member, filter)).rows;
}

test('Saved pages through every save once, newest first', async () => {
  const itemIds = await saveItems(Array.from({ length: 32 }, () => ({})));

  const firstPage = await fetchSavePage(member, {});
  const lastPage = await fetchSavePage(member, {}, firstPage.nextCursor);

  expect([...firstPage.rows, ...lastPage.rows]).toEqual(itemIds.reverse());
  expect(lastPage.nextCursor).toBeNull();
});

test('the type, status and text filters of Saved combine', async () => {
  const [novelId, filmId, otherNovelId] = await saveItems([
    { title: 'Pedro Páramo' },
    { title: 'Pedro Páramo', subtype: 'movie' },
    { title: 'Solaris' },
  ]);
  await setSaveStatus(member, novelId, 'done');

  expect(await fetchSavedIds({ category: 'book' })).toEqual([otherNovelId, novelId]);
  expect(await fetchSavedIds({ saveStatus: 'done' })).toEqual([novelId]);
  expect(await fetchSavedIds({ category: 'book', saveStatus: 'planned' })).toEqual([otherNovelId]);
  expect(await fetchSavedIds({ category: 'movie', text: 'PARAMO ped' })).toEqual([filmId]);
});

test('saved events are listed by date, with running ones and without ended ones', async () => {
  const now = Date.now();
  const buildEvent = (startDay, endDay) => ({
    type: 'event',
    subtype: 'exhibition',
    timeZone: 'Europe/Lisbon',
    startsAt: new Date(now + startDay * DAY_MS),
    endsAt: endDay ? new Date(now + endDay * DAY_MS) : null,
  });
  const [soonId, laterId, runningId] = await saveItems([
    buildEvent(2),
    buildEvent(9, 12),
    buildEvent(-30, 30),
    buildEvent(-30, -3),
    buildEvent(-3),
    { title: 'Not an event' },
  ]);

  expect(await fetchSavedIds({ eventsSince: now })).toEqual([runningId, soonId, laterId]);
});

test('a restored save keeps its status and its index', async () => {
  const itemIds = await saveItems([{}, {}, {}]);
  await setSaveStatus(member, itemIds[1], 'done');
  const { items } = await fetchSavePage(member, { saveStatus: 'done' });
  await setSaved(member, itemIds[1], false);

  await restoreSave(member, items[0]);

  expect(await fetchSavedIds({ saveStatus: 'done' })).toEqual([itemIds[1]]);
  expect(await fetchSavedIds()).toEqual(itemIds.reverse());
});

test('a move into an exhausted gap stores the renumbered list', async () => {
  const { listId, itemIds } = await addList(member, { itemTitles: [...'ABC'] });
  await setListPositions(member, listId, [{ id: itemIds[1], position: 1 }]);

  await setListPositions(
    member,
    listId,
    planMove(await fetchEntries(member, listId), itemIds[2], 1),
  );

  expect(await fetchEntryIds(member, listId)).toEqual([itemIds[0], itemIds[2], itemIds[1]]);
});
