import { useState } from 'react';

import { buildImportBatches } from '../../utils/import/buildImportBatches';
import { assertByteCount, ImportError, MAX_BYTE_COUNT } from '../../utils/import/ImportError';
import { countRows, parseLibraryExport } from '../../utils/import/parseLibraryExport';
import { useRuntime } from '../useRuntime';

function readLibraryFile({ name, size, bytes }) {
  assertByteCount(size);
  const library = parseLibraryExport(bytes, name);
  const rowCount = countRows(library);
  if (rowCount === 0 && library.skippedRows.length === 0) {
    throw new ImportError('no-rows', `fileName ${name} has no rows`);
  }
  return { name, library, rowCount, batches: buildImportBatches(library) };
}

/**
 * Lets the member choose an export. `file` is `{ name, library, rowCount, batches }`, or null, and
 * `choiceCount` changes with it. Cancelling the picker keeps the previous file.
 */
export function useLibraryFile() {
  const { documentPicker } = useRuntime().adapters;
  const [choice, setChoice] = useState({ file: null, error: null, choiceCount: 0 });
  const [isReading, setIsReading] = useState(false);

  async function chooseFile() {
    if (isReading) return;
    const choiceCount = choice.choiceCount + 1;
    setIsReading(true);
    try {
      const pickedFile = await documentPicker.pickFile({ maxByteCount: MAX_BYTE_COUNT });
      if (pickedFile) setChoice({ file: readLibraryFile(pickedFile), error: null, choiceCount });
    } catch (error) {
      setChoice({ file: null, error, choiceCount });
    }
    setIsReading(false);
  }

  return { ...choice, isReading, chooseFile };
}
