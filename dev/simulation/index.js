import { SECOND_MS } from '@picket/core';
import { endSession, startSession, watchUser } from '@picket/frontend/src/api/session.js';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { askInbox, poll } from '../browser/inbox.js';
import { createCarrying } from './carrying.js';

const EMPTY_WORLD = { version: 0, demo: null, sites: [], beacons: [] };
const WAKE_ON_THE_MOVE_MS = SECOND_MS / 4;

/** Trips here take seconds instead of minutes, so a moving phone's background updates come faster too. */
function wakeOnTheMove(phone) {
  let timer = null;
  function wake() {
    timer = null;
    const { foreground, pace } = phone.getState();
    if (!foreground && pace) phone.wake();
  }
  phone.watch(
    (state) => state.position,
    () => (timer ??= setTimeout(wake, WAKE_ON_THE_MOVE_MS)),
  );
}

/** The world around the phone: a store of its sites and beacons and of the user's mail, with actions. */
export function createSimulation(phone, firebase) {
  const store = createStore(() => ({
    user: null,
    world: EMPTY_WORLD,
    chosenKey: null,
    carriedKey: null,
    trip: null,
    mails: [],
    pushes: [],
    /** Why the inbox server cannot be reached; null while it can. */
    failure: null,
  }));
  const { getState, setState } = store;
  // In turn, so that an older answer never replaces a newer one.
  const inTurn = pLimit(1);
  // Kept after sign-out, so that the world stays the same one.
  let userId = '';

  const updateWorld = (path, request) =>
    inTurn(async () => {
      const world = await askInbox(path, {
        ...request,
        query: { userId, version: getState().world.version },
      });
      if (world) setState({ world });
    });
  const placeBeacon = (key, position) =>
    updateWorld(`/world/beacons/${key}`, { method: 'PUT', body: position });

  async function fetchMails({ user, mails }) {
    if (!user) return;
    const news = await askInbox('/mails', { query: { to: user.email, since: mails.at(-1)?.at ?? 0 } });
    if (news.length > 0 && getState().user === user) setState({ mails: [...mails, ...news] });
  }

  async function fetchVerdict({ user, trip, carriedKey }) {
    if (!user || !trip || (!carriedKey && (trip.verdict?.type ?? null) === trip.expected)) return;
    const verdict = await askInbox('/world/verdict', {
      query: { userId, assetId: trip.assetId, since: trip.startedAt },
    });
    const current = getState().trip;
    if (verdict && current?.startedAt === trip.startedAt) setState({ trip: { ...current, verdict } });
  }

  async function refresh() {
    const state = getState();
    const world = state.carriedKey
      ? placeBeacon(state.carriedKey, phone.getState().position)
      : updateWorld('/world');
    await Promise.all([world, fetchMails(state), fetchVerdict(state)]);
    if (state.failure) setState({ failure: null });
  }

  store.subscribe(({ world, carriedKey }, before) => {
    if (world === before.world && carriedKey === before.carriedKey) return;
    const beacons = world.beacons
      .filter(({ position }) => position)
      .map(({ key, uuid, major, minor, position }) => ({
        uuid,
        major,
        minor,
        position: key === carriedKey ? null : position,
      }));
    phone.replaceBeacons(beacons);
  });

  phone.watch(
    (state) => state.pushes,
    (shown) => setState({ pushes: [...new Set([...getState().pushes, ...shown])] }),
  );

  watchUser(firebase, (account) => {
    userId = account?.id ?? userId;
    setState({ user: account && { email: account.email, signedInAt: Date.now() }, mails: [], trip: null });
  });
  wakeOnTheMove(phone);
  poll(refresh, (failure) => setState({ failure }));

  return {
    ...store,
    ...createCarrying(store, { phone, placeBeacon }),
    phone,
    placeBeacon,

    async signIn(login) {
      await endSession(firebase);
      await startSession(firebase, login);
    },
  };
}
