import { LIMITS } from '../../functions/shared/limits';
import { LIST_FULL_MESSAGE } from '../../utils/listLabels';
import { useRuntime } from '../useRuntime';
import { useOptimisticWrite } from '../useToggles';

/**
 * Returns a function that runs `write`, which adds (`countChange` 1) or removes (-1) one entry,
 * and shows the list's new count at once. A full list gets a notice, and `write` is not called.
 */
export function useEntryCountWrite(listId) {
  const { entities, overlays } = useRuntime();
  const writeOptimistically = useOptimisticWrite();
  return async (countChange, write) => {
    const entryCount = entities.getEntity('lists', listId).entryCount + countChange;
    if (entryCount > LIMITS.listEntries) overlays.showToast(LIST_FULL_MESSAGE);
    else await writeOptimistically({ kind: 'lists', id: listId, fields: { entryCount }, write });
  };
}
