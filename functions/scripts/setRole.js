// Grants or revokes the moderator role, with the operator's Application Default Credentials.
import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { recordAction } from '../moderation/moderators.js';
import { isExistingAccount } from '../runtime/members.js';
import { getHandleId } from '../shared/ids.js';

const USAGE =
  'Usage: node functions/scripts/setRole.js --project <id> --handle <handle> --role <moderator|member>';
const ACTIONS_BY_ROLE = new Map([
  ['moderator', 'grant-role'],
  ['member', 'revoke-role'],
]);

function parseOptions() {
  const stringOption = { type: 'string' };
  const { values } = parseArgs({
    options: { project: stringOption, handle: stringOption, role: stringOption },
  });
  if (!values.project || !values.handle || !ACTIONS_BY_ROLE.has(values.role)) {
    throw new Error(USAGE);
  }
  return { ...values, handle: values.handle.trim().replace(/^@/, '').toLowerCase() };
}

async function setRole({ project, handle, role }) {
  const firestore = getFirestore(initializeApp({ projectId: project }));
  await firestore.runTransaction(async (transaction) => {
    const claim = await transaction.get(firestore.collection('handles').doc(getHandleId(handle)));
    const account =
      claim.exists && (await transaction.get(firestore.doc(`accounts/${claim.get('userId')}`)));
    if (!account || !isExistingAccount(account)) {
      throw new Error(`No member has handle @${handle} in project ${project}`);
    }
    transaction.update(account.ref, { role });
    recordAction({ firestore, clock: Date }, transaction, {
      moderatorId: null,
      action: ACTIONS_BY_ROLE.get(role),
      targetType: 'user',
      targetId: account.id,
    });
  });
  console.log(`@${handle} now has role ${role} in project ${project}`);
}

try {
  await setRole(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
