import { loadDocuments } from '../runtime/documents.js';
import { getMatchKey } from '../shared/matchKey.js';
import { getKeyId } from './importIds.js';

// `itemKeys/{keyId}` points to the first item that a member added by hand with that match key, so
// that an import finds such items by id, without a query for each title.

/** Returns a map from key id to item id. An item that was renamed since no longer matches. */
export async function loadMemberItemIds(firestore, keyIds) {
  const keys = await loadDocuments(firestore, 'itemKeys', keyIds);
  const items = await loadDocuments(
    firestore,
    'items',
    keys.map(({ itemId }) => itemId),
  );
  const keyIdsByItemId = new Map(items.map((item) => [item.id, getKeyId(item)]));
  const currentKeys = keys.filter(({ id, itemId }) => keyIdsByItemId.get(itemId) === id);
  return new Map(currentKeys.map(({ id, itemId }) => [id, itemId]));
}

function getRegisteredKey(item) {
  // A book's key needs `creatorNames`, which indexItem adds in a second write.
  return item?.creatorNames && item.createdBy !== 'import' ? getMatchKey(item) : null;
}

export async function registerItemKey({ firestore }, { params: { itemId }, before, after }) {
  const matchKey = getRegisteredKey(after);
  if (matchKey === null || matchKey === getRegisteredKey(before)) return;
  const keyId = getKeyId(after);
  if ((await loadMemberItemIds(firestore, [keyId])).has(keyId)) return;
  await firestore.doc(`itemKeys/${keyId}`).set({ itemId });
}
