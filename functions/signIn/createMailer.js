import nodemailer from 'nodemailer';

// The app abandons a sign-in call after 15 s.
const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, password, from }) {
  const { protocol, hostname, port, username } = new URL(smtpUrl);
  const secure = protocol === 'smtps:';
  const credentials = username && {
    auth: { user: decodeURIComponent(username), pass: password },
    requireTLS: true,
  };
  return nodemailer.createTransport(
    {
      host: hostname,
      port: Number(port) || (secure ? 465 : 587),
      secure,
      ...credentials,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: from.includes('<') ? from : { name: 'Foyer', address: from } },
  );
}
