import { onDocumentCreated } from 'firebase-functions/firestore';
import { onCall, onRequest } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { identify } from './middleware/identify.js';
import { validate } from './middleware/validate.js';
import { routes } from './routes/index.js';
import { pages } from './routes/pages.js';
import { schedules } from './schedules/index.js';
import { triggers } from './triggers/index.js';

const buildEach = (table, build) => Object.entries(table).map(([name, entry]) => [name, build(entry)]);

/** Answers one call: who is calling, is the input valid, then the service. */
export async function answer(ctx, { access, schema, run }, { auth, data, rawRequest }) {
  const caller = await identify(ctx.db, auth, access);
  return run({ ...ctx, ...caller, request: rawRequest }, validate(schema, data));
}

/**
 * Every Cloud Function, by name. `connect` gives `{ db, auth, log, settings, senders }` and runs at the
 * first call, since secrets cannot be read while a deploy inspects the code. `optionsFor` lets an entry
 * add deployment options to a function.
 */
export function createFunctions(connect, optionsFor = () => ({})) {
  let services;
  const context = () => ({ ...(services ??= connect()), now: Date.now() });
  const options = (entry) => ({ ...entry.options, ...optionsFor(entry) });

  return Object.fromEntries([
    ...buildEach(routes, (route) => onCall(options(route), (request) => answer(context(), route, request))),
    ...buildEach(pages, (page) => onRequest(options(page), page.run)),
    ...buildEach(triggers, (trigger) =>
      onDocumentCreated({ ...options(trigger), document: trigger.created }, (event) =>
        trigger.run(context(), event.data),
      ),
    ),
    ...buildEach(schedules, (schedule) =>
      onSchedule({ ...options(schedule), schedule: `every ${schedule.everyMinutes} minutes` }, () =>
        schedule.run(context()),
      ),
    ),
  ]);
}
