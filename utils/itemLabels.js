import { ITEM_KINDS } from '../constants/itemKinds';
import { formatVenueTime, formatYear } from './dates';

export function getItemKind({ type, subtype }) {
  return ITEM_KINDS[subtype] ?? ITEM_KINDS[type];
}

/** Returns the line above a title, such as "Book · 1955" or "Concert · Sat 20:00". */
export function getItemOverline(item) {
  const { label } = getItemKind(item);
  if (item.startsAt != null) {
    const pattern = item.isAllDay ? 'EEE d MMM' : 'EEE HH:mm';
    return `${label} · ${formatVenueTime(item.startsAt, item.timeZone, pattern)}`;
  }
  return item.year == null ? label : `${label} · ${formatYear(item.year)}`;
}

/** Returns the line below a title: the venue, the address or the creators. May be empty. */
export function getItemByline(item) {
  return item.venueName ?? item.addressText ?? item.creatorNames?.join(', ') ?? '';
}

/** Returns what a screen reader says for an item. */
export function describeItem(item) {
  return [item.title, getItemOverline(item), getItemByline(item)].filter(Boolean).join(', ');
}
