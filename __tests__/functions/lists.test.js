import { Query } from 'firebase-admin/firestore';

import { deleteListEntries } from '../../functions/lists/deleteListEntries';
import { refreshListPreview } from '../../functions/lists/refreshListPreview';
import { LIMITS } from '../../functions/shared/limits';
import { buildList } from '../support/documents';
import { setUpHandlerContext, writeAndCreateEvent } from '../support/handlerContext';
import { readDocument, storeDocuments, writeUpdate } from '../support/triggerEvents';

const context = setUpHandlerContext();
const LIST_PATH = 'lists/list';
const ENTRIES_PATH = `${LIST_PATH}/entries`;
const LIST_PARAMS = { listId: 'list' };

afterEach(() => jest.restoreAllMocks());

function buildEntry(itemId, position, note = null) {
  return { listId: 'list', itemId, position, note };
}

/** Stores a list whose entries are at positions 0, 10, 20 and so on. */
function storeList(itemIds) {
  const entries = itemIds.map((id, index) => [`${ENTRIES_PATH}/${id}`, buildEntry(id, index * 10)]);
  const list = buildList({ entryCount: itemIds.length, previewItemIds: itemIds.slice(0, 4) });
  return storeDocuments(context, { [LIST_PATH]: list, ...Object.fromEntries(entries) });
}

/** A `position` of null removes the entry. */
function writeEntry(itemId, position, note) {
  const entry = position === null ? null : buildEntry(itemId, position, note);
  const params = { ...LIST_PARAMS, itemId };
  return writeAndCreateEvent(context, `${ENTRIES_PATH}/${itemId}`, params, entry);
}

async function readPreview() {
  return (await readDocument(context, LIST_PATH)).previewItemIds;
}

async function countEntries() {
  return (await context.firestore.collection(ENTRIES_PATH).get()).size;
}

describe('refreshListPreview', () => {
  test.each([
    ['adding to a short list', 'ab', 'c', 20, 'abc'],
    ['moving an entry to the top', 'abcde', 'e', -10, 'eabc'],
    ['moving an entry into the last slot', 'abcde', 'e', 25, 'abce'],
    ['moving an entry out of the preview', 'abcde', 'a', 50, 'bcde'],
    ['removing an entry', 'abcde', 'b', null, 'acde'],
    ['removing the only entry', 'a', 'a', null, ''],
  ])('follows %s', async (_, itemIds, itemId, position, expectedIds) => {
    await storeList([...itemIds]);

    await refreshListPreview(context, await writeEntry(itemId, position));

    expect(await readPreview()).toEqual([...expectedIds]);
  });

  test('gives the same preview when events are reversed and repeated', async () => {
    await storeList([...'abcdef']);
    const events = [
      await writeEntry('d', null),
      await writeEntry('f', 35),
      await writeEntry('a', 90),
    ];

    for (const event of [...events].reverse().concat(events)) {
      await refreshListPreview(context, event);
    }

    expect(await readPreview()).toEqual([...'bcfe']);
  });

  test.each([
    ['an entry added after the preview', 'f', 50, null],
    ['a note', 'a', 0, 'A note'],
  ])('runs no query for %s', async (_, itemId, position, note) => {
    await storeList([...'abcde']);
    const event = await writeEntry(itemId, position, note);
    const runQuery = jest.spyOn(Query.prototype, 'get');

    await refreshListPreview(context, event);

    expect(runQuery).not.toHaveBeenCalled();
  });

  test('does not recreate a deleted list', async () => {
    await refreshListPreview(context, await writeEntry('a', 0));

    expect(await readDocument(context, LIST_PATH)).toBeUndefined();
  });
});

describe('deleteListEntries', () => {
  test('deletes every entry of a full list', async () => {
    await storeList(Array.from({ length: LIMITS.listEntries }, (_, index) => `item-${index}`));

    await deleteListEntries(
      context,
      await writeAndCreateEvent(context, LIST_PATH, LIST_PARAMS, null),
    );

    expect(await countEntries()).toBe(0);
  });

  test('deletes the entries when another member has created a list with the same id', async () => {
    await storeList([...'ab']);
    const deletion = await writeAndCreateEvent(context, LIST_PATH, LIST_PARAMS, null);
    await storeDocuments(context, { [LIST_PATH]: buildList({ ownerId: 'other' }) });

    await deleteListEntries(context, deletion);

    expect(await countEntries()).toBe(0);
  });

  test('keeps the entries of an edited list', async () => {
    await storeList([...'ab']);

    await deleteListEntries(
      context,
      await writeUpdate(context, LIST_PATH, LIST_PARAMS, { title: 'New' }),
    );

    expect(await countEntries()).toBe(2);
  });
});
