/** Stands in for `adapters/fileStorage.js`; `files` maps each name to its text. */
export function createMemoryStorage() {
  const files = new Map();
  return {
    files,
    getItem: (name) => files.get(name) ?? null,
    setItem: (name, text) => void files.set(name, text),
    removeItem: (name) => void files.delete(name),
  };
}

/** Stands in for expo-secure-store, with its limits on keys and values. */
export function createMemorySecureStore() {
  const values = new Map();
  return {
    values,
    getItemAsync: async (key) => values.get(key) ?? null,
    deleteItemAsync: async (key) => void values.delete(key),
    async setItemAsync(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`key has invalid characters: ${key}`);
      if (Buffer.byteLength(value) > 2048) throw new Error(`value of ${key} exceeds 2048 bytes`);
      values.set(key, value);
    },
  };
}

/** Stands in for `adapters/networkState.js`. */
export function createManualNetworkState() {
  const listeners = new Set();
  let isConnected = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
