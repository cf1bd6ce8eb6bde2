import { SECOND_MS } from '@picket/core';
import { useSyncExternalStore } from 'react';

const TICK_MS = 5 * SECOND_MS;

const listeners = new Set();
let timer;

function subscribe(listener) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((each) => each()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/**
 * The time, ticking every few seconds on one shared timer. With `select`, gives `select(now)`, a string or
 * another primitive, and renders only when that changes.
 */
export function useNow(select = (now) => now) {
  return useSyncExternalStore(subscribe, () => select(Math.ceil(Date.now() / TICK_MS) * TICK_MS));
}
