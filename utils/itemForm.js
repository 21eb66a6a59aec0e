import * as z from 'zod';

import { createTextSchema } from '../functions/shared/fields';
import { SUBTYPES_BY_TYPE } from '../functions/shared/itemTypes';
import { LIMITS } from '../functions/shared/limits';
import { itemFieldsSchema, UNSET_ITEM_FIELDS } from '../functions/shared/schemas/item';
import { formatVenueTime, getKnownTimeZone } from './dates';
import { parseCoordinate, parseLink, parseVenueTime, parseYear } from './itemInput';

export const UNSET_DATE_TIME = { date: null, time: null };

export function getDefaultSubtype(type) {
  return SUBTYPES_BY_TYPE[type][0] ?? null;
}

function toDateTime(time, timeZone) {
  if (time === null) return UNSET_DATE_TIME;
  const [date, clockTime] = formatVenueTime(time, timeZone, 'yyyy-MM-dd HH:mm').split(' ');
  return { date, time: clockTime };
}

/** An event keeps its zone, so that an edit from elsewhere does not move it. */
function getFormTimeZone(timeZone) {
  if (timeZone === null) return Intl.DateTimeFormat().resolvedOptions().timeZone;
  return getKnownTimeZone(timeZone);
}

/** Returns the editor's values for a stored item, or for the `type` and `title` of a new one. */
export function toFormValues(source) {
  const item = { ...UNSET_ITEM_FIELDS, ...source };
  const timeZone = getFormTimeZone(item.timeZone);
  const toEventTime = (time) => ({
    ...toDateTime(time, timeZone),
    ...(item.isAllDay && { time: null }),
  });
  return {
    type: item.type,
    subtype: item.subtype ?? getDefaultSubtype(item.type),
    title: item.title,
    alternateTitles: item.alternateTitles,
    creatorIds: item.creatorIds,
    year: String(item.year ?? ''),
    startsAt: toEventTime(item.startsAt),
    endsAt: toEventTime(item.endsAt),
    timeZone,
    isAllDay: item.isAllDay,
    venueId: item.venueId,
    addressText: item.addressText ?? '',
    lat: String(item.lat ?? ''),
    lng: String(item.lng ?? ''),
    image: item.imageUrl && { url: item.imageUrl, thumbnailUrl: item.thumbnailUrl },
    externalUrl: item.externalUrl ?? '',
  };
}

/** An all-day event runs from the first minute of its first day to the last of its last. */
function getEventFields({ creatorIds, startsAt, endsAt, timeZone, isAllDay, venueId }) {
  const parseTime = ({ date, time }, allDayTime) =>
    parseVenueTime({ date, time: isAllDay ? date && allDayTime : time }, timeZone);
  return {
    creatorIds,
    startsAt: parseTime(startsAt, '00:00'),
    endsAt: parseTime(endsAt, '23:59'),
    timeZone,
    isAllDay,
    venueId,
  };
}

const TYPE_FIELD_GETTERS = {
  work: ({ creatorIds, year }) => ({ creatorIds, year: parseYear(year) }),
  event: getEventFields,
  place: ({ addressText, lat, lng }) => ({
    addressText: addressText.trim() || null,
    lat: parseCoordinate(lat, 'ns'),
    lng: parseCoordinate(lng, 'ew'),
  }),
  artist: () => ({}),
};

/** The form keeps what was entered for another type; only the fields of `values.type` are saved. */
function toItemFields(values) {
  return {
    ...UNSET_ITEM_FIELDS,
    ...TYPE_FIELD_GETTERS[values.type](values),
    type: values.type,
    subtype: values.subtype,
    title: values.title,
    alternateTitles: [...new Set(values.alternateTitles)].filter(Boolean),
    imageUrl: values.image?.url ?? null,
    thumbnailUrl: values.image?.thumbnailUrl ?? null,
    externalUrl: parseLink(values.externalUrl),
  };
}

/** Parses the editor's values to an item's fields. An error's path names the form's field. */
export const itemFormSchema = z
  // Checked before blank rows are dropped, so that an error has the index of its row.
  .looseObject({ alternateTitles: z.array(createTextSchema(LIMITS.itemTitle)) })
  .transform(toItemFields)
  .pipe(itemFieldsSchema);
