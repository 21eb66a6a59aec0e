import * as z from 'zod';

import { idSchema } from '../fields.js';
import { POST_KINDS } from '../postKinds.js';

const SOURCES_WITH_ID = ['author', 'item', 'answers'];

/** `{seconds}_{nanoseconds}_{id}` of the last document of the previous page. */
export const cursorSchema = z.string().regex(/^\d{1,11}_\d{1,9}_[A-Za-z0-9-]{1,64}$/);

// The callable protocol encodes undefined as null.
export const listPostsSchema = z
  .strictObject({
    source: z.enum(['feed', 'requests', 'received', ...SOURCES_WITH_ID]),
    sourceId: idSchema.nullish(),
    kinds: z.array(z.enum(POST_KINDS)).min(1).max(POST_KINDS.length).nullish(),
    cursor: cursorSchema.nullish(),
  })
  .refine(({ source, sourceId }) => sourceId != null || !SOURCES_WITH_ID.includes(source), {
    path: ['sourceId'],
    error: `required when source is one of ${SOURCES_WITH_ID.join(', ')}`,
  });
