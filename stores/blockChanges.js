function getMemberIds(blocks) {
  return new Set(blocks.flatMap(({ blockerId, blockedId }) => [blockerId, blockedId]));
}

/**
 * Corrects follow flags and reloads queries whenever a block in either direction starts or ends,
 * without waiting for the trigger that removes the follows. Returns the unsubscribe function.
 */
export function watchBlockChanges({ account, entities, queryClient }) {
  return account.subscribe(({ blocks }, { blocks: previousBlocks }) => {
    if (blocks === previousBlocks) return;
    const currentIds = getMemberIds(blocks);
    const previousIds = getMemberIds(previousBlocks);
    const changedIds = [...currentIds, ...previousIds].filter(
      (id) => currentIds.has(id) !== previousIds.has(id),
    );
    if (changedIds.length === 0) return;

    for (const id of changedIds) {
      if (entities.getEntity('users', id)) entities.patchEntity('users', id, { isFollowed: false });
    }
    queryClient.invalidateQueries();
  });
}
