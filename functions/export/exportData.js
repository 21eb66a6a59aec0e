import { FieldPath } from 'firebase-admin/firestore';
import * as z from 'zod';

import { loadDocuments } from '../runtime/documents.js';
import { parseRequest, requireMember } from '../runtime/requests.js';
import { toPlainDocument } from '../shared/documents.js';
import { EXPORT_SECTIONS } from './sections.js';

// A page ends once its JSON is this long, which keeps it well within a callable's response limit.
const PAGE_JSON_LENGTH = 1_000_000;
const TOP_LEVEL_NAMES = EXPORT_SECTIONS.filter(({ isGroup }) => !isGroup).map(({ name }) => name);

/** The cursor is the path of the last document of the previous page. */
const CURSOR_PATTERN = new RegExp(
  `^(${TOP_LEVEL_NAMES.join('|')}|conversations/[A-Za-z0-9][\\w-]{0,128}/messages)/[A-Za-z0-9-][\\w-]{0,128}$`,
);
const exportDataSchema = z.strictObject({ cursor: z.string().regex(CURSOR_PATTERN).nullish() });

async function loadHeader({ firestore, clock }, userId) {
  const [[profile = null], [settings = null]] = await Promise.all([
    loadDocuments(firestore, 'users', [userId]),
    loadDocuments(firestore, 'settings', [userId]),
  ]);
  return { exportedAt: clock.now(), profile, settings };
}

async function loadChunk(firestore, userId, section, lastRef) {
  const { name, ownerField, isGroup, chunkSize, completeRows } = section;
  const query = (isGroup ? firestore.collectionGroup(name) : firestore.collection(name))
    .where(ownerField, '==', userId)
    .orderBy(FieldPath.documentId())
    .limit(chunkSize);
  const { docs } = await (lastRef ? query.startAfter(lastRef) : query).get();
  return {
    rows: await completeRows(firestore, docs.map(toPlainDocument)),
    nextRef: docs.at(-1)?.ref,
    isLast: docs.length < chunkSize,
  };
}

/** Replaces epoch milliseconds with ISO 8601 text in every field whose name ends in `At`. */
function formatTimes(data) {
  const formatTime = (name, value) =>
    name.endsWith('At') && typeof value === 'number' ? new Date(value).toISOString() : value;
  return JSON.parse(JSON.stringify(data, formatTime));
}

/**
 * Returns `{ data, nextCursor }`. `data` has an array for each section that the page reaches; the
 * first page also has `exportedAt`, `profile` and `settings`.
 */
export async function exportData(context, request) {
  const { firestore } = context;
  const { id: userId } = await requireMember(context, request);
  const { cursor } = parseRequest(exportDataSchema, request.data);
  const data = cursor ? {} : await loadHeader(context, userId);
  let lastRef = cursor ? firestore.doc(cursor) : null;
  let index = lastRef ? EXPORT_SECTIONS.findIndex(({ name }) => name === lastRef.parent.id) : 0;
  let jsonLength = 0;

  while (index < EXPORT_SECTIONS.length) {
    const section = EXPORT_SECTIONS[index];
    const { rows, nextRef, isLast } = await loadChunk(firestore, userId, section, lastRef);
    (data[section.name] ??= []).push(...rows);
    jsonLength += JSON.stringify(rows).length;
    if (nextRef && jsonLength >= PAGE_JSON_LENGTH) {
      return { data: formatTimes(data), nextCursor: nextRef.path };
    }
    lastRef = isLast ? null : nextRef;
    if (isLast) index += 1;
  }
  return { data: formatTimes(data), nextCursor: null };
}
