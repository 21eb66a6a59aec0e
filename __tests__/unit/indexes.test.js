import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { Filter, getFirestore } from 'firebase-admin/firestore';

import { expectQueriesToBeIndexed, findMissingIndexes } from '../support/indexUsage';

const ascending = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const contains = (fieldPath) => ({ fieldPath, arrayConfig: 'CONTAINS' });
const NEWEST_FIRST = { fieldPath: 'createdAt', order: 'DESCENDING' };

const INDEX_CONFIG = {
  indexes: [
    [ascending('userId'), NEWEST_FIRST],
    [ascending('kind'), NEWEST_FIRST],
    [ascending('status'), ascending('authorId'), NEWEST_FIRST],
    [contains('creatorIds'), ascending('year')],
  ].map((fields) => ({ collectionGroup: 'rows', queryScope: 'COLLECTION', fields })),
  fieldOverrides: [
    { collectionGroup: 'rows', fieldPath: 'exemptId', indexes: [] },
    {
      collectionGroup: 'rows',
      fieldPath: 'listId',
      indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
    },
  ],
};

let app;
let firestore;

beforeEach(() => {
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  app = initializeApp({ projectId }, projectId);
  firestore = getFirestore(app);
});

afterEach(async () => {
  await firestore.terminate();
  await deleteApp(app);
});

function filterRows(...fieldPaths) {
  return fieldPaths.reduce(
    (query, fieldPath) => query.where(fieldPath, '==', 1),
    firestore.collection('rows'),
  );
}

const sortByNewest = (query) => query.orderBy('createdAt', 'desc');
const matchEither = (fieldPath, otherFieldPath) =>
  filterRows().where(
    Filter.or(Filter.where(fieldPath, '==', 1), Filter.where(otherFieldPath, '==', 1)),
  );

test.each(
  Object.entries({
    'a single field': () => sortByNewest(filterRows()),
    'a declared index': () => sortByNewest(filterRows('userId')),
    'a trailing sort on the id': () =>
      sortByNewest(filterRows('userId')).orderBy('__name__', 'desc'),
    'equality fields in another order': () => sortByNewest(filterRows('authorId', 'status')),
    'two indexes with one sort field': () => sortByNewest(filterRows('userId', 'kind')),
    'only equality filters': () => filterRows('searchTerms.so', 'searchTerms.鉄道', 'subtype'),
    'array-contains with an equality': () =>
      filterRows('type').where('tagIds', 'array-contains', 1),
    'array-contains with its index': () =>
      filterRows().where('creatorIds', 'array-contains', 1).orderBy('year'),
    'in with an equality': () => filterRows('userId').where('itemId', 'in', [1, 2]),
    'or with an index for each branch': () => sortByNewest(matchEither('userId', 'kind')),
    'a collection group with an override': () =>
      firestore.collectionGroup('rows').where('listId', '==', 1),
  }),
)('accepts a query on %s', async (_, buildQuery) => {
  await buildQuery().get();

  expect(await findMissingIndexes(app.name, INDEX_CONFIG)).toEqual([]);
});

test.each(
  Object.entries({
    'a filter and a sort': () => sortByNewest(filterRows('itemId')),
    'a filter and a range': () => filterRows('venueId').where('startsAt', '>', 1),
    'the opposite direction': () => filterRows('userId').orderBy('createdAt'),
    'the opposite direction of the id': () =>
      sortByNewest(filterRows('userId')).orderBy('__name__'),
    'part of a declared index': () => sortByNewest(filterRows('status')),
    'one filter more than the index': () => sortByNewest(filterRows('userId', 'category')),
    'an equality where the index has array-contains': () =>
      filterRows('creatorIds').orderBy('year'),
    'in with a sort': () => sortByNewest(filterRows().where('itemId', 'in', [1, 2])),
    'or with an unindexed branch': () => sortByNewest(matchEither('userId', 'itemId')),
    'an exempt field': () => filterRows('userId', 'exemptId'),
    'a collection group without an override': () =>
      firestore.collectionGroup('rows').where('userId', '==', 1),
    'a collection group with a collection index': () =>
      sortByNewest(firestore.collectionGroup('rows').where('userId', '==', 1)),
  }),
)('reports a query on %s', async (_, buildQuery) => {
  await buildQuery().get();

  expect(await findMissingIndexes(app.name, INDEX_CONFIG)).toHaveLength(1);
});

test('fails with the name of the index that firestore.indexes.json lacks', async () => {
  await sortByNewest(filterRows('userId')).get();

  await expect(expectQueriesToBeIndexed(app.name)).rejects.toThrow(
    'COLLECTION rows: userId ASCENDING, createdAt DESCENDING',
  );
});
