import { formatClockTime } from './dates';

export class TimeoutError extends Error {
  /** `pendingRequest` is the request itself, which a timeout does not cancel. */
  constructor(timeoutMs, pendingRequest) {
    super(`request did not settle within timeoutMs=${timeoutMs}`);
    this.code = 'deadline-exceeded';
    this.pendingRequest = pendingRequest;
  }
}

/** Returns a Firebase error's code without its service prefix. */
export function getErrorCode(error) {
  return String(error?.code ?? '')
    .split('/')
    .at(-1);
}

// A callable reports a network failure as `internal`.
const CONNECTION_ERROR_CODES = [
  'unavailable',
  'deadline-exceeded',
  'internal',
  'network-request-failed',
];

export function isConnectionError(error) {
  return CONNECTION_ERROR_CODES.includes(getErrorCode(error));
}

export function describeWriteRateLimit(retryAt) {
  return `You’ve been very busy. You can add things again at ${formatClockTime(retryAt)}.`;
}

const COMMON_REASON_MESSAGES = {
  unavailable: 'This is no longer available.',
  suspended: 'Your account is suspended, so you can’t add or change anything.',
  'write-rate': ({ retryAt }) => describeWriteRateLimit(retryAt),
};

const CODE_MESSAGES = {
  'deadline-exceeded': 'Foyer took too long to answer. Check your connection and try again.',
  'permission-denied': 'That isn’t possible any more. It may have been removed or made private.',
  unauthenticated: 'Your session has ended. Sign out, then sign in again.',
  'invalid-argument': 'Foyer couldn’t accept that. Check it and try again.',
};

/**
 * Returns the sentence that a member sees. `reasonMessages` maps a refusal's `details.reason` to a
 * sentence, or to a function of its details.
 */
export function describeError(error, reasonMessages = {}) {
  const reasonMessage = { ...COMMON_REASON_MESSAGES, ...reasonMessages }[error?.details?.reason];
  if (typeof reasonMessage === 'function') return reasonMessage(error.details);
  const fallbackMessage = isConnectionError(error)
    ? 'Foyer can’t be reached. Check your connection and try again.'
    : 'Something went wrong. Please try again.';
  return reasonMessage ?? CODE_MESSAGES[getErrorCode(error)] ?? fallbackMessage;
}
