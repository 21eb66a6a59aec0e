import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import * as z from 'zod';

import { createRefusal } from '../runtime/requests.js';

// Admits no comma, space, line break or bracket, so an address is always exactly one recipient.
const emailSchema = z.email();

// Error messages omit the value, so that no address reaches a log.
function createInvalidAddressError() {
  const message = 'emailOrPhone must be an e-mail address or a phone number with a country code';
  return createRefusal('invalid-argument', 'invalid-address', message);
}

function getDomain(email) {
  return email.split('@').at(-1).toLowerCase();
}

function parseEmail({ smsGatewayTemplate }, email) {
  // Mail to the gateway's domain would bypass the country allowlist and the daily limit.
  const isGateway = smsGatewayTemplate && getDomain(smsGatewayTemplate) === getDomain(email);
  if (isGateway || !emailSchema.safeParse(email).success) throw createInvalidAddressError();
  return { address: email, recipient: email, isPhone: false };
}

function parsePhone({ smsGatewayTemplate, smsCountries }, text) {
  const internationalText = text.replace(/^\(?(?:\+|00)/, '+');
  const phone = parsePhoneNumberFromString(internationalText, { extract: false });
  if (!phone?.isValid() || phone.ext) throw createInvalidAddressError();
  if (!smsGatewayTemplate) {
    const message = 'SMS_GATEWAY_TEMPLATE is not configured';
    throw createRefusal('failed-precondition', 'phone-unavailable', message);
  }
  if (!smsCountries.includes(phone.country)) {
    const message = `SMS_COUNTRIES does not include ${phone.country}`;
    throw createRefusal('failed-precondition', 'country-unsupported', message);
  }
  const recipient = smsGatewayTemplate.replace('{number}', phone.number.slice(1));
  return { address: phone.number, recipient, isPhone: true };
}

/** Returns the normalized `address` (lower case or E.164) and the `recipient` of its mail. */
export function parseAddress(config, emailOrPhone) {
  // Contacts apps copy numbers with invisible direction marks.
  const text = emailOrPhone
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
  return text.includes('@') ? parseEmail(config, text) : parsePhone(config, text);
}
