import * as z from 'zod';

import { parseRequest, requireMember } from '../runtime/requests.js';
import { closeAccount, deleteAuthUser, getDeletionRef } from './closeAccount.js';

/** Closes the caller's account at once. The trigger of `accountDeletions` removes the rest. */
export async function deleteAccount(context, request) {
  const { firestore, clock } = context;
  const { id: userId } = await requireMember(context, request);
  parseRequest(z.strictObject({}), request.data);

  await firestore.runTransaction(async (transaction) => {
    await closeAccount(context, transaction, userId);
    transaction.set(getDeletionRef(firestore, userId), { requestedAt: new Date(clock.now()) });
  });
  await deleteAuthUser(context, userId);
  return {};
}
