import * as z from 'zod';

import { createPersistedStore } from './persistence';

const schema = z.object({
  userId: z.string().nullable(),
  appearance: z.enum(['system', 'light', 'dark']),
});

/** `userId` is stored so that start-up can render the member's cache before Auth answers. */
export function createSessionStore(fileStorage) {
  return createPersistedStore({ fileStorage, name: 'session', version: 1, schema }, () => ({
    userId: null,
    isAuthReady: false,
    appearance: 'system',
  }));
}
