import { File, Paths } from 'expo-file-system';

// Paths are resolved on each use, because the iOS container moves when the app is updated.
const getFile = (name) => new File(Paths.document, `${name}.json`);
const getTemporaryFile = (name) => new File(Paths.document, `${name}.json.tmp`);

/**
 * Synchronous storage for zustand, a JSON file for each name. A write is not atomic and a move
 * deletes its target first, so the temporary file is the current one when the target is missing.
 */
export const fileStorage = {
  getItem(name) {
    const file = [getFile(name), getTemporaryFile(name)].find((candidate) => candidate.exists);
    return file?.textSync() ?? null;
  },

  setItem(name, text) {
    if (!getFile(name).exists && getTemporaryFile(name).exists) {
      getTemporaryFile(name).moveSync(getFile(name));
    }
    const temporaryFile = getTemporaryFile(name);
    temporaryFile.write(text);
    temporaryFile.moveSync(getFile(name), { overwrite: true });
  },

  removeItem(name) {
    for (const file of [getTemporaryFile(name), getFile(name)]) {
      if (file.exists) file.delete();
    }
  },
};
