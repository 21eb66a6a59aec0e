import { getMatchKey } from '../../functions/shared/matchKey';

/** Watched outranks planned; within a status, the earliest date is when the film was added. */
function mergeEntry(entry, otherEntry) {
  if (entry.saveStatus !== otherEntry.saveStatus) {
    const { saveStatus, addedAt } = entry.saveStatus === 'done' ? entry : otherEntry;
    return { ...entry, saveStatus, addedAt };
  }
  const times = [entry.addedAt, otherEntry.addedAt].filter((time) => time !== null);
  return { ...entry, addedAt: times.length > 0 ? Math.min(...times) : null };
}

/**
 * Returns one entry for each work, since Letterboxd lists a film in several files and once for each
 * viewing. An entry without an `externalId` joins the first work with its title and year.
 */
export function mergeEntries(entries) {
  const entriesById = new Map();
  const addEntry = (id, entry) =>
    entriesById.set(id, entriesById.has(id) ? mergeEntry(entriesById.get(id), entry) : entry);
  const unidentifiedEntries = entries.filter(({ externalId }) => externalId === null);
  entries.forEach((entry) => entry.externalId !== null && addEntry(entry.externalId, entry));
  if (unidentifiedEntries.length === 0) return [...entriesById.values()];

  const idsByMatchKey = new Map(
    [...entriesById].reverse().map(([id, entry]) => [getMatchKey(entry), id]),
  );
  for (const entry of unidentifiedEntries) {
    const matchKey = getMatchKey(entry);
    addEntry(idsByMatchKey.get(matchKey) ?? matchKey, entry);
  }
  return [...entriesById.values()];
}
