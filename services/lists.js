import {
  deleteDoc,
  doc,
  orderBy,
  serverTimestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { fetchPage } from './documents';
import { awaitRequest } from './requests';

export function getListRef({ firestore }, listId) {
  return doc(firestore, 'lists', listId);
}

export function getEntryRef(backend, listId, itemId) {
  return doc(getListRef(backend, listId), 'entries', itemId);
}

/** With `firstItemId`, the list and its first entry are created in one batch. */
export function createList(backend, listId, { title, description, visibility }, firstItemId) {
  const batch = writeBatch(backend.firestore).set(getListRef(backend, listId), {
    ownerId: backend.userId,
    title,
    description,
    visibility,
    entryCount: firstItemId ? 1 : 0,
    lastChangedItemId: firstItemId ?? null,
    createdAt: serverTimestamp(),
  });
  if (firstItemId) {
    const entry = { listId, itemId: firstItemId, position: 0, note: null };
    batch.set(getEntryRef(backend, listId, firstItemId), entry);
  }
  return awaitRequest(backend, batch.commit());
}

export function updateList(backend, listId, fields) {
  return awaitRequest(backend, updateDoc(getListRef(backend, listId), fields));
}

export function deleteList(backend, listId) {
  return awaitRequest(backend, deleteDoc(getListRef(backend, listId)));
}

/** Returns a page of list ids, newest first. Another member's private lists are left out. */
export async function fetchListPage(backend, ownerId, cursor) {
  const constraints = [
    where('ownerId', '==', ownerId),
    ...(ownerId === backend.userId ? [] : [where('visibility', '==', 'public')]),
    orderBy('createdAt', 'desc'),
  ];
  const { rows: lists, nextCursor } = await fetchPage(backend, 'lists', constraints, { cursor });
  return { rows: lists.map(({ id }) => id), nextCursor, lists };
}
