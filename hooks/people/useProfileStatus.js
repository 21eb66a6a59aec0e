import { useStore } from 'zustand';

import { useIsOffline } from '../useConnectivity';
import { useRuntime } from '../useRuntime';
import { getQueryStatus } from '../useServerQuery';

/** `status` is that of a query, or `missing` for a member who has not set up a profile. */
export function useProfileStatus() {
  const { account, entities, userId } = useRuntime();
  const hasProfile = useStore(entities, (state) => userId in state.users);
  const isProfileMissing = useStore(account, (state) => state.isProfileMissing);
  const error = useStore(account, (state) => state.error);
  const isOffline = useIsOffline();
  const status = isProfileMissing
    ? 'missing'
    : getQueryStatus({ hasData: hasProfile, error, isOffline });
  return { status, error };
}
