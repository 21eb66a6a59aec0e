/** Firestore's limit on the values of an `in` filter. */
export const IN_FILTER_LIMIT = 30;

export function splitIntoChunks(values, chunkSize) {
  const chunkCount = Math.ceil(values.length / chunkSize);
  return Array.from({ length: chunkCount }, (_, index) =>
    values.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Returns the distinct ids in first-seen order, without null and undefined. */
export function getDistinctIds(ids) {
  return [...new Set(ids)].filter((id) => id != null);
}
