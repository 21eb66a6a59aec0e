import { useState } from 'react';

import { createDocumentId } from '../../services/documents';
import { createList, updateList } from '../../services/lists';
import { useRuntime } from '../useRuntime';
import { useWrite } from '../useWrite';

/** The list editor's write: it updates `listId`, or creates a list that may hold `firstItemId`. */
export function useListWrite({ listId, firstItemId }, onSuccess) {
  const { backend, entities, queryClient, userId } = useRuntime();
  const [targetId] = useState(() => listId ?? createDocumentId(backend));

  function performWrite(_, fields) {
    if (listId) return updateList(backend, listId, fields);
    return createList(backend, targetId, fields, firstItemId);
  }

  function storeList(fields) {
    const previewItemIds = firstItemId ? [firstItemId] : [];
    const newListFields = { ownerId: userId, entryCount: previewItemIds.length, previewItemIds };
    entities.patchEntity('lists', targetId, listId ? fields : { ...fields, ...newListFields });
    queryClient.invalidateQueries({ queryKey: ['lists', 'owner', userId] });
  }

  return useWrite(performWrite, { onCommit: storeList, onSuccess: () => onSuccess(targetId) });
}
