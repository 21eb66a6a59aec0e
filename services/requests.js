import { httpsCallable } from 'firebase/functions';

import { isConnectionError, TimeoutError } from '../utils/errors';

export async function rejectAfterTimeout(request, timeoutMs) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(() => reject(new TimeoutError(timeoutMs, request)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Every read, write and call passes through here. An offline Firestore write never rejects, so
 * the timeout is the only sign of failure; the write may still commit later.
 */
export async function awaitRequest(backend, request, timeoutMs = backend.timeouts.request) {
  try {
    return await rejectAfterTimeout(request, timeoutMs);
  } catch (error) {
    if (isConnectionError(error)) backend.onConnectionError?.(error);
    throw error;
  }
}

export function callFunction(backend, name, data, timeoutMs = backend.timeouts.request) {
  // The SDK's own timeout starts only once Auth has produced a token, which can take a minute.
  const call = httpsCallable(backend.functions, name, { timeout: backend.timeouts.longRequest });
  const request = call(data).then((response) => response.data);
  return awaitRequest(backend, request, timeoutMs);
}
