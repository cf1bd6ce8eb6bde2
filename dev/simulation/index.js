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

/** The world around the phone: a store of its sites and beacons and of the mail that was sent, with actions. */
export function createSimulation(phone, firebase) {
  const store = createStore(() => ({
    user: null,
    signInFailure: null,
    world: EMPTY_WORLD,
    chosenKey: null,
    carriedKey: null,
    trip: null,
    /** Everyone who has had mail, and the one whose `mails` are shown. */
    addresses: [],
    address: null,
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

  async function fetchMails({ address, addresses, mails }) {
    const [known, news] = await Promise.all([
      askInbox('/addresses'),
      address ? askInbox('/mails', { query: { to: address, since: mails.at(-1)?.at ?? 0 } }) : [],
    ]);
    if (known.length !== addresses.length) setState({ addresses: known });
    if (news.length > 0 && getState().mails === mails) setState({ mails: [...mails, ...news] });
  }
  const openMailbox = (address) => setState({ address, mails: [] });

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

  async function signIn(login) {
    setState({ signInFailure: null });
    await endSession(firebase);
    await startSession(firebase, login).catch((signInFailure) => setState({ signInFailure }));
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
    setState({ user: account, trip: null, ...(account && { signInFailure: null }) });
    openMailbox(account?.email ?? null);
  });
  wakeOnTheMove(phone);
  poll(refresh, (failure) => setState({ failure }));

  return {
    ...store,
    ...createCarrying(store, { phone, placeBeacon }),
    phone,
    placeBeacon,
    openMailbox,
    signIn,
    signInAsAdmin: () => signIn(getState().world.demo.logins[0]),
  };
}
