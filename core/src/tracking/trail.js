// A trail is the last few waypoints of an asset on the move, or the one spot where it rests.
// Jitter adds no waypoint, so an asset at rest needs no write.
import { distanceM } from '../geo/points.js';
import { SCAN_WINDOW_MS, SECOND_MS } from '../limits.js';

export const STEP_M = 25;

// Phones that hear one resting beacon stand up to about this far apart.
const SPREAD_M = 45;
const WAYPOINTS = 5;
const SLOW_WALK_M_PER_S = 0.7;
const STRAIGHTNESS = 0.85;
// Counted without the longest step, which may be a jump of the fix.
const TRAVEL_M = 40;
// Poor fixes wander more, so they must go farther by this share of their accuracy.
const WANDER_SHARE = 0.4;
// Within one scan, several still phones that stand in a row look like one that moves.
const TRAVEL_MS = 1.5 * SCAN_WINDOW_MS;

const keepsPace = (from, to) =>
  distanceM(from, to) >= (SLOW_WALK_M_PER_S * (to.seenAt - from.seenAt)) / SECOND_MS;

/** A poor fix whose accuracy circle covers a much better one. */
export const addsNothingTo = (known, fix) =>
  fix.accuracyM > 2 * known.accuracyM && distanceM(known, fix) < fix.accuracyM;

/** Where the asset lay, as far as the phones around it agree. */
export const restingSpots = (trail) =>
  trail.filter((waypoint) => distanceM(waypoint, trail.at(-1)) < SPREAD_M);

/** The farthest that a resting spot can lie from the fix that was followed last. */
export const spotSlackM = (fix) => SPREAD_M + Math.max(SPREAD_M, fix.accuracyM);

/** Real movement, as against jitter or the turns that still phones take. */
export function isNewStep(trail, fix) {
  const stepM = Math.max(STEP_M, WANDER_SHARE * fix.accuracyM);
  const movedM = distanceM(trail.at(-1), fix);
  if (movedM < stepM || addsNothingTo(trail.at(-1), fix)) return false;
  return movedM >= SPREAD_M || trail.every((waypoint) => distanceM(waypoint, fix) >= stepM);
}

export const startTrail = ({ lat, lng, accuracyM, seenAt }) => [{ lat, lng, accuracyM, seenAt }];

export function extendTrail(trail, fix) {
  return keepsPace(trail.at(-1), fix) ? [...trail, ...startTrail(fix)].slice(-WAYPOINTS) : startTrail(fix);
}

/** The waypoints from which the asset has travelled steadily to this fix: fairly straight, with no halt. */
export function steadyOrigins(trail, fix) {
  if (!keepsPace(trail.at(-1), fix)) return [];
  const steps = trail.map((waypoint, i) => distanceM(waypoint, trail[i + 1] ?? fix));
  return trail.filter((origin, i) => {
    const taken = steps.slice(i);
    const directM = distanceM(origin, fix);
    return (
      fix.seenAt - origin.seenAt >= TRAVEL_MS &&
      directM - Math.max(...taken) >= TRAVEL_M + WANDER_SHARE * fix.accuracyM &&
      directM >= STRAIGHTNESS * taken.reduce((total, step) => total + step)
    );
  });
}
