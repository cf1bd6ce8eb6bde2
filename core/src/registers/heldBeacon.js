import { SECOND_MS } from '../limits.js';
import { signalLossDb } from '../recovery/warmth.js';

const FRESH_MS = 4 * SECOND_MS;
const HELD_LOSS_DB = -2;
const CLEAR_LEAD_DB = 6;

/**
 * Which beacon is being held to the phone: `{ state: 'held', beacon }`, or a state that says why none is:
 * 'silent', 'too-far' or 'crowded'. A wrong link tracks the wrong tool, so a near tie is never guessed.
 */
export function heldBeacon(beacons, now) {
  const [nearest, next] = beacons
    .filter(({ heardAt }) => now - heardAt <= FRESH_MS)
    .sort((a, b) => signalLossDb(a) - signalLossDb(b));
  if (!nearest) return { state: 'silent' };
  if (signalLossDb(nearest) > HELD_LOSS_DB) return { state: 'too-far' };
  if (next && signalLossDb(next) - signalLossDb(nearest) < CLEAR_LEAD_DB) return { state: 'crowded' };
  return { state: 'held', beacon: nearest };
}
