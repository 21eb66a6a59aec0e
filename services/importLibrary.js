import { callFunction } from './requests';

/** Stores one result of `buildImportBatches`. Returns `{ itemId, status }` for each of its entries. */
export async function importBatch(backend, batch) {
  const { longRequest } = backend.timeouts;
  return (await callFunction(backend, 'importLibrary', batch, longRequest)).results;
}
