import { addItem } from './members';
import { waitForDocument } from './serverDocuments';

/** Like `addItem`, and waits until the trigger has made the item searchable. */
export async function addIndexedItem(member, fields) {
  const itemId = await addItem(member, fields);
  await waitForDocument(`items/${itemId}`, (item) => item.searchTerms);
  return itemId;
}

export function addArtist(member, title) {
  return addIndexedItem(member, { type: 'artist', subtype: null, title });
}

export function addPlace(member, fields) {
  return addIndexedItem(member, { type: 'place', subtype: 'museum', ...fields });
}

export function addEvent(member, fields) {
  return addIndexedItem(member, { type: 'event', subtype: 'concert', timeZone: 'UTC', ...fields });
}
