import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const smtpUrl = defineString('SMTP_URL', {
  description: 'SMTP server without the password, such as smtps://user@mail.example.org:465',
});
export const smtpPassword = defineSecret('SMTP_PASSWORD');
export const mailFrom = defineString('MAIL_FROM', { description: 'Sender of sign-in codes' });
export const signInHmacKey = defineSecret('SIGN_IN_HMAC_KEY');
export const smsGatewayTemplate = defineString('SMS_GATEWAY_TEMPLATE', {
  description: 'E-mail-to-SMS address, such as {number}@sms.example.org; "none" turns it off',
  default: 'none',
});
export const smsCountries = defineString('SMS_COUNTRIES', {
  description: 'Comma-separated ISO 3166 codes of the countries that may receive codes',
  default: 'none',
});
export const smsDailyLimit = defineInt('SMS_DAILY_LIMIT', { default: 500 });
export const codesPerIpHourlyLimit = defineInt('CODES_PER_IP_HOURLY_LIMIT', { default: 30 });
export const supportEmail = defineString('SUPPORT_EMAIL', {
  description: 'Contact address on the public pages',
});
export const listPostsMinInstances = defineInt('LIST_POSTS_MIN_INSTANCES', { default: 0 });
