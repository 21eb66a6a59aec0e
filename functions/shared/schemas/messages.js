import * as z from 'zod';

import { createTextSchema, idSchema } from '../fields.js';
import { LIMITS } from '../limits.js';

export const messageTextSchema = createTextSchema(LIMITS.messageText, 'Write a message.');

export const sendMessageSchema = z
  .strictObject({
    messageId: idSchema,
    recipientId: idSchema,
    text: messageTextSchema.nullish(),
    itemId: idSchema.nullish(),
    listId: idSchema.nullish(),
  })
  .refine(
    ({ text, itemId, listId }) => text || itemId || listId,
    'one of text, itemId and listId is required',
  )
  .refine(({ itemId, listId }) => !(itemId && listId), 'itemId and listId exclude each other');
