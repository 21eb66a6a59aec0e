import {
  and,
  deleteDoc,
  doc,
  or,
  orderBy,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { IN_FILTER_LIMIT } from '../functions/shared/arrays';
import { getPairId } from '../functions/shared/ids';
import { parseSearchQuery } from '../functions/shared/search';
import { fetchDocuments, fetchMatches, fetchPage } from './documents';
import { awaitRequest } from './requests';

// The items of one page load in a single query.
const SAVE_PAGE_SIZE = IN_FILTER_LIMIT;

function getSaveRef({ firestore, userId }, itemId) {
  return doc(firestore, 'saves', getPairId(userId, itemId));
}

function createSave(backend, itemId, saveStatus, createdAt) {
  const save = { userId: backend.userId, itemId, saveStatus, createdAt };
  return awaitRequest(backend, setDoc(getSaveRef(backend, itemId), save));
}

export function setSaved(backend, itemId, isSaved) {
  if (isSaved) return createSave(backend, itemId, 'planned', serverTimestamp());
  return awaitRequest(backend, deleteDoc(getSaveRef(backend, itemId)));
}

/** Undoes an unsave of an item from `fetchSavePage`, keeping its status and its index in Saved. */
export function restoreSave(backend, { id, saveStatus, savedAt }) {
  return createSave(backend, id, saveStatus, Timestamp.fromMillis(savedAt));
}

/** `saveStatus` is `planned` or `done`. */
export function setSaveStatus(backend, itemId, saveStatus) {
  return awaitRequest(backend, updateDoc(getSaveRef(backend, itemId), { saveStatus }));
}

function buildSaveConstraints(userId, { category, saveStatus, text = '', eventsSince }) {
  const byMember = where('userId', '==', userId);
  if (eventsSince) {
    const since = new Date(eventsSince);
    const isCurrent = or(where('startsAt', '>=', since), where('endsAt', '>=', since));
    return [and(byMember, isCurrent), orderBy('startsAt'), orderBy('endsAt')];
  }
  const terms = parseSearchQuery(text);
  return [
    byMember,
    category && where('category', '==', category),
    saveStatus && where('saveStatus', '==', saveStatus),
    ...terms.map((term) => where(`searchTerms.${term}`, '==', true)),
    // Sorting a search would need one composite index for each term.
    terms.length === 0 && orderBy('createdAt', 'desc'),
  ].filter(Boolean);
}

/**
 * Returns a page of saved item ids, newest first, and the items with `saveStatus` and `savedAt`.
 * `filter` is `{ category?, saveStatus?, text? }`, or `{ eventsSince }` for the events that start
 * or end after that time, soonest first.
 */
export async function fetchSavePage(backend, filter, cursor) {
  const constraints = buildSaveConstraints(backend.userId, filter);
  const page = await fetchPage(backend, 'saves', constraints, { cursor, pageSize: SAVE_PAGE_SIZE });
  const savesByItemId = new Map(page.rows.map((save) => [save.itemId, save]));
  const itemIds = [...savesByItemId.keys()];
  const items = await fetchDocuments(backend, 'items', itemIds);
  return {
    rows: itemIds,
    nextCursor: page.nextCursor,
    items: items.map((item) => {
      const { saveStatus, createdAt } = savesByItemId.get(item.id);
      return { ...item, isSaved: true, saveStatus, savedAt: createdAt };
    }),
  };
}

/** Returns `{ id, isSaved }` for each of `itemIds`. */
export async function fetchSaveFlags(backend, itemIds) {
  const byMember = where('userId', '==', backend.userId);
  const saves = await fetchMatches(backend, 'saves', 'itemId', itemIds, [byMember]);
  const savedIds = new Set(saves.map((save) => save.itemId));
  return itemIds.map((id) => ({ id, isSaved: savedIds.has(id) }));
}
