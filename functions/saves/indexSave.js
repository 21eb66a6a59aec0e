import { syncDerivedFields } from '../runtime/writes.js';
import { buildSaveIndex } from './buildSaveIndex.js';

/** Brings a save's server fields in line with its item. A deleted save stays deleted. */
export function syncSaveIndex(firestore, saveId) {
  return syncDerivedFields(firestore.doc(`saves/${saveId}`), async ({ itemId }) => {
    const item = (await firestore.doc(`items/${itemId}`).get()).data();
    return item ? buildSaveIndex(item) : null;
  });
}

export async function indexSave({ firestore }, { params: { saveId }, before, after }) {
  // reindexSavesOfItem maintains a save from its first indexing on.
  if (!after || (before && after.searchTerms)) return;
  await syncSaveIndex(firestore, saveId);
}
