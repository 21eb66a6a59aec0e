import * as z from 'zod';

import { createTextSchema } from '../fields.js';
import { LIMITS } from '../limits.js';

export const listSchema = z.strictObject({
  title: createTextSchema(LIMITS.listTitle, 'Give your list a title.'),
  description: createTextSchema(LIMITS.listDescription),
  visibility: z.enum(['public', 'private']),
});

export const entryNoteSchema = z.strictObject({ note: createTextSchema(LIMITS.listEntryNote) });
