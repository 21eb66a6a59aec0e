import { signInWithCustomToken } from 'firebase/auth';

import { writeAsServer } from './writeAsServer';

const NEW_ACCOUNT = {
  status: 'active',
  role: 'member',
  suspensionReason: null,
  writeBlockedUntil: null,
  timelineUpdatedAt: null,
};

/** The Auth emulator accepts plain JSON as a custom token. */
export function signInAs(auth, userId) {
  return signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
}

/** Creates an account and signs in to it, without the round trips of a sign-in code. */
export async function signInAsTestMember(profile, auth, userId) {
  await Promise.all([
    writeAsServer(profile, `accounts/${userId}`, NEW_ACCOUNT),
    signInAs(auth, userId),
  ]);
}
