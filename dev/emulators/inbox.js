import { once } from 'node:events';
import { createServer } from 'node:http';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST } from './profiles';

/**
 * Starts an SMTP server that keeps mail in memory, and an HTTP server that lists it as JSON at
 * `/?to=address`. Returns a function that stops both.
 */
export async function startInbox({ ports, onMail }) {
  const mails = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        const to = session.envelope.rcptTo[0].address;
        const mail = { to, subject, text, code: text.match(/\b\d{6}\b/)?.[0] };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  const httpServer = createServer((request, response) => {
    const to = new URL(request.url, `http://${LOOPBACK_HOST}`).searchParams.get('to');
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify(mails.filter((mail) => mail.to === to)));
  });

  await Promise.all([
    once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
    once(httpServer.listen(ports.inbox, LOOPBACK_HOST), 'listening'),
  ]);
  return function stopInbox() {
    smtpServer.close();
    httpServer.close();
  };
}
