import { offsetBy, SECOND_MS } from '@picket/core';

const FIX_INTERVAL_MS = SECOND_MS;

// A real receiver's error wanders: each fix keeps most of the last one's, and it outgrows the claimed accuracy.
const DRIFT = { kept: 0.94, stepM: 9, accuracyM: { least: 12, spread: 20 } };

/** Gives a function that reads the phone's GPS: a fix, or null while the app may not have one. */
export function createReceiver(phone, random = Math.random) {
  let error = { eastM: 0, northM: 0 };
  const wander = (metres) => metres * DRIFT.kept + (random() * 2 - 1) * DRIFT.stepM;

  return function readFix() {
    const { position, accuracyM, mocked, gpsNoise, permissions } = phone.getState();
    if (permissions.location !== 'granted') return null;
    const fix = { ...position, accuracyM, at: Date.now(), mocked };
    if (!gpsNoise) return fix;

    error = { eastM: wander(error.eastM), northM: wander(error.northM) };
    const claimedM = Math.round(DRIFT.accuracyM.least + random() * DRIFT.accuracyM.spread);
    const noisyFix = { ...fix, ...offsetBy(position, error), accuracyM: claimedM };
    phone.setState({ noisyFix });
    return noisyFix;
  };
}

const refusal = () => new Error('Location permission has not been granted');

export function createLocation(phone, readFix) {
  return {
    async current() {
      const fix = readFix();
      if (!fix) throw refusal();
      return fix;
    },

    watch(onFix, onError) {
      let watching = true;
      function report() {
        const fix = readFix();
        if (fix) onFix(fix);
        return fix;
      }

      const timer = setInterval(report, FIX_INTERVAL_MS);
      const stopWatching = phone.watch((state) => state.position, report);
      Promise.resolve().then(() => {
        if (watching && !report()) onError(refusal());
      });

      return () => {
        watching = false;
        clearInterval(timer);
        stopWatching();
      };
    },
  };
}
