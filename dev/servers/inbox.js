import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { HOST } from '../ports.js';

const LOCAL_PAGE = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The records whose `field` is the one asked for, if any is, and that came after the time `since`. */
const select = (records, field, query) =>
  records.filter(
    (record) => record.at > (query.since ?? 0) && record[field] === (query[field] ?? record[field]),
  );

/** Lets the simulator and the tests read what the local mail server and push gateway were given. */
export async function startInbox({ port, mails, pushes, scheduler }) {
  const app = express().use(cors({ origin: LOCAL_PAGE }), express.json());

  app.get('/mails', ({ query }, response) => response.json(select(mails, 'to', query)));
  app.get('/pushes', ({ query }, response) => response.json(select(pushes, 'token', query)));

  app.post('/schedules/:name', async ({ params: { name } }, response) => {
    if (!scheduler.names.includes(name)) {
      return response.status(404).send(`No schedule "${name}". There are: ${scheduler.names.join(', ')}.`);
    }
    response.json((await scheduler.run(name)) ?? null);
  });

  const server = app.listen(port, HOST);
  await once(server, 'listening');

  return {
    port: server.address().port,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
