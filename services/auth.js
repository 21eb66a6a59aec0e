import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { awaitRequest, callFunction } from './requests';

export function requestSignInCode(backend, emailOrPhone) {
  return callFunction(backend, 'requestCode', { emailOrPhone });
}

export async function verifySignInCode(backend, emailOrPhone, code) {
  const { token } = await callFunction(backend, 'verifyCode', { emailOrPhone, code });
  return token;
}

export function signInWithToken(backend, token) {
  return awaitRequest(backend, signInWithCustomToken(backend.auth, token));
}

export function endSession({ auth }) {
  return signOut(auth);
}

export function listenToUserId({ auth }, onUserId) {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}
