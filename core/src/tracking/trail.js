// A trail is the last few waypoints of an asset on the move, or the one spot where it rests.
// Jitter adds no waypoint, so an asset at rest needs no write.
import { distanceM } from '../geo/points.js';
import { SCAN_WINDOW_MS, SECOND_MS } from '../limits.js';
import { sum } from '../numbers.js';

export const STEP_M = 25;
/** Farther than the fix of a still phone jumps. */
export const CLEARLY_MOVED_M = 80;

// Phones that hear one resting beacon stand up to about this far apart.
const SPREAD_M = 45;
const WAYPOINTS = 8;
const SLOW_WALK_M_PER_S = 0.7;
const STRAIGHTNESS = 0.8;
// Counted without the longest step, which may be a jump of the fix.
const TRAVEL_M = 2 * STEP_M;
// Two may be one real move and one jump.
const TRAVEL_STEPS = 3;

const isMuchPoorer = (fix, known) => fix.accuracyM > 2 * known.accuracyM;

/** Whether an asset at this fix has kept moving since its last waypoint. */
export const keepsPace = (trail, fix) =>
  distanceM(trail.at(-1), fix) >= (SLOW_WALK_M_PER_S * (fix.seenAt - trail.at(-1).seenAt)) / SECOND_MS;

/** A poor fix whose accuracy circle covers a much better one. */
export const addsNothingTo = (known, fix) =>
  isMuchPoorer(fix, known) && distanceM(known, fix) < fix.accuracyM;

/** Most likely another phone's view of the last waypoint: from the same scan, or much poorer and soon after. */
export function isSecondOpinion(trail, fix) {
  const scans = isMuchPoorer(fix, trail.at(-1)) ? 3 : 0.5;
  return fix.seenAt - trail.at(-1).seenAt < scans * SCAN_WINDOW_MS;
}

/** Where the asset lay, as far as the phones around it agree. */
export const restingSpots = (trail) =>
  trail.filter((waypoint) => distanceM(waypoint, trail.at(-1)) < SPREAD_M);

/** Real movement, as against jitter or the turns that phones take. */
export function isNewStep(trail, fix) {
  const movedM = distanceM(trail.at(-1), fix);
  if (movedM < STEP_M || addsNothingTo(trail.at(-1), fix)) return false;
  if (isSecondOpinion(trail, fix)) return movedM - fix.accuracyM >= CLEARLY_MOVED_M;
  return movedM >= SPREAD_M || trail.every((waypoint) => distanceM(waypoint, fix) >= STEP_M);
}

export const startTrail = ({ lat, lng, accuracyM, seenAt }) => [{ lat, lng, accuracyM, seenAt }];

export function extendTrail(trail, fix) {
  return keepsPace(trail, fix) ? [...trail, ...startTrail(fix)].slice(-WAYPOINTS) : startTrail(fix);
}

/** The waypoints from which the asset has come a fairly straight way to this fix. */
export function steadyOrigins(trail, fix) {
  const steps = trail.map((waypoint, i) => distanceM(waypoint, trail[i + 1] ?? fix));
  return trail.filter((origin, i) => {
    const taken = steps.slice(i);
    const directM = distanceM(origin, fix);
    return (
      taken.length >= TRAVEL_STEPS &&
      directM - Math.max(...taken) >= TRAVEL_M &&
      directM >= STRAIGHTNESS * sum(taken)
    );
  });
}
