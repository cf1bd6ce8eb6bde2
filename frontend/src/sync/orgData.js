import { MINUTE_MS } from '@picket/core';
import { reconnect } from '../api/live';
import { createLiveList } from './liveList';
import { createTimer } from './timer';

const LIST_NAMES = ['assets', 'sites', 'tags'];
// Scanning keeps the app alive in a pocket all day, and every change that a listener hears is a billed read.
const PAUSE_AFTER_MS = MINUTE_MS;

/** One member's assets, sites and tags, kept in step as the network comes and goes and the app is put away. */
export function createOrgData(firebase, { storage, connectivity, lifecycle }, owner) {
  const lists = LIST_NAMES.map((name) => createLiveList({ firebase, storage, owner, name, retry }));
  const pauseTimer = createTimer();
  let following = false;

  const pause = () => lists.forEach((list) => list.pause());
  const showOffline = () => lists.forEach((list) => list.showOffline());
  const anyOffline = () => lists.some((list) => list.store.getState().offline);

  function checkNetwork(ifOnline) {
    connectivity
      .isOnline()
      .then((online) => following && (online ? ifOnline?.() : showOffline()))
      .catch(console.error);
  }

  function retry() {
    lists.forEach((list) => list.resume());
    checkNetwork(() => reconnect(firebase));
  }

  function onConnectivity(online) {
    if (!lifecycle.isForeground()) return;
    if (!online) showOffline();
    else if (anyOffline()) retry();
  }

  function onLifecycle(foreground) {
    pauseTimer.cancel();
    if (foreground) return retry();
    lists.forEach((list) => list.putAway());
    return pauseTimer.set(pause, PAUSE_AFTER_MS);
  }

  return {
    stores: Object.fromEntries(LIST_NAMES.map((name, index) => [name, lists[index].store])),

    /** Follows what a member may see, until the returned function is called. */
    follow(member) {
      following = true;
      // Storage answers first, so that an offline start never flashes a failure before its rows.
      Promise.all(lists.map((list) => list.open(member))).then(() => checkNetwork());
      if (!lifecycle.isForeground()) onLifecycle(false);
      const stops = [
        connectivity.subscribe(onConnectivity),
        lifecycle.subscribe(onLifecycle),
        pauseTimer.cancel,
      ];
      return () => {
        following = false;
        stops.forEach((stop) => stop());
        lists.forEach((list) => list.close());
      };
    },
  };
}
