import { buildItemIndex } from '../catalog/buildItemIndex.js';
import { loadDocuments } from '../runtime/documents.js';
import { DAY_MS } from '../runtime/durations.js';
import { UNSET_ITEM_FIELDS } from '../shared/schemas/item.js';
import { getImportedItemId, getKeyId } from './importIds.js';
import { loadMemberItemIds } from './itemKeys.js';

/**
 * A film's external id identifies the film, so the first one seen for a title and year claims them
 * and any other is a variant. A book's identifies an edition, which other members share.
 */
async function findVariants(firestore, works) {
  const isIdentifiedFilm = (work) => work.subtype === 'movie' && work.externalId !== null;
  const keyIds = works.filter(isIdentifiedFilm).map(getKeyId);
  const claims = await loadDocuments(firestore, 'externalIds', keyIds);
  const externalIds = new Map(claims.map(({ id, externalId }) => [id, externalId]));
  return works.map((work) => {
    if (!isIdentifiedFilm(work)) return work;
    const keyId = getKeyId(work);
    const isClaimNew = !externalIds.has(keyId);
    if (isClaimNew) externalIds.set(keyId, work.externalId);
    return { ...work, isClaimNew, isVariant: externalIds.get(keyId) !== work.externalId };
  });
}

/** Adds `itemId` and `isStored` to each subject: an imported item, else a member's, else a new one. */
async function resolveItemIds(firestore, subjects) {
  const importedIds = subjects.map((subject) =>
    getImportedItemId(subject, subject.isVariant ? subject.externalId : null),
  );
  const [importedItems, memberItemIds] = await Promise.all([
    loadDocuments(firestore, 'items', importedIds),
    loadMemberItemIds(firestore, subjects.map(getKeyId)),
  ]);
  const storedIds = new Set(importedItems.map(({ id }) => id));
  return subjects.map((subject, index) => {
    const importedId = importedIds[index];
    if (storedIds.has(importedId)) return { ...subject, itemId: importedId, isStored: true };
    const memberItemId = subject.isVariant ? undefined : memberItemIds.get(getKeyId(subject));
    return { ...subject, itemId: memberItemId ?? importedId, isStored: Boolean(memberItemId) };
  });
}

/** Returns the entries, each with the `itemId` that it has or will have. Writes nothing. */
export async function resolveWorks({ firestore }, entries) {
  const works = entries.map((entry) => ({ ...entry, type: 'work' }));
  return resolveItemIds(firestore, await findVariants(firestore, works));
}

function buildImportedItem({ clock }, fields, creatorNames) {
  // An exact time would group the items of one member's library.
  const createdAt = new Date(clock.now() - (clock.now() % DAY_MS));
  const item = { ...UNSET_ITEM_FIELDS, ...fields, createdBy: 'import', createdAt };
  return { ...item, ...buildItemIndex(item, { creatorNames }) };
}

async function loadStoredItems(firestore, subjects) {
  const refs = subjects
    .filter(({ isStored }) => isStored)
    .map(({ itemId }) => firestore.doc(`items/${itemId}`));
  const snapshots = refs.length > 0 ? await firestore.getAll(...refs) : [];
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}

/**
 * Adds to `batch` the items and artists that the resolved `works` lack. Returns a map from item id
 * to stored data, which covers every work.
 */
export async function planItems(context, batch, works) {
  const { firestore } = context;
  const names = new Set(works.flatMap((work) => (work.isStored ? [] : work.creatorNames)));
  const artists = await resolveItemIds(
    firestore,
    [...names].map((title) => ({ type: 'artist', title })),
  );
  const itemsById = await loadStoredItems(firestore, [...works, ...artists]);
  const artistIdsByName = new Map(artists.map(({ title, itemId }) => [title, itemId]));

  function createItem(itemId, fields, creatorNames = []) {
    if (itemsById.has(itemId)) return;
    itemsById.set(itemId, buildImportedItem(context, fields, creatorNames));
    batch.create(firestore.doc(`items/${itemId}`), itemsById.get(itemId));
  }

  artists.forEach(({ itemId, type, title }) => createItem(itemId, { type, title }));
  for (const work of works) {
    const { itemId, type, subtype, title, year, externalId } = work;
    if (work.isClaimNew)
      batch.create(firestore.doc(`externalIds/${getKeyId(work)}`), { externalId });
    if (work.isStored) continue;
    const creatorIds = [...new Set(work.creatorNames.map((name) => artistIdsByName.get(name)))];
    const creatorNames = creatorIds.map((creatorId) => itemsById.get(creatorId).title);
    createItem(itemId, { type, subtype, title, year, creatorIds }, creatorNames);
  }
  return itemsById;
}
