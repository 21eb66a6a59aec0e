import { createAuthContext } from '../runtime/createAuthContext.js';
import {
  codesPerIpHourlyLimit,
  signInHmacKey,
  smsCountries,
  smsDailyLimit,
  smsGatewayTemplate,
} from '../runtime/parameters.js';

export function createSignInContext(context) {
  const gatewayTemplate = smsGatewayTemplate.value();
  return {
    ...createAuthContext(context),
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
