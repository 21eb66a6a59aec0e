import { loadDocuments } from '../runtime/documents.js';
import { buildSaveIndex } from '../saves/buildSaveIndex.js';
import { getPairId } from '../shared/ids.js';
import { assignStatuses, isAdded } from './assignStatuses.js';
import { planItems } from './planItems.js';

/** Adds the missing saves to `batch`, and returns the works with a `status`. Others stay as they are. */
export async function planSaves(context, batch, { userId, works }) {
  const { firestore, clock } = context;
  const saveIds = works.map(({ itemId }) => getPairId(userId, itemId));
  const saves = await loadDocuments(firestore, 'saves', saveIds);
  const results = assignStatuses(
    works,
    saves.map(({ itemId }) => itemId),
  );
  const addedWorks = results.filter(isAdded);
  const itemsById = await planItems(context, batch, addedWorks);

  for (const { itemId, saveStatus, addedAt } of addedWorks) {
    batch.create(firestore.doc(`saves/${getPairId(userId, itemId)}`), {
      userId,
      itemId,
      saveStatus,
      createdAt: new Date(Math.min(addedAt ?? Infinity, clock.now())),
      ...buildSaveIndex(itemsById.get(itemId)),
    });
  }
  return results;
}
