import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '../useRuntime';

/** Returns the ids of the members whom this one has blocked, most recent first. */
export function useOwnBlocks() {
  const { account, userId } = useRuntime();
  return useStore(
    account,
    useShallow(({ blocks }) =>
      blocks
        .filter((block) => block.blockerId === userId)
        .sort((first, second) => second.createdAt - first.createdAt)
        .map((block) => block.blockedId),
    ),
  );
}
