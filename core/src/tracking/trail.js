// A trail is the last few waypoints of an asset on the move, or the one spot where it rests.
// Jitter adds no waypoint, so an asset at rest needs no write.
import { distanceM } from '../geo/points.js';
import { SCAN_WINDOW_MS, SECOND_MS } from '../limits.js';

export const STEP_M = 25;

const WAYPOINTS = 4;
const SLOW_WALK_M_PER_S = 0.7;
const STRAIGHTNESS = 0.85;
// Counted without the longest step, which may be a jump of the fix.
const TRAVEL_M = 45;
// Within one scan, several still phones that stand in a row look like one that moves.
const TRAVEL_MS = 1.5 * SCAN_WINDOW_MS;

const keepsPace = (from, to) =>
  distanceM(from, to) >= (SLOW_WALK_M_PER_S * (to.seenAt - from.seenAt)) / SECOND_MS;

/** How far this fix must lie from the last waypoint to be real movement. */
export const stepFor = (fix) => Math.max(STEP_M, fix.accuracyM / 2);

export const isNewStep = (trail, fix) => distanceM(trail.at(-1), fix) >= stepFor(fix);

export const startTrail = ({ lat, lng, seenAt }) => [{ lat, lng, seenAt }];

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
      directM - Math.max(...taken) >= TRAVEL_M &&
      directM >= STRAIGHTNESS * taken.reduce((total, step) => total + step)
    );
  });
}
