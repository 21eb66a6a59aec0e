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

/** Lets the member choose an export. `file` is `{ name, library, rowCount, batches }`, or null. */
export function useLibraryFile() {
  const { documentPicker } = useRuntime().adapters;
  const [state, setState] = useState({ file: null, error: null, isReading: false });

  async function chooseFile() {
    setState({ file: null, error: null, isReading: true });
    try {
      const pickedFile = await documentPicker.pickFile({ maxByteCount: MAX_BYTE_COUNT });
      setState({ file: pickedFile && readLibraryFile(pickedFile), error: null, isReading: false });
    } catch (error) {
      setState({ file: null, error, isReading: false });
    }
  }

  return { ...state, chooseFile };
}
