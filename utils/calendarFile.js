import { generateIcsCalendar } from 'ts-ics';

import { formatVenueTime } from './dates';
import { toSingleLine } from './singleLine';

// The library folds long lines by UTF-16 unit, which can split an emoji.
const FOLD_WITHIN_SURROGATE_PAIR = /([\ud800-\udbff])\r\n ([\udc00-\udfff])/g;

/** Returns midnight UTC of the date at the venue, which is how the library takes a DATE value. */
function toDateValue(time, timeZone, dayOffset = 0) {
  const date = new Date(formatVenueTime(time, timeZone, 'yyyy-MM-dd'));
  date.setUTCDate(date.getUTCDate() + dayOffset);
  return { type: 'DATE', date };
}

function getEventPeriod({ startsAt, endsAt, timeZone, isAllDay }) {
  if (isAllDay) {
    // DTEND is exclusive, while `endsAt` lies within the last day.
    return {
      start: toDateValue(startsAt, timeZone),
      end: toDateValue(endsAt ?? startsAt, timeZone, 1),
    };
  }
  const end = endsAt > startsAt ? { date: new Date(endsAt) } : undefined;
  return { start: { date: new Date(startsAt) }, end };
}

/** Returns the `.ics` file of an event item. `url` links back to it; `venue` may be undefined. */
export function buildCalendarFile(item, { venue, url, now = Date.now() }) {
  const location = [venue?.title ?? item.venueName, venue?.addressText].filter(Boolean).join(', ');
  // The library does not escape a carriage return, which would end the property.
  const event = {
    uid: `${item.id}@foyer`,
    stamp: { date: new Date(now) },
    summary: toSingleLine(item.title),
    location: toSingleLine(location) || undefined,
    url,
    ...getEventPeriod(item),
  };
  const text = generateIcsCalendar({
    version: '2.0',
    prodId: '-//Foyer//Foyer//EN',
    events: [event],
  }).replace(FOLD_WITHIN_SURROGATE_PAIR, '$1$2\r\n ');
  return { fileName: 'foyer-event.ics', mimeType: 'text/calendar', text };
}
