/**
 * Converts a snapshot of either Firestore SDK to the JSON form that the app holds:
 * `{ id, ...fields }`, with timestamps in epoch milliseconds and without the search index.
 */
export function toPlainDocument(snapshot) {
  const { searchTerms, ...fields } = snapshot.data({ serverTimestamps: 'estimate' });
  return { id: snapshot.id, ...toPlainValue(fields) };
}

function toPlainValue(value) {
  if (value === null || typeof value !== 'object') return value;
  if (typeof value.toMillis === 'function') return value.toMillis();
  if (Array.isArray(value)) return value.map(toPlainValue);
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [key, toPlainValue(field)]),
  );
}
