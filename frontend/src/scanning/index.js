import { SCAN_WINDOW_MS, SECOND_MS } from '@picket/core';
import pLimit from 'p-limit';
import { endSession } from '../api/session';
import { follow } from '../utils/follow';
import { forgetSession } from '../utils/storedSession';
import { phoneKey, readStored, writeStored } from '../utils/storedData';
import { endBackgroundWork } from './backgroundWork';
import { createCourier } from './courier';
import { startDuty } from './duty';
import { isRevoked } from './enrolment';
import { watchPhone } from './phoneState';
import { createRoster } from './roster';
import { createScannerStore, faultRecorder } from './store';

const REVOKED_KEY = phoneKey('revoked');
const RETRY_EVERY_MS = 10 * SECOND_MS;
// Android ends a run after 15 s, and iOS gives about 10 s when a beacon wakes the app.
const WAKE_SCAN_MS = 5 * SECOND_MS;
const SERVER_WAIT_MS = 4 * SECOND_MS;

function waitAtMost(ms, work) {
  let timer;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  return Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}

/**
 * The phone as a scanner. An entry makes it once, at module level, because the system starts background
 * runs with no screen mounted. Screens read its `store`.
 */
export function createScanner({ firebase, adapters }) {
  const store = createScannerStore();
  const runtime = { firebase, adapters, store, noteFault: faultRecorder(store) };
  const roster = createRoster(runtime);
  const refreshPhone = watchPhone(runtime);
  const inTurn = pLimit(1);
  let duty = null;
  let retryTimer;

  function setRevoked(revoked) {
    store.setState({ revoked });
    return writeStored(adapters.storage, REVOKED_KEY, revoked);
  }

  async function endDuty() {
    const ending = duty;
    duty = null;
    await ending?.end();
    if (roster.current) await roster.dismiss();
  }

  async function obeyRevocation() {
    const enrolment = roster.current;
    try {
      await endDuty();
      await roster.forget(enrolment);
      await forgetSession(adapters.storage, enrolment?.identity.userId);
    } finally {
      await Promise.all([setRevoked(true), endSession(firebase)]);
    }
  }

  function errands() {
    const sender = duty;
    const unlessRevoked = (errand) => () =>
      errand().catch((error) => {
        if (!isRevoked(error)) throw error;
        return inTurn(() => duty === sender && obeyRevocation());
      });
    const goodbye = (enrolment) => async () => {
      if (!roster.leaving.includes(enrolment)) return;
      await enrolment.leave();
      await inTurn(roster.forget, enrolment);
    };
    return [...(sender?.errands.map(unlessRevoked) ?? []), ...roster.leaving.map(goodbye)];
  }

  const contactServer = createCourier(runtime, errands);

  async function beginDuty() {
    duty = await startDuty(runtime, roster.current, contactServer);
    contactServer();
  }

  const restored = inTurn(async () => {
    const [revoked] = await Promise.all([readStored(adapters.storage, REVOKED_KEY), refreshPhone()]);
    store.setState({ revoked: Boolean(revoked) });
    await roster.restore();
    if (roster.current) await beginDuty();
    else contactServer();
  }).catch(console.error);

  async function runInBackground(fixes, lengthMs) {
    await Promise.all([restored, refreshPhone()]);
    await inTurn(() => duty ?? endBackgroundWork(adapters));
    // A backlog goes out, and the beacon list comes in, while the radio listens.
    contactServer();
    await duty?.scanInBackground(fixes, lengthMs);
    await waitAtMost(SERVER_WAIT_MS, contactServer());
  }

  adapters.background.define(({ fixes }) => runInBackground(fixes, SCAN_WINDOW_MS));
  adapters.radio.onWake(() => runInBackground([], WAKE_SCAN_MS));

  follow(
    store,
    (state) => [state.online, state.hindrances, state.signIn, state.pushToken, state.newestCatalogVersion],
    contactServer,
  );
  follow(
    store,
    (state) => state.foreground,
    (foreground) => {
      clearInterval(retryTimer);
      if (foreground) retryTimer = setInterval(() => refreshPhone().then(contactServer), RETRY_EVERY_MS);
    },
  );

  return {
    store,
    refreshPhone,
    contactServer: () => restored.then(contactServer),

    /** Scans as this member from now on, after a restart too. */
    signIn: ({ userId, orgId }) =>
      inTurn(async () => {
        const identity = roster.current?.identity;
        if (duty && identity.userId === userId && identity.orgId === orgId) return;
        await endDuty();
        await roster.admit({ userId, orgId });
        await setRevoked(false);
        await beginDuty();
        runtime.noteFault('signIn', null);
      }).catch((error) => runtime.noteFault('signIn', error)),

    /** Stops scanning at once. The queue and the push token are settled now or at the next connection. */
    async signOut() {
      await inTurn(endDuty);
      await waitAtMost(SERVER_WAIT_MS, contactServer());
    },

    /** Erases all that the phone holds for its member, and signs them out. */
    obeyRevocation: () => inTurn(obeyRevocation),

    noteCatalogVersion: (newestCatalogVersion) => inTurn(() => store.setState({ newestCatalogVersion })),
    setEnabled: (enabled) => store.setState({ enabled, pausedUntil: 0 }),
    pauseUntil: (pausedUntil) => store.setState({ pausedUntil }),
  };
}
