import { DEFAULT_TIMEOUTS } from '../constants/timeouts';
import { createOverlayStore } from './overlays';
import { createQueryClient } from './queryClient';
import { createSessionStore } from './session';

/** Builds the state that exists with or without a signed-in member. */
export function createAppRuntime({ firebase, adapters, config }) {
  const timeouts = { ...DEFAULT_TIMEOUTS, ...config.timeouts };
  return {
    adapters,
    config: { ...config, timeouts },
    backend: { ...firebase, timeouts },
    session: createSessionStore(adapters.fileStorage),
    queryClient: createQueryClient(),
    overlays: createOverlayStore(),
    screenResults: new Map(),
  };
}
