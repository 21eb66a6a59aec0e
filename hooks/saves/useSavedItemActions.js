import { restoreSave, setSaved, setSaveStatus } from '../../services/saves';
import { useRuntime } from '../useRuntime';
import { useOptimisticWrite } from '../useToggles';

/** The changes that Saved offers for an item. Only Undo reloads the pages already shown. */
export function useSavedItemActions(item) {
  const { backend, overlays } = useRuntime();
  const writeOptimistically = useOptimisticWrite();
  const changeItem = (fields, write, staleQueryKey) =>
    writeOptimistically({ kind: 'items', id: item.id, fields, write, staleQueryKey });

  return {
    unsave() {
      overlays.showToast('Removed from Saved', {
        title: 'Undo',
        onPress: () => changeItem({ isSaved: true }, () => restoreSave(backend, item), ['saves']),
      });
      changeItem({ isSaved: false }, () => setSaved(backend, item.id, false));
    },

    toggleStatus() {
      const saveStatus = item.saveStatus === 'done' ? 'planned' : 'done';
      changeItem({ saveStatus }, () => setSaveStatus(backend, item.id, saveStatus));
    },
  };
}
