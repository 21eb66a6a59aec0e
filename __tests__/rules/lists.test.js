import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { increment, where } from 'firebase/firestore';

import { LIMITS } from '../../functions/shared/limits';
import { buildList } from '../support/documents';
import { setUpRulesEnvironment } from '../support/rulesEnvironment';
import {
  buildCountWrite,
  buildDelete,
  buildEntryAddition,
  buildEntryRemoval,
  buildEntryWrite,
  buildListWrite,
  buildSaveWrite,
  buildUpdate,
} from '../support/rulesWrites';

const { getAs, listAs, storeDocuments, writeAs } = setUpRulesEnvironment();

const ENTRY_PATH = 'lists/alice-list/entries/place';

test('creates a list and its first entry in one batch', async () => {
  const listWrite = buildListWrite({ entryCount: 1, lastChangedItemId: 'item' });

  await assertSucceeds(writeAs('alice', [...listWrite, ...buildEntryWrite('new-list', 'item')]));
});

test('accepts increment() as the change of entryCount', async () => {
  await assertSucceeds(writeAs('alice', buildEntryAddition('alice-list', 'item', increment(1))));
  await assertSucceeds(writeAs('alice', buildEntryRemoval('alice-list', 'item', increment(-1))));
});

test.each(
  Object.entries({
    'a save of a missing item': buildSaveWrite('missing'),
    'a save with an unknown status': buildSaveWrite('item', { saveStatus: 'abandoned' }),
    'a change to an unknown save status': buildUpdate('saves/alice_place', { saveStatus: null }),
    'a list with a blank title': buildListWrite({ title: ' ' }),
    'a list with an unknown visibility': buildListWrite({ visibility: 'friends' }),
    'a new list that counts a missing entry': buildListWrite({
      entryCount: 1,
      lastChangedItemId: 'item',
    }),
    'an entry without its count': buildEntryWrite('alice-list', 'item'),
    'a removal without its count': buildDelete(ENTRY_PATH),
    'a higher count without an entry': buildCountWrite('alice-list', 'item', 2),
    'a lower count without a removal': buildCountWrite('alice-list', 'place', 0),
    'an entry that leaves the count unchanged': buildEntryAddition('alice-list', 'item', 1),
    'an entry that counts twice': buildEntryAddition('alice-list', 'item', 3),
    'two entries that count once': [
      ...buildEntryWrite('alice-list', 'artist-1'),
      ...buildEntryAddition('alice-list', 'item', 2),
    ],
    'an entry that the list already holds': buildEntryAddition('alice-list', 'place', 2),
    'the removal of a missing entry': buildEntryRemoval('alice-list', 'item', 0),
    'an entry of a missing item': buildEntryAddition('alice-list', 'missing', 2),
    'an entry whose id names another item': buildEntryAddition('alice-list', 'item', 2, {
      itemId: 'place',
    }),
    "an entry in another member's list": buildEntryAddition('bob-list', 'item', 1),
    'an entry in a missing list': buildEntryWrite('missing', 'item'),
    'a fractional position': buildUpdate(ENTRY_PATH, { position: 0.5 }),
  }),
)('refuses %s', async (_, operations) => {
  await assertFails(writeAs('alice', operations));
});

test('accepts entries up to the limit and refuses the next', async () => {
  const entryCount = LIMITS.listEntries;
  const list = buildList({ ownerId: 'alice', entryCount: entryCount - 1 });
  await storeDocuments({ 'lists/alice-list': list });

  await assertSucceeds(writeAs('alice', buildEntryAddition('alice-list', 'item', entryCount)));
  await assertFails(writeAs('alice', buildEntryAddition('alice-list', 'artist-1', entryCount + 1)));
});

test('renumbers more entries in one batch than a batch has look-ups', async () => {
  const entries = Array.from({ length: 50 }, (_, index) =>
    buildEntryWrite('alice-list', `item-${index}`),
  ).flat();
  await storeDocuments(Object.fromEntries(entries.map(({ path, data }) => [path, data])));

  const moves = entries.flatMap(({ path }, position) => buildUpdate(path, { position }));

  await assertSucceeds(writeAs('alice', moves));
});

describe('a list that is made private', () => {
  beforeEach(() => writeAs('alice', buildUpdate('lists/alice-list', { visibility: 'private' })));

  test('stays readable by its owner', async () => {
    await assertSucceeds(getAs('alice', 'lists/alice-list'));
    await assertSucceeds(listAs('alice', 'lists/alice-list/entries'));
  });

  test('is refused to another member, as a missing list is', async () => {
    await assertFails(getAs('bob', 'lists/alice-list'));
    await assertFails(getAs('bob', 'lists/missing'));
  });

  test('hides its entries from another member', async () => {
    await assertFails(getAs('bob', ENTRY_PATH));
    await assertFails(listAs('bob', 'lists/alice-list/entries'));
  });

  test('cannot be found through a query', async () => {
    const ownerFilter = where('ownerId', '==', 'alice');

    await assertFails(listAs('bob', 'lists', ownerFilter, where('visibility', '==', 'private')));
  });
});

test('hides the entries of a deleted list before the trigger deletes them', async () => {
  await writeAs('alice', buildDelete('lists/alice-list'));

  await assertFails(listAs('bob', 'lists/alice-list/entries'));
});
