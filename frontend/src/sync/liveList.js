import { canSee, MINUTE_MS, SECOND_MS, seesNothing } from '@picket/core';
import equal from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { OFFLINE_AFTER_MS } from '../api/live';
import { watchOrgList } from '../api/orgLists';
import { logIfUnexpected } from '../utils/failures';
import { createListCache } from './listCache';
import { NO_CONTENTS, withRecords } from './listContents';
import { createTimer } from './timer';

const STORE_EVERY_MS = 10 * SECOND_MS;
const ANSWER_WITHIN_MS = 8 * SECOND_MS;
const retryDelayMs = (failures) => Math.min(SECOND_MS * 2 ** failures, MINUTE_MS);

/**
 * One of an organization's lists: first as the phone last stored it, then live. `store` holds what screens
 * read. `syncing` is true while the server has been asked and has not answered.
 */
export function createLiveList({ firebase, storage, owner, name, retry }) {
  const store = createStore(() => ({
    ...NO_CONTENTS,
    phase: 'loading',
    syncing: true,
    offline: false,
    syncedAt: null,
    error: null,
    retry,
  }));
  const cache = createListCache(storage, owner, name);
  const timers = { offline: createTimer(), retry: createTimer(), store: createTimer() };
  let member = null;
  let restored = null;
  let stopListener = null;
  let isPutAway = false;
  // While in step with the server, the list is right as of now, however long ago it last changed.
  let inStep = false;
  let syncedAt = null;
  let storedAt = -Infinity;

  const visible = (records) => (name === 'assets' ? records.filter((each) => canSee(member, each)) : records);

  function publish(change) {
    const state = store.getState();
    const isNews = Object.entries(change).some(([field, value]) => state[field] !== value);
    if (isNews) store.setState({ ...change, syncedAt });
  }

  function storeNow() {
    timers.store.cancel();
    if (inStep) syncedAt = Date.now();
    if (syncedAt === null) return;
    storedAt = Date.now();
    cache.write({ items: store.getState().items, syncedAt }).catch(console.error);
  }

  function storeSoon() {
    const waitMs = Math.min(STORE_EVERY_MS, storedAt + STORE_EVERY_MS - Date.now());
    timers.store.set(storeNow, Math.max(0, waitMs));
  }

  function loseStep() {
    if (inStep) syncedAt = Date.now();
    inStep = false;
  }

  function showOffline(error = null) {
    loseStep();
    timers.offline.cancel();
    publish({ phase: syncedAt === null ? 'failed' : 'ready', syncing: false, offline: true, error });
    storeNow();
  }

  /** On a network that leads nowhere a listener can stay silent. A first download may take as long as it needs. */
  function awaitAnswer() {
    const { offline } = store.getState();
    timers.offline.set(() => (offline || syncedAt !== null) && showOffline(), ANSWER_WITHIN_MS);
  }

  function onUpdate({ items, offline, arriving }) {
    if (offline) {
      loseStep();
      if (arriving) awaitAnswer();
      else timers.offline.set(showOffline, store.getState().syncing ? ANSWER_WITHIN_MS : OFFLINE_AFTER_MS);
      return;
    }
    timers.offline.cancel();
    inStep = !isPutAway;
    syncedAt = Date.now();
    const contents = withRecords(store.getState(), items);
    publish({ ...contents, phase: 'ready', syncing: false, offline: false, error: null });
    storeSoon();
  }

  function stop() {
    stopListener?.();
    stopListener = null;
    inStep = false;
    for (const timer of Object.values(timers)) timer.cancel();
  }

  function listen(earlierFailures = 0) {
    stopListener?.();
    timers.retry.cancel();
    // An unchanged record keeps its object, so its row does not render and its bucket is not written.
    function adopt(record) {
      const held = store.getState().byId.get(record.id);
      return equal(held, record) ? held : record;
    }
    function onError(error) {
      const failures = inStep ? 1 : earlierFailures + 1;
      logIfUnexpected(error);
      showOffline(error);
      stop();
      timers.retry.set(() => listen(failures), retryDelayMs(failures));
    }
    const countHeld = () => restored.then(() => store.getState().items.length);
    stopListener = watchOrgList(firebase, { member, name, countHeld, adopt }, onUpdate, onError);
  }

  function show(records, change) {
    const allowed = visible(records);
    publish({ ...withRecords(store.getState(), allowed), ...change });
    if (allowed.length < records.length) storeNow();
  }

  async function restore() {
    const cached = await cache.read();
    if (!cached || !member || syncedAt !== null) return;
    syncedAt = cached.syncedAt;
    show(cached.items, { phase: 'ready' });
  }

  /** Waits for a fresh answer from the server, listening again if the listener has ended. */
  function resume() {
    isPutAway = false;
    loseStep();
    publish(syncedAt === null ? { phase: 'loading', syncing: true } : { syncing: true });
    awaitAnswer();
    // Staff with no tags have no query, so their only answer comes from starting again.
    const hasNoQuery = name === 'assets' && seesNothing(member);
    if (!stopListener || hasNoQuery) listen();
  }

  return {
    store,
    showOffline,
    resume,
    pause: stop,

    /** Shows this member their part of the list. What they may not see goes at once, even offline. */
    async open(viewer) {
      member = viewer;
      show(store.getState().items);
      if (syncedAt === null) restored = restore().catch(console.error);
      resume();
      await restored;
    },

    /** The system may suspend or end the app from here on, without a word to the listener. */
    putAway() {
      isPutAway = true;
      loseStep();
      storeNow();
    },

    /** Nothing is stored after this, so a sign-out leaves nothing behind. */
    close() {
      loseStep();
      stop();
      member = null;
    },
  };
}
