import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Creates a store that is read from its JSON file at once and written on every change. Only the
 * keys of `schema` are stored, and a file that does not match `schema` is ignored. Raising
 * `version` needs a `migrate(storedState, storedVersion)`.
 */
export function createPersistedStore({ fileStorage, name, version, migrate, schema }, createState) {
  return createStore(
    persist(createState, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => fileStorage),
      partialize: (state) =>
        Object.fromEntries(Object.keys(schema.shape).map((key) => [key, state[key]])),
      merge: (storedState, initialState) => ({
        ...initialState,
        ...schema.safeParse(storedState).data,
      }),
    }),
  );
}
