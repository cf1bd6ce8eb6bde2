// Sightings older than the newest one never change the status, but may hold a trip that nobody else reported.
import { distanceM } from '../geo/points.js';
import { hasDriftGuard, isPlain, metresAcross } from './drift.js';
import { boundariesBetween, boundaryOf, cross, followFix, placeAt } from './place.js';
import { spotSlackM } from './trail.js';

const CROSSINGS_KEPT = 12;

/** Adds movements to the short log from which an asset's earlier places are worked out. */
export function logCrossings(log, movements) {
  const added = movements.map(({ type, siteId, at }) => ({ type, siteId, at }));
  return [...log, ...added].sort((a, b) => a.at - b.at).slice(-CROSSINGS_KEPT);
}

/** The sites that the asset was known to be in at an earlier time: its place with later crossings undone. */
function siteIdsAt(index, { place, crossings }, time) {
  return crossings
    .filter(({ siteId, at }) => at > time && index.byId.has(siteId))
    .map(({ type, siteId }) => ({ type: type === 'left' ? 'returned' : 'left', siteId }))
    .reduceRight(cross, place.siteIds);
}

/** True only for a fix that would have decided in any state, so that one which is sent again starts nothing. */
function mustHaveCrossed(boundary, previous, fix) {
  if (!hasDriftGuard(boundary.site)) return true;
  const startedClear = previous && metresAcross(boundary, previous) < -previous.accuracyM;
  const leastMovedM = startedClear ? distanceM(previous, fix) - spotSlackM(previous) : 0;
  return isPlain(boundary, fix, metresAcross(boundary, fix), leastMovedM);
}

function beginTrip(index, state, previous, fix) {
  const homeIds = siteIdsAt(index, state, fix.seenAt);
  const isNews = boundariesBetween(homeIds, index.idsAround(fix)).some((siteId) =>
    mustHaveCrossed(boundaryOf(index, homeIds, siteId), previous, fix),
  );
  if (!isNews) return null;
  // Before the first sighting that came in time, only the late ones can say where the asset started.
  const wasHome = previous && boundariesBetween(homeIds, index.idsAround(previous)).length === 0;
  if (fix.seenAt < state.firstSeenAt && !wasHome) return null;
  return { homeIds, endsBy: state.lastSeenAt, place: placeAt(homeIds, previous ?? fix), crossings: [] };
}

/** A trip goes on until a crossing that someone else reported, or the sighting that made it late. */
function goesOn(index, state, trip, fix) {
  return (
    fix.seenAt > trip.seenAt &&
    fix.seenAt <= trip.endsBy &&
    trip.place.siteIds.every((id) => index.byId.has(id)) &&
    trip.place.doubts.every(({ siteId }) => index.byId.has(siteId)) &&
    !state.crossings.some(({ at }) => at > trip.seenAt && at <= fix.seenAt)
  );
}

function advance(index, trip, fix) {
  const { place, crossings } = followFix(index, trip.place, fix);
  return { ...trip, place, seenAt: fix.seenAt, crossings: [...trip.crossings, ...crossings] };
}

const isWhole = (trip) => boundariesBetween(trip.homeIds, trip.place.siteIds).length === 0;

/**
 * The crossings of the whole trips in `late` fixes; `next` is the same upload's first timely fix, if any.
 * `lateTrip` is a trip that is still out, kept because a backlog arrives in many uploads.
 */
export function findLateTrips(index, state, late, next) {
  const knownSince = state.crossings.length < CROSSINGS_KEPT ? -Infinity : state.crossings[0].at;
  const crossings = [];
  let trip = state.lateTrip;
  const follow = (fix) => {
    trip = advance(index, trip, fix);
    if (!isWhole(trip)) return;
    crossings.push(...trip.crossings);
    trip = null;
  };

  // A lone late fix is everyday overlap between phones, and must not cost a write or end a backlog's trip.
  const resumes = trip && goesOn(index, state, trip, late[0]);
  if (late.length === 1 && !resumes) return { crossings, lateTrip: trip };

  late.forEach((fix, i) => {
    if (fix.seenAt <= knownSince) return;
    if (!trip || !goesOn(index, state, trip, fix)) trip = beginTrip(index, state, late[i - 1], fix);
    if (trip) follow(fix);
  });
  if (trip && next && goesOn(index, state, { ...trip, endsBy: next.seenAt }, next)) follow(next);
  return { crossings, lateTrip: next ? null : trip };
}
