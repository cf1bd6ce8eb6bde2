import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  signInWithEmailAndPassword,
  signOut,
  updateCurrentUser,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { ports } from '../../dev/localEnvironment.js';
import { HOST, PROJECT_ID } from '../../dev/ports.js';
import { ROOT } from '../../dev/stack/processes.js';
import { createStandIns } from '../../dev/standIns/index.js';
import { createPhone } from '../../dev/standIns/phone.js';

/** The app's imports name no file extensions, so Node needs them bundled. */
async function importFromApp(contents) {
  const outfile = join(ROOT, 'node_modules', '.cache', `picket-${randomUUID()}.mjs`);
  const stdin = { contents, resolveDir: join(ROOT, 'frontend', 'src') };
  await build({ stdin, outfile, bundle: true, format: 'esm', packages: 'external' });
  return import(outfile).finally(() => rm(outfile));
}

const { createScanner, createQueue } = await importFromApp(
  "export * from './scanning'; export * from './scanning/queue';",
);

function connect(app) {
  const firebase = { auth: initializeAuth(app), functions: getFunctions(app) };
  connectAuthEmulator(firebase.auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(firebase.functions, HOST, ports.functions);
  return firebase;
}

/** The app's own scanner on a simulated phone, with no screen mounted, talking to the running backend. */
export async function startHeadlessPhone(preset, { storage, user } = {}) {
  const phone = createPhone(preset);
  const adapters = createStandIns(phone, { storage });
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' }, randomUUID());
  const firebase = connect(app);
  if (user) await updateCurrentUser(firebase.auth, user);
  const scanner = createScanner({ firebase, adapters });

  /** Resolves with the scanner's state once it passes `test`. */
  const until = (test) =>
    new Promise((resolve) => {
      const check = (state) => test(state) && resolve(state);
      scanner.store.subscribe(check);
      check(scanner.store.getState());
    });

  async function close() {
    phone.setState({ foreground: false, airplane: true });
    await scanner.refreshPhone();
    await scanner.contactServer();
    await deleteApp(app);
    await adapters.background.stop();
  }

  return {
    phone,
    scanner,
    until,
    close,

    /** Resolves once the server has answered for the whole queue. */
    async drained() {
      do await scanner.contactServer();
      while (scanner.store.getState().queued > 0);
    },

    /** Resolves with the device's id, once it has its credentials and the beacon list. */
    async signIn({ userId, email, password }, orgId) {
      await signInWithEmailAndPassword(firebase.auth, email, password);
      await scanner.signIn({ userId, orgId });
      return (await until((state) => state.lastCheckIn)).deviceId;
    },

    async signOut() {
      await scanner.signOut();
      await signOut(firebase.auth);
    },

    /** Kills the app and starts it again from what it stored, with a `backlog` of sightings added to its queue. */
    async restart({ backlog = [], signedIn = true, ...change } = {}) {
      const { deviceId } = scanner.store.getState();
      const before = phone.getState();
      const kept = { storage: adapters.storage, user: signedIn && firebase.auth.currentUser };
      await close();
      const queue = createQueue({ storage: adapters.storage, deviceId, onFault: console.error, onSize() {} });
      await queue.add(backlog);
      return startHeadlessPhone({ ...before, ...change }, kept);
    },
  };
}
