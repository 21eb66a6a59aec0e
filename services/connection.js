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

import { isConnectionError } from '../utils/errors';
import { rejectAfterTimeout } from './requests';

/** An aggregation is a request of its own, so it answers even while the streams are backing off. */
export async function probeServer({ firestore, userId, timeouts }) {
  const probeQuery = query(collection(firestore, `users/${userId}/timeline`), limit(1));
  try {
    await rejectAfterTimeout(getCountFromServer(probeQuery), timeouts.probe);
    return true;
  } catch (error) {
    return !isConnectionError(error);
  }
}

/** Reopens Firestore's streams, whose backoff otherwise reaches 60 s. */
export async function restartStreams({ firestore }) {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

/** Firestore marks a snapshot as cached when its stream has failed. */
export function listenToStreamLoss({ firestore, userId }, onLoss) {
  return onSnapshot(
    doc(firestore, 'accounts', userId),
    { includeMetadataChanges: true },
    (snapshot) => snapshot.metadata.fromCache && onLoss(),
    onLoss,
  );
}
