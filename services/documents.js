import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

import { getDistinctIds, IN_FILTER_LIMIT, splitIntoChunks } from '../functions/shared/arrays';
import { toPlainDocument } from '../functions/shared/documents';
import { PAGE_SIZE } from '../functions/shared/limits';
import { awaitRequest } from './requests';

// Reads go to the server because the default getters resolve empty when offline.

/** Returns an id for a new document. Choose it before the first attempt, so retries reuse it. */
export function createDocumentId({ firestore }) {
  return doc(collection(firestore, 'ids')).id;
}

function toDocumentOrNull(snapshot) {
  return snapshot.exists() ? toPlainDocument(snapshot) : null;
}

function toPage({ docs }, pageSize) {
  return {
    rows: docs.map(toPlainDocument),
    nextCursor: docs.length === pageSize ? docs.at(-1) : null,
  };
}

export async function fetchDocument(backend, path) {
  const request = getDocFromServer(doc(backend.firestore, path));
  return toDocumentOrNull(await awaitRequest(backend, request));
}

/** Returns `{ rows, nextCursor }` for the page of a collection query that follows `cursor`. */
export async function fetchPage(backend, path, constraints, { cursor, pageSize = PAGE_SIZE } = {}) {
  const pageConstraints = [...(cursor ? [startAfter(cursor)] : []), limit(pageSize)];
  const pageQuery = query(collection(backend.firestore, path), ...constraints, ...pageConstraints);
  return toPage(await awaitRequest(backend, getDocsFromServer(pageQuery)), pageSize);
}

/** Returns the documents whose `field` is among `values`, given at most one for each value. */
export async function fetchMatches(backend, path, field, values, constraints = []) {
  const pages = await Promise.all(
    splitIntoChunks(getDistinctIds(values), IN_FILTER_LIMIT).map((chunk) =>
      fetchPage(backend, path, [...constraints, where(field, 'in', chunk)], {
        pageSize: chunk.length,
      }),
    ),
  );
  return pages.flatMap((page) => page.rows);
}

export function fetchDocuments(backend, path, ids) {
  return fetchMatches(backend, path, documentId(), ids);
}

/** Reports only what the server has confirmed: no cached result and no uncommitted write. */
function listenToServer(source, onChange, onError) {
  const handleSnapshot = (snapshot) => {
    if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites) onChange(snapshot);
  };
  return onSnapshot(source, { includeMetadataChanges: true }, handleSnapshot, onError);
}

export function listenToDocument({ firestore }, path, onDocument, onError) {
  const handleChange = (snapshot) => onDocument(toDocumentOrNull(snapshot));
  return listenToServer(doc(firestore, path), handleChange, onError);
}

/** Listens to the first page of a collection query; `onPage` gets `{ rows, nextCursor }`. */
export function listenToPage(
  { firestore },
  path,
  constraints,
  { onPage, onError, pageSize = PAGE_SIZE },
) {
  const pageQuery = query(collection(firestore, path), ...constraints, limit(pageSize));
  return listenToServer(pageQuery, (snapshot) => onPage(toPage(snapshot, pageSize)), onError);
}
