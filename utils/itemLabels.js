import { ITEM_KINDS } from '../constants/itemKinds';
import { formatVenueTime, formatYear } from './dates';
import { formatEventPeriod } from './eventTimes';

export function getItemKind({ type, subtype }) {
  return ITEM_KINDS[subtype] ?? ITEM_KINDS[type];
}

function formatEventStart({ startsAt, timeZone, isAllDay }) {
  const getYear = (time) => formatVenueTime(time, timeZone, 'yyyy');
  const thisYearPattern = isAllDay ? 'EEE d MMM' : 'EEE HH:mm';
  const isThisYear = getYear(startsAt) === getYear(Date.now());
  return formatVenueTime(startsAt, timeZone, isThisYear ? thisYearPattern : 'd MMM yyyy');
}

/** Returns the line above a title, such as "Book · 1955" or "Concert · Sat 20:00". */
export function getItemOverline(item) {
  const { label } = getItemKind(item);
  if (item.startsAt != null) return `${label} · ${formatEventStart(item)}`;
  return item.year == null ? label : `${label} · ${formatYear(item.year)}`;
}

/** Returns the line below a title: the venue, the address or the creators. May be empty. */
export function getItemByline(item) {
  return item.venueName ?? item.addressText ?? item.creatorNames?.join(', ') ?? '';
}

/** Returns what a screen reader says for an item, including the date that a row draws. */
export function describeItem(item) {
  const summary =
    item.startsAt == null
      ? getItemOverline(item)
      : `${getItemKind(item).label} · ${formatEventPeriod(item)}`;
  return [item.title, summary, getItemByline(item)].filter(Boolean).join(', ');
}
