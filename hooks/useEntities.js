import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsOffline } from './useConnectivity';
import { useRuntime } from './useRuntime';

/** Returns a stored entity, or undefined. `kind` is one of ENTITY_KINDS. */
export function useEntity(kind, id) {
  return useStore(useRuntime().entities, (state) => state[kind][id]);
}

/** Loads `id` from a source of the entity loader while `isMissing`, and again on reconnect. */
export function useLoadWhenMissing(source, id, isMissing) {
  const { loadEntity } = useRuntime();
  const isOffline = useIsOffline();
  useEffect(() => {
    // The caller keeps its placeholder; the screen's own query reports the failure.
    if (id && isMissing && !isOffline) loadEntity(source, id).catch(() => {});
  }, [loadEntity, source, id, isMissing, isOffline]);
}

/** A copy from the cache file is shown and reloaded, since it may have been renamed or deleted. */
function useLoadedEntity(kind, id) {
  const { entities } = useRuntime();
  const entity = useEntity(kind, id);
  useLoadWhenMissing(kind, id, entity === undefined || entities.isRestored(kind, id));
  return entity;
}

export function useUser(userId) {
  return useLoadedEntity('users', userId);
}

export function useItem(itemId) {
  return useLoadedEntity('items', itemId);
}

export function useOwnUser() {
  return useEntity('users', useRuntime().userId);
}
