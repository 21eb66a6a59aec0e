import { isDeepStrictEqual } from 'node:util';

import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_SYNC_ATTEMPTS = 10;
const PRECONDITION_STATUSES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.FAILED_PRECONDITION,
];

/** Awaits a conditional write. Returns false when its precondition did not hold. */
export async function tryWrite(write) {
  try {
    await write;
    return true;
  } catch (error) {
    if (PRECONDITION_STATUSES.includes(error.code)) return false;
    throw error;
  }
}

/**
 * Applies the current state, and repeats when it changed meanwhile. The last handler to write
 * therefore corrects its own stale write, without a lock. Returns the applied state.
 */
export async function syncState(loadState, applyState) {
  let state = await loadState();
  for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) {
    await applyState(state);
    const currentState = await loadState();
    if (isDeepStrictEqual(currentState, state)) return state;
    state = currentState;
  }
  throw new Error(`state still changes after MAX_SYNC_ATTEMPTS=${MAX_SYNC_ATTEMPTS}`);
}

/** Tells whether two versions of a document, either of which may be null, differ in a field. */
export function hasChangedFields(before, after, fieldNames) {
  return fieldNames.some((name) => !isDeepStrictEqual(before?.[name], after?.[name]));
}

/**
 * Updates `ref` until it holds the fields that `buildFields` derives from its current data. Writes
 * nothing when they already match, when the document is missing, or when `buildFields` returns null.
 */
export async function syncDerivedFields(ref, buildFields) {
  for (let attempt = 0; attempt < MAX_SYNC_ATTEMPTS; attempt += 1) {
    const snapshot = await ref.get();
    const fields = snapshot.exists ? await buildFields(snapshot.data()) : null;
    if (!fields || !hasChangedFields(snapshot.data(), fields, Object.keys(fields))) return;
    await tryWrite(ref.update(fields, { lastUpdateTime: snapshot.updateTime }));
  }
  throw new Error(`${ref.path} still changes after MAX_SYNC_ATTEMPTS=${MAX_SYNC_ATTEMPTS}`);
}
