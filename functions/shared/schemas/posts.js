import * as z from 'zod';

import { createTextSchema, idSchema } from '../fields.js';
import { LIMITS } from '../limits.js';
import { POST_KINDS } from '../postKinds.js';

/** Drops what was entered for another kind, so that a hidden field is neither checked nor stored. */
function selectFieldsOfKind({ kind, itemId, note, topic, isPublic, recipientIds }) {
  const isAddressed = kind === 'suggestion' && !isPublic;
  return {
    kind,
    itemId,
    note,
    topic: kind === 'request' ? topic : '',
    isPublic: !isAddressed,
    recipientIds: isAddressed ? recipientIds : [],
  };
}

const draftFieldsSchema = z
  .object({
    kind: z.enum(POST_KINDS),
    itemId: idSchema.nullable(),
    note: createTextSchema(LIMITS.postNote),
    topic: createTextSchema(LIMITS.requestTopic),
    isPublic: z.boolean(),
    recipientIds: z
      .array(idSchema)
      .max(LIMITS.recipients, `Choose ${LIMITS.recipients} people or fewer.`),
  })
  .refine(({ kind, itemId }) => kind === 'request' || itemId !== null, {
    path: ['itemId'],
    error: 'Choose what this is about.',
  })
  .refine(({ kind, note }) => kind !== 'request' || note !== '', {
    path: ['note'],
    error: 'Say what you’re looking for.',
  })
  .refine(({ isPublic, recipientIds }) => isPublic || recipientIds.length > 0, {
    path: ['recipientIds'],
    error: 'Choose at least one person, or suggest it to anyone.',
  })
  .transform((draft) => ({ ...draft, topic: draft.topic || null }));

export const postDraftSchema = z.preprocess(selectFieldsOfKind, draftFieldsSchema);

export const commentTextSchema = createTextSchema(LIMITS.commentText, 'Write a comment.');
