import { HttpsError } from 'firebase-functions/https';

import { parseRequest, requireWriter } from '../runtime/requests.js';
import { tryWrite } from '../runtime/writes.js';
import { importLibrarySchema } from '../shared/schemas/importRequests.js';
import { isAdded } from './assignStatuses.js';
import { resolveWorks } from './planItems.js';
import { planList } from './planList.js';
import { planRowCount } from './planRowCount.js';
import { planSaves } from './planSaves.js';

const MAX_ATTEMPTS = 5;
const PLANNERS = { saves: planSaves, list: planList };

/**
 * Stores one batch of an import atomically, and returns `{ results }`: `{ itemId, status }` for each
 * entry. Ids are deterministic, so a repeated batch writes nothing and does not count.
 */
export async function importLibrary(context, request) {
  const { id: userId } = await requireWriter(context, request);
  const { target, entries, list } = parseRequest(importLibrarySchema, request.data);

  // A precondition fails when a concurrent import has created one of the same documents.
  for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt += 1) {
    const batch = context.firestore.batch();
    const works = await resolveWorks(context, entries);
    const results = await PLANNERS[target](context, batch, { userId, works, list });
    const response = { results: results.map(({ itemId, status }) => ({ itemId, status })) };
    const addedCount = results.filter(isAdded).length;
    if (addedCount === 0) return response;
    await planRowCount(context, batch, userId, addedCount);
    if (await tryWrite(batch.commit())) return response;
  }
  throw new HttpsError('aborted', `batch still conflicts after MAX_ATTEMPTS=${MAX_ATTEMPTS}`);
}
