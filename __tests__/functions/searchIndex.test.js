import { indexItem } from '../../functions/catalog/indexItem';
import { indexUser } from '../../functions/catalog/indexUser';
import { propagateItemRename } from '../../functions/catalog/propagateItemRename';
import { indexSave } from '../../functions/saves/indexSave';
import { reindexSavesOfItem } from '../../functions/saves/reindexSavesOfItem';
import { parseSearchQuery } from '../../functions/shared/search';
import { buildItem, buildUser } from '../support/documents';
import { setUpHandlerContext, writeAndCreateEvent } from '../support/handlerContext';
import { readDocument, storeDocuments, writeUpdate } from '../support/triggerEvents';

const context = setUpHandlerContext();

async function searchCollection(collectionPath, text) {
  const query = parseSearchQuery(text).reduce(
    (partialQuery, term) => partialQuery.where(`searchTerms.${term}`, '==', true),
    context.firestore.collection(collectionPath),
  );
  return (await query.get()).docs.map(({ id }) => id);
}

async function createItem(itemId, fields) {
  const event = await writeAndCreateEvent(
    context,
    `items/${itemId}`,
    { itemId },
    buildItem(fields),
  );
  await indexItem(context, event);
  return event;
}

const writeItemUpdate = (itemId, fields) =>
  writeUpdate(context, `items/${itemId}`, { itemId }, fields);

describe('users', () => {
  const writeUser = (fields) =>
    writeAndCreateEvent(context, 'users/user', { userId: 'user' }, buildUser(fields));

  test.each([
    ['night_reader_7', ['night_reader_7', '@night_re', 'reader', 'nightreader', 'ines nuñ']],
    ['__a__', ['__a__', '@__a__']],
    ['____', ['____', '@____']],
  ])('the handle %s is found by %j', async (handle, queries) => {
    await indexUser(context, await writeUser({ handle, displayName: 'Inês Nunes' }));

    const results = await Promise.all(queries.map((query) => searchCollection('users', query)));
    expect(results).toEqual(queries.map(() => ['user']));
  });

  test('a late event does not index a deleted user', async () => {
    const event = await writeUser();
    await storeDocuments(context, { 'users/user': { deletedAt: new Date() } });

    await indexUser(context, event);

    expect(Object.keys(await readDocument(context, 'users/user'))).toEqual(['deletedAt']);
  });
});

describe('items', () => {
  beforeEach(() =>
    storeDocuments(context, {
      'items/rulfo': buildItem({ type: 'artist', title: 'Juan Rulfo' }),
      'items/arreola': buildItem({ type: 'artist', title: 'Arreola' }),
      'items/venue': buildItem({ type: 'place', title: 'Coliseu' }),
    }),
  );

  test('stores normalized titles, creator names in order and the venue name', async () => {
    await createItem('item', {
      title: 'Pedro Páramo',
      alternateTitles: ['Los Murmullos'],
      creatorIds: ['rulfo', 'arreola'],
      venueId: 'venue',
    });

    expect(await readDocument(context, 'items/item')).toMatchObject({
      normalizedTitle: 'pedro paramo',
      normalizedTitles: ['pedro paramo', 'los murmullos'],
      creatorNames: ['Juan Rulfo', 'Arreola'],
      venueName: 'Coliseu',
    });
  });

  test.each(['rulfo ped', '鉄道', '÷', 'constructor'])('%s finds the item', async (query) => {
    const alternateTitles = ['銀河鉄道の夜', '÷', 'Constructor'];
    await createItem('item', { title: 'Pedro Páramo', alternateTitles, creatorIds: ['rulfo'] });

    expect(await searchCollection('items', query)).toEqual(['item']);
  });

  test('a late event indexes the current title only', async () => {
    const creation = await createItem('item', { title: 'Solaris' });
    await writeItemUpdate('item', { title: 'Fiasco' });

    await indexItem(context, creation);

    expect(await searchCollection('items', 'fiasco')).toEqual(['item']);
    expect(await searchCollection('items', 'solaris')).toEqual([]);
  });

  test('a count change causes no Firestore access', async () => {
    await createItem('item');
    const event = await writeItemUpdate('item', { postCount: 1 });

    for (const handleEvent of [indexItem, propagateItemRename, reindexSavesOfItem]) {
      await expect(handleEvent({ firestore: null }, event)).resolves.toBeUndefined();
    }
  });

  test('a renamed artist reaches their works and search', async () => {
    await createItem('item', { creatorIds: ['rulfo'] });

    await propagateItemRename(context, await writeItemUpdate('rulfo', { title: 'Vizcaíno' }));

    expect((await readDocument(context, 'items/item')).creatorNames).toEqual(['Vizcaíno']);
    expect(await searchCollection('items', 'vizcaino')).toEqual(['item']);
  });

  test('a renamed place reaches its events', async () => {
    await createItem('item', { type: 'event', venueId: 'venue' });

    await propagateItemRename(context, await writeItemUpdate('venue', { title: 'Tivoli' }));

    expect((await readDocument(context, 'items/item')).venueName).toBe('Tivoli');
  });
});

describe('saves', () => {
  const SAVE_PATH = 'saves/reader_item';
  const writeSave = () =>
    writeAndCreateEvent(context, SAVE_PATH, { saveId: 'reader_item' }, { itemId: 'item' });

  test('a save gets the category and times of its item', async () => {
    await createItem('item', { type: 'event', subtype: 'concert', startsAt: new Date(1000) });

    await indexSave(context, await writeSave());

    const { category, startsAt, endsAt } = await readDocument(context, SAVE_PATH);
    expect([category, startsAt.toMillis(), endsAt]).toEqual(['event', 1000, null]);
  });

  test('a change of the item reaches its saves', async () => {
    await createItem('item');
    await indexSave(context, await writeSave());

    const event = await writeItemUpdate('item', { subtype: 'movie', creatorNames: ['Tarkovsky'] });
    await reindexSavesOfItem(context, event);

    expect((await readDocument(context, SAVE_PATH)).category).toBe('movie');
    expect(await searchCollection('saves', 'solaris tark')).toEqual(['reader_item']);
  });

  test('a late event does not re-create a deleted save', async () => {
    await createItem('item');
    const event = await writeSave();
    await context.firestore.doc(SAVE_PATH).delete();

    await indexSave(context, event);

    expect(await readDocument(context, SAVE_PATH)).toBeUndefined();
  });
});
