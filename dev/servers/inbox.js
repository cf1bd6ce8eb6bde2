import { unique } from '@picket/core';
import cors from 'cors';
import express from 'express';
import { listen } from './listen.js';
import { worldRoutes } from './worldRoutes.js';

const LOCAL_PAGE = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/** The records whose `field` is the one asked for, if any is, and that came after the time `since`. */
const select = (records, field, query) =>
  records.filter(
    (record) => record.at > (query.since ?? 0) && record[field] === (query[field] ?? record[field]),
  );

/** Gives the simulator and the tests the mails and pushes that were sent, the world, and the schedules. */
export function startInbox({ port, mails, pushes, scheduler, worlds, addDemo }) {
  const startedAt = Date.now();
  const app = express()
    .use(cors({ origin: LOCAL_PAGE }), express.json())
    .get('/started-at', (_request, response) => response.json(startedAt))
    .get('/addresses', (_request, response) => response.json(unique(mails.map(({ to }) => to))))
    .get('/mails', ({ query }, response) => response.json(select(mails, 'to', query)))
    .get('/pushes', ({ query }, response) => response.json(select(pushes, 'token', query)))
    .use('/world', worldRoutes(worlds))
    .post('/demos', async ({ body }, response) => response.json(await addDemo(body.mailDomain)))
    .post('/schedules/:name', async ({ params: { name } }, response) => {
      if (scheduler.names.includes(name)) response.json((await scheduler.run(name)) ?? null);
      else response.status(404).send(`No schedule "${name}". There are: ${scheduler.names.join(', ')}.`);
    });
  return listen(app, port);
}
