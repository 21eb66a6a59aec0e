import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  limit,
  onSnapshot,
  query,
} from 'firebase/firestore';

import { getErrorCode } from '../utils/errors';
import { rejectAfterTimeout } from './requests';

/** An aggregation is a request of its own, so it answers even while the streams are backing off. */
export async function probeServer({ firestore, userId, timeouts }) {
  const probeQuery = query(collection(firestore, `users/${userId}/timeline`), limit(1));
  try {
    await rejectAfterTimeout(getCountFromServer(probeQuery), timeouts.probe);
    return true;
  } catch (error) {
    // Only a refusal proves that the server answered; a gateway's error page does not.
    return ['permission-denied', 'unauthenticated'].includes(getErrorCode(error));
  }
}

/** Reopens Firestore's streams, whose backoff otherwise reaches 60 s. */
export async function restartStreams({ firestore }) {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** Calls `onChange(isLost)`. Firestore marks a snapshot as cached when its stream has failed. */
export function listenToStreamState({ firestore, userId }, onChange) {
  return onSnapshot(
    doc(firestore, 'accounts', userId),
    { includeMetadataChanges: true },
    (snapshot) => onChange(snapshot.metadata.fromCache),
    // A listener fails only when the server refuses it, which is an answer.
    () => onChange(false),
  );
}
