import { deleteList } from '../../services/lists';
import { useRuntime } from '../useRuntime';
import { useOptimisticWrite } from '../useToggles';

/** Returns a function that hides a list at once and deletes it. A failure brings it back. */
export function useDeleteList() {
  const { backend, overlays } = useRuntime();
  const writeOptimistically = useOptimisticWrite();
  return (listId) =>
    writeOptimistically({
      kind: 'lists',
      id: listId,
      fields: { isDeleted: true },
      async write() {
        await deleteList(backend, listId);
        overlays.showToast('List deleted');
      },
      staleQueryKey: ['lists', 'owner', backend.userId],
    });
}
