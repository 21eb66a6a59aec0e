import { loadDocuments } from '../runtime/documents.js';
import { LIMITS } from '../shared/limits.js';
import { LIST_POSITION_STEP, LIST_PREVIEW_SIZE } from '../shared/lists.js';
import { assignStatuses, isAdded } from './assignStatuses.js';
import { createHashId } from './importIds.js';
import { planItems } from './planItems.js';

async function loadNextPosition(entriesRef) {
  const { docs } = await entriesRef.orderBy('position', 'desc').limit(1).get();
  return docs.length > 0 ? docs[0].get('position') + LIST_POSITION_STEP : 0;
}

/**
 * Adds to `batch` the entries that the member's copy of `list` lacks, after its last one, and the
 * private list itself the first time. Returns the works with a `status`.
 */
export async function planList(context, batch, { userId, works, list }) {
  const { firestore, clock } = context;
  const listRef = firestore.doc(`lists/${createHashId(userId, list.externalId, list.partIndex)}`);
  const entriesRef = listRef.collection('entries');
  const storedList = await listRef.get();
  const itemIds = works.map(({ itemId }) => itemId);
  const [storedEntries, nextPosition] = await Promise.all([
    storedList.exists ? loadDocuments(firestore, entriesRef.path, itemIds) : [],
    storedList.exists ? loadNextPosition(entriesRef) : 0,
  ]);
  const storedCount = storedList.get('entryCount') ?? 0;
  const results = assignStatuses(
    works,
    storedEntries.map(({ itemId }) => itemId),
    LIMITS.listEntries - storedCount,
  );
  const addedWorks = results.filter(isAdded);
  if (addedWorks.length === 0) return results;

  await planItems(context, batch, addedWorks);
  addedWorks.forEach(({ itemId, note }, index) => {
    const position = nextPosition + index * LIST_POSITION_STEP;
    batch.set(entriesRef.doc(itemId), { listId: listRef.id, itemId, position, note: note || null });
  });
  const countFields = {
    entryCount: storedCount + addedWorks.length,
    lastChangedItemId: addedWorks.at(-1).itemId,
  };
  if (storedList.exists) {
    batch.update(listRef, countFields, { lastUpdateTime: storedList.updateTime });
  } else {
    batch.create(listRef, {
      ownerId: userId,
      title: list.title,
      description: list.description,
      visibility: 'private',
      previewItemIds: addedWorks.slice(0, LIST_PREVIEW_SIZE).map(({ itemId }) => itemId),
      createdAt: new Date(clock.now()),
      ...countFields,
    });
  }
  return results;
}
