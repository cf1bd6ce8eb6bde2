import { useEffect, useMemo, useReducer, useState } from 'react';
import { OFFLINE_AFTER_MS } from '../api/live';
import { useFirebase } from '../context/RuntimeContext';

const LOADING = { phase: 'loading', offline: false, error: null };

/**
 * Follows a listener: `watch(firebase, onUpdate, onError)`, memoized by the caller, returns its stop function.
 * Gives the last update with `phase` ('loading', 'ready' or 'failed'), `offline`, `error` and `retry`.
 * Being offline with nothing loaded is a failure, from which it recovers by itself.
 */
export function useLive(watch) {
  const firebase = useFirebase();
  const [attempt, retry] = useReducer((count) => count + 1, 0);
  const [latest, setLatest] = useState(null);

  useEffect(() => {
    let state = LOADING;
    let offlineTimer;
    function publish(change) {
      state = { ...state, ...change };
      setLatest({ watch, attempt, state });
    }
    const goOffline = () => publish({ offline: true, phase: state.phase === 'ready' ? 'ready' : 'failed' });
    function onUpdate(update) {
      clearTimeout(offlineTimer);
      if (update.offline) offlineTimer = setTimeout(goOffline, OFFLINE_AFTER_MS);
      else publish({ ...update, phase: 'ready', error: null });
    }
    const stop = watch(firebase, onUpdate, (error) => publish({ phase: 'failed', error }));
    return () => {
      clearTimeout(offlineTimer);
      stop();
    };
  }, [firebase, watch, attempt]);

  const state = latest?.watch === watch && latest.attempt === attempt ? latest.state : LOADING;
  return useMemo(() => ({ ...state, retry }), [state]);
}
