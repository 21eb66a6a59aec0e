import { setFollowed } from '../services/follows';
import { setSaved } from '../services/saves';
import { setThanked } from '../services/thanks';
import { describeError } from '../utils/errors';
import { useCanWrite } from './useAccount';
import { useEntity, useLoadWhenMissing } from './useEntities';
import { useRuntime } from './useRuntime';

/** Returns a function that shows a change at once, and rolls it back with a toast on failure. */
export function useOptimisticWrite() {
  const { overlays, queryClient, writeOptimistically } = useRuntime();
  return async ({ staleQueryKey, ...change }) => {
    try {
      await writeOptimistically(change);
      if (staleQueryKey) queryClient.invalidateQueries({ queryKey: staleQueryKey });
    } catch (error) {
      overlays.showToast(describeError(error));
    }
  };
}

function stepCount(count, isIncrement) {
  return Math.max(0, (count ?? 0) + (isIncrement ? 1 : -1));
}

/** `targetType` is `post` or `comment`. */
export function useThank(targetType, targetId) {
  const { backend, userId } = useRuntime();
  const kind = `${targetType}s`;
  const { authorId, isThanked, thankCount = 0 } = useEntity(kind, targetId);
  const canWrite = useCanWrite();
  const writeOptimistically = useOptimisticWrite();
  return {
    isThanked: Boolean(isThanked),
    thankCount,
    isDisabled: !canWrite || authorId === userId || isThanked === undefined,
    toggle: () =>
      writeOptimistically({
        kind,
        id: targetId,
        fields: { isThanked: !isThanked, thankCount: stepCount(thankCount, !isThanked) },
        write: () => setThanked(backend, { targetType, targetId }, !isThanked),
      }),
  };
}

export function useSave(itemId) {
  const { backend } = useRuntime();
  const { isSaved } = useEntity('items', itemId);
  const canWrite = useCanWrite();
  const writeOptimistically = useOptimisticWrite();
  useLoadWhenMissing('saveFlags', itemId, isSaved === undefined);
  return {
    isSaved: Boolean(isSaved),
    isDisabled: !canWrite || isSaved === undefined,
    toggle: () =>
      writeOptimistically({
        kind: 'items',
        id: itemId,
        fields: { isSaved: !isSaved },
        write: () => setSaved(backend, itemId, !isSaved),
        staleQueryKey: ['saves'],
      }),
  };
}

export function useFollow(userId) {
  const { backend } = useRuntime();
  const { isFollowed, followerCount } = useEntity('users', userId);
  const canWrite = useCanWrite();
  const writeOptimistically = useOptimisticWrite();
  useLoadWhenMissing('followFlags', userId, isFollowed === undefined);
  return {
    isFollowed: Boolean(isFollowed),
    isDisabled: !canWrite || isFollowed === undefined,
    toggle: () =>
      writeOptimistically({
        kind: 'users',
        id: userId,
        fields: { isFollowed: !isFollowed, followerCount: stepCount(followerCount, !isFollowed) },
        write: () => setFollowed(backend, userId, !isFollowed),
        staleQueryKey: ['follows'],
      }),
  };
}
