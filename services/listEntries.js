import { increment, orderBy, updateDoc, writeBatch } from 'firebase/firestore';

import { LIMITS } from '../functions/shared/limits';
import { getPositionAfter } from '../utils/listOrder';
import { fetchDocument, fetchPage, listenToPage } from './documents';
import { getEntryRef, getListRef } from './lists';
import { awaitRequest } from './requests';

function getEntriesPath(listId) {
  return `lists/${listId}/entries`;
}

/** The rules accept an added or removed entry only together with this change to its list. */
function createCountingBatch(backend, listId, itemId, countChange) {
  return writeBatch(backend.firestore).update(getListRef(backend, listId), {
    entryCount: increment(countChange),
    lastChangedItemId: itemId,
  });
}

export function addListEntry(backend, listId, { id: itemId, position, note = null }) {
  const batch = createCountingBatch(backend, listId, itemId, 1);
  batch.set(getEntryRef(backend, listId, itemId), { listId, itemId, position, note });
  return awaitRequest(backend, batch.commit());
}

/** Like `addListEntry`, for a caller that does not hold the entries. */
export async function appendListEntry(backend, listId, itemId) {
  const { rows } = await fetchPage(backend, getEntriesPath(listId), [orderBy('position', 'desc')], {
    pageSize: 1,
  });
  await addListEntry(backend, listId, { id: itemId, position: getPositionAfter(rows[0]) });
}

export function removeListEntry(backend, listId, itemId) {
  const batch = createCountingBatch(backend, listId, itemId, -1);
  batch.delete(getEntryRef(backend, listId, itemId));
  return awaitRequest(backend, batch.commit());
}

/** `changes` is the result of `planMove`. */
export function setListPositions(backend, listId, changes) {
  const batch = writeBatch(backend.firestore);
  changes.forEach(({ id, position }) =>
    batch.update(getEntryRef(backend, listId, id), { position }),
  );
  return awaitRequest(backend, batch.commit());
}

/** An empty `note` removes the note. */
export function setListEntryNote(backend, listId, itemId, note) {
  const entryRef = getEntryRef(backend, listId, itemId);
  return awaitRequest(backend, updateDoc(entryRef, { note: note || null }));
}

export async function fetchIsListed(backend, listId, itemId) {
  return (await fetchDocument(backend, `${getEntriesPath(listId)}/${itemId}`)) !== null;
}

export function fetchEntryPage(backend, listId, cursor) {
  return fetchPage(backend, getEntriesPath(listId), [orderBy('position')], { cursor });
}

/** Listens to the first page of entries; `fetchEntryPage` loads the others. */
export function listenToEntryPage(backend, listId, options) {
  return listenToPage(backend, getEntriesPath(listId), [orderBy('position')], options);
}

/** Listens to all the entries as one page, for their owner: a move can go to any index. */
export function listenToAllEntries(backend, listId, { onPage, onError }) {
  return listenToEntryPage(backend, listId, {
    pageSize: LIMITS.listEntries,
    onPage: ({ rows }) => onPage({ rows, nextCursor: null }),
    onError,
  });
}
