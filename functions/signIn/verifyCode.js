import { createRefusal, parseRequest } from '../runtime/requests.js';
import { verifyCodeSchema } from '../shared/schemas/signInRequests.js';
import { redeemCode } from './codeStore.js';
import { computeHmac } from './computeHmac.js';
import { parseAddress } from './parseAddress.js';

const NEW_ACCOUNT = {
  status: 'active',
  role: 'member',
  suspensionReason: null,
  writeBlockedUntil: null,
  timelineUpdatedAt: null,
};

/** Returns the address's user id. Creates an account when it has none, or only a deleted one. */
function resolveUserId({ firestore }, addressHash) {
  const addressRef = firestore.doc(`signInAddresses/${addressHash}`);
  const accounts = firestore.collection('accounts');
  return firestore.runTransaction(async (transaction) => {
    const { userId, isSuspended } = (await transaction.get(addressRef)).data() ?? {};
    const account = userId ? (await transaction.get(accounts.doc(userId))).data() : null;
    if (account && account.status !== 'deleted') return userId;
    if (isSuspended || account?.suspensionReason) {
      const message = 'address belongs to an account that was deleted while suspended';
      throw createRefusal('permission-denied', 'address-suspended', message);
    }
    const accountRef = accounts.doc();
    transaction.create(accountRef, NEW_ACCOUNT);
    transaction.set(addressRef, { userId: accountRef.id });
    return accountRef.id;
  });
}

export async function verifyCode(context, request) {
  const { emailOrPhone, code } = parseRequest(verifyCodeSchema, request.data);
  const { address } = parseAddress(context.config, emailOrPhone);
  const addressHash = computeHmac(context.config, 'address', address);

  await redeemCode(context, addressHash, code);
  const userId = await resolveUserId(context, addressHash);
  // signInWithCustomToken creates the Auth user, which therefore holds no address.
  return { token: await context.auth.createCustomToken(userId) };
}
