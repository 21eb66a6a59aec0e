import { useEffect, useRef } from 'react';

import {
  addListEntry,
  fetchEntryPage,
  listenToAllEntries,
  listenToEntryPage,
  removeListEntry,
  setListPositions,
} from '../../services/listEntries';
import { describeError } from '../../utils/errors';
import { getPositionAfter, mergeEntries, planMove } from '../../utils/listOrder';
import { useLivePagedQuery } from '../useLivePagedQuery';
import { useRuntime } from '../useRuntime';
import { useEntryCountWrite } from './useEntryCountWrite';

const CACHED_ENTRY_COUNT = 50;

/**
 * Listens to a list's entries, and returns the query with the owner's changes to them. A change is
 * shown at once; when the server refuses it, the listener restores the stored entries.
 */
export function useListEntries(listId, isOwn) {
  const { backend, overlays } = useRuntime();
  const writeEntry = useEntryCountWrite(listId);
  const listenToEntries = isOwn ? listenToAllEntries : listenToEntryPage;
  const query = useLivePagedQuery({
    key: `lists/${listId}/entries`,
    listen: (_, callbacks) => listenToEntries(backend, listId, callbacks),
    fetchPage: (_, cursor) => fetchEntryPage(backend, listId, cursor),
    getSortValue: (entry) => -entry.position,
    cachedRowCount: isOwn ? CACHED_ENTRY_COUNT : 0,
    getRowEntityIds: (entry) => [['items', entry.id]],
  });

  // A menu, a picker and Undo call these functions after later renders.
  const currentEntries = useRef(query.rows);
  useEffect(() => {
    currentEntries.current = query.rows;
  }, [query.rows]);

  async function moveEntry(itemId, toIndex) {
    const changes = planMove(currentEntries.current, itemId, toIndex);
    if (changes.length === 0) return;
    query.updateRows((entries) => mergeEntries(entries, changes));
    await setListPositions(backend, listId, changes).catch((error) =>
      overlays.showToast(describeError(error)),
    );
  }

  function insertEntry(entry) {
    return writeEntry(1, () => {
      query.updateRows((entries) => mergeEntries(entries, [entry]));
      return addListEntry(backend, listId, entry);
    });
  }

  function addItem(itemId) {
    const entries = currentEntries.current;
    if (entries.some(({ id }) => id === itemId)) overlays.showToast('That’s already in this list.');
    else insertEntry({ id: itemId, position: getPositionAfter(entries.at(-1)), note: null });
  }

  function removeEntry(entry) {
    overlays.showToast('Removed from the list', {
      title: 'Undo',
      onPress: () => insertEntry(entry),
    });
    return writeEntry(-1, () => {
      query.updateRows((entries) => entries.filter(({ id }) => id !== entry.id));
      return removeListEntry(backend, listId, entry.id);
    });
  }

  return { query, addItem, moveEntry, removeEntry };
}
