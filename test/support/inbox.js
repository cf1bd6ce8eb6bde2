import { ports } from '../../dev/localEnvironment.js';
import { randomUUID } from 'node:crypto';
import { inboxClient } from '../../dev/servers/inboxClient.js';

const ask = inboxClient(ports.inbox);

/** What the running stack's mail server has accepted for an address, oldest first. */
export const mailsTo = (to) => ask('/mails', { query: { to } });

/** What the running stack's push gateway has been given for a token, oldest first. */
export const pushesTo = (token) => ask('/pushes', { query: { token } });

/** Runs a schedule now. It covers every organization on the running stack, so it uses the true time. */
export const runSchedule = (name) => ask(`/schedules/${name}`, { method: 'POST' });

/** A new copy of the demo company, with addresses of its own. Gives `{ logins, joinCode }`. */
export const addDemoCompany = () =>
  ask('/demos', { method: 'POST', body: { mailDomain: `hartwell-${randomUUID().slice(0, 4)}.test` } });
