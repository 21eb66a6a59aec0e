import { iterateQueryPages } from '../runtime/queryPages.js';
import { hasChangedFields } from '../runtime/writes.js';
import { SAVE_INDEX_INPUTS } from './buildSaveIndex.js';
import { syncSaveIndex } from './indexSave.js';

const PAGE_SIZE = 100;

export async function reindexSavesOfItem({ firestore }, { params: { itemId }, before, after }) {
  if (!before || !after || !hasChangedFields(before, after, SAVE_INDEX_INPUTS)) return;
  const query = firestore.collection('saves').where('itemId', '==', itemId).select();
  for await (const saves of iterateQueryPages(query, PAGE_SIZE)) {
    await Promise.all(saves.map(({ id }) => syncSaveIndex(firestore, id)));
  }
}
