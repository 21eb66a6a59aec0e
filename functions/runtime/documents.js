import { Filter } from 'firebase-admin/firestore';

import { getDistinctIds } from '../shared/arrays.js';
import { toPlainDocument } from '../shared/documents.js';

/** Loads the existing documents among `ids` in one request, in plain form. */
export async function loadDocuments(firestore, collectionPath, ids) {
  const refs = getDistinctIds(ids).map((id) => firestore.collection(collectionPath).doc(id));
  if (refs.length === 0) return [];
  const snapshots = await firestore.getAll(...refs);
  return snapshots.filter((snapshot) => snapshot.exists).map(toPlainDocument);
}

/** Returns the members whom `userId` blocks or is blocked by. */
export async function loadBlockedUserIds(firestore, userId) {
  const { docs } = await firestore
    .collection('blocks')
    .where(
      Filter.or(Filter.where('blockerId', '==', userId), Filter.where('blockedId', '==', userId)),
    )
    .get();
  return new Set(
    docs.map((block) => block.get(block.get('blockerId') === userId ? 'blockedId' : 'blockerId')),
  );
}
