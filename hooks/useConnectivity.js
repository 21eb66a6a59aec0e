import { useStore } from 'zustand';

import { useRuntime } from './useRuntime';

export function useIsOffline() {
  return useStore(useRuntime().connectivity, (state) => state.isOffline);
}
