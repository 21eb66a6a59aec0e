import { iterateQueryPages } from './queryPages.js';

const PAGE_SIZE = 500;

/** Deletes every match of an unordered `query`, one batch for each page. */
export async function deleteMatches(query) {
  for await (const snapshots of iterateQueryPages(query.select(), PAGE_SIZE)) {
    const batch = query.firestore.batch();
    snapshots.forEach((snapshot) => batch.delete(snapshot.ref));
    await batch.commit();
  }
}
