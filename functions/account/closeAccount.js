import { getHandleId } from '../shared/ids.js';

/** Ends write access and erases the profile in one commit. Repeating it changes nothing. */
export async function closeAccount({ firestore, clock }, transaction, userId) {
  const user = await transaction.get(firestore.doc(`users/${userId}`));
  const { handle, deletedAt = new Date(clock.now()) } = user.data() ?? {};
  if (handle) transaction.delete(firestore.doc(`handles/${getHandleId(handle)}`));
  transaction.set(user.ref, { deletedAt });
  // suspensionReason stays until the purge has marked the sign-in address.
  transaction.set(firestore.doc(`accounts/${userId}`), { status: 'deleted' }, { merge: true });
}

/** The document's creation starts the purge, and it exists until the purge has been repeated. */
export function getDeletionRef(firestore, userId) {
  return firestore.doc(`accountDeletions/${userId}`);
}

export async function deleteAuthUser({ auth }, userId) {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}
