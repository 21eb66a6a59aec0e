import { convertIcsCalendar } from 'ts-ics';

import { buildCalendarFile } from '../../utils/calendarFile';
import { getShareUrl, parseAppLink } from '../../utils/links';

const EVENT = {
  id: 'quartets',
  title: 'Late Quartets',
  startsAt: Date.parse('2027-07-10T20:00+09:00'),
  endsAt: Date.parse('2027-07-10T22:00+09:00'),
  timeZone: 'Asia/Tokyo',
  isAllDay: false,
};

const buildText = (fields, venue) =>
  buildCalendarFile({ ...EVENT, ...fields }, { venue, url: 'https://example.org/item' }).text;

test('a share link leads to the public page of its target', () => {
  expect(getShareUrl({ functionsUrl: 'https://example.org' }, { type: 'list', id: 'a1' })).toBe(
    'https://example.org/handlePageRequest/list/a1',
  );
});

test.each([
  ['foyer://item/a1', { name: 'Item', params: { itemId: 'a1' } }],
  ['foyer://post/a1/', { name: 'Post', params: { postId: 'a1' } }],
  ['foyer:///list/a1?source=mail', { name: 'List', params: { listId: 'a1' } }],
  ['FOYER://Profile/Ab', { name: 'Profile', params: { userId: 'Ab' } }],
])('parses the link %s', (url, expectedRoute) => {
  expect(parseAppLink(url)).toEqual(expectedRoute);
});

test.each([
  null,
  'foyer://',
  'foyer://item/',
  'foyer://item/a/entries/b',
  'foyer://item/__a__',
  'foyer://item/%E0%A4%A',
  'foyer://Settings/a1',
  'https://example.org/item/a1',
  `foyer://item/${'a'.repeat(65)}`,
])('ignores the link %s', (url) => {
  expect(parseAppLink(url)).toBeNull();
});

test('a calendar file holds the instants, title and venue of the event', () => {
  const text = buildText({}, { title: 'Suntory Hall', addressText: 'Akasaka' });

  expect(convertIcsCalendar(undefined, text).events).toMatchObject([
    {
      summary: 'Late Quartets',
      location: 'Suntory Hall, Akasaka',
      start: { date: new Date(EVENT.startsAt) },
      end: { date: new Date(EVENT.endsAt) },
    },
  ]);
});

test('an all-day event keeps its date at the venue, and ends on the next', () => {
  const startsAt = Date.parse('2027-07-10T00:00+09:00');

  const text = buildText({ isAllDay: true, startsAt, endsAt: null });

  expect(text).toContain('DTSTART;VALUE=DATE:20270710\r\n');
  expect(text).toContain('DTEND;VALUE=DATE:20270711\r\n');
});

test('line breaks and separators in a title stay text', () => {
  const text = buildText({ title: 'A, B;\r\nEND:VEVENT\rC' });

  expect(text).toContain('SUMMARY:A\\, B\\; END:VEVENT C\r\n');
});

test('a folded line does not split an emoji', () => {
  expect(buildText({ title: '😀'.repeat(120) }).isWellFormed()).toBe(true);
});
