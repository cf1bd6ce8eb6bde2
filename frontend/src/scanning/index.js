import { SECOND_MS } from '@picket/core';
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
// Android keeps the phone awake for 15 s of a run, and the scan takes 10.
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
  let restored = false;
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

  /** Takes up the last launch's duty. Storage can fail, as before a restarted phone is unlocked, so runs try again. */
  async function restore() {
    if (restored || duty) return;
    const [revoked] = await Promise.all([readStored(adapters.storage, REVOKED_KEY), refreshPhone()]);
    store.setState({ revoked: Boolean(revoked) });
    await roster.restore();
    if (roster.current) await beginDuty();
    else contactServer();
    restored = true;
  }

  const tryRestoring = () => inTurn(restore).catch(console.error);
  tryRestoring();

  async function runInBackground({ fixes }) {
    // The system also starts runs while the app is open and scanning anyway: on iOS, one a second.
    if (adapters.lifecycle.isForeground()) return;
    await Promise.all([inTurn(restore), refreshPhone()]);
    await inTurn(() => duty ?? endBackgroundWork(adapters));
    // A backlog goes out, and the beacon list comes in, while the radio listens.
    contactServer();
    await duty?.scanInBackground(fixes);
    await waitAtMost(SERVER_WAIT_MS, contactServer());
  }

  adapters.background.define(runInBackground);
  adapters.radio.onWake(() => runInBackground({ fixes: [] }));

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
    contactServer: () => tryRestoring().then(contactServer),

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
      await Promise.all([tryRestoring(), inTurn(endDuty)]);
      await waitAtMost(SERVER_WAIT_MS, contactServer());
    },

    /** Erases all that the phone holds for its member, and signs them out. */
    obeyRevocation: () => inTurn(obeyRevocation),

    noteCatalogVersion: (newestCatalogVersion) => inTurn(() => store.setState({ newestCatalogVersion })),
    setEnabled: (enabled) => store.setState({ enabled, pausedUntil: 0 }),
    pauseUntil: (pausedUntil) => store.setState({ pausedUntil }),
  };
}
