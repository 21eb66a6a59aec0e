import { deleteDoc, doc, serverTimestamp, setDoc, where } from 'firebase/firestore';

import { getPairId } from '../functions/shared/ids';
import { fetchMatches } from './documents';
import { awaitRequest } from './requests';

export function setSaved(backend, itemId, isSaved) {
  const { firestore, userId } = backend;
  const saveRef = doc(firestore, 'saves', getPairId(userId, itemId));
  const save = { userId, itemId, saveStatus: 'planned', createdAt: serverTimestamp() };
  return awaitRequest(backend, isSaved ? setDoc(saveRef, save) : deleteDoc(saveRef));
}

/** Returns `{ id, isSaved }` for each of `itemIds`. */
export async function fetchSaveFlags(backend, itemIds) {
  const byMember = where('userId', '==', backend.userId);
  const saves = await fetchMatches(backend, 'saves', 'itemId', itemIds, [byMember]);
  const savedIds = new Set(saves.map((save) => save.itemId));
  return itemIds.map((id) => ({ id, isSaved: savedIds.has(id) }));
}
