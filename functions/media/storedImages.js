import { randomUUID } from 'node:crypto';

import { deleteMatches } from '../runtime/deleteMatches.js';
import { iterateQueryPages } from '../runtime/queryPages.js';
import { THUMBNAIL_KINDS } from '../shared/images.js';

const PROFILE_KINDS = ['profile', THUMBNAIL_KINDS.profile];
const PAGE_SIZE = 200;

export function getImageRef(firestore, imageId) {
  return firestore.doc(`media/${imageId}`);
}

function queryUploads(firestore, uploaderId) {
  return firestore.collection('media').where('uploaderId', '==', uploaderId);
}

/** Returns the new image's id. Anyone who holds it can read the image, so it is random. */
export async function storeImage({ firestore, clock }, { uploaderId, kind, bytes }) {
  const imageId = randomUUID();
  const createdAt = new Date(clock.now());
  await getImageRef(firestore, imageId).create({ uploaderId, kind, bytes, createdAt });
  return imageId;
}

/** Deletes the member's profile photos. Item images stay in the catalog, without an uploader. */
export async function purgeUploads(firestore, userId) {
  await deleteMatches(queryUploads(firestore, userId).where('kind', 'in', PROFILE_KINDS));
  const query = queryUploads(firestore, userId).select();
  for await (const images of iterateQueryPages(query, PAGE_SIZE)) {
    await Promise.all(images.map((image) => image.ref.update({ uploaderId: null })));
  }
}
