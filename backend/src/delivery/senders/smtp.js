import { SECOND_MS } from '@picket/core';
import { createTransport } from 'nodemailer';
import pLimit from 'p-limit';
import { isLoopback } from '../../config/loopback.js';

const IMPLICIT_TLS_PORT = 465;

export function smtpOptions({ host, port, user, password, connections }) {
  return {
    host,
    port,
    auth: user ? { user, pass: password } : undefined,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: !isLoopback(host),
    ignoreTLS: isLoopback(host),
    pool: true,
    maxConnections: connections,
    dnsTimeout: 5 * SECOND_MS,
    connectionTimeout: 8 * SECOND_MS,
    greetingTimeout: 8 * SECOND_MS,
    socketTimeout: 25 * SECOND_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  };
}

/**
 * The mail sender. `send({ to, subject, text, html })` takes one address, and resolves once the server has
 * accepted the mail. Mails with the same `id` have the same Message-ID, so a mailbox can drop a repeat.
 * A mail that still waits for a connection when `signal` aborts is not sent.
 */
export function createSmtpSender(settings) {
  const { fromName, fromAddress, connections } = settings;
  const transport = createTransport(smtpOptions(settings));
  const whenFree = pLimit(connections);

  return {
    send: ({ to, subject, text, html, id }, { signal } = {}) =>
      whenFree(async () => {
        signal?.throwIfAborted();
        await transport.sendMail({
          from: { name: fromName, address: fromAddress },
          to: { name: '', address: to },
          subject,
          text,
          html,
          messageId: id && `<${id}@${fromAddress.split('@')[1]}>`,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      }),
    close: () => transport.close(),
  };
}
