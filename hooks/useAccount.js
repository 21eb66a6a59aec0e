import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useIsOffline } from './useConnectivity';
import { useRuntime } from './useRuntime';

/** Returns one field of the member's server-written account, or undefined until it has loaded. */
export function useAccountField(fieldName) {
  return useStore(useRuntime().account, (state) => state.account?.[fieldName]);
}

/** Returns the members hidden from this one by a block in either direction. */
export function useBlockedUserIds() {
  const { account, userId } = useRuntime();
  const blockedUserIds = useStore(
    account,
    useShallow(({ blocks }) =>
      blocks.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId)),
    ),
  );
  return useMemo(() => new Set(blockedUserIds), [blockedUserIds]);
}

function useIsInFuture(time) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!(time > now)) return undefined;
    const timer = setTimeout(() => setNow(time), time - Date.now());
    return () => clearTimeout(timer);
  }, [time, now]);
  return time > now;
}

/** Returns why the member cannot write (`offline`, `suspended` or `rate-limited`), or null. */
export function useWriteRestriction() {
  const isOffline = useIsOffline();
  const isSuspended = useAccountField('status') === 'suspended';
  const isRateLimited = useIsInFuture(useAccountField('writeBlockedUntil'));
  if (isOffline) return 'offline';
  if (isSuspended) return 'suspended';
  return isRateLimited ? 'rate-limited' : null;
}

export function useCanWrite() {
  return useWriteRestriction() === null;
}
