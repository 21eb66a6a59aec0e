import { THUMBNAIL_KINDS } from '../functions/shared/images';

/** Never rejects: a failed removal leaves an unreferenced file, which no member can act on. */
export async function removeImage(mediaStore, { url, thumbnailUrl }) {
  const urls = [url, thumbnailUrl].filter(Boolean);
  await Promise.allSettled(urls.map((storedUrl) => mediaStore.remove(storedUrl)));
}

/** Resizes and uploads a picked photo and its thumbnail. Resolves with `{ url, thumbnailUrl }`. */
export async function uploadImage({ imagePicker, mediaStore }, localUri, kind, onProgress) {
  const thumbnailKind = THUMBNAIL_KINDS[kind];
  const imageUri = await imagePicker.resizeImage(localUri, kind);
  const thumbnailUri = await imagePicker.resizeImage(imageUri, thumbnailKind);
  const { url: thumbnailUrl } = await mediaStore.upload(thumbnailUri, thumbnailKind);
  try {
    const { url } = await mediaStore.upload(imageUri, kind, { onProgress });
    return { url, thumbnailUrl };
  } catch (error) {
    removeImage(mediaStore, { thumbnailUrl });
    throw error;
  }
}
