import { orderBy } from 'firebase/firestore';

import { LIMITS } from '../../functions/shared/limits';
import { LIST_POSITION_STEP } from '../../functions/shared/lists';
import { createDocumentId, fetchPage } from '../../services/documents';
import { addListEntry } from '../../services/listEntries';
import { createList } from '../../services/lists';
import { addItem } from './members';
import { waitForDocument } from './serverDocuments';

/** Creates a list with a new item for each of `itemTitles`. Returns `{ listId, itemIds }`. */
export async function addList(member, { itemTitles = [], ...fields } = {}) {
  const listId = createDocumentId(member);
  const list = { title: 'Short and strange', description: '', visibility: 'public', ...fields };
  await createList(member, listId, list);
  const itemIds = await Promise.all(itemTitles.map((title) => addItem(member, { title })));
  for (const [index, id] of itemIds.entries()) {
    await addListEntry(member, listId, { id, position: index * LIST_POSITION_STEP });
  }
  return { listId, itemIds };
}

export async function fetchEntries(member, listId) {
  const path = `lists/${listId}/entries`;
  const pageSize = LIMITS.listEntries;
  return (await fetchPage(member, path, [orderBy('position')], { pageSize })).rows;
}

export async function fetchEntryIds(member, listId) {
  return (await fetchEntries(member, listId)).map(({ id }) => id);
}

export function waitForEntry(listId, itemId, isExpected) {
  return waitForDocument(`lists/${listId}/entries/${itemId}`, isExpected);
}

export function waitForEntryCount(listId, expectedCount) {
  return waitForDocument(`lists/${listId}`, ({ entryCount }) => entryCount === expectedCount);
}
