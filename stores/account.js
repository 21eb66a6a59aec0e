import * as z from 'zod';

import { createPersistedStore } from './persistence';

const schema = z.object({
  account: z.looseObject({ status: z.string() }).nullable(),
  blocks: z.array(z.looseObject({ blockerId: z.string(), blockedId: z.string() })),
});

/** Holds the member's server-written account, and the blocks in both directions. */
export function createAccountStore(fileStorage, userId) {
  return createPersistedStore(
    { fileStorage, name: `account-${userId}`, version: 1, schema },
    () => ({
      account: null,
      blocks: [],
      isProfileMissing: false,
      error: null,
    }),
  );
}
