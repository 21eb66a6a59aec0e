import { hasChangedFields, syncDerivedFields } from '../runtime/writes.js';
import { LIST_PREVIEW_SIZE } from '../shared/lists.js';

/**
 * Decides in at most two reads, which keeps the events of an import or a deletion cheap. When the
 * stored preview is stale, the event that made it so is still pending and will refresh it.
 */
async function canChangePreview(listRef, itemId, entry) {
  const list = (await listRef.get()).data();
  if (!list) return false;
  const { previewItemIds = [] } = list;
  if (previewItemIds.length < LIST_PREVIEW_SIZE || previewItemIds.includes(itemId)) return true;
  if (!entry) return false;
  const lastEntry = await listRef.collection('entries').doc(previewItemIds.at(-1)).get();
  return !lastEntry.exists || entry.position <= lastEntry.get('position');
}

/** Keeps a list's `previewItemIds` equal to the ids of its first entries. */
export async function refreshListPreview({ firestore }, { params, before, after }) {
  if (!hasChangedFields(before, after, ['position'])) return;
  const listRef = firestore.doc(`lists/${params.listId}`);
  if (!(await canChangePreview(listRef, params.itemId, after))) return;
  const query = listRef.collection('entries').orderBy('position').limit(LIST_PREVIEW_SIZE).select();
  await syncDerivedFields(listRef, async () => ({
    previewItemIds: (await query.get()).docs.map(({ id }) => id),
  }));
}
