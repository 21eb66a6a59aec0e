/**
 * Adds `status` to each work: `existing` when `existingItemIds` or an earlier work has its item,
 * `added` for the first `capacity` others, and `list-full` for the rest.
 */
export function assignStatuses(works, existingItemIds, capacity = Infinity) {
  const addedItemIds = new Set();
  return works.map((work) => {
    const { itemId } = work;
    if (existingItemIds.includes(itemId) || addedItemIds.has(itemId)) {
      return { ...work, status: 'existing' };
    }
    if (addedItemIds.size >= capacity) return { ...work, status: 'list-full' };
    addedItemIds.add(itemId);
    return { ...work, status: 'added' };
  });
}

export function isAdded({ status }) {
  return status === 'added';
}
