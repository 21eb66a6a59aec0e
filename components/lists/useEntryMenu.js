import { useCallback, useEffect, useRef } from 'react';

import { useRuntime } from '../../hooks/useRuntime';
import { useOpenScreen } from '../../hooks/useScreens';
import { useOverlays } from '../overlays/useOverlays';

/** Returns a stable function that opens an entry's menu. `entries` comes from `useListEntries`. */
export function useEntryMenu(listId, entries) {
  const { entities } = useRuntime();
  const { showMenu } = useOverlays();
  const openScreen = useOpenScreen();
  const currentEntries = useRef(entries);
  useEffect(() => {
    currentEntries.current = entries;
  }, [entries]);

  return useCallback(
    (itemId) => {
      const { query, moveEntry, removeEntry } = currentEntries.current;
      const index = query.rows.findIndex(({ id }) => id === itemId);
      const entry = query.rows[index];
      const lastIndex = query.rows.length - 1;
      const getMoveAction = (title, icon, toIndex) => ({
        title,
        icon,
        onPress: () => moveEntry(itemId, toIndex),
      });
      showMenu(entities.getEntity('items', itemId).title, [
        {
          title: entry.note ? 'Edit note' : 'Add a note',
          icon: 'create-outline',
          onPress: () => openScreen('EntryNote', { listId, itemId, note: entry.note }),
        },
        index > 1 && getMoveAction('Move to top', 'caret-up-outline', 0),
        index > 0 && getMoveAction('Move up', 'arrow-up', index - 1),
        index < lastIndex && getMoveAction('Move down', 'arrow-down', index + 1),
        index < lastIndex - 1 && getMoveAction('Move to bottom', 'caret-down-outline', lastIndex),
        {
          title: 'Remove from list',
          icon: 'remove-circle-outline',
          isDestructive: true,
          onPress: () => removeEntry(entry),
        },
      ]);
    },
    [entities, listId, openScreen, showMenu],
  );
}
