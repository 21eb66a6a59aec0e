import { deleteMatches } from '../runtime/deleteMatches.js';

/**
 * Deletes the entries of a deleted list. It does not check whether `listId` exists again: another
 * member could otherwise create a list with that id and read the entries that remain.
 */
export async function deleteListEntries({ firestore }, { params: { listId }, after }) {
  if (!after) await deleteMatches(firestore.collection(`lists/${listId}/entries`));
}
