import { FieldPath, Timestamp } from 'firebase-admin/firestore';

import { toPlainDocument } from '../shared/documents.js';
import { PAGE_SIZE } from '../shared/limits.js';

const MAX_REFILL_COUNT = 3;

export const EMPTY_PAGE = { documents: [], nextCursor: null };

// Milliseconds would skip or repeat documents that were created within the same one.
function encodeCursor(snapshot) {
  const { seconds, nanoseconds } = snapshot.get('createdAt');
  return `${seconds}_${nanoseconds}_${snapshot.id}`;
}

function decodeCursor(cursor) {
  const [seconds, nanoseconds, id] = cursor.split('_');
  return [new Timestamp(Number(seconds), Number(nanoseconds)), id];
}

/**
 * Loads one page of `query` in `(createdAt, id)` order, as `{ documents, nextCursor }`.
 * `selectVisible` maps snapshots to those to return, in order, with the same id and `createdAt`.
 * A page that it shortens is refilled at most MAX_REFILL_COUNT times.
 */
export async function loadPage({ query, direction, cursor, selectVisible }) {
  const orderedQuery = query
    .orderBy('createdAt', direction)
    .orderBy(FieldPath.documentId(), direction)
    .limit(PAGE_SIZE + 1);
  const snapshots = [];
  let nextCursor = cursor;

  for (let refillCount = 0; refillCount <= MAX_REFILL_COUNT; refillCount += 1) {
    const batchQuery = nextCursor
      ? orderedQuery.startAfter(...decodeCursor(nextCursor))
      : orderedQuery;
    const { docs } = await batchQuery.get();
    if (docs.length > 0) snapshots.push(...(await selectVisible(docs.slice(0, PAGE_SIZE))));
    nextCursor = docs.length > PAGE_SIZE ? encodeCursor(docs[PAGE_SIZE - 1]) : null;
    if (!nextCursor || snapshots.length >= PAGE_SIZE) break;
  }

  if (snapshots.length > PAGE_SIZE) nextCursor = encodeCursor(snapshots[PAGE_SIZE - 1]);
  return { documents: snapshots.slice(0, PAGE_SIZE).map(toPlainDocument), nextCursor };
}
