import '../../dev/localEnvironment.js';
import { randomUUID } from 'node:crypto';
import { connectFirebase } from '../../backend/src/db/connect.js';
import { answer } from '../../backend/src/functions.js';
import { routes } from '../../backend/src/routes/index.js';
import { PROJECT_ID } from '../../dev/ports.js';
import { callFunction, idTokenFor } from './http.js';
import { requireIndexes } from './indexes.js';

function connect(projectId, services) {
  const logs = [];
  const record = (level) => (message, fields) => logs.push({ level, message, ...fields });
  const log = { info: record('info'), warn: record('warn'), error: record('error') };
  const clients = connectFirebase({ projectId }, randomUUID());
  const backend = {
    ...clients,
    logs,
    /** Set this to fix the time that services see. */
    now: undefined,
    context: (overrides) => ({ ...clients, log, now: backend.now ?? Date.now(), ...services, ...overrides }),
  };
  return backend;
}

/** The running backend: calls go over HTTP to the Functions emulator, and its triggers fire. */
export function liveBackend() {
  return Object.assign(connect(PROJECT_ID), {
    call: (name, data) => callFunction(name, data),
    async signIn(login) {
      const idToken = await idTokenFor(login);
      return (name, data) => callFunction(name, data, idToken);
    },
  });
}

/**
 * The same routes run in this process, on an empty project of the Auth and Firestore emulators. Calls
 * really overlap here, no trigger or schedule runs unasked, and the test owns the clock and the senders.
 */
export function isolatedBackend(services) {
  const backend = connect(`demo-${randomUUID().slice(0, 18)}`, services);
  requireIndexes(backend.db);
  const overTheWire = (value) => JSON.parse(JSON.stringify(value ?? null));
  const callAs = (auth) => async (name, data, rawRequest) =>
    overTheWire(await answer(backend.context(), routes[name], { auth, data: overTheWire(data), rawRequest }));
  let lastSignIn = 0;
  return Object.assign(backend, {
    call: callAs(undefined),
    async signIn({ userId, email }) {
      // A sign-in is known by its second, so no two may share one.
      lastSignIn = Math.max(lastSignIn + 1, Math.floor(backend.context().now / 1000));
      return callAs({ uid: userId, token: { email, auth_time: lastSignIn } });
    },
  });
}
