import { getPairId } from '../../functions/shared/ids';
import { readDocument, waitForDocument } from './serverDocuments';
import { waitUntil } from './waitUntil';

function getSavePath({ userId }, itemId) {
  return `saves/${getPairId(userId, itemId)}`;
}

/** Waits until the save exists and its trigger has indexed it, and returns it. */
export function waitForSave(member, itemId) {
  return waitForDocument(getSavePath(member, itemId), ({ category }) => category);
}

export function waitForUnsave(member, itemId) {
  return waitUntil(async () => !(await readDocument(getSavePath(member, itemId))));
}
