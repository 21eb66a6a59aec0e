import { FieldValue } from 'firebase-admin/firestore';

import { DAY_MS } from '../runtime/durations.js';
import { tryWrite } from '../runtime/writes.js';

// Longer than the retry window of any trigger.
const MARKER_LIFETIME_MS = 8 * DAY_MS;

/** Returns 1, 0 or -1: how the event changes the number of documents that pass `isCounted`. */
export function getCountDelta({ before, after }, isCounted = Boolean) {
  return Number(isCounted(after)) - Number(isCounted(before));
}

/** Adds `delta` to a field once per `eventId`. An existing marker or a missing target is success. */
export async function incrementCounter({ firestore, clock }, eventId, { path, field, delta }) {
  if (delta === 0) return;
  const markerRef = firestore.doc(`processedEvents/${eventId}_${field}`);
  // Triggers are delivered at least once: create() fails the batch when it was already applied.
  const batch = firestore
    .batch()
    .create(markerRef, { expiresAt: new Date(clock.now() + MARKER_LIFETIME_MS) })
    .update(firestore.doc(path), { [field]: FieldValue.increment(delta) });
  await tryWrite(batch.commit());
}
