import * as z from 'zod';

import { createTextSchema, idSchema } from '../fields.js';
import { LIMITS } from '../limits.js';
import { itemFieldsSchema } from './item.js';

export const SUSPENSION_REASON_LIMIT = 200;

export const reportFormSchema = z.strictObject({
  reason: z.enum(
    ['spam', 'harassment', 'hate', 'sexual', 'violence', 'impersonation', 'error', 'other'],
    'Choose a reason.',
  ),
  details: createTextSchema(LIMITS.reportDetails),
});

export const suspensionFormSchema = z.strictObject({
  reason: createTextSchema(SUSPENSION_REASON_LIMIT, 'Say why, so that the member knows.'),
});

export const resolveReportSchema = z.strictObject({
  reportId: idSchema,
  resolution: z.enum(['dismiss', 'remove']),
});

export const setSuspensionSchema = z.discriminatedUnion('isSuspended', [
  suspensionFormSchema.extend({ userId: idSchema, isSuspended: z.literal(true) }),
  z.strictObject({ userId: idSchema, isSuspended: z.literal(false) }),
]);

export const correctItemSchema = z.strictObject({
  itemId: idSchema,
  reportId: idSchema.nullish(),
  fields: itemFieldsSchema,
});
