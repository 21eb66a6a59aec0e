import { unzipSync } from 'fflate';

import { assertByteCount, ImportError } from './ImportError';

// The archive may have been unpacked and packed again, inside a directory.
const LIBRARY_PATH =
  /(^|\/)(watched|watchlist|ratings|diary|reviews|goodreads[^/]*|lists\/[^/]+)\.csv$/i;
const IGNORED_PATH = /(^|\/)(deleted|orphaned|likes|__MACOSX)\//i;

export function isArchive(bytes) {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && bytes[2] < 0x09;
}

function unzip(bytes, filter) {
  try {
    return unzipSync(bytes, { filter });
  } catch (error) {
    throw new ImportError('broken-archive', `bytes are not a valid ZIP archive: ${error.message}`);
  }
}

/** Sums the directory's sizes without inflating. A file never inflates past its declared size. */
function getUnpackedByteCount(bytes) {
  let byteCount = 0;
  unzip(bytes, ({ originalSize }) => {
    byteCount += originalSize;
    return false;
  });
  return byteCount;
}

/** Returns `[path, bytes]` for each file of a ZIP archive that holds library entries or a list. */
export function readArchive(bytes) {
  assertByteCount(getUnpackedByteCount(bytes));
  const isLibraryFile = ({ name, originalSize }) =>
    originalSize > 0 && LIBRARY_PATH.test(name) && !IGNORED_PATH.test(name);
  const files = Object.entries(unzip(bytes, isLibraryFile));
  if (files.length === 0) throw new ImportError('unknown-format', 'archive has no library file');
  return files;
}
