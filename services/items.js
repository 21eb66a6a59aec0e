import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { toStoredItemFields, UNSET_ITEM_FIELDS } from '../functions/shared/schemas/item';
import { awaitRequest, callFunction } from './requests';

/** `fields` needs `type` and `title`; `startsAt` and `endsAt` are epoch ms or dates. */
export function createItem(backend, itemId, fields) {
  const item = {
    ...toStoredItemFields({ ...UNSET_ITEM_FIELDS, ...fields }),
    createdBy: backend.userId,
    createdAt: serverTimestamp(),
  };
  return awaitRequest(backend, setDoc(doc(backend.firestore, 'items', itemId), item));
}

/** The creator's edit. `fields` is the output of `itemFieldsSchema`. */
export function updateItem(backend, itemId, fields) {
  const itemRef = doc(backend.firestore, 'items', itemId);
  return awaitRequest(backend, updateDoc(itemRef, toStoredItemFields(fields)));
}

/** A moderator's edit, which also resolves the report `reportId` when one is given. */
export function correctItem(backend, { itemId, reportId, fields }) {
  return callFunction(backend, 'correctItem', { itemId, fields, ...(reportId && { reportId }) });
}
