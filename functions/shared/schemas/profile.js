import * as z from 'zod';

import { createTextSchema, idSchema } from '../fields.js';
import { LIMITS } from '../limits.js';

export const handleSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .overwrite((handle) => handle.replace(/^@/, ''))
  .regex(/^[a-z0-9_]*$/, 'Use only a–z, 0–9 and _.')
  .min(LIMITS.handleMin, `Use at least ${LIMITS.handleMin} characters.`)
  .max(LIMITS.handleMax, `Use ${LIMITS.handleMax} characters or fewer.`);

const displayNameSchema = createTextSchema(LIMITS.displayName, 'Enter your name.');

const photoSchema = z.object({ url: z.string(), thumbnailUrl: z.string().nullable() }).nullable();

export const profileSetupSchema = z.object({
  handle: handleSchema,
  displayName: displayNameSchema,
  photo: photoSchema,
});

export const profileEditSchema = z.object({
  displayName: displayNameSchema,
  bio: createTextSchema(LIMITS.bio),
  photo: photoSchema,
  featuredArtistIds: z.array(idSchema).max(LIMITS.featuredArtists),
});
