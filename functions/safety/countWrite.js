import { FieldValue } from 'firebase-admin/firestore';

import { HOUR_MS } from '../runtime/durations.js';
import { isExistingAccount } from '../runtime/members.js';
import { LIMITS } from '../shared/limits.js';

/**
 * Counts one write in the member's current hour, and blocks writes for the rest of that hour at the
 * limit. The count is approximate: it takes no lock and includes duplicate deliveries.
 */
export async function recordWrite({ firestore, clock }, userId) {
  const accountRef = firestore.doc(`accounts/${userId}`);
  const rateRef = firestore.doc(`writeRates/${userId}`);
  const [account, rate] = await firestore.getAll(accountRef, rateRef);
  if (!isExistingAccount(account)) return;

  const expiresAt = rate.get('expiresAt');
  if (!expiresAt || expiresAt.toMillis() <= clock.now()) {
    await rateRef.set({ count: 1, expiresAt: new Date(clock.now() + HOUR_MS) });
    return;
  }
  await rateRef.set({ count: FieldValue.increment(1), expiresAt }, { merge: true });
  if (rate.get('count') + 1 >= LIMITS.writesPerHour) {
    await accountRef.update({ writeBlockedUntil: expiresAt });
  }
}

/** Counts a new post, comment, item or follow. Imports have their own limit. */
export async function countWrite(context, { before, after }) {
  if (before || after.createdBy === 'import') return;
  await recordWrite(context, after.authorId ?? after.createdBy ?? after.followerId);
}
