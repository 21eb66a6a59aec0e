import { Directory, File, Paths } from 'expo-file-system';

import { findUploadProblem } from '../../functions/shared/images';
import { ImageError } from '../../utils/imageErrors';

/**
 * A MediaStore in the app's document directory, so its images show on this phone only. A file's
 * name starts with its uploader's id. The app must be given `imageUrlPrefix` to display them.
 */
export function createFakeMediaStore({ auth, randomUUID }) {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  const imageUrlPrefix = directory.uri.replace(/\/?$/, '/');

  function getOwnUrlPrefix() {
    if (auth.currentUser) return `${imageUrlPrefix}${auth.currentUser.uid}_`;
    throw new ImageError({ code: 'unauthenticated', message: 'auth.currentUser is null' });
  }

  async function upload(localUri, kind, { onProgress } = {}) {
    const url = `${getOwnUrlPrefix()}${randomUUID()}.jpg`;
    const bytes = await new File(localUri).bytes();
    const problem = findUploadProblem(bytes, kind);
    if (problem) throw new ImageError(problem);
    new File(url).write(bytes);
    onProgress?.(1);
    return { url };
  }

  async function remove(url) {
    if (!url.startsWith(imageUrlPrefix) || !new File(url).exists) return;
    if (!url.startsWith(getOwnUrlPrefix())) {
      throw new ImageError({ code: 'permission-denied', message: `${url} has another uploader` });
    }
    new File(url).delete();
  }

  return { upload, remove, imageUrlPrefix };
}
