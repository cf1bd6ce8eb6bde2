import { once } from 'node:events';
import cors from 'cors';
import express from 'express';
import { HOST } from '../ports.js';

const LOCAL_PAGE = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The records that match, each with its place in the list as `id`. `after` skips those already fetched. */
function page(records, { after = -1 }, matches) {
  return records
    .map((record, id) => ({ ...record, id }))
    .slice(Number(after) + 1)
    .filter(matches);
}

/** Lets the simulator and the tests read what the local mail server and push gateway were given. */
export async function startInbox({ port, mails, pushes, scheduler }) {
  const app = express().use(cors({ origin: LOCAL_PAGE }), express.json());

  app.get('/mails', ({ query }, response) => {
    response.json(page(mails, query, (mail) => !query.to || [mail.to].flat().includes(query.to)));
  });

  app.get('/pushes', ({ query }, response) => {
    response.json(page(pushes, query, (push) => !query.token || push.token === query.token));
  });

  app.post('/schedules/:name', async ({ params: { name }, body }, response) => {
    if (!scheduler.names.includes(name)) {
      return response.status(404).send(`No schedule "${name}". There are: ${scheduler.names.join(', ')}.`);
    }
    response.json((await scheduler.run(name, body?.now)) ?? null);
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
