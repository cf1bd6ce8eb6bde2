import { SECOND_MS } from '../limits.js';

const SETTLING_MS = 1.5 * SECOND_MS;

/** Blends a reading into a beacon's `{ rssi, heardAt }`, by time, so that fast and slow beacons settle alike. */
export function blendSignal(before, rssi, heardAt) {
  if (!before) return { rssi, heardAt };
  const kept = Math.exp(-Math.abs(heardAt - before.heardAt) / SETTLING_MS);
  return { rssi: before.rssi * kept + rssi * (1 - kept), heardAt };
}
