import { useState } from 'react';

import { LIST_PREVIEW_SIZE } from '../../functions/shared/lists';
import { appendListEntry, fetchIsListed, removeListEntry } from '../../services/listEntries';
import { useRuntime } from '../useRuntime';
import { useServerQuery } from '../useServerQuery';
import { useEntryCountWrite } from './useEntryCountWrite';

/** Tells whether the member's list holds `itemId`; `toggle` adds or removes it. */
export function useListMembership(listId, itemId) {
  const { backend, entities, queryClient } = useRuntime();
  const writeEntry = useEntryCountWrite(listId);
  const [pendingValue, setPendingValue] = useState(null);
  const queryKey = ['lists', 'membership', listId, itemId];
  const { data, status, refresh } = useServerQuery({
    queryKey,
    fetchData: () => fetchIsListed(backend, listId, itemId),
    gcTime: 0,
  });

  // The trigger stores the preview a moment later, and no listener reports it to a card.
  function patchPreview(isListed) {
    const { previewItemIds = [] } = entities.getEntity('lists', listId);
    const otherIds = previewItemIds.filter((id) => id !== itemId);
    const itemIds = isListed ? [...otherIds, itemId] : otherIds;
    entities.patchEntity('lists', listId, { previewItemIds: itemIds.slice(0, LIST_PREVIEW_SIZE) });
  }

  async function toggle() {
    if (pendingValue !== null) return;
    const isListed = !data;
    await writeEntry(isListed ? 1 : -1, async () => {
      setPendingValue(isListed);
      await (isListed ? appendListEntry : removeListEntry)(backend, listId, itemId);
      queryClient.setQueryData(queryKey, isListed);
      patchPreview(isListed);
    });
    setPendingValue(null);
  }

  return {
    isListed: pendingValue ?? Boolean(data),
    isPending: pendingValue !== null,
    status,
    retry: refresh,
    toggle,
  };
}
