import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Creates a store that is read from its JSON file at once and written on every change. Only the
 * keys of `schema` are stored, and a file that does not match `schema` is ignored. Raising
 * `version` needs a `migrate(storedState, storedVersion)`. A failed write, as on a full disk,
 * leaves the previous file and calls `onWriteError`. After `erase()` nothing is written again.
 */
export function createPersistedStore(
  { fileStorage, name, version, migrate, schema, onWriteError },
  createState,
) {
  let isErased = false;

  function writeFile(fileName, text) {
    try {
      if (!isErased) fileStorage.setItem(fileName, text);
    } catch (error) {
      onWriteError?.(error);
    }
  }

  function erase() {
    isErased = true;
    fileStorage.removeItem(name);
  }

  const store = createStore(
    persist(createState, {
      name,
      version,
      migrate,
      storage: createJSONStorage(() => ({
        getItem: () => fileStorage.getItem(name),
        setItem: writeFile,
      })),
      partialize: (state) =>
        Object.fromEntries(Object.keys(schema.shape).map((key) => [key, state[key]])),
      merge: (storedState, initialState) => ({
        ...initialState,
        ...schema.safeParse(storedState).data,
      }),
    }),
  );
  return { ...store, erase };
}
