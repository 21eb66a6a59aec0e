import { mailFrom, smtpPassword, smtpUrl } from '../runtime/parameters.js';
import { createMailer } from './createMailer.js';
import { createSignInContext } from './createSignInContext.js';

export function createMailContext(context) {
  const mailer = createMailer({
    smtpUrl: smtpUrl.value(),
    password: smtpPassword.value(),
    from: mailFrom.value(),
  });
  return { ...createSignInContext(context), mailer };
}
