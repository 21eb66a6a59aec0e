import { loadDocuments } from '../runtime/documents.js';
import { getDistinctIds, IN_FILTER_LIMIT, splitIntoChunks } from '../shared/arrays.js';

/** Returns the `ids` that the viewer has a row for. An `in` query is billed only for matches. */
async function loadMarkedIds(collection, viewerId, fieldName, ids) {
  const results = await Promise.all(
    splitIntoChunks(getDistinctIds(ids), IN_FILTER_LIMIT).map((chunk) =>
      collection
        .where('userId', '==', viewerId)
        .where(fieldName, 'in', chunk)
        .select(fieldName)
        .get(),
    ),
  );
  return new Set(results.flatMap(({ docs }) => docs.map((row) => row.get(fieldName))));
}

/** Adds `isThanked` to plain posts or comments. */
export async function attachThanks({ firestore }, viewerId, targets) {
  const targetIds = targets.map(({ id }) => id);
  const thanks = firestore.collection('thanks');
  const thankedIds = await loadMarkedIds(thanks, viewerId, 'targetId', targetIds);
  return targets.map((target) => ({ ...target, isThanked: thankedIds.has(target.id) }));
}

/** Loads profiles, less what only Edit profile shows. A deleted member is `{ id, deletedAt }`. */
export async function loadUsers({ firestore }, userIds) {
  const users = await loadDocuments(firestore, 'users', userIds);
  return users.map(({ photoUrl, createdAt, ...user }) =>
    user.deletedAt ? { id: user.id, deletedAt: user.deletedAt } : user,
  );
}

/** Loads items with `isSaved`, and without the fields that only queries use. */
export async function loadItems({ firestore }, viewerId, itemIds) {
  const [items, savedIds] = await Promise.all([
    loadDocuments(firestore, 'items', itemIds),
    loadMarkedIds(firestore.collection('saves'), viewerId, 'itemId', itemIds),
  ]);
  return items.map(({ normalizedTitle, normalizedTitles, ...item }) => ({
    ...item,
    isSaved: savedIds.has(item.id),
  }));
}

/** Returns `{ posts, users, items }`, all that the cards of plain `posts` show, in one stage. */
export async function attachPostDetails(context, viewerId, posts) {
  const authorIds = posts.map((post) => post.authorId);
  const itemIds = posts.map((post) => post.itemId);
  const [postsWithThanks, users, items] = await Promise.all([
    attachThanks(context, viewerId, posts),
    loadUsers(context, authorIds),
    loadItems(context, viewerId, itemIds),
  ]);
  return { posts: postsWithThanks, users, items };
}
