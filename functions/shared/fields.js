import * as z from 'zod';

import { ID_PATTERN } from './ids.js';

export const idSchema = z.string().regex(ID_PATTERN);

/** Counts the way the limits are defined: code points after trimming and NFC normalization. */
export function countCharacters(text) {
  return Array.from(text.trim().normalize('NFC')).length;
}

/** Builds a text field schema. With `requiredMessage`, blank text is refused with that message. */
export function createTextSchema(maxLength, requiredMessage) {
  const schema = z
    .string()
    .trim()
    .normalize('NFC')
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}
