import { iterateQueryPages } from '../runtime/queryPages.js';
import { syncItemIndex } from './indexItem.js';

const PAGE_SIZE = 100;
const REFERENCE_FILTERS = { artist: ['creatorIds', 'array-contains'], place: ['venueId', '=='] };

/** Updates the works and events that name a renamed artist or place. */
export async function propagateItemRename({ firestore }, { params: { itemId }, before, after }) {
  if (!before || !after || before.title === after.title) return;
  const filter = REFERENCE_FILTERS[after.type];
  if (!filter) return;

  const query = firestore.collection('items').where(...filter, itemId);
  for await (const items of iterateQueryPages(query.select(), PAGE_SIZE)) {
    await Promise.all(items.map(({ id }) => syncItemIndex(firestore, id)));
  }
}
