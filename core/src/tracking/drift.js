// The drift guard: whether a fix on the far side of one boundary is a crossing. docs/tracking.md explains it.
import { distanceM } from '../geo/points.js';
import { SCAN_WINDOW_MS } from '../limits.js';
import { steadyOrigins, STEP_M } from './trail.js';

// Farther than the fix of a still phone jumps.
const CLEARLY_MOVED_M = 75;
const FROM_AFAR_M = 200;
const TRAVEL_MARGIN_SHARE = 0.2;
// Phones claim a few metres while they are ten off for hours.
const BEST_BELIEVED_M = 10;
const EVIDENCE = { needed: 18, perFix: 4, longWaitWeight: 4 };
const SIGNAL = { atOneMetre: -59, farthestM: 50 };

export const hasDriftGuard = (site) => site.driftGuard !== false;

/** How far a point lies beyond a boundary, seen from the asset's side of it. Negative on that side. */
export function metresAcross({ outline, inside }, point) {
  return outline.edgeDistanceM(point) * (outline.contains(point) === inside ? -1 : 1);
}

/** The whole accuracy circle is across the edge, and far from where the asset was. */
export function isPlain({ accuracyM }, acrossM, movedM) {
  return acrossM > accuracyM && Math.max(acrossM, movedM) - accuracyM >= CLEARLY_MOVED_M;
}

/** A fix places the phone. A faint beacon may lie this far from it, on the other side of the fence. */
function earshotM({ rssi }) {
  return rssi < 0 ? Math.min(SIGNAL.farthestM, 10 ** ((SIGNAL.atOneMetre - rssi) / 20)) : 0;
}

/** What one fix says for a crossing, or against it when negative. A poor fix says little against. */
function strengthOf({ outline, inside }, fix, acrossM) {
  const errorM = Math.max(BEST_BELIEVED_M, fix.accuracyM, earshotM(fix));
  // No wide accuracy circle fits into a small site, which must still be possible to enter.
  const marginM = inside ? errorM : Math.min(errorM, ((2 / 3) * outline.areaM2) / outline.perimeterM);
  const beyond = (acrossM - marginM) / marginM;
  return beyond > 0 ? Math.min(EVIDENCE.perFix, beyond) : (beyond * BEST_BELIEVED_M) / errorM;
}

/** Fixes that are close in time share their error, so they count for less than fixes far apart. */
function weightOf(doubt, fix) {
  if (doubt.evidence === 0) return 1;
  return Math.min(EVIDENCE.longWaitWeight, Math.sqrt((fix.seenAt - doubt.weighedAt) / SCAN_WINDOW_MS));
}

/** The doubt about a boundary before any fix has been weighed. */
export const freshDoubt = (trail) => ({ from: trail.at(-1), evidence: 0, weighedAt: null, arriving: false });

/**
 * Weighs a fix against a boundary, `{ site, outline, inside }`. Gives `{ crossed: true }`, or `{ doubt }`
 * while the question stays open, or `{}` when the asset is where it was.
 */
export function weighFix(boundary, doubt, trail, fix) {
  const across = boundary.outline.contains(fix) !== boundary.inside;
  if (!hasDriftGuard(boundary.site)) return { crossed: across };

  const acrossM = metresAcross(boundary, fix);
  const movedM = distanceM(doubt.from, fix);
  if (isPlain(fix, acrossM, movedM)) return { crossed: true };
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
  const evidence = Math.max(0, doubt.evidence + strength * weightOf(doubt, fix));
  if (evidence >= EVIDENCE.needed) return { crossed: true };
  return across || evidence > 0 ? { doubt: { ...doubt, evidence, weighedAt: fix.seenAt, arriving } } : {};
}
