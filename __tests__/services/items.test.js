import { createDocumentId, fetchDocument } from '../../services/documents';
import { fetchArtistWorks, fetchRecentItems, fetchUpcomingEvents } from '../../services/itemLists';
import { createItem, updateItem } from '../../services/items';
import { setSaved } from '../../services/saves';
import { findDuplicates } from '../../services/search';
import { itemFormSchema, toFormValues } from '../../utils/itemForm';
import { addArtist, addEvent, addPlace } from '../support/indexedItems';
import { addItem, createMember, createUniqueWord } from '../support/members';

const DAY_MS = 24 * 60 * 60 * 1000;

let member;

beforeEach(async () => {
  member = await createMember();
});

test.each([
  ['work', { year: '-441', externalUrl: 'example.org/book' }],
  ['event', { startsAt: { date: '2027-07-10', time: '20:00' } }],
  ['place', { addressText: 'Av. de Berna 45', lat: '38,7223', lng: '-9' }],
  ['artist', { alternateTitles: ['宮沢賢治'] }],
])('the rules accept what the editor creates and edits for a %s', async (type, values) => {
  const itemId = createDocumentId(member);
  const fields = itemFormSchema.parse({ ...toFormValues({ type, title: 'Draft' }), ...values });
  await createItem(member, itemId, fields);
  const formValues = toFormValues(await fetchDocument(member, `items/${itemId}`));

  await updateItem(member, itemId, itemFormSchema.parse({ ...formValues, title: 'Edited' }));

  expect(await fetchDocument(member, `items/${itemId}`)).toMatchObject({
    ...fields,
    title: 'Edited',
  });
});

test('an artist’s work of 441 BCE is listed before one of the year 8', async () => {
  const creatorIds = [await addArtist(member, createUniqueWord())];
  const laterId = await addItem(member, { creatorIds, year: 8 });
  const earlierId = await addItem(member, { creatorIds, year: -441 });

  expect((await fetchArtistWorks(member, creatorIds[0])).rows).toEqual([earlierId, laterId]);
});

test('two artists with one name are flagged, and keep separate works', async () => {
  const name = createUniqueWord();
  const painterId = await addArtist(member, name);
  const duplicates = await findDuplicates(member, { type: 'artist', titles: [name] });
  const drummerId = await addArtist(member, name);
  const paintingId = await addItem(member, { subtype: 'painting', creatorIds: [painterId] });
  const albumId = await addItem(member, { subtype: 'music', creatorIds: [drummerId] });

  expect(duplicates.map(({ id }) => id)).toEqual([painterId]);
  expect((await fetchArtistWorks(member, painterId)).rows).toEqual([paintingId]);
  expect((await fetchArtistWorks(member, drummerId)).rows).toEqual([albumId]);
});

test('a place lists its running and future events, and no past one', async () => {
  const venueId = await addPlace(member, { title: createUniqueWord() });
  const getTime = (dayOffset) => Date.now() + dayOffset * DAY_MS;
  const [futureId, runningId] = await Promise.all([
    addEvent(member, { venueId, startsAt: getTime(3), endsAt: getTime(4) }),
    addEvent(member, { venueId, startsAt: getTime(-30), endsAt: getTime(30) }),
    addEvent(member, { venueId, startsAt: getTime(-0.5), endsAt: getTime(-0.25) }),
    addEvent(member, { venueId, startsAt: getTime(-3) }),
  ]);

  expect((await fetchUpcomingEvents(member, venueId)).rows).toEqual([runningId, futureId]);
});

test('recent items are those saved or added, the latest first', async () => {
  const savedId = await addItem(await createMember());
  const addedId = await addItem(member);
  await setSaved(member, savedId, true);

  expect((await fetchRecentItems(member)).rows).toEqual([savedId, addedId]);
});
