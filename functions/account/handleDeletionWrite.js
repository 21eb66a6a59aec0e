import { purgeAccount } from './purgeAccount.js';

export async function handleDeletionWrite(context, { params: { userId }, after }) {
  if (after) await purgeAccount(context, userId);
}
