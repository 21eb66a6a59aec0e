import { HttpsError } from 'firebase-functions/https';

/** Builds an error whose `reason` the app translates into a sentence for the member. */
export function createRefusal(code, reason, message, details = {}) {
  return new HttpsError(code, message, { reason, ...details });
}

/** A private target and a missing one get this same error, so that neither can be probed. */
export function createNotFoundError(parameterName, value) {
  return createRefusal('not-found', 'unavailable', `${parameterName} ${value} is not available`);
}

export function parseRequest(schema, data) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new HttpsError('invalid-argument', `${path.join('.') || 'request'}: ${message}`);
}

/** Returns the caller's account with its `id`. Suspended members pass. */
export async function requireMember({ firestore }, { auth }) {
  if (auth?.token.firebase.sign_in_provider !== 'custom') {
    throw new HttpsError('unauthenticated', 'sign_in_provider must be custom');
  }
  // An ID token outlives its account by up to an hour.
  const account = (await firestore.doc(`accounts/${auth.uid}`).get()).data();
  if (!account || account.status === 'deleted') {
    throw new HttpsError('unauthenticated', `account ${auth.uid} does not exist`);
  }
  return { id: auth.uid, ...account };
}

/** Like `requireMember`, and refuses suspended and rate-limited members. */
export async function requireWriter(context, request) {
  const account = await requireMember(context, request);
  if (account.status !== 'active') {
    throw createRefusal('permission-denied', 'suspended', `account status is ${account.status}`);
  }
  const retryAt = account.writeBlockedUntil?.toMillis() ?? 0;
  if (retryAt > context.clock.now()) {
    const message = `writeBlockedUntil is ${new Date(retryAt).toISOString()}`;
    throw createRefusal('resource-exhausted', 'write-rate', message, { retryAt });
  }
  return account;
}
