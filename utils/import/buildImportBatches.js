import { splitIntoChunks } from '../../functions/shared/arrays';
import { LIMITS } from '../../functions/shared/limits';
import { getMatchKey } from '../../functions/shared/matchKey';
import { IMPORT_LIMITS } from '../../functions/shared/schemas/importRequests';

/**
 * Two books of one library with one title and author may be different volumes, so both are kept.
 * The one added first is shared with other members, which stays true in a later export.
 */
function markVariants(entries) {
  const compareEntries = (first, second) =>
    first.addedAt - second.addedAt || (first.externalId < second.externalId ? -1 : 1);
  const books = entries.filter(({ subtype }) => subtype === 'book').sort(compareEntries);
  const matchKeys = new Set();
  const variants = new Set();
  for (const book of books) {
    const matchKey = getMatchKey(book);
    if (matchKeys.has(matchKey)) variants.add(book);
    matchKeys.add(matchKey);
  }
  return entries.map((entry) => ({ ...entry, isVariant: variants.has(entry) }));
}

function buildListBatches({ entries, title, ...details }) {
  const listEntries = entries.map(({ saveStatus, addedAt, ...entry }) => entry);
  return splitIntoChunks(listEntries, LIMITS.listEntries).flatMap((part, partIndex) => {
    const partTitle = partIndex === 0 ? title : `${title} (${partIndex + 1})`;
    return splitIntoChunks(part, IMPORT_LIMITS.batchSize).map((chunk) => ({
      target: 'list',
      list: { ...details, title: partTitle, partIndex },
      entries: chunk,
    }));
  });
}

/** Returns the `importLibrary` requests for a parsed export, which must be sent in order. */
export function buildImportBatches({ entries, lists }) {
  const saveBatches = splitIntoChunks(markVariants(entries), IMPORT_LIMITS.batchSize).map(
    (chunk) => ({ target: 'saves', entries: chunk }),
  );
  return [...saveBatches, ...lists.flatMap(buildListBatches)];
}
