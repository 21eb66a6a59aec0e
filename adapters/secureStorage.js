// Some iOS releases refuse values over about 2,048 bytes; a UTF-16 unit takes at most 3.
const CHUNK_LENGTH = 600;

/** SecureStore accepts only letters, digits, `.`, `-` and `_` in keys. */
function encodeKey(key) {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
}

/**
 * Wraps expo-secure-store as storage for Firebase Auth. A value is split into chunks, and a header
 * names their slot and count. Writes alternate between two slots and change the header last, so an
 * interrupted write leaves the previous value whole.
 */
export function createSecureStorage(secureStore) {
  async function readHeader(key) {
    return JSON.parse(await secureStore.getItemAsync(encodeKey(key)));
  }

  function getChunkKeys(key, header) {
    const length = header?.chunkCount ?? 0;
    return Array.from({ length }, (_, index) => `${encodeKey(key)}.${header.slot}.${index}`);
  }

  function deleteChunks(key, header) {
    return Promise.all(
      getChunkKeys(key, header).map((chunkKey) => secureStore.deleteItemAsync(chunkKey)),
    );
  }

  return {
    async getItem(key) {
      const header = await readHeader(key);
      if (!header) return null;
      const chunks = await Promise.all(
        getChunkKeys(key, header).map((chunkKey) => secureStore.getItemAsync(chunkKey)),
      );
      return chunks.join('');
    },

    async setItem(key, value) {
      const previousHeader = await readHeader(key);
      const header = {
        slot: previousHeader?.slot === 0 ? 1 : 0,
        chunkCount: Math.ceil(value.length / CHUNK_LENGTH),
      };
      await Promise.all(
        getChunkKeys(key, header).map((chunkKey, index) =>
          secureStore.setItemAsync(
            chunkKey,
            value.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
          ),
        ),
      );
      await secureStore.setItemAsync(encodeKey(key), JSON.stringify(header));
      await deleteChunks(key, previousHeader);
    },

    async removeItem(key) {
      const header = await readHeader(key);
      await secureStore.deleteItemAsync(encodeKey(key));
      await deleteChunks(key, header);
    },
  };
}
