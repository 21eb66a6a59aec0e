import { formatEventPeriod, hasEventEnded } from '../../utils/eventTimes';
import { canEditItem } from '../../utils/itemEditing';
import { itemFormSchema, toFormValues } from '../../utils/itemForm';
import { getItemOverline } from '../../utils/itemLabels';

const HOUR_MS = 60 * 60 * 1000;
const JULY_10 = { date: '2027-07-10', time: '20:00' };

function parseForm(type, values) {
  return itemFormSchema.safeParse({ ...toFormValues({ type, title: 'Title' }), ...values });
}

function parseTokyoEvent(values) {
  return parseForm('event', { timeZone: 'Asia/Tokyo', startsAt: JULY_10, ...values }).data;
}

function getInvalidFields(type, values) {
  const issues = parseForm(type, values).error?.issues ?? [];
  return [...new Set(issues.map((issue) => issue.path.join('.')))];
}

test.each([
  ['1955', 1955],
  [' １９５５ ', 1955],
  ['١٩٥٥', 1955],
  ['-441', -441],
  ['−441', -441],
  ['441 BCE', -441],
  ['441 b.c.', -441],
  ['AD 8', 8],
  ['', null],
])('the year %j is saved as %s', (text, year) => {
  expect(parseForm('work', { year: text }).data.year).toBe(year);
});

test.each(['19.55', '10000', '1e3', 'soon', '-441 BCE'])('the year %j is refused', (year) => {
  expect(getInvalidFields('work', { year })).toEqual(['year']);
});

test('the year -441 is shown as 441 BCE', () => {
  expect(getItemOverline(parseForm('work', { year: '-441' }).data)).toBe('Book · 441 BCE');
});

test.each([
  ['example.org/book', 'https://example.org/book'],
  [' http://example.org ', 'http://example.org'],
  ['example.org:8080/a?b=c:d', 'https://example.org:8080/a?b=c:d'],
  ['ja.wikipedia.org/wiki/銀河鉄道の夜', 'https://ja.wikipedia.org/wiki/銀河鉄道の夜'],
  ['example.org/@reader', 'https://example.org/@reader'],
  ['', null],
])('the link %j is saved as %s', (text, url) => {
  expect(parseForm('work', { externalUrl: text }).data.externalUrl).toBe(url);
});

test.each([
  'javascript:alert(1)',
  'JavaScript://example.org/%0Aalert(1)',
  'mailto:reader@example.org',
  'reader@example.org',
  'a good book',
  'book',
  `example.org/${'a'.repeat(1000)}`,
])('the link %# is refused', (externalUrl) => {
  expect(getInvalidFields('work', { externalUrl })).toEqual(['externalUrl']);
});

test.each([
  ['38,7223', '-9,1393'],
  ['38.7223° N', '9.1393° W'],
  ['+38.7223', '−9.1393'],
])('the coordinates %s and %s are saved as numbers', (lat, lng) => {
  expect(parseForm('place', { lat, lng }).data).toMatchObject({ lat: 38.7223, lng: -9.1393 });
});

test.each([
  ['91', '0', 'lat'],
  ['0', '-181', 'lng'],
  ['38 W', '0', 'lat'],
  ['38.7, -9.1', '0', 'lat'],
  ['38', '', 'lng'],
  ['', '9', 'lat'],
])('the coordinates %j and %j are refused at %s', (lat, lng, fieldName) => {
  expect(getInvalidFields('place', { lat, lng })).toEqual([fieldName]);
});

test('a title has 1 to 120 characters', () => {
  expect(getInvalidFields('work', { title: '😀'.repeat(120) })).toEqual([]);
  expect(getInvalidFields('work', { title: '😀'.repeat(121) })).toEqual(['title']);
  expect(getInvalidFields('work', { title: '  ' })).toEqual(['title']);
});

test('blank and repeated other titles are dropped', () => {
  const { data } = parseForm('work', { alternateTitles: ['', 'Solyaris ', 'Solyaris'] });

  expect(data.alternateTitles).toEqual(['Solyaris']);
});

test('an overlong other title is reported at its own row', () => {
  const alternateTitles = ['', 'a'.repeat(121)];

  expect(getInvalidFields('work', { alternateTitles })).toEqual(['alternateTitles.1']);
});

test('what was entered for another type is neither checked nor saved', () => {
  const { data } = parseForm('artist', { year: 'soon', creatorIds: ['a'], lat: '91' });

  expect(data).toMatchObject({ year: null, creatorIds: [], lat: null });
});

test.each([
  ['no start', {}, 'startsAt'],
  ['a start without a time', { startsAt: { ...JULY_10, time: null } }, 'startsAt'],
  ['an end without a date', { startsAt: JULY_10, endsAt: { ...JULY_10, date: null } }, 'endsAt'],
  ['an end without a time', { startsAt: JULY_10, endsAt: { ...JULY_10, time: null } }, 'endsAt'],
  [
    'an end before its start',
    { startsAt: JULY_10, endsAt: { ...JULY_10, time: '19:59' } },
    'endsAt',
  ],
])('an event with %s is refused', (_, values, fieldName) => {
  expect(getInvalidFields('event', values)).toEqual([fieldName]);
});

test('an all-day event entered in Tokyo keeps its date, although it starts on 9 July in Lisbon', () => {
  const event = parseTokyoEvent({ isAllDay: true });

  expect(new Date(event.startsAt).toISOString()).toBe('2027-07-09T15:00:00.000Z');
  expect(formatEventPeriod(event)).toBe('Sat 10 Jul 2027, all day');
});

test.each([
  [{}, 'Sat 10 Jul 2027, 20:00'],
  [{ endsAt: { ...JULY_10, time: '22:30' } }, 'Sat 10 Jul 2027, 20:00–22:30'],
  [{ endsAt: JULY_10, isAllDay: true }, 'Sat 10 Jul 2027, all day'],
  [
    { endsAt: { date: '2027-07-11', time: '02:00' } },
    'Sat 10 Jul 2027, 20:00 – Sun 11 Jul 2027, 02:00',
  ],
])('an event with %j is shown as entered', (values, expectedText) => {
  expect(formatEventPeriod(parseTokyoEvent(values))).toBe(expectedText);
});

test('editing an event in another time zone does not move it', () => {
  const event = parseTokyoEvent({ endsAt: { ...JULY_10, time: '22:30' } });

  expect(itemFormSchema.parse(toFormValues(event))).toEqual(event);
});

test('an event without an end lasts until midnight at its venue', () => {
  const event = parseTokyoEvent();

  expect(hasEventEnded(event, event.startsAt + 4 * HOUR_MS - 1)).toBe(false);
  expect(hasEventEnded(event, event.startsAt + 4 * HOUR_MS)).toBe(true);
});

test.each([
  ['creator', 23.9, true],
  ['creator', 24, false],
  ['other', 0, false],
])('whether %s can edit after %s hours is %s', (userId, hours, isExpected) => {
  const item = { createdBy: 'creator', createdAt: 0 };

  expect(canEditItem(item, userId, hours * HOUR_MS)).toBe(isExpected);
});
