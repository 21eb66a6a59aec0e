import { DAY_MS } from '../runtime/durations.js';
import { createRefusal } from '../runtime/requests.js';
import { IMPORT_LIMITS } from '../shared/schemas/importRequests.js';

/** Counts `addedCount` rows against the member's day in `batch`, or refuses them past the limit. */
export async function planRowCount({ firestore, clock }, batch, userId, addedCount) {
  const rate = await firestore.doc(`importRates/${userId}`).get();
  const isCurrent = rate.exists && rate.get('expiresAt').toMillis() > clock.now();
  const count = (isCurrent ? rate.get('count') : 0) + addedCount;
  const retryAt = isCurrent ? rate.get('expiresAt').toMillis() : clock.now() + DAY_MS;
  if (count > IMPORT_LIMITS.rows) {
    const message = `row count ${count} exceeds the daily limit of ${IMPORT_LIMITS.rows}`;
    throw createRefusal('resource-exhausted', 'import-rate', message, { retryAt });
  }
  const fields = { count, expiresAt: new Date(retryAt) };
  if (rate.exists) batch.update(rate.ref, fields, { lastUpdateTime: rate.updateTime });
  else batch.create(rate.ref, fields);
}
