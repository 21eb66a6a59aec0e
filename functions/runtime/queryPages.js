import { FieldPath } from 'firebase-admin/firestore';

/** Yields every match of an unordered `query`, as arrays of at most `pageSize` snapshots. */
export async function* iterateQueryPages(query, pageSize) {
  const firstPageQuery = query.orderBy(FieldPath.documentId()).limit(pageSize);
  let { docs } = await firstPageQuery.get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < pageSize) return;
    ({ docs } = await firstPageQuery.startAfter(docs.at(-1)).get());
  }
}
