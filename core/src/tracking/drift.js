// The drift guard: whether a fix on the far side of one boundary is a crossing. docs/tracking.md explains it.
import { distanceM } from '../geo/points.js';
import { SCAN_WINDOW_MS } from '../limits.js';
import { restingSpots, steadyOrigins, STEP_M } from './trail.js';

// Farther than the fix of a still phone jumps.
const CLEARLY_MOVED_M = 75;
const FROM_AFAR_M = 200;
const TRAVEL_MARGIN_SHARE = 0.2;
// Phones claim a few metres while they are ten off for hours, so a better claim is only half believed.
const GOOD_ACCURACY_M = 10;
const EVIDENCE = { needed: 18, perFix: 4 };
const WEIGHT = { least: 0.5, most: 4 };
const SIGNAL = { atOneMetre: -59, farthestM: 50 };

export const hasDriftGuard = (site) => site.driftGuard !== false;

/** How far a point lies beyond a boundary, seen from the asset's side of it. Negative on that side. */
export function metresAcross({ outline, inside }, point) {
  return outline.edgeDistanceM(point) * (outline.contains(point) === inside ? -1 : 1);
}

/** About how far one can get across a boundary: the radius of a round site, and no limit on the way out. */
const roomAcrossM = ({ outline, inside }) => (inside ? Infinity : (2 * outline.areaM2) / outline.perimeterM);

/** A fix places the phone. A faint beacon may lie this far from it, on the other side of the fence. */
function earshotM({ rssi }) {
  return rssi < 0 ? Math.min(SIGNAL.farthestM, 10 ** ((SIGNAL.atOneMetre - rssi) / 20)) : 0;
}

/**
 * The whole accuracy circle is across the edge, and far from where the asset was.
 * Less far will do for entering a small site, which a stray fix seldom hits.
 */
export function isPlain(boundary, fix, acrossM, movedM) {
  const clearM = Math.min(CLEARLY_MOVED_M, roomAcrossM(boundary));
  const leastMovedM = Math.max(acrossM, movedM) - Math.max(fix.accuracyM, earshotM(fix));
  return acrossM > fix.accuracyM && leastMovedM >= clearM;
}

/** What one fix says for a crossing, or against it when negative. A poor fix says little against. */
function strengthOf(boundary, fix, acrossM) {
  const errorM = Math.max(fix.accuracyM, (fix.accuracyM + GOOD_ACCURACY_M) / 2);
  // No wide accuracy circle fits into a small site, which must still be possible to enter.
  const marginM = Math.max(Math.min(errorM, roomAcrossM(boundary) / 3), earshotM(fix));
  const beyond = (acrossM - marginM) / marginM;
  return beyond > 0
    ? Math.min(EVIDENCE.perFix, beyond)
    : (beyond * GOOD_ACCURACY_M) / Math.max(errorM, marginM);
}

/** Fixes that are close in time share their error, so they count for less than fixes far apart. */
function weightOf(doubt, fix) {
  if (doubt.evidence === 0) return 1;
  const scansApart = (fix.seenAt - doubt.supportedAt) / SCAN_WINDOW_MS;
  return Math.max(WEIGHT.least, Math.min(WEIGHT.most, Math.sqrt(scansApart)));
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
export function weighFix(boundary, doubt, trail, fix) {
  const across = boundary.outline.contains(fix) !== boundary.inside;
  if (!hasDriftGuard(boundary.site)) return { crossed: across };

  const acrossM = metresAcross(boundary, fix);
  const movedM = Math.min(...doubt.from.map((spot) => distanceM(spot, fix)));
  if (isPlain(boundary, fix, acrossM, movedM)) return { crossed: true };
  if (acrossM < -fix.accuracyM) return {};

  // Walking along the fence is steady too, but gets no farther across it.
  const travelling =
    across && steadyOrigins(trail, fix).some((origin) => acrossM - metresAcross(boundary, origin) >= STEP_M);
  if (travelling && acrossM > Math.max(TRAVEL_MARGIN_SHARE * fix.accuracyM, earshotM(fix))) {
    return { crossed: true };
  }

  // An asset brought indoors may never get a good fix, and a return that is missed hides the next theft.
  const arriving = doubt.arriving || (across && !boundary.inside && (travelling || movedM >= FROM_AFAR_M));
  const strength = arriving ? EVIDENCE.perFix * (across ? 1 : -1) : strengthOf(boundary, fix, acrossM);
  const weighed = addEvidence({ ...doubt, arriving }, fix, strength);
  if (weighed.evidence >= EVIDENCE.needed) return { crossed: true };
  return across || weighed.evidence > 0 ? { doubt: weighed } : {};
}
