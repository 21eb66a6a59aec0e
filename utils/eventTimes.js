import { formatVenueTime } from './dates';

/** An event without an end lasts until midnight at its venue; a day has at most 25 hours. */
export const MAX_OPEN_ENDED_DURATION_MS = 25 * 60 * 60 * 1000;

const DAY_PATTERN = 'EEE d MMM yyyy';

export function hasEventEnded({ startsAt, endsAt, timeZone }, now = Date.now()) {
  if (endsAt !== null) return endsAt < now;
  const getDay = (time) => formatVenueTime(time, timeZone, 'yyyy-MM-dd');
  return getDay(startsAt) < getDay(now);
}

/** Formats an event's start and end as entered, such as "Sat 23 Jan 2027, 20:00–22:00". */
export function formatEventPeriod({ startsAt, endsAt, timeZone, isAllDay }) {
  const formatTime = (time, pattern) => formatVenueTime(time, timeZone, pattern);
  const pattern = isAllDay ? DAY_PATTERN : `${DAY_PATTERN}, HH:mm`;
  const start = formatTime(startsAt, pattern);
  const end = formatTime(endsAt ?? startsAt, pattern);
  if (start === end) return isAllDay ? `${start}, all day` : start;
  const isOneDay = formatTime(startsAt, DAY_PATTERN) === formatTime(endsAt, DAY_PATTERN);
  return isOneDay ? `${start}–${formatTime(endsAt, 'HH:mm')}` : `${start} – ${end}`;
}
