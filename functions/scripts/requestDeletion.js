// Starts the deletion of the account that signs in with an address, for a member without the app.
// It uses the operator's Application Default Credentials.
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { getDeletionRef } from '../account/closeAccount.js';
import { computeHmac } from '../signIn/computeHmac.js';

const USAGE =
  'Usage: SIGN_IN_HMAC_KEY=<key> node functions/scripts/requestDeletion.js --project <id> --address <e-mail or E.164 number>';

async function requestDeletion() {
  const { project, address } = parseArgs({
    options: { project: { type: 'string' }, address: { type: 'string' } },
  }).values;
  const hmacKey = process.env.SIGN_IN_HMAC_KEY;
  if (!project || !address || !hmacKey) throw new Error(USAGE);

  const firestore = getFirestore(initializeApp({ projectId: project }));
  const addressHash = computeHmac({ hmacKey }, 'address', address.replace(/\s/g, '').toLowerCase());
  const userId = (await firestore.doc(`signInAddresses/${addressHash}`).get()).get('userId');
  if (!userId) throw new Error(`No account signs in with address ${address} in project ${project}`);
  await getDeletionRef(firestore, userId).set({ requestedAt: new Date() });
  console.log(`Deletion of account ${userId} has started.`);
}

requestDeletion().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
