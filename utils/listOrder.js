import { LIST_POSITION_STEP } from '../functions/shared/lists';

// `entries` is an array of `{ id, position }` in list order.

/** Returns the position of an entry added after `lastEntry`, which is undefined in an empty list. */
export function getPositionAfter(lastEntry) {
  return lastEntry ? lastEntry.position + LIST_POSITION_STEP : 0;
}

/** Returns null when no integer lies between the two positions. */
function getPositionBetween(previousEntry, nextEntry) {
  if (!nextEntry) return getPositionAfter(previousEntry);
  if (!previousEntry) return nextEntry.position - LIST_POSITION_STEP;
  const gap = nextEntry.position - previousEntry.position;
  return gap < 2 ? null : previousEntry.position + Math.floor(gap / 2);
}

/**
 * Returns the `{ id, position }` changes that move `itemId` to `toIndex`: one, unless the gap at
 * `toIndex` is exhausted and the whole list is renumbered.
 */
export function planMove(entries, itemId, toIndex) {
  const fromIndex = entries.findIndex(({ id }) => id === itemId);
  if (fromIndex === -1 || fromIndex === toIndex) return [];
  const otherEntries = entries.filter(({ id }) => id !== itemId);
  const previousEntry = otherEntries.slice(0, toIndex).at(-1);
  const position = getPositionBetween(previousEntry, otherEntries[toIndex]);
  if (position !== null) return [{ id: itemId, position }];
  const orderedIds = otherEntries.map(({ id }) => id);
  orderedIds.splice(toIndex, 0, itemId);
  return orderedIds.map((id, index) => ({ id, position: index * LIST_POSITION_STEP }));
}

/** Adds or updates entries by id, and sorts as Firestore does: by position, then by id. */
export function mergeEntries(entries, changes) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  changes.forEach((change) =>
    entriesById.set(change.id, { ...entriesById.get(change.id), ...change }),
  );
  return [...entriesById.values()].sort(
    (first, second) => first.position - second.position || (first.id < second.id ? -1 : 1),
  );
}
