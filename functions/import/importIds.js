import { createHash } from 'node:crypto';

import { getMatchKey } from '../shared/matchKey.js';

export function createHashId(...parts) {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, 32);
}

/** Returns the id of a work's or an artist's documents in `itemKeys` and `externalIds`. */
export function getKeyId(item) {
  return createHashId(getMatchKey(item));
}

/**
 * Derives an imported item's id from all that the item shows. Two members who import one work share
 * it, and false data yields another id, which nobody else's import reaches. `variantId` separates
 * different works that show the same.
 */
export function getImportedItemId(item, variantId = null) {
  const { type, subtype = null, title, year = null, creatorNames = [] } = item;
  const names = [title, ...creatorNames].map((name) => name.toLowerCase());
  return createHashId(type, subtype, year, names, variantId);
}
