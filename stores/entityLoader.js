import { fetchDocuments } from '../services/documents';
import { fetchFollowFlags } from '../services/follows';
import { fetchSaveFlags } from '../services/saves';

const SOURCES = {
  users: async (backend, ids) => ({ users: await fetchDocuments(backend, 'users', ids) }),
  items: async (backend, ids) => ({ items: await fetchDocuments(backend, 'items', ids) }),
  followFlags: async (backend, ids) => ({ users: await fetchFollowFlags(backend, ids) }),
  saveFlags: async (backend, ids) => ({ items: await fetchSaveFlags(backend, ids) }),
};

/** Returns a function that loads one id; ids requested in one tick share a query. */
export function createEntityLoader(backend, entities) {
  const openBatches = new Map();

  async function sendBatch(source, ids) {
    await new Promise((resolve) => setTimeout(resolve));
    openBatches.delete(source);
    entities.mergeEntities(await SOURCES[source](backend, [...ids]));
  }

  return function loadEntity(source, id) {
    if (!openBatches.has(source)) {
      const ids = new Set();
      openBatches.set(source, { ids, result: sendBatch(source, ids) });
    }
    const batch = openBatches.get(source);
    batch.ids.add(id);
    return batch.result;
  };
}
