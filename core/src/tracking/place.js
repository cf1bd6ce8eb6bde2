// A place is where an asset has settled:
//   siteIds   the sites that it is in, smallest first
//   settled   the last position that agreed with all of them
//   trail     see trail.js
//   nearestM  the least earshot at any waypoint so far
//   doubts    the boundaries that later fixes dispute, each with the position settled before the dispute
import { sameItems, unique, without } from '../lists.js';
import { earshotM, freshDoubt, weighFix } from './drift.js';
import { addsNothingTo, extendTrail, isNewStep, startTrail } from './trail.js';

export const positionOf = ({ lat, lng, accuracyM }) => ({ lat, lng, accuracyM });

/** The boundaries between two lists of sites, in the order of travel: outwards, then inwards. */
export function boundariesBetween(fromIds, toIds) {
  if (sameItems(fromIds, toIds)) return [];
  return [...without(fromIds, toIds), ...without(toIds, fromIds).reverse()];
}

export function boundarySeenFrom(index, siteIds, siteId) {
  const { site, outline } = index.byId.get(siteId);
  return { site, outline, inside: siteIds.includes(siteId) };
}

export const placeAt = (siteIds, fix) => ({
  siteIds,
  settled: positionOf(fix),
  trail: startTrail(fix),
  nearestM: earshotM(fix),
  doubts: [],
});

function settledSiteIds(index, settled, doubts) {
  const around = index.idsAround(settled);
  if (doubts.length === 0) return around;
  const idsOf = (list) => list.map(({ siteId }) => siteId);
  const held = doubts.filter((doubt) => index.byId.get(doubt.siteId).outline.contains(doubt.settled));
  return index.smallestFirst([...without(around, idsOf(doubts)), ...idsOf(held)]);
}

/** The place under the sites as they are now drawn. It follows from positions alone, so needs no version. */
export function placeAgain(index, { siteIds: earlierIds, settled, trail, nearestM, doubts: earlier }) {
  const standing = earlier.filter(({ siteId }) => index.byId.has(siteId));
  const siteIds = settledSiteIds(index, settled, standing);
  const redrawn = boundariesBetween(earlierIds, siteIds);
  // Evidence for leaving a site is none for entering it.
  const doubts = standing.map((doubt) =>
    redrawn.includes(doubt.siteId) ? { ...doubt, ...freshDoubt(trail) } : doubt,
  );
  return { place: { siteIds, settled, trail, nearestM, doubts }, redrawn };
}

export const cross = (siteIds, { type, siteId }) =>
  type === 'left' ? without(siteIds, [siteId]) : [...siteIds, siteId];

function weighBoundaries(index, place, fix) {
  const differing = boundariesBetween(place.siteIds, index.idsAround(fix));
  if (differing.length === 0 && place.doubts.length === 0) return [];
  return unique([...differing, ...place.doubts.map(({ siteId }) => siteId)]).map((siteId) => {
    const boundary = boundarySeenFrom(index, place.siteIds, siteId);
    const before = place.doubts.find((doubt) => doubt.siteId === siteId) ?? {
      siteId,
      settled: place.settled,
      ...freshDoubt(place.trail),
    };
    const { crossed, doubt } = weighFix(boundary, before, place, fix);
    return { siteId, type: boundary.inside ? 'left' : 'returned', before, crossed, doubt };
  });
}

/**
 * Moves a place on by one fix. `notable` is false only when forgetting the fix changes no later decision,
 * which is why a journey gives the same crossings however it is cut into uploads.
 */
export function followFix(index, place, fix) {
  const verdicts = weighBoundaries(index, place, fix);
  const doubts = verdicts.filter(({ doubt }) => doubt).map(({ doubt }) => doubt);
  const crossings = verdicts
    .filter(({ crossed }) => crossed)
    .map(({ type, siteId }) => ({ type, siteId, at: fix.seenAt, ...positionOf(fix) }));

  const decided = doubts.length < verdicts.length;
  const settles = decided || (doubts.length === 0 && !addsNothingTo(place.settled, fix));

  // A dismissed doubt may have drawn the trail over the edge, and the next one must not start from there.
  const strayed = verdicts.some(
    ({ before, doubt }) => !doubt && before.from.at(-1).seenAt < place.trail.at(-1).seenAt,
  );
  const stepped = crossings.length > 0 || strayed || isNewStep(place.trail, fix);
  const reweighed = verdicts.some(({ before, doubt }) => before.evidence !== (doubt?.evidence ?? 0));

  return {
    place: {
      siteIds:
        crossings.length > 0 ? index.smallestFirst(crossings.reduce(cross, place.siteIds)) : place.siteIds,
      settled: settles ? positionOf(fix) : place.settled,
      trail: stepped ? extendTrail(place.trail, fix) : place.trail,
      nearestM: stepped ? Math.min(place.nearestM, earshotM(fix)) : place.nearestM,
      doubts,
    },
    crossings,
    notable: stepped || reweighed || doubts.length > place.doubts.length,
  };
}
