import * as z from 'zod';

import { createTextSchema, idSchema } from '../fields.js';
import { SUBTYPES_BY_TYPE } from '../itemTypes.js';
import { LIMITS } from '../limits.js';

const YEAR_MESSAGE = 'Enter a year such as 1955, or -441 for 441 BCE.';
const LINK_MESSAGE = 'Enter a web address such as example.org/book.';
const COORDINATE_PAIR_MESSAGE = 'Enter both latitude and longitude, or neither.';
// Firestore's timestamps cover the years 1 to 9999.
const MIN_TIME = Date.parse('0001-01-01T00:00:00Z');
const MAX_TIME = Date.parse('9999-12-31T23:59:59Z');

function createRangeSchema(min, max, message) {
  return z.number(message).min(min, message).max(max, message);
}

function createCoordinateSchema(limit) {
  return createRangeSchema(-limit, limit, `Enter a number from -${limit} to ${limit}.`).nullable();
}

export const externalUrlSchema = z
  .url({ hostname: /[^.]\.[^.]/, error: LINK_MESSAGE })
  .regex(/^https?:\/\/[^\s/@]+(?:[/?#]\S*)?$/i, LINK_MESSAGE)
  .max(LIMITS.url, `Use ${LIMITS.url} characters or fewer.`);

const imageUrlSchema = z.string().min(1).max(LIMITS.url).nullable();
const creatorIdsSchema = z
  .array(idSchema)
  .max(LIMITS.creators)
  .refine((ids) => new Set(ids).size === ids.length, 'creatorIds must be distinct');

/** A field that a type does not have must hold its unset value. */
const baseSchema = z.strictObject({
  subtype: z.null(),
  title: createTextSchema(LIMITS.itemTitle, 'Enter a title or name.'),
  alternateTitles: z
    .array(createTextSchema(LIMITS.itemTitle, 'Enter a title.'))
    .max(LIMITS.alternateTitles),
  creatorIds: z.array(idSchema).max(0),
  year: z.null(),
  startsAt: z.null(),
  endsAt: z.null(),
  timeZone: z.null(),
  isAllDay: z.literal(false),
  venueId: z.null(),
  addressText: z.null(),
  lat: z.null(),
  lng: z.null(),
  imageUrl: imageUrlSchema,
  thumbnailUrl: imageUrlSchema,
  externalUrl: externalUrlSchema.nullable(),
});

const workSchema = baseSchema.extend({
  type: z.literal('work'),
  subtype: z.enum(SUBTYPES_BY_TYPE.work),
  creatorIds: creatorIdsSchema,
  year: createRangeSchema(LIMITS.yearMin, LIMITS.yearMax, YEAR_MESSAGE)
    .int(YEAR_MESSAGE)
    .nullable(),
});

const eventSchema = baseSchema
  .extend({
    type: z.literal('event'),
    subtype: z.enum(SUBTYPES_BY_TYPE.event),
    creatorIds: creatorIdsSchema,
    startsAt: createRangeSchema(MIN_TIME, MAX_TIME, 'Choose when it starts.'),
    endsAt: createRangeSchema(MIN_TIME, MAX_TIME, 'Choose both a date and a time.').nullable(),
    timeZone: z.string().min(1).max(LIMITS.timeZone),
    isAllDay: z.boolean(),
    venueId: idSchema.nullable(),
  })
  .refine(({ startsAt, endsAt }) => endsAt === null || endsAt >= startsAt, {
    path: ['endsAt'],
    error: 'The end can’t be before the start.',
  });

const placeSchema = baseSchema
  .extend({
    type: z.literal('place'),
    subtype: z.enum(SUBTYPES_BY_TYPE.place),
    addressText: createTextSchema(LIMITS.addressText, 'Enter an address.').nullable(),
    lat: createCoordinateSchema(90),
    lng: createCoordinateSchema(180),
  })
  .refine(({ lat, lng }) => lat !== null || lng === null, {
    path: ['lat'],
    error: COORDINATE_PAIR_MESSAGE,
  })
  .refine(({ lat, lng }) => lng !== null || lat === null, {
    path: ['lng'],
    error: COORDINATE_PAIR_MESSAGE,
  });

const artistSchema = baseSchema.extend({ type: z.literal('artist') });

/** Every owner field of an item except `createdBy` and `createdAt`, with times in epoch ms. */
export const itemFieldsSchema = z.discriminatedUnion('type', [
  workSchema,
  eventSchema,
  placeSchema,
  artistSchema,
]);

export const UNSET_ITEM_FIELDS = {
  subtype: null,
  alternateTitles: [],
  creatorIds: [],
  year: null,
  startsAt: null,
  endsAt: null,
  timeZone: null,
  isAllDay: false,
  venueId: null,
  addressText: null,
  lat: null,
  lng: null,
  imageUrl: null,
  thumbnailUrl: null,
  externalUrl: null,
};

/** Converts the times in `fields` to dates, which both Firestore SDKs store as timestamps. */
export function toStoredItemFields(fields) {
  const toDate = (time) => (time === null ? null : new Date(time));
  return { ...fields, startsAt: toDate(fields.startsAt), endsAt: toDate(fields.endsAt) };
}
