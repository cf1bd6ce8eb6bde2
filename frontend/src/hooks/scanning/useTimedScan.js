import { SCAN_WINDOW_MS, SECOND_MS } from '@picket/core';
import { useEffect, useState } from 'react';
import { useNearbyBeacons } from './useNearbyBeacons';

export const SCAN_SECONDS = SCAN_WINDOW_MS / SECOND_MS;

/** Listens for nearby beacons while `secondsLeft` counts down. The count waits while the radio cannot listen. */
export function useTimedScan(uuids) {
  const [secondsLeft, setSecondsLeft] = useState(SCAN_SECONDS);
  const { clear, ...nearby } = useNearbyBeacons({ uuids, active: secondsLeft > 0 });
  const listening = secondsLeft > 0 && !nearby.problem;

  useEffect(() => {
    if (!listening) return undefined;
    const timer = setInterval(() => setSecondsLeft((left) => Math.max(0, left - 1)), SECOND_MS);
    return () => clearInterval(timer);
  }, [listening]);

  function again() {
    clear();
    setSecondsLeft(SCAN_SECONDS);
  }
  return { ...nearby, secondsLeft, listening, again };
}
