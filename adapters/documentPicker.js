import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  /**
   * Resolves with `{ name, size, bytes }`, or null on cancel. A file over `maxByteCount` is not read, and
   * its `bytes` is null. Every type is offered, since providers label CSV files inconsistently.
   */
  async pickFile({ maxByteCount }) {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const [{ name, uri }] = assets;
    const cachedCopy = new File(uri);
    try {
      const { size } = cachedCopy;
      return { name, size, bytes: size > maxByteCount ? null : await cachedCopy.bytes() };
    } finally {
      // The copy holds the member's reviews and private notes.
      cachedCopy.delete();
    }
  },
};
