import { useCallback, useState } from 'react';

/** `isLimitExceeded` is true after a choice past `maxCount`, until the selection changes. */
export function useUserSelection(initialIds, maxCount) {
  const [selection, setSelection] = useState({ selectedIds: initialIds });
  const toggleUser = useCallback(
    (userId) =>
      setSelection(({ selectedIds }) => {
        if (selectedIds.includes(userId))
          return { selectedIds: selectedIds.filter((id) => id !== userId) };
        if (selectedIds.length >= maxCount) return { selectedIds, isLimitExceeded: true };
        return { selectedIds: [...selectedIds, userId] };
      }),
    [maxCount],
  );
  return { ...selection, toggleUser };
}
