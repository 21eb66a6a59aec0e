import { createRefusal, requireWriter } from '../runtime/requests.js';

/** Like `requireWriter`, and refuses a caller whose role is not moderator. */
export async function requireModerator(context, request) {
  const account = await requireWriter(context, request);
  if (account.role !== 'moderator') {
    const message = `role must be moderator, received ${account.role}`;
    throw createRefusal('permission-denied', 'not-moderator', message);
  }
  return account;
}

/**
 * Adds an entry to the audit log, in the transaction that makes the change. Entries hold ids and
 * no text, so that they can outlive a deleted account.
 */
export function recordAction(
  { firestore, clock },
  transaction,
  { moderatorId, action, targetType, targetId, reportId = null },
) {
  transaction.create(firestore.collection('moderationActions').doc(), {
    moderatorId,
    action,
    targetType,
    targetId,
    reportId,
    createdAt: new Date(clock.now()),
  });
}
