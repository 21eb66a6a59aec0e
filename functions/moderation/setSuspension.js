import { isExistingAccount } from '../runtime/members.js';
import { createNotFoundError, createRefusal, parseRequest } from '../runtime/requests.js';
import { hasChangedFields } from '../runtime/writes.js';
import { setSuspensionSchema } from '../shared/schemas/moderation.js';
import { recordAction, requireModerator } from './moderators.js';

/** Suspends or reinstates a member. A repeated request changes and records nothing. */
export async function setSuspension(context, request) {
  const { firestore } = context;
  const moderator = await requireModerator(context, request);
  const { userId, isSuspended, reason = null } = parseRequest(setSuspensionSchema, request.data);
  const fields = { status: isSuspended ? 'suspended' : 'active', suspensionReason: reason };

  await firestore.runTransaction(async (transaction) => {
    const account = await transaction.get(firestore.doc(`accounts/${userId}`));
    if (!isExistingAccount(account)) throw createNotFoundError('userId', userId);
    // Otherwise one moderator could lock out all the others.
    if (isSuspended && account.get('role') === 'moderator') {
      const message = `userId ${userId} has role moderator`;
      throw createRefusal('failed-precondition', 'target-is-moderator', message);
    }
    if (!hasChangedFields(account.data(), fields, Object.keys(fields))) return;

    transaction.update(account.ref, fields);
    recordAction(context, transaction, {
      moderatorId: moderator.id,
      action: isSuspended ? 'suspend' : 'reinstate',
      targetType: 'user',
      targetId: userId,
    });
  });
  return {};
}
