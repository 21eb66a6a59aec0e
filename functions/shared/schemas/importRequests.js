import * as z from 'zod';

import { createTextSchema } from '../fields.js';
import { LIMITS } from '../limits.js';

/** `rows` limits one file on the phone, and a member's day on the server. */
export const IMPORT_LIMITS = { megabytes: 20, rows: 20_000, batchSize: 100, externalId: 200 };

const externalIdSchema = z.string().min(1).max(IMPORT_LIMITS.externalId);
const titleSchema = createTextSchema(LIMITS.itemTitle, 'must not be blank');

const workSchema = z.strictObject({
  externalId: externalIdSchema.nullable(),
  title: titleSchema,
  subtype: z.enum(['book', 'movie']),
  year: z.int().min(LIMITS.yearMin).max(LIMITS.yearMax).nullable(),
  creatorNames: z.array(titleSchema).max(LIMITS.creators),
});
const saveEntrySchema = workSchema.extend({
  saveStatus: z.enum(['planned', 'done']),
  addedAt: z.int().min(0).nullable(),
  /** Set when an earlier book of the same library has the same title and creator. */
  isVariant: z.boolean().optional(),
});
const listEntrySchema = workSchema.extend({
  note: createTextSchema(LIMITS.listEntryNote).nullable(),
});

export const importLibrarySchema = z.discriminatedUnion('target', [
  z.strictObject({
    target: z.literal('saves'),
    entries: z.array(saveEntrySchema).min(1).max(IMPORT_LIMITS.batchSize),
  }),
  z.strictObject({
    target: z.literal('list'),
    list: z.strictObject({
      externalId: externalIdSchema,
      partIndex: z.int().min(0),
      title: createTextSchema(LIMITS.listTitle, 'must not be blank'),
      description: createTextSchema(LIMITS.listDescription),
    }),
    entries: z.array(listEntrySchema).min(1).max(IMPORT_LIMITS.batchSize),
  }),
]);
