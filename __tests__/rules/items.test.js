import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { LIMITS } from '../../functions/shared/limits';
import { SUBTYPES_BY_TYPE } from '../../functions/shared/itemTypes';
import { buildItem } from '../support/documents';
import { ARTIST_IDS } from '../support/rulesDocuments';
import { HOUR_MS, setUpRulesEnvironment } from '../support/rulesEnvironment';
import {
  buildEventWrite,
  buildItemWrite,
  buildPlaceWrite,
  buildSet,
  buildUpdate,
} from '../support/rulesWrites';

const { storeDocuments, writeAs } = setUpRulesEnvironment();

const MINUTE_MS = 60_000;
const EARLIER_DATE = new Date('2026-07-09T19:00:00Z');
const LATER_DATE = new Date('2026-07-11T19:00:00Z');
const WRITE_BUILDERS = {
  work: buildItemWrite,
  event: buildEventWrite,
  place: buildPlaceWrite,
  artist: (fields) => buildItemWrite({ type: 'artist', subtype: null, ...fields }),
};

const createItem = (type, fields) => writeAs('alice', WRITE_BUILDERS[type](fields));

test.each([
  ...Object.entries(SUBTYPES_BY_TYPE).flatMap(([type, subtypes]) =>
    subtypes.map((subtype) => [type, { subtype }]),
  ),
  ['artist', {}],
  ['work', { year: -441 }],
  ['work', { externalUrl: 'http://example.org/book' }],
  ['place', { lat: 38.7223, lng: -9, addressText: 'Lisbon' }],
])('accepts a new %s with %j', async (type, fields) => {
  await assertSucceeds(createItem(type, fields));
});

test.each([
  ['work', { type: 'unknown' }],
  ['work', { subtype: 'concert' }],
  ['work', { subtype: null }],
  ['work', { title: ' ' }],
  ['work', { alternateTitles: ['Eden', ''] }],
  ['work', { year: 1961.5 }],
  ['work', { year: '1961' }],
  ['work', { creatorIds: ['place'] }],
  ['work', { creatorIds: ['missing'] }],
  ['work', { externalUrl: 'javascript:alert(1)' }],
  ['work', { externalUrl: 'example.org/book' }],
  ['work', { startsAt: LATER_DATE }],
  ['work', { isAllDay: true }],
  ['work', { addressText: 'Lisbon' }],
  ['event', { startsAt: null }],
  ['event', { timeZone: null }],
  ['event', { endsAt: EARLIER_DATE }],
  ['event', { venueId: 'artist-1' }],
  ['event', { year: 2026 }],
  ['event', { lat: 1, lng: 1 }],
  ['place', { lat: 91, lng: 0 }],
  ['place', { lat: 0, lng: -181 }],
  ['place', { lat: 1 }],
  ['place', { lng: 1 }],
  ['place', { creatorIds: ['artist-1'] }],
  ['place', { venueId: 'place' }],
  ['artist', { subtype: 'other' }],
  ['artist', { creatorIds: ['artist-1'] }],
  ['artist', { year: 1921 }],
])('refuses a new %s with %j', async (type, fields) => {
  await assertFails(createItem(type, fields));
});

test('creates and edits an event with every field set, within the evaluation limits', async () => {
  const url = 'https://example.org/page';
  const fields = {
    alternateTitles: ['A', 'B', 'C', 'D', 'E'],
    creatorIds: ARTIST_IDS.slice(0, LIMITS.creators),
    endsAt: LATER_DATE,
    isAllDay: true,
    venueId: 'place',
    imageUrl: url,
    thumbnailUrl: url,
    externalUrl: url,
  };

  await assertSucceeds(createItem('event', fields));
  await assertSucceeds(writeAs('alice', buildUpdate('items/new-item', { title: 'Eden' })));
});

test('refuses an item that omits an optional field', async () => {
  const [{ path, data }] = buildItemWrite();
  const { year, ...otherFields } = data;

  await assertFails(writeAs('alice', buildSet(path, otherFields)));
});

test('refuses an id that contains the pair separator', async () => {
  const [{ data }] = buildItemWrite();

  await assertFails(writeAs('alice', buildSet('items/new_item', data)));
});

test('refuses a change of type', async () => {
  await assertFails(writeAs('alice', buildUpdate('items/item', { type: 'artist', subtype: null })));
});

test('refuses an edit that makes the item invalid', async () => {
  await assertFails(writeAs('alice', buildUpdate('items/item', { creatorIds: ['place'] })));
});

test.each([
  ['accepts an edit a minute before', -MINUTE_MS, assertSucceeds],
  ['refuses an edit a minute after', MINUTE_MS, assertFails],
])('%s the edit period ends', async (_, offsetMs, assertOutcome) => {
  const createdAt = new Date(Date.now() - LIMITS.itemEditHours * HOUR_MS - offsetMs);
  await storeDocuments({ 'items/item': buildItem({ createdBy: 'alice', createdAt }) });

  await assertOutcome(writeAs('alice', buildUpdate('items/item', { title: 'Eden' })));
});
