import { assertByteCount, assertRowCount, ImportError } from './ImportError';
import { mergeEntries } from './mergeEntries';
import { parseCsvFile } from './parseCsvFile';
import { isArchive, readArchive } from './readArchive';

/** Returns the number of saves and list entries in a parsed export. */
export function countRows({ entries, lists }) {
  return lists.reduce((rowCount, list) => rowCount + list.entries.length, entries.length);
}

/** One damaged file does not cost the member the rest of an archive. */
function parseArchivedFile([fileName, bytes]) {
  try {
    return parseCsvFile(bytes, fileName);
  } catch (error) {
    if (!(error instanceof ImportError) || error.details.reason === 'too-many-rows') throw error;
    const skippedFile = { fileName, rowNumber: null, title: '', reason: 'unreadable-file' };
    return { entries: [], lists: [], skippedRows: [skippedFile], adjustedRows: [] };
  }
}

/**
 * Parses a Goodreads or Letterboxd export: a CSV file or a ZIP archive, as a Uint8Array.
 * Throws an ImportError for a file that cannot be imported at all. Returns:
 * - `entries`: `{ externalId, title, subtype, year, creatorNames, saveStatus, addedAt }`. `addedAt`
 *   is in epoch milliseconds; it, `year` and `externalId` are null when the file has none.
 * - `lists`: `{ externalId, title, description, entries }`, whose entries also have a `note`.
 * - `skippedRows`: `{ fileName, rowNumber, title, reason }` for each row that is left out.
 * - `adjustedRows`: `{ fileName, title, reason }` for each value that is shortened or dropped.
 */
export function parseLibraryExport(bytes, fileName) {
  assertByteCount(bytes.length);
  const results = isArchive(bytes)
    ? readArchive(bytes).map(parseArchivedFile)
    : [parseCsvFile(bytes, fileName)];
  const library = {
    entries: mergeEntries(results.flatMap(({ entries }) => entries)),
    lists: results.flatMap(({ lists }) => lists),
    skippedRows: results.flatMap(({ skippedRows }) => skippedRows),
    adjustedRows: results.flatMap(({ adjustedRows }) => adjustedRows),
  };
  assertRowCount(countRows(library));
  return library;
}
