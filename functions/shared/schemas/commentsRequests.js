import * as z from 'zod';

import { idSchema } from '../fields.js';
import { cursorSchema } from './postsRequests.js';

export const listCommentsSchema = z.strictObject({
  postId: idSchema,
  cursor: cursorSchema.nullish(),
});
