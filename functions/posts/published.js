/** Tells whether a post or comment exists and is not deleted. An edited post is published. */
export function isPublished(document) {
  return document != null && document.status !== 'deleted';
}

/** Returns the current data of the post or comment at `path`, or null unless it is published. */
export async function loadPublished(firestore, path) {
  const document = (await firestore.doc(path).get()).data();
  return isPublished(document) ? document : null;
}
