import { createAuthContext } from '../runtime/createAuthContext.js';
import {
  codesPerIpHourlyLimit,
  mailFrom,
  signInHmacKey,
  smsCountries,
  smsDailyLimit,
  smsGatewayTemplate,
  smtpPassword,
  smtpUrl,
} from '../runtime/parameters.js';
import { createMailer } from './createMailer.js';

export function createSignInContext(context) {
  const gatewayTemplate = smsGatewayTemplate.value();
  return {
    ...createAuthContext(context),
    mailer: createMailer({
      smtpUrl: smtpUrl.value(),
      password: smtpPassword.value(),
      from: mailFrom.value(),
    }),
    config: {
      hmacKey: signInHmacKey.value(),
      codesPerIpHourlyLimit: codesPerIpHourlyLimit.value(),
      smsGatewayTemplate: gatewayTemplate.includes('{number}') ? gatewayTemplate : null,
      smsCountries: smsCountries
        .value()
        .toUpperCase()
        .split(/[\s,]+/),
      smsDailyLimit: smsDailyLimit.value(),
    },
  };
}
