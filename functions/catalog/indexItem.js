import { loadDocuments } from '../runtime/documents.js';
import { hasChangedFields, syncDerivedFields } from '../runtime/writes.js';
import { buildItemIndex } from './buildItemIndex.js';

const INDEXED_FIELDS = ['title', 'alternateTitles', 'creatorIds', 'venueId'];

/** Brings an item's server fields in line with its current titles, creators and venue. */
export function syncItemIndex(firestore, itemId) {
  return syncDerivedFields(firestore.doc(`items/${itemId}`), async (item) => {
    const linkedItems = await loadDocuments(firestore, 'items', [...item.creatorIds, item.venueId]);
    const titlesById = new Map(linkedItems.map(({ id, title }) => [id, title]));
    return buildItemIndex(item, {
      creatorNames: item.creatorIds.map((creatorId) => titlesById.get(creatorId) ?? ''),
      venueName: titlesById.get(item.venueId),
    });
  });
}

export async function indexItem({ firestore }, { params: { itemId }, before, after }) {
  if (!after || !hasChangedFields(before, after, INDEXED_FIELDS)) return;
  await syncItemIndex(firestore, itemId);
}
