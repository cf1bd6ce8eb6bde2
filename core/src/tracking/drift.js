// The drift guard: whether a fix on the far side of one boundary is a crossing. docs/tracking.md explains it.
import { distanceM } from '../geo/points.js';
import { SCAN_WINDOW_MS } from '../limits.js';
import { clamp } from '../numbers.js';
import { CLEARLY_MOVED_M, isSecondOpinion, keepsPace, restingSpots, steadyOrigins, STEP_M } from './trail.js';

const FROM_AFAR_M = 200;
// Phones claim a few metres while they are ten off for hours, so a better claim is only half believed.
const GOOD_ACCURACY_M = 10;
// At the least, three minutes of scans are enough.
const EVIDENCE = { needed: 18, least: 1, most: 4 };
const WEIGHT = { least: 0.5, most: 4 };
const SIGNAL = { atOneMetre: -59, farthestM: 45 };

const within = ({ least, most }, value) => clamp(value, least, most);

const hasDriftGuard = (site) => site.driftGuard !== false;

/** How far a point lies beyond a boundary, seen from the asset's side of it. Negative on that side. */
function metresAcross({ outline, inside }, point) {
  return outline.edgeDistanceM(point) * (outline.contains(point) === inside ? -1 : 1);
}

/** About how far one can get across a boundary: the radius of a round site, and no limit on the way out. */
const roomAcrossM = ({ outline, inside }) => (inside ? Infinity : (2 * outline.areaM2) / outline.perimeterM);

/** A fix places the phone. A faint beacon may lie this far from it, on the other side of the fence. */
export function earshotM({ rssi }) {
  return rssi < 0 ? Math.min(SIGNAL.farthestM, 10 ** ((SIGNAL.atOneMetre - rssi) / 20)) : 0;
}

/**
 * The whole accuracy circle is across the edge, and far from where the asset was.
 * Less far will do for entering a small site, which a stray fix seldom hits.
 */
function isPlain(boundary, fix, acrossM, movedM) {
  const clearM = Math.min(CLEARLY_MOVED_M, roomAcrossM(boundary));
  const leastMovedM = Math.max(acrossM, movedM) - Math.max(fix.accuracyM, earshotM(fix));
  return acrossM > fix.accuracyM && leastMovedM >= clearM;
}

/** Whether a fix that lies across a boundary is a crossing wherever the asset was before. */
export const alwaysDecides = (boundary, fix) =>
  !hasDriftGuard(boundary.site) || isPlain(boundary, fix, metresAcross(boundary, fix), 0);

/** What one fix says for a crossing, or against it when negative. A poor fix says little against. */
function strengthOf(boundary, fix, acrossM, nearestM) {
  const errorM = Math.max(fix.accuracyM, (fix.accuracyM + GOOD_ACCURACY_M) / 2);
  // A beacon that has never sounded nearer is weak, not far.
  const fadedM = earshotM(fix) - nearestM;
  // No wide accuracy circle fits into a small site, which must still be possible to enter.
  const marginM = Math.max(Math.min(errorM, roomAcrossM(boundary) / 3), fadedM);
  const beyond = (acrossM - marginM) / marginM;
  return beyond > 0 ? within(EVIDENCE, beyond) : (beyond * GOOD_ACCURACY_M) / Math.max(errorM, marginM);
}

/** Fixes that are close in time share their error, so they count for less than fixes far apart. */
function weightOf(doubt, fix) {
  if (doubt.evidence === 0) return 1;
  return within(WEIGHT, Math.sqrt((fix.seenAt - doubt.supportedAt) / SCAN_WINDOW_MS));
}

function addEvidence(doubt, fix, strength) {
  if (strength <= 0) return { ...doubt, evidence: Math.max(0, doubt.evidence + strength) };
  return { ...doubt, evidence: doubt.evidence + strength * weightOf(doubt, fix), supportedAt: fix.seenAt };
}

/** The doubt about a boundary before any fix has been weighed. */
export const freshDoubt = (trail) => ({
  from: restingSpots(trail),
  evidence: 0,
  supportedAt: null,
  arriving: false,
});

/**
 * Weighs a fix against a boundary, `{ site, outline, inside }`. Gives `{ crossed: true }`, or `{ doubt }`
 * while the question stays open, or `{}` when the asset is where it was.
 */
export function weighFix(boundary, doubt, { trail, nearestM }, fix) {
  const across = boundary.outline.contains(fix) !== boundary.inside;
  if (!hasDriftGuard(boundary.site)) return { crossed: across };

  const acrossM = metresAcross(boundary, fix);
  const movedM = Math.min(...doubt.from.map((spot) => distanceM(spot, fix)));
  // Of several phones that carry an asset towards the gate, one can be well ahead of the truth.
  const disputedM = boundary.inside && trail.length > 2 && isSecondOpinion(trail, fix) ? STEP_M : 0;
  if (isPlain(boundary, fix, acrossM, movedM - disputedM)) return { crossed: true };
  if (acrossM < -fix.accuracyM) return {};

  // Walking along the fence is steady too, but gets no farther across it.
  const travelled =
    across && steadyOrigins(trail, fix).some((origin) => acrossM - metresAcross(boundary, origin) >= STEP_M);
  if (travelled && keepsPace(trail, fix) && acrossM > earshotM(fix)) return { crossed: true };

  // An asset brought indoors may never get a good fix, and a return that is missed hides the next theft.
  const arriving = doubt.arriving || (across && !boundary.inside && (travelled || movedM >= FROM_AFAR_M));
  const strength = arriving
    ? EVIDENCE.most * (across ? 1 : -1)
    : strengthOf(boundary, fix, acrossM, nearestM);
  const weighed = addEvidence({ ...doubt, arriving }, fix, strength);
  if (weighed.evidence >= EVIDENCE.needed) return { crossed: true };
  return across || weighed.evidence > 0 ? { doubt: weighed } : {};
}
