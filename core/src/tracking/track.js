import { indexSites } from '../geo/siteIndex.js';
import { MINUTE_MS, UNKNOWN_AFTER_MS } from '../limits.js';
import { fixProblem } from './fixes.js';
import { findLateTrips, logCrossings } from './lateTrips.js';
import { forgiveMarks, judgeCrossing } from './marks.js';
import { followFix, placeAgain, placeAt, positionOf } from './place.js';

/** A resting asset is stored this often, so its stored `lastSeenAt` can be this far behind. */
export const STORE_EVERY_MS = MINUTE_MS;

const NEVER_SEEN = {
  status: 'unknown',
  currentSiteId: null,
  lastSiteId: null,
  firstSeenAt: null,
  lastSeenAt: null,
  lastFix: null,
  place: null,
  crossings: [],
  marks: [],
  lateTrip: null,
  doubtedUntil: 0,
};

/** Oldest first. Of several at one instant the most accurate stands for all, whatever their order. */
function inTimeOrder(sightings) {
  if (sightings.length < 2) return sightings;
  return [...sightings]
    .sort(
      (a, b) =>
        a.seenAt - b.seenAt || a.accuracyM - b.accuracyM || a.lat - b.lat || a.lng - b.lng || b.rssi - a.rssi,
    )
    .filter((fix, i, sorted) => i === 0 || fix.seenAt > sorted[i - 1].seenAt);
}

function moveTo(state, place) {
  state.place = place;
  state.currentSiteId = place.siteIds[0] ?? null;
  state.lastSiteId = state.currentSiteId ?? state.lastSiteId;
  state.status = state.currentSiteId === null ? 'off_site' : 'on_site';
}

/** Sites may have been drawn, redrawn or deleted since the state was stored. That alone raises nothing. */
function takeSites({ index }, result) {
  const { state } = result;
  const { place, redrawn } = placeAgain(index, state.place);
  if (redrawn.length > 0) {
    state.marks = forgiveMarks(state.marks, redrawn);
    result.worthStoring = true;
  }
  if (!index.byId.has(state.lastSiteId)) state.lastSiteId = null;
  moveTo(state, place);
}

function takeLate({ index }, result, late, next) {
  const { state } = result;
  const { crossings, lateTrip } = findLateTrips(index, state, late, next);
  result.worthStoring ||= crossings.length > 0 || lateTrip?.seenAt !== state.lateTrip?.seenAt;
  state.doubtedUntil = Math.max(state.doubtedUntil, crossings.at(-1)?.at ?? 0);
  result.movements.push(
    ...crossings.map((crossing) => ({ ...crossing, heldBack: null, reportedLate: true })),
  );
  state.lateTrip = lateTrip;
}

function takeTimely({ index, timeZone }, result, fix) {
  const { state } = result;
  const { place, crossings, notable } = state.place
    ? followFix(index, state.place, fix)
    : { place: placeAt(index.idsAround(fix), fix), crossings: [], notable: true };
  if (state.place?.doubts.length > 0) state.doubtedUntil = fix.seenAt;
  moveTo(state, place);
  state.firstSeenAt ??= fix.seenAt;
  state.lastSeenAt = fix.seenAt;
  state.lastFix = positionOf(fix);
  if (state.lateTrip && fix.seenAt - state.lateTrip.endsBy > UNKNOWN_AFTER_MS) state.lateTrip = null;
  result.worthStoring ||= notable;

  for (const crossing of crossings) {
    const { site } = index.byId.get(crossing.siteId);
    const { movement, marks } = judgeCrossing({ site, timeZone, marks: state.marks }, crossing);
    state.marks = marks;
    result.movements.push(movement);
    if (!movement.heldBack) result.alerts.push(crossing);
  }
}

/**
 * Takes one asset's sightings, in any order, and gives `{ state, worthStoring, movements, alerts }`.
 * With no sightings it places the asset again under `sites`. A state that is not worth storing may be
 * dropped: the one before it leads to the same movements and alerts. `timeZone` is for alert hours.
 */
export function track({ sites, sightings, state: stored, timeZone = 'UTC' }) {
  const world = { index: indexSites(sites), timeZone };
  const before = stored?.place ? stored : NEVER_SEEN;
  const state = { ...before };
  const result = { state, worthStoring: false, movements: [], alerts: [] };

  const fixes = inTimeOrder(sightings.filter((fix) => !fixProblem(fix)));
  const late = before.place ? fixes.filter((fix) => fix.seenAt <= before.lastSeenAt) : [];
  const timely = fixes.slice(late.length);

  if (before.place) takeSites(world, result);
  if (late.length > 0) takeLate(world, result, late, timely[0]);
  for (const fix of timely) takeTimely(world, result, fix);
  if (result.movements.length > 0) state.crossings = logCrossings(state.crossings, result.movements);
  // Only a newer sighting ends Unknown.
  if (timely.length === 0 && before.status === 'unknown') state.status = 'unknown';

  result.worthStoring ||=
    state.status !== before.status ||
    state.lastSiteId !== before.lastSiteId ||
    state.lastSeenAt - before.lastSeenAt >= STORE_EVERY_MS;
  return result;
}
