import { distanceM } from '../geo/index.js';
import { LIMITS, SECOND_MS } from '../limits.js';
import { clamp } from '../numbers.js';
import { fixProblem } from '../tracking/index.js';

export const FIX_LIFETIME_MS = 30 * SECOND_MS;

// Anything faster between two fixes is the receiver jumping, not the phone.
const TOP_SPEED_M_PER_MS = 40 / SECOND_MS;

export const isUsableFix = (fix) => !fix.mocked && !fixProblem(fix);

/** How far the phone is likely to have gone between one of its fixes and another moment. */
function travelM(fixes, index, at) {
  const fix = fixes[index];
  const side = at > fix.at ? 1 : -1;
  const neighbour = fixes[index + side] ?? fixes[index - side];
  const apartMs = neighbour ? Math.abs(neighbour.at - fix.at) : 0;
  // A background run may have a single fix, and then only the receiver knows that the phone is in a moving van.
  const speed = Math.max(apartMs && distanceM(fix, neighbour) / apartMs, (fix.speedMps ?? 0) / SECOND_MS);
  return Math.round(Math.min(speed, TOP_SPEED_M_PER_MS) * Math.abs(at - fix.at));
}

/**
 * Where and when a scan saw a beacon, or null when no fix can say. `fixes` are usable and oldest first.
 * The newest fix taken while the beacon was in range wins, so that a phone driving off does not report
 * a resting tool from down the road. Travel between that fix and the hearing widens the accuracy.
 */
export function stampHearing({ inRangeSince, firstHeardAt, lastHeardAt }, fixes) {
  const outOfRangeMs = (fix) => Math.abs(fix.at - clamp(fix.at, inRangeSince, lastHeardAt));
  const seenAtBy = (fix) => clamp(fix.at, firstHeardAt, lastHeardAt);

  const fresh = fixes.filter((fix) => Math.abs(seenAtBy(fix) - fix.at) <= FIX_LIFETIME_MS);
  if (fresh.length === 0) return null;
  const fix = fresh.reduce((best, later) => (outOfRangeMs(later) <= outOfRangeMs(best) ? later : best));

  const seenAt = Math.round(seenAtBy(fix));
  const accuracyM = fix.accuracyM + travelM(fixes, fixes.indexOf(fix), seenAt);
  return accuracyM > LIMITS.worstAccuracyM ? null : { lat: fix.lat, lng: fix.lng, accuracyM, seenAt };
}
