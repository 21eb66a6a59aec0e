import { iterateQueryPages } from '../runtime/queryPages.js';
import { LIMITS } from '../shared/limits.js';

/**
 * Deletes the entries of a deleted list. It does not check whether `listId` exists again: another
 * member could otherwise create a list with that id and read the entries that remain.
 */
export async function deleteListEntries({ firestore }, { params: { listId }, after }) {
  if (after) return;
  const query = firestore.collection(`lists/${listId}/entries`).select();
  for await (const entries of iterateQueryPages(query, LIMITS.listEntries)) {
    const batch = firestore.batch();
    entries.forEach((entry) => batch.delete(entry.ref));
    await batch.commit();
  }
}
