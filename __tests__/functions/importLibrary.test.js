import { strToU8 } from 'fflate';

import { indexItem, syncItemIndex } from '../../functions/catalog/indexItem';
import { importLibrary } from '../../functions/import/importLibrary';
import { registerItemKey } from '../../functions/import/itemKeys';
import { DAY_MS } from '../../functions/runtime/durations';
import { syncSaveIndex } from '../../functions/saves/indexSave';
import { buildImportBatches } from '../../utils/import/buildImportBatches';
import { parseLibraryExport } from '../../utils/import/parseLibraryExport';
import { buildItem, storeMember } from '../support/documents';
import {
  createCallableRequest,
  setUpHandlerContext,
  writeAndCreateEvent,
} from '../support/handlerContext';
import {
  buildGoodreadsCsv,
  buildLetterboxdListCsv,
  createDefaultRows,
  WATCHED_HEADER,
} from '../support/libraryExports';
import { readDocument, storeMembers } from '../support/triggerEvents';

const SOLARIS = { Title: 'Solaris' };
const context = setUpHandlerContext();

const loadDocs = async (path) => (await context.firestore.collection(path).get()).docs;
const loadField = async (path, field) => (await loadDocs(path)).map((doc) => doc.get(field)).sort();
const sendBatch = (userId, batch) => importLibrary(context, createCallableRequest(userId, batch));

async function importFile(userId, fileName, text) {
  const results = [];
  for (const batch of buildImportBatches(parseLibraryExport(strToU8(text), fileName))) {
    results.push(...(await sendBatch(userId, batch)).results);
  }
  return results;
}

const importBooks = (userId, ...books) => importFile(userId, 'a.csv', buildGoodreadsCsv(books));
const importList = (films) => importFile('ana', 'a.csv', buildLetterboxdListCsv(films));
const importFilms = (userId, ...codes) => {
  const rows = codes.map((code) => `2021-03-01,Home,2015,https://boxd.it/${code}`);
  return importFile(userId, 'watched.csv', [WATCHED_HEADER, ...rows].join('\n'));
};

/** Stores an item as a member would, and runs its triggers. */
async function addMemberItem(itemId, fields) {
  const path = `items/${itemId}`;
  const event = await writeAndCreateEvent(context, path, { itemId }, buildItem(fields));
  await indexItem(context, event);
  const after = await readDocument(context, path);
  await registerItemKey(context, { ...event, before: event.after, after });
}

beforeEach(() => storeMembers(context, ['ana', 'ben']));

test('stores a book as an item, its artist and a save dated when it was added', async () => {
  const [{ itemId }] = await importBooks('ana', SOLARIS);

  const book = await readDocument(context, `items/${itemId}`);
  const save = await readDocument(context, `saves/ana_${itemId}`);
  expect(book).toMatchObject({ title: 'Solaris', year: 1961, createdBy: 'import' });
  expect(await readDocument(context, `items/${book.creatorIds[0]}`)).toMatchObject({
    type: 'artist',
    title: 'Stanisław Lem',
    createdBy: 'import',
  });
  expect(save.saveStatus).toBe('done');
  expect(save.createdAt.toMillis()).toBe(Date.UTC(2020, 11, 24, 12));
});

test('leaves the index triggers nothing to write', async () => {
  await importBooks('ana', SOLARIS);
  const loadAll = async () => [...(await loadDocs('items')), ...(await loadDocs('saves'))];
  const documents = await loadAll();

  for (const { id, ref } of documents) {
    await (ref.parent.id === 'items' ? syncItemIndex : syncSaveIndex)(context.firestore, id);
  }

  const getUpdateTime = ({ updateTime }) => updateTime;
  expect((await loadAll()).map(getUpdateTime)).toEqual(documents.map(getUpdateTime));
});

test('keeps two films with one title and year apart, and adds nothing the second time', async () => {
  await importFilms('ana', 'a1', 'b2');

  const results = await importFilms('ana', 'b2', 'a1');

  expect(results.map(({ status }) => status)).toEqual(['existing', 'existing']);
  expect(await loadField('items', 'title')).toEqual(['Home', 'Home']);
  expect(await loadDocs('saves')).toHaveLength(2);
});

test('keeps such films apart when different members import them', async () => {
  const [anaFilm] = await importFilms('ana', 'a1');

  const [otherFilm, sameFilm] = await importFilms('ben', 'b2', 'a1');

  expect(otherFilm.itemId).not.toBe(anaFilm.itemId);
  expect(sameFilm.itemId).toBe(anaFilm.itemId);
});

test('recognizes a watched film in a diary that is imported later', async () => {
  await importFilms('ana', 'a1');
  const diary = `${WATCHED_HEADER},Watched Date\n2022-01-01,Home,2015,https://boxd.it/entry,`;

  expect(await importFile('ana', 'diary.csv', diary)).toMatchObject([{ status: 'existing' }]);
});

test('gives one item to members who import different editions at the same time', async () => {
  await Promise.all([
    importBooks('ana', SOLARIS),
    importBooks('ben', { ...SOLARIS, 'Book Id': 95558 }),
  ]);

  expect(await loadField('items', 'title')).toEqual(['Solaris', 'Stanisław Lem']);
  expect(await loadField('saves', 'userId')).toEqual(['ana', 'ben']);
});

test('keeps the volumes of a series that share a title', async () => {
  await importBooks('ana', { Title: 'Saga (Saga, #1)' }, { Title: 'Saga (Saga, #2)' });

  expect(await loadDocs('saves')).toHaveLength(2);
});

test.each([
  { Title: 'Spam' },
  { Title: 'Solaris!' },
  { Author: 'Spam' },
  { 'Original Publication Year': 5 },
])('does not pass %j, sent for the same external id, to another member', async (falseFields) => {
  await importBooks('ben', { ...SOLARIS, ...falseFields });

  const [{ itemId }] = await importBooks('ana', SOLARIS);

  expect(await readDocument(context, `items/${itemId}`)).toMatchObject({
    title: 'Solaris',
    year: 1961,
    creatorNames: ['Stanisław Lem'],
  });
});

test('reuses the book and the artist that a member added by hand', async () => {
  await addMemberItem('lem', { type: 'artist', subtype: null, title: 'Stanislaw Lem' });
  await addMemberItem('solaris', { title: 'SOLARIS', creatorIds: ['lem'] });

  const [solaris, eden] = await importBooks('ana', SOLARIS, { Title: 'Eden' });

  expect(solaris.itemId).toBe('solaris');
  expect((await readDocument(context, `items/${eden.itemId}`)).creatorIds).toEqual(['lem']);
});

test('does not reuse an item that was renamed', async () => {
  await addMemberItem('home', { subtype: 'movie', title: 'Home', year: 2015 });
  await addMemberItem('home', { subtype: 'movie', title: 'Spam', year: 2015 });

  const [{ itemId }] = await importFilms('ana', 'a1');

  expect(itemId).not.toBe('home');
});

test('stores a private list in order across batches, and resumes it', async () => {
  await importList([{ Description: 'A note' }]);

  const results = await importList([{ Description: 'A note' }, ...createDefaultRows(100)]);

  const [list, ...otherLists] = await loadDocs('lists');
  const { docs: entries } = await list.ref.collection('entries').orderBy('position').get();
  expect(otherLists).toEqual([]);
  expect(list.data()).toMatchObject({ ownerId: 'ana', visibility: 'private', entryCount: 101 });
  expect(entries.map(({ id }) => id)).toEqual(results.map(({ itemId }) => itemId));
  expect(entries[0].get('note')).toBe('A note');
});

test('adds nothing to a list that the member has filled since', async () => {
  await importList([{}]);
  await (await loadDocs('lists'))[0].ref.update({ entryCount: 499 });

  const results = await importList(createDefaultRows(3));

  expect(results.map(({ status }) => status)).toEqual(['existing', 'added', 'list-full']);
});

test('refuses new rows past the daily limit until the next day', async () => {
  await importBooks('ana', SOLARIS);
  await context.firestore.doc('importRates/ana').update({ count: 19_999 });
  await importBooks('ana', SOLARIS, {});

  await expect(importBooks('ana', SOLARIS, {}, {})).rejects.toMatchObject({
    details: { reason: 'import-rate' },
  });
  context.clock.advance(DAY_MS);
  await importBooks('ana', SOLARIS, {}, {});

  expect(await loadDocs('saves')).toHaveLength(3);
});

test('refuses a suspended member', async () => {
  await storeMember(context, 'ana', { account: { status: 'suspended' } });

  await expect(importBooks('ana', SOLARIS)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('refuses a batch with more than 100 entries', async () => {
  const { entries } = parseLibraryExport(strToU8(buildGoodreadsCsv(createDefaultRows(101))), '');

  await expect(sendBatch('ana', { target: 'saves', entries })).rejects.toMatchObject({
    code: 'invalid-argument',
  });
});
