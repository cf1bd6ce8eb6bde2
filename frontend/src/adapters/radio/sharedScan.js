import { MINUTE_MS, SECOND_MS, unique } from '@picket/core';

// Android silently ignores a sixth scan start within 30 s, and weakens a scan that has run for long.
const START_LIMIT = { starts: 4, withinMs: 31 * SECOND_MS };
const RESTART_AFTER_MS = 5 * MINUTE_MS;
const RETRY_AFTER_MS = 10 * SECOND_MS;

/** One scan of a driver for any number of listeners. It runs while anyone listens, and mends itself. */
export function createSharedScan(driver) {
  const listeners = new Set();
  let running = null;
  let recentStarts = [];
  let timer;

  const wantedUuids = () =>
    driver.needsUuids ? unique([...listeners].flatMap(({ uuids = [] }) => uuids)).sort() : [];

  function stop() {
    clearTimeout(timer);
    running?.stop();
    running = null;
  }

  function onError(error) {
    stop();
    timer = setTimeout(restart, RETRY_AFTER_MS);
    listeners.forEach((listener) => listener.onError(error));
  }

  function restart() {
    stop();
    if (listeners.size === 0) return;
    const now = Date.now();
    recentStarts = recentStarts.filter((at) => at <= now && now - at < START_LIMIT.withinMs);
    if (driver.limitsStarts && recentStarts.length >= START_LIMIT.starts) {
      timer = setTimeout(restart, recentStarts[0] + START_LIMIT.withinMs - now);
      return;
    }
    recentStarts.push(now);
    timer = setTimeout(restart, RESTART_AFTER_MS);
    const uuids = wantedUuids();
    const onAdvertisement = (heard) => listeners.forEach((listener) => listener.onAdvertisement(heard));
    running = { uuids, stop: driver.scan({ uuids, onAdvertisement, onError }) };
  }

  function followListeners() {
    if (listeners.size === 0 || running?.uuids.join() !== wantedUuids().join()) restart();
  }

  return function listen(listener) {
    const entry = { ...listener };
    listeners.add(entry);
    followListeners();
    return () => {
      listeners.delete(entry);
      followListeners();
    };
  };
}
