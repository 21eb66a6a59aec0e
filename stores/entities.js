import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

const ENTITY_KINDS = ['users', 'items', 'posts', 'comments', 'lists'];

// Counters lag behind writes, and a response can be older than a write that it arrives after.
const STALE_VALUE_WINDOW_MS = 10_000;

/** Returns the `[kind, id]` pairs of an object with arrays named after ENTITY_KINDS. */
export function getEntityIds(source) {
  return ENTITY_KINDS.flatMap((kind) => (source[kind] ?? []).map(({ id }) => [kind, id]));
}

/** Holds one copy of each document by kind and id, so a change shows on every screen at once. */
export function createEntityStore() {
  const store = createStore(() => Object.fromEntries(ENTITY_KINDS.map((kind) => [kind, {}])));
  const localChanges = new Map();
  const restoredKeys = new Set();

  function getEntity(kind, id) {
    return store.getState()[kind][id];
  }

  function applyUpdates(updatesByKind) {
    const changes = {};
    for (const [kind, updates] of updatesByKind) {
      for (const update of updates) {
        const current = (changes[kind] ?? store.getState()[kind])[update.id];
        // A deleted user has lost fields, which a merge would keep.
        const merged = replaceEqualDeep(
          current,
          update.deletedAt ? update : { ...current, ...update },
        );
        if (merged === current) continue;
        changes[kind] ??= { ...store.getState()[kind] };
        changes[kind][update.id] = merged;
      }
    }
    if (Object.keys(changes).length > 0) store.setState(changes);
  }

  function omitStaleFields(kind, entity) {
    const freshFields = Object.entries(entity).filter(([field, value]) => {
      const key = `${kind}/${entity.id}/${field}`;
      const change = localChanges.get(key);
      if (change && value === change.previousValue && Date.now() < change.expiresAt) return false;
      localChanges.delete(key);
      return true;
    });
    return Object.fromEntries(freshFields);
  }

  /** Stores server data: any object with arrays named after ENTITY_KINDS. */
  function mergeEntities(source) {
    getEntityIds(source).forEach((pair) => restoredKeys.delete(pair.join('/')));
    applyUpdates(
      ENTITY_KINDS.map((kind) => [
        kind,
        (source[kind] ?? []).map((entity) => omitStaleFields(kind, entity)),
      ]),
    );
  }

  /** Stores the cache file's data, which counts as restored until the server sends it again. */
  function restoreEntities(source) {
    mergeEntities(source);
    getEntityIds(source).forEach((pair) => restoredKeys.add(pair.join('/')));
  }

  /** Stores a local change. For a short time, server data with the replaced values is ignored. */
  function patchEntity(kind, id, fields) {
    const expiresAt = Date.now() + STALE_VALUE_WINDOW_MS;
    for (const [field, value] of Object.entries(fields)) {
      const previousValue = getEntity(kind, id)?.[field];
      if (value !== previousValue)
        localChanges.set(`${kind}/${id}/${field}`, { previousValue, expiresAt });
    }
    applyUpdates([[kind, [{ ...fields, id }]]]);
  }

  return {
    ...store,
    getEntity,
    isRestored: (kind, id) => restoredKeys.has(`${kind}/${id}`),
    mergeEntities,
    restoreEntities,
    patchEntity,
  };
}
