import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
// Not @date-fns/tz, which needs parts of Intl that Hermes lacks.
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Formats the age of a post or message: "now", "12 min", "3 h", "2 d", then the date. */
export function formatAge(time, now = Date.now()) {
  const minutes = differenceInMinutes(now, time);
  if (minutes < 1) return 'now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min`;
  if (minutes < MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h`;
  if (minutes < 7 * MINUTES_PER_DAY) return `${Math.floor(minutes / MINUTES_PER_DAY)} d`;
  return format(time, isSameYear(time, now) ? 'd MMM' : 'd MMM yyyy');
}

export function formatClockTime(time) {
  return format(time, 'HH:mm');
}

/** Rules cannot check a zone name, and a phone may not know a new one. */
export function getKnownTimeZone(timeZone) {
  return Number.isNaN(getTimezoneOffset(timeZone)) ? 'UTC' : timeZone;
}

/** Formats an instant as the clock at the venue shows it, wherever the viewer is. */
export function formatVenueTime(time, timeZone, pattern) {
  // The library's formatInTimeZone would bundle all of date-fns.
  return format(toZonedTime(time, getKnownTimeZone(timeZone)), pattern);
}

export function formatYear(year) {
  return year < 0 ? `${-year} BCE` : String(year);
}
