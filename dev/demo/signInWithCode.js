import { DEFAULT_TIMEOUTS } from '../../constants/timeouts';
import { requestSignInCode, signInWithToken, verifySignInCode } from '../../services/auth';
import { connectToEmulators } from '../emulators/connectToEmulators';
import { readInbox } from '../emulators/readInbox';

/** Signs in as a member does, with the code from the local inbox, and returns a `backend`. */
export async function signInWithCode(profile, address) {
  const { firebase } = connectToEmulators(profile, { appName: address });
  const backend = {
    ...firebase,
    timeouts: { ...DEFAULT_TIMEOUTS, request: DEFAULT_TIMEOUTS.longRequest },
  };
  await requestSignInCode(backend, address);
  const { code } = (await readInbox(profile, address)).at(-1);
  const { user } = await signInWithToken(backend, await verifySignInCode(backend, address, code));
  return { ...backend, userId: user.uid };
}
