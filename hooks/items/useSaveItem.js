import { correctItem, createItem, updateItem } from '../../services/items';
import { useImageCleanup } from '../images/useImageCleanup';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

const WRITES = {
  create: (backend, { itemId, fields }) => createItem(backend, itemId, fields),
  edit: (backend, { itemId, fields }) => updateItem(backend, itemId, fields),
  correct: correctItem,
};

/** The editor's write, whose `submit` takes an item's fields. `mode` is a key of WRITES. */
export function useSaveItem({ mode, itemId, reportId, image, onSuccess }) {
  const { entities, queryClient, userId } = useRuntime();
  const trackSave = useImageCleanup(image);

  // Includes the names that the server copies a moment later, so the next screen is complete.
  function storeItem(fields) {
    const getTitle = (id) => entities.getEntity('items', id)?.title;
    const item = {
      ...fields,
      ...(mode === 'create' && { createdBy: userId, createdAt: Date.now(), isSaved: false }),
      id: itemId,
      creatorNames: fields.creatorIds.map((id) => getTitle(id) ?? ''),
      venueName: getTitle(fields.venueId) ?? null,
    };
    entities.mergeEntities({ items: [item] });
    queryClient.invalidateQueries({ queryKey: ['items'] });
  }

  return useWrite(
    (backend, fields) => trackSave(WRITES[mode](backend, { itemId, reportId, fields })),
    { onCommit: storeItem, onSuccess },
  );
}
