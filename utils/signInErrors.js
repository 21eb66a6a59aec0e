import { formatClockTime } from './dates';
import { describeError } from './errors';

function describeRetryTime({ retryAt }) {
  return retryAt ? `Try again at ${formatClockTime(retryAt)}.` : 'Try again later.';
}

const SIGN_IN_MESSAGES = {
  'invalid-address': 'Check what you typed. Phone numbers start with a country code, like +351.',
  'phone-unavailable': 'Phone sign-in is unavailable. Please continue with e-mail.',
  'country-unsupported': 'We can’t send codes to that country yet. Please continue with e-mail.',
  'too-many-codes': (details) => `Too many codes were requested. ${describeRetryTime(details)}`,
  'too-many-guesses': (details) =>
    `Too many wrong codes. ${details.retryAt ? describeRetryTime(details) : 'Ask for a new one.'}`,
  'wrong-code': 'That code isn’t right. Check it and try again.',
  'expired-code': 'That code has expired. Ask for a new one.',
  'delivery-failed': 'We couldn’t send the code. Check the address and try again.',
  'address-suspended': 'This address belongs to a suspended account and can’t be used.',
};

export function describeSignInError(error) {
  return describeError(error, SIGN_IN_MESSAGES);
}
