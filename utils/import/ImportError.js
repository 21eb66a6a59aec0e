import { IMPORT_LIMITS } from '../../functions/shared/schemas/importRequests';

export const MAX_BYTE_COUNT = IMPORT_LIMITS.megabytes * 1024 * 1024;

/** Refuses a whole file. `details.reason` selects the member's sentence, as in a server refusal. */
export class ImportError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.details = { reason, ...details };
  }
}

export function assertByteCount(byteCount) {
  if (byteCount <= MAX_BYTE_COUNT) return;
  throw new ImportError('too-large', `byteCount ${byteCount} exceeds ${MAX_BYTE_COUNT}`);
}

export function assertRowCount(rowCount) {
  if (rowCount <= IMPORT_LIMITS.rows) return;
  throw new ImportError('too-many-rows', `rowCount ${rowCount} exceeds ${IMPORT_LIMITS.rows}`);
}
