import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../ports.js';

const PARSING = { skipHtmlToText: true, skipTextToHtml: true, skipTextLinks: true, skipImageLinks: true };
const HANG_UPS = ['ECONNRESET', 'EPIPE'];

const smtpError = (responseCode, message) => Object.assign(new Error(message), { responseCode });

/**
 * A real SMTP server that keeps what it accepts in `mails`. Port 0 takes a free one. To try failures, set
 * `faults.down`, or add addresses to `faults.refused`.
 */
export async function startMailServer({ port = 0, onMail } = {}) {
  const mails = [];
  const faults = { down: false, refused: new Set() };
  const unlessDown = (done) => done(faults.down ? smtpError(421, 'Service not available') : undefined);

  async function keep(stream, { envelope }) {
    const { from, subject, text, html, messageId, headerLines } = await simpleParser(stream, PARSING);
    const headers = headerLines.map(({ line }) => line);
    for (const { address: to } of envelope.rcptTo) {
      const mail = {
        id: mails.length + 1,
        at: Date.now(),
        to,
        from: from.text,
        subject,
        text,
        html,
        messageId,
        headers,
      };
      mails.push(mail);
      onMail?.(mail);
    }
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => unlessDown(done),
    onMailFrom: (_from, _session, done) => unlessDown(done),
    onRcptTo: ({ address }, _session, done) =>
      done(faults.refused.has(address) ? smtpError(550, `No mailbox ${address}`) : undefined),
    onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
  });
  smtp.on('error', (error) => {
    // A sender's pool drops its idle connections without a goodbye when its process ends.
    if (!HANG_UPS.includes(error.code)) console.error(`Mail server: ${error.message}`);
  });
  await once(smtp.listen(port, HOST), 'listening');

  return {
    port: smtp.server.address().port,
    mails,
    faults,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
