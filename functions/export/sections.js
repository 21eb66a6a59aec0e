import { loadDocuments } from '../runtime/documents.js';
import { toPlainDocument } from '../shared/documents.js';

const DEFAULT_CHUNK_SIZE = 500;

function pickFields(document, fieldNames) {
  return Object.fromEntries(fieldNames.map((name) => [name, document[name] ?? null]));
}

/** Adds `item`, so that a row can be read without Foyer. */
async function attachItems(firestore, rows) {
  const itemIds = rows.map(({ itemId }) => itemId);
  const items = await loadDocuments(firestore, 'items', itemIds);
  const fieldNames = ['type', 'subtype', 'title', 'year', 'creatorNames'];
  const itemsById = new Map(items.map((item) => [item.id, pickFields(item, fieldNames)]));
  return rows.map((row) => ({ ...row, item: itemsById.get(row.itemId) ?? null }));
}

async function attachHandles(firestore, follows) {
  const userIds = follows.map(({ followeeId }) => followeeId);
  const users = await loadDocuments(firestore, 'users', userIds);
  const handlesById = new Map(users.map(({ id, handle }) => [id, handle]));
  return follows.map((follow) => ({
    ...follow,
    followeeHandle: handlesById.get(follow.followeeId) ?? null,
  }));
}

function attachEntries(firestore, lists) {
  return Promise.all(
    lists.map(async (list) => {
      const { docs } = await firestore
        .collection(`lists/${list.id}/entries`)
        .orderBy('position')
        .get();
      return { ...list, entries: await attachItems(firestore, docs.map(toPlainDocument)) };
    }),
  );
}

/** A report's snapshot is another member's content, and its outcome is the moderators'. */
function omitModerationFields(_firestore, reports) {
  const fieldNames = ['id', 'targetType', 'targetId', 'reason', 'details', 'createdAt'];
  return reports.map((report) => pickFields(report, fieldNames));
}

/** A section is the documents of the collection `name` whose `ownerField` is the member. */
export const EXPORT_SECTIONS = [
  { name: 'posts', ownerField: 'authorId', completeRows: attachItems },
  { name: 'comments', ownerField: 'authorId' },
  { name: 'follows', ownerField: 'followerId', completeRows: attachHandles },
  { name: 'saves', ownerField: 'userId', completeRows: attachItems },
  { name: 'lists', ownerField: 'ownerId', completeRows: attachEntries, chunkSize: 5 },
  { name: 'messages', ownerField: 'senderId', completeRows: attachItems, isGroup: true },
  { name: 'items', ownerField: 'createdBy' },
  { name: 'thanks', ownerField: 'userId' },
  { name: 'blocks', ownerField: 'blockerId' },
  { name: 'reports', ownerField: 'reporterId', completeRows: omitModerationFields },
].map((section) => ({
  chunkSize: DEFAULT_CHUNK_SIZE,
  completeRows: (_firestore, rows) => rows,
  ...section,
}));
