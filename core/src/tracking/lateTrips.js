// Sightings older than the newest one never change the status, but may hold a trip that nobody else reported.
import { alwaysDecides } from './drift.js';
import { boundariesBetween, boundarySeenFrom, cross, followFix, placeAt } from './place.js';
import { extendTrail, isNewStep, startTrail } from './trail.js';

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

/**
 * A doubtful fix that is sent again must not be weighed twice. So up to the last time that the asset's
 * place was in doubt, only a fix that always decides begins a trip.
 */
function beginTrip(index, state, { previous, trail }, fix) {
  const homeIds = siteIdsAt(index, state, fix.seenAt);
  const unweighed = state.place.doubts.length === 0 && fix.seenAt > state.doubtedUntil;
  const isNews = boundariesBetween(homeIds, index.idsAround(fix)).some(
    (siteId) => unweighed || alwaysDecides(boundarySeenFrom(index, homeIds, siteId), fix),
  );
  if (!isNews) return null;
  // Before the first sighting that came in time, only the late ones can say where the asset started.
  const wasHome = previous && boundariesBetween(homeIds, index.idsAround(previous)).length === 0;
  if (fix.seenAt < state.firstSeenAt && !wasHome) return null;
  const place = { ...placeAt(homeIds, previous ?? fix), trail };
  return { homeIds, endsBy: state.lastSeenAt, place, crossings: [] };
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
    trip = trip.place.doubts.length > 0 ? { ...trip, crossings: [] } : null;
  };

  // A lone late fix is everyday overlap between phones, and must not cost a write.
  const resumes = trip && goesOn(index, state, trip, late[0]);
  const repeats = trip?.seenAt === late.at(-1).seenAt;
  if (repeats || (late.length === 1 && !resumes)) return { crossings, lateTrip: trip };

  let trail = startTrail(state.place.trail.findLast(({ seenAt }) => seenAt < late[0].seenAt) ?? late[0]);
  late.forEach((fix, i) => {
    if (fix.seenAt <= knownSince) return;
    if (!trip || !goesOn(index, state, trip, fix))
      trip = beginTrip(index, state, { previous: late[i - 1], trail }, fix);
    if (trip) follow(fix);
    if (isNewStep(trail, fix)) trail = extendTrail(trail, fix);
  });
  if (trip && next && goesOn(index, state, { ...trip, endsBy: next.seenAt }, next)) follow(next);
  // Late fixes that tell nothing new leave another backlog's trip waiting.
  const waiting = resumes || crossings.length > 0 ? null : state.lateTrip;
  return { crossings, lateTrip: (next ? null : trip) ?? waiting };
}
